import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { AppStackParamList } from '../types/navigation';

type AppNavigation = StackNavigationProp<AppStackParamList>;

/** Navigation to the app stack's screens. It works from nested screens too, since actions bubble up. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

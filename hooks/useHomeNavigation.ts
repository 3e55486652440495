import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { HomeStackParamList } from '../types/navigation';

/** Navigation between the screens of the Home tab, for components inside that tab. */
export function useHomeNavigation(): StackNavigationProp<HomeStackParamList> {
  return useNavigation<StackNavigationProp<HomeStackParamList>>();
}

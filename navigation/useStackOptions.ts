import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Each screen draws its own header, fills the window and scrolls inside itself. */
export function useStackOptions(): StackNavigationOptions {
  const animation = useReducedMotion() ? 'none' : undefined;
  return { headerShown: false, cardStyle: { flex: 1 }, animation };
}

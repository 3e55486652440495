import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be pressed: it has a role and shows the press. */
export function Touchable({ className = '', ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`active:scale-[0.97] active:opacity-80 ${className}`}
      {...pressableProps}
    />
  );
}

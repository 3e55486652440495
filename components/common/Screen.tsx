import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** The root of a screen. Its header handles the top inset; its content or `ActionBar`, the bottom. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-1 bg-background">{children}</View>;
}

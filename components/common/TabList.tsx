import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// iOS has no trait for `tab` or `tablist`. VoiceOver reads the children of a `tabbar` as tabs.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The parent of controls whose role is `tab`. */
export function TabList(viewProps: ViewProps): ReactNode {
  return <View collapsable={false} {...ROLE_PROPS} {...viewProps} />;
}

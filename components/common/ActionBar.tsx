import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { OfflineNotice } from './OfflineNotice';

const KEYBOARD_GAP = 12;

interface ActionBarProps {
  /** Says why the buttons are disabled while offline, such as "Reconnect to sign." */
  offlineMessage?: string;
  /** Below the buttons. */
  footnote?: ReactNode;
  /** Laid out in a row. Give each button that should stretch `flex-1`. */
  children: ReactNode;
}

/** The sticky bar at the bottom of a screen. It rises with the keyboard. */
export function ActionBar({ offlineMessage, footnote, children }: ActionBarProps): ReactNode {
  const insets = useScreenInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom - KEYBOARD_GAP }}>
      <View
        style={{ paddingBottom: insets.bottom }}
        className="gap-2.5 border-t border-border bg-surface px-gutter pt-3">
        {offlineMessage !== undefined && <OfflineNotice message={offlineMessage} />}
        <View className="flex-row items-center gap-3">{children}</View>
        {footnote}
      </View>
    </KeyboardStickyView>
  );
}

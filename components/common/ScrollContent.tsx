import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScreenInsets } from '../../hooks/useScreenInsets';

/** Keeps a focused field, and its error, above an `ActionBar` that has risen with the keyboard. */
const KEYBOARD_CLEARANCE = 130;

interface ScrollContentProps {
  /** A full-width element that scrolls with the content and extends under the status bar. */
  hero?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The scrolling body of a screen, with the gutter and the gap between sections. */
export function ScrollContent({ hero, onRefresh, children }: ScrollContentProps): ReactNode {
  const insets = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh, hero ? insets.top : 0);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > insets.top)}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
        {hero}
        <View className="grow gap-5 px-gutter pb-3 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      {/* Keeps scrolled content from showing through the status bar. */}
      {hero && isScrolled && (
        <View
          style={{ height: insets.top }}
          className="absolute left-0 right-0 top-0 bg-background"
        />
      )}
    </View>
  );
}

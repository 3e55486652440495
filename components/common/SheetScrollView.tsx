import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

/** The space that a field's label takes above its input. */
const LABEL_CLEARANCE = 40;

/** A sheet's scrolling content. It keeps the focused field in view when the keyboard shrinks it. */
export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(): void {
    if (!isKeyboardOpen || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - LABEL_CLEARANCE })
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
      className="shrink grow-0">
      <View ref={contentRef} className="gap-4 px-gutter pb-4 pt-2">
        {children}
      </View>
    </ScrollView>
  );
}

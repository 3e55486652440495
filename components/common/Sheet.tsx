import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TRANSITION_DURATION_MS } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenReaderLayer } from './ScreenReaderLayer';
import { SheetScrollView } from './SheetScrollView';

/** The handle, and a strip of the backdrop above it. */
const TOP_CLEARANCE = 28;
const MIN_BOTTOM_PADDING = 16;

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet: by its button, the backdrop, a drag or Android's back. */
  onClose: () => void;
  title: string;
  /** Buttons in a row that stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { colors } = useAppearance();

  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: colors.backdrop }]}
    />
  );
}

// The library's own background and handle are screen reader stops that do nothing.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-surface" />;
}

function Handle(): ReactNode {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-border-strong opacity-50" />;
}

function SheetBody({ isOpen, title, onClose, footer, children }: SheetProps): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useScreenInsets().bottom;
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();

  return (
    <ScreenReaderLayer
      isOpen={isOpen}
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={{
        maxHeight: height - topInset - TOP_CLEARANCE,
        paddingBottom: Math.max(bottomInset, keyboardHeight + MIN_BOTTOM_PADDING),
      }}>
      <View className="flex-row items-center gap-3 px-gutter pb-1">
        <AppText role="heading" variant="title" className="min-w-0 flex-1">
          {title}
        </AppText>
        <IconButton variant="muted" icon="close" label="Close" onPress={onClose} />
      </View>
      <SheetScrollView>{children}</SheetScrollView>
      {footer && (
        <View className="flex-row gap-3 border-t border-border px-gutter pt-3">{footer}</View>
      )}
    </ScreenReaderLayer>
  );
}

/** A modal bottom sheet that is as tall as its content. It renders outside its screen's contexts. */
export function Sheet({ isOpen, ...bodyProps }: SheetProps): ReactNode {
  const animationConfigs = useBottomSheetTimingConfigs({ duration: TRANSITION_DURATION_MS });
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  // Sheets are above every screen, including one that a link or a push message opens.
  const isVisible = useIsFocused() && isOpen;

  useBackButton(isVisible, bodyProps.onClose);

  useEffect(() => {
    if (isVisible === isPresentedRef.current) return;
    isPresentedRef.current = isVisible;
    Keyboard.dismiss();
    if (isVisible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isVisible]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    bodyProps.onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      // Only the handle drags the sheet, so lists and sliders inside it keep their own gestures.
      enableContentPanningGesture={false}
      animationConfigs={animationConfigs}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}>
      <BottomSheetView>
        <SheetBody isOpen={isVisible} {...bodyProps} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

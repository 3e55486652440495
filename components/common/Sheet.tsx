import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SHEET_DURATION_MS } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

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
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

function SheetBody({ title, onClose, footer, children }: Omit<SheetProps, 'isOpen'>): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={{
        maxHeight: height - insets.top - TOP_CLEARANCE,
        paddingBottom: Math.max(insets.bottom, keyboardHeight + MIN_BOTTOM_PADDING),
      }}>
      <View className="flex-row items-center gap-3 px-gutter pb-1">
        <AppText role="heading" variant="title" className="flex-1">
          {title}
        </AppText>
        <IconButton variant="muted" icon="close" label="Close" onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="shrink grow-0"
        contentContainerClassName="gap-4 px-gutter pb-4 pt-2">
        {children}
      </ScrollView>
      {footer && (
        <View className="flex-row gap-3 border-t border-border px-gutter pt-3">{footer}</View>
      )}
    </View>
  );
}

/** A modal bottom sheet that is as tall as its content. It renders outside its screen's contexts. */
export function Sheet({ isOpen, ...bodyProps }: SheetProps): ReactNode {
  const { colors } = useAppearance();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: SHEET_DURATION_MS });
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useBackButton(isOpen, bodyProps.onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    bodyProps.onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      // Only the handle drags the sheet, so lists and sliders inside it keep their own gestures.
      enableContentPanningGesture={false}
      animationConfigs={animationConfigs}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: RADII.sheet }}
      handleStyle={{ paddingVertical: 8 }}
      handleIndicatorStyle={{ backgroundColor: colors.borderStrong, width: 40, opacity: 0.5 }}
      onDismiss={handleDismiss}>
      <BottomSheetView>
        <SheetBody {...bodyProps} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

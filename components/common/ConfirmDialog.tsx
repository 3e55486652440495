import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { GUTTER, RADII } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { OfflineNotice } from './OfflineNotice';
import { ScreenReaderLayer } from './ScreenReaderLayer';

const CONTAINER_STYLE = { margin: GUTTER, borderRadius: RADII.sheet, maxHeight: '90%' } as const;

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmButton: ButtonProps;
  /** Says why a `confirmButton` that requires a connection is disabled. */
  offlineMessage?: string;
  cancelLabel?: string;
  /** Also called for the backdrop and Android's back button. */
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmButton,
  offlineMessage = 'Reconnect to do this.',
  cancelLabel = 'Not now',
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const isVisible = useIsFocused() && isOpen;

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Portal>
      <Modal visible={isVisible} onDismiss={onCancel} contentContainerStyle={CONTAINER_STYLE}>
        <ScreenReaderLayer
          isOpen={isVisible}
          role="alertdialog"
          aria-label={title}
          className="shrink gap-5 rounded-sheet bg-surface p-6">
          <ScrollView className="shrink grow-0" contentContainerClassName="gap-2">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          <View className="gap-2.5">
            {confirmButton.requiresConnection && <OfflineNotice message={offlineMessage} />}
            <Button {...confirmButton} />
            <Button variant="neutral" label={cancelLabel} onPress={onCancel} />
          </View>
        </ScreenReaderLayer>
      </Modal>
    </Portal>
  );
}

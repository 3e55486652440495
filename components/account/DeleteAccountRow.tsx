import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useDeleteAccount, useDeletionPreview } from '../../hooks/useAccountDeletion';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectivity } from '../../hooks/useConnectivity';
import { showToast } from '../../utils/toast';
import { ConfirmDialog, MenuRow } from '../common';
import { DeletionEffects } from './DeletionEffects';

const OFFLINE_MESSAGE = 'Reconnect to delete your account.';

/** Asks the server what deletion would do, then confirms it or says why it is blocked. */
export function DeleteAccountRow(): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useAppearance();
  const { isOffline } = useConnectivity();
  const { data: preview, isPending, mutate: loadPreview } = useDeletionPreview();
  const deletion = useDeleteAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const dialogProps = { isOpen: isDialogOpen, onCancel: () => setIsDialogOpen(false) };

  function openDialog(): void {
    if (isOffline) showToast('error', OFFLINE_MESSAGE);
    else loadPreview(undefined, { onSuccess: () => setIsDialogOpen(true) });
  }

  function contactSupport(): void {
    setIsDialogOpen(false);
    navigation.navigate('NewTicket');
  }

  return (
    <>
      <MenuRow
        variant="destructive"
        icon="trash-outline"
        label="Delete my account"
        badge={isPending && <ActivityIndicator aria-hidden color={colors.danger} />}
        onPress={openDialog}
      />
      {typeof preview?.blockedReason === 'string' && (
        <ConfirmDialog
          {...dialogProps}
          title="You can’t delete it yet"
          message={preview.blockedReason}
          confirmButton={{ label: 'Contact support', variant: 'tonal', onPress: contactSupport }}
          cancelLabel="Close"
        />
      )}
      {preview?.blockedReason === null && (
        <ConfirmDialog
          {...dialogProps}
          title="Delete your account?"
          message="This cannot be undone."
          confirmButton={{
            label: 'Delete my account',
            variant: 'destructive',
            requiresConnection: true,
            isLoading: deletion.isPending,
            onPress: deletion.mutate,
          }}
          offlineMessage={OFFLINE_MESSAGE}
          cancelLabel="Keep my account">
          <DeletionEffects preview={preview} />
        </ConfirmDialog>
      )}
    </>
  );
}

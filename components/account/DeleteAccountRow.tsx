import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useDeleteAccount, useDeletionPreview } from '../../hooks/useAccountDeletion';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConfirmDialog, MenuRow } from '../common';
import { DeletionEffects } from './DeletionEffects';

/** Asks the server what deletion would do, then confirms it or says why it is blocked. */
export function DeleteAccountRow(): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useAppearance();
  const { data: preview, isPending, mutate: loadPreview } = useDeletionPreview();
  const deletion = useDeleteAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const dialogProps = { isOpen: isDialogOpen, onCancel: () => setIsDialogOpen(false) };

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
        onPress={() => loadPreview(undefined, { onSuccess: () => setIsDialogOpen(true) })}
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
          cancelLabel="Keep my account">
          <DeletionEffects preview={preview} />
        </ConfirmDialog>
      )}
    </>
  );
}

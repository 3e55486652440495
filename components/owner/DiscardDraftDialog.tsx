import type { ReactNode } from 'react';
import { useDiscardDraft } from '../../hooks/useListingActions';
import { ConfirmDialog } from '../common';

interface DiscardDraftDialogProps {
  /** The draft to delete. Null closes the dialog. */
  propertyId: string | null;
  onClose: () => void;
  onDiscarded?: () => void;
}

/** It stays enabled offline, because a draft that only the phone has needs no connection. */
export function DiscardDraftDialog({
  propertyId,
  onClose,
  onDiscarded,
}: DiscardDraftDialogProps): ReactNode {
  const discarding = useDiscardDraft();

  function confirmDiscarding(): void {
    if (propertyId) discarding.mutate(propertyId, { onSuccess: onDiscarded, onSettled: onClose });
  }

  return (
    <ConfirmDialog
      isOpen={propertyId !== null}
      title="Delete this draft?"
      message="Its details and photos cannot be restored."
      confirmButton={{
        label: 'Delete',
        variant: 'destructive',
        isLoading: discarding.isPending,
        onPress: confirmDiscarding,
      }}
      onCancel={onClose}
    />
  );
}

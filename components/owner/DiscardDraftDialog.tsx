import type { ReactNode } from 'react';
import { useListingDrafts } from '../../contexts/ListingDraftsContext';
import { useDiscardDraft } from '../../hooks/useListingActions';
import { ConfirmDialog } from '../common';

interface DiscardDraftDialogProps {
  /** The draft to delete. Null closes the dialog. */
  propertyId: string | null;
  onClose: () => void;
  onDiscarded?: () => void;
}

/** A draft that only the phone has can be deleted offline. */
export function DiscardDraftDialog({
  propertyId,
  onClose,
  onDiscarded,
}: DiscardDraftDialogProps): ReactNode {
  const discarding = useDiscardDraft();
  const { store } = useListingDrafts();
  const isOnServer = propertyId !== null && store.findDraft(propertyId)?.serverListing !== null;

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
        requiresConnection: isOnServer && !discarding.isPending,
        isLoading: discarding.isPending,
        onPress: confirmDiscarding,
      }}
      onCancel={onClose}
    />
  );
}

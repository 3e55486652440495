import type { ReactNode } from 'react';
import { useListingDrafts } from '../../contexts/ListingDraftsContext';
import { useDiscardDraft } from '../../hooks/useListingActions';
import { ConfirmDialog } from '../common';

interface DiscardDraftDialogProps {
  propertyId: string;
  isOpen: boolean;
  onClose: () => void;
  onDiscarded?: () => void;
}

/** A draft that only the phone has can be deleted offline. */
export function DiscardDraftDialog({
  propertyId,
  isOpen,
  onClose,
  onDiscarded,
}: DiscardDraftDialogProps): ReactNode {
  const discarding = useDiscardDraft();
  const { store } = useListingDrafts();
  const isOnServer = store.findDraft(propertyId)?.serverListing !== null;

  function confirmDiscarding(): void {
    discarding.mutate(propertyId, { onSuccess: onDiscarded, onSettled: onClose });
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title="Delete this draft?"
      message="Its details and photos cannot be restored."
      confirmButton={{
        label: 'Delete draft',
        variant: 'destructive',
        requiresConnection: isOnServer && !discarding.isPending,
        isLoading: discarding.isPending,
        onPress: confirmDiscarding,
      }}
      onCancel={onClose}
    />
  );
}

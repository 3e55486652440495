import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useArchiveListing, useDuplicateListing } from '../../../hooks/useListingActions';
import type { OwnedListing } from '../../../types/api';
import { isPublicStatus } from '../../../utils/listings';
import { showToast } from '../../../utils/toast';
import { ConfirmDialog, MenuRow, Notice, RowGroup, Section } from '../../common';
import { DiscardDraftDialog } from '../DiscardDraftDialog';

type ListingAction = 'duplicate' | 'archive' | 'discard';

interface ListingMenuProps {
  listing: OwnedListing;
}

export function ListingMenu({ listing }: ListingMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const duplication = useDuplicateListing();
  const archiving = useArchiveListing();
  const [actionToConfirm, setActionToConfirm] = useState<ListingAction | null>(null);
  const isPublic = isPublicStatus(listing.status);

  function closeDialog(): void {
    setActionToConfirm(null);
  }

  function confirmDuplication(): void {
    duplication.mutate(listing.id, {
      onSuccess: (copy) => navigation.navigate('ListingWizard', { propertyId: copy.id, step: 1 }),
      onSettled: closeDialog,
    });
  }

  function confirmArchiving(): void {
    archiving.mutate(listing.id, {
      onSuccess: () => showToast('success', 'The listing is archived.'),
      onSettled: closeDialog,
    });
  }

  return (
    <Section title="Manage">
      <RowGroup>
        {isPublic && (
          <MenuRow
            icon="eye-outline"
            label="View listing"
            onPress={() => navigation.navigate('ListingDetail', { propertyId: listing.id })}
          />
        )}
        <MenuRow
          variant="action"
          icon="copy-outline"
          label="Duplicate listing"
          onPress={() => setActionToConfirm('duplicate')}
        />
        {listing.canArchive && (
          <MenuRow
            variant="action"
            icon="archive-outline"
            label="Archive listing"
            onPress={() => setActionToConfirm('archive')}
          />
        )}
        {listing.canDiscard && (
          <MenuRow
            variant="destructive"
            icon="trash-outline"
            label="Delete draft"
            onPress={() => setActionToConfirm('discard')}
          />
        )}
      </RowGroup>
      {isPublic && !listing.canEdit && (
        <Notice icon="lock-closed-outline" message="A booked home cannot be edited or archived." />
      )}
      <ConfirmDialog
        onCancel={closeDialog}
        isOpen={actionToConfirm === 'duplicate'}
        title="Duplicate this listing?"
        message="You get a draft with the same details and photos, for another flat, room or bed."
        confirmButton={{
          label: 'Duplicate',
          requiresConnection: true,
          isLoading: duplication.isPending,
          onPress: confirmDuplication,
        }}
      />
      <ConfirmDialog
        onCancel={closeDialog}
        isOpen={actionToConfirm === 'archive'}
        title="Archive this listing?"
        message="It leaves search and its upcoming visits are cancelled. If you relist it, we verify it again."
        confirmButton={{
          label: 'Archive',
          variant: 'destructive',
          requiresConnection: true,
          isLoading: archiving.isPending,
          onPress: confirmArchiving,
        }}
      />
      <DiscardDraftDialog
        propertyId={listing.id}
        isOpen={actionToConfirm === 'discard'}
        onClose={closeDialog}
        onDiscarded={() => navigation.goBack()}
      />
    </Section>
  );
}

import type { ReactNode } from 'react';
import { LAST_STEP } from '../../constants/listingWizard';
import { PROPERTY_STATUS_APPEARANCES } from '../../constants/listings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocalDraft } from '../../hooks/useLocalDrafts';
import type { OwnedListing } from '../../types/api';
import { formatLocalityAndRent } from '../../utils/listings';
import { Notice, RemoteImage } from '../common';
import { ListingRowCard } from './ListingRowCard';
import { LocalChangesNotice } from './LocalChangesNotice';

interface OwnedListingCardProps {
  listing: OwnedListing;
  localDraft: LocalDraft | undefined;
}

export function OwnedListingCard({ listing, localDraft }: OwnedListingCardProps): ReactNode {
  const navigation = useAppNavigation();
  const params = { propertyId: listing.id };
  const isDraft = listing.status === 'draft';
  const hasLocalChanges = localDraft !== undefined && localDraft.syncState !== 'idle';

  function openWizard(): void {
    navigation.navigate('ListingWizard', params);
  }

  return (
    <ListingRowCard
      photo={<RemoteImage image={listing.cover} className="flex-1" />}
      badge={PROPERTY_STATUS_APPEARANCES[listing.status]}
      title={listing.title}
      subtitle={formatLocalityAndRent(listing) || 'No address yet'}
      onPress={() => navigation.navigate('PropertyDashboard', params)}>
      {listing.rejectReason !== null && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={listing.rejectReason}
          action={{ label: 'Fix', onPress: openWizard }}
        />
      )}
      {isDraft && !hasLocalChanges && (
        <Notice
          tone="info"
          icon="create-outline"
          message={`Step ${(localDraft ?? listing).nextStep} of ${LAST_STEP} is next.`}
          action={{ label: 'Continue', onPress: openWizard }}
        />
      )}
      {localDraft && <LocalChangesNotice draft={localDraft} />}
    </ListingRowCard>
  );
}

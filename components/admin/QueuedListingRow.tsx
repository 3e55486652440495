import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getServerTime } from '../../services/serverClock';
import type { QueuedListing } from '../../types/api';
import { ListRow, RemoteImage } from '../common';

interface QueuedListingRowProps {
  listing: QueuedListing;
  cityId: string | undefined;
}

export function QueuedListingRow({ listing, cityId }: QueuedListingRowProps): ReactNode {
  const navigation = useAppNavigation();
  const note = listing.isOwnListing
    ? 'your own listing'
    : `waiting ${formatDistanceStrict(listing.submittedAt, getServerTime())}`;

  return (
    <ListRow
      leading={<RemoteImage image={listing.cover} className="h-11 w-[52px] rounded-input" />}
      title={listing.title}
      subtitle={`${listing.locality} · ${note}`}
      onPress={() => navigation.navigate('ListingReview', { propertyId: listing.id, cityId })}
    />
  );
}

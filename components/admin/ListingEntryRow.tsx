import type { ComponentProps, ReactNode } from 'react';
import type { ListingEntry } from '../../types/api';
import { formatLocalityAndRent } from '../../utils/listings';
import { ListRow, RemoteImage } from '../common';

interface ListingEntryRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'trailing' | 'action' | 'onPress'
> {
  listing: ListingEntry;
}

export function ListingEntryRow({ listing, ...rowProps }: ListingEntryRowProps): ReactNode {
  return (
    <ListRow
      leading={<RemoteImage image={listing.cover} className="h-[52px] w-[52px] rounded-input" />}
      title={listing.title}
      subtitle={formatLocalityAndRent(listing)}
      {...rowProps}
    />
  );
}

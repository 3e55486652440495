import { useState, type ReactElement, type ReactNode } from 'react';
import { usePublishedListings } from '../../hooks/useVerification';
import type { ListingSummary } from '../../types/api';
import { EmptyView, PagedList, SearchField } from '../common';

interface PublishedListingSearchProps {
  cityId: string;
  renderListing: (listing: ListingSummary) => ReactElement;
}

export function PublishedListingSearch({
  cityId,
  renderListing,
}: PublishedListingSearchProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const listingsQuery = usePublishedListings(cityId, searchText);

  return (
    <>
      <SearchField
        placeholder="Search by title or locality"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-gutter mb-2"
      />
      <PagedList
        query={listingsQuery}
        renderItem={renderListing}
        emptyView={
          <EmptyView
            illustration="noResults"
            title="No live listings found"
            message={
              searchText
                ? 'Try another title or locality.'
                : 'Homes in this city appear here once they are verified.'
            }
          />
        }
      />
    </>
  );
}

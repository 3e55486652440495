import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLastCachedSearch } from '../../hooks/useListingResults';
import { recheckConnectivity } from '../../services/connectivity';
import type { ListingQuery } from '../../services/search';
import { EmptyView, ErrorView } from '../common';

interface UncachedResultsViewProps {
  cityId: string;
  onRestoreSearch: (query: ListingQuery) => void;
}

/** Shown offline for a search that is not cached. It offers the last one that is. */
export function UncachedResultsView({
  cityId,
  onRestoreSearch,
}: UncachedResultsViewProps): ReactNode {
  const lastSearch = useLastCachedSearch(cityId);

  return (
    <ScrollView contentContainerClassName="grow">
      {lastSearch ? (
        <EmptyView
          illustration="offlineError"
          title="No connection"
          message="This search will load as soon as you are back online."
          action={{
            label: 'Show last results',
            icon: 'time-outline',
            onPress: () => onRestoreSearch(lastSearch),
          }}
        />
      ) : (
        <ErrorView error={null} onRetry={recheckConnectivity} />
      )}
    </ScrollView>
  );
}

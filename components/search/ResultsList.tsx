import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCity } from '../../contexts/CityContext';
import type { ListingResults } from '../../hooks/useListingResults';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import type { ListingQuery } from '../../services/search';
import type { GeoPoint, SearchSort } from '../../types/api';
import { getDistanceKm } from '../../utils/geo';
import { listFilterChips } from '../../utils/searchFilters';
import { EmptyView, Notice, PagedList } from '../common';
import { ListingCard, ListingListSkeleton } from '../listings/ListingCard';
import { SaveButton } from '../saved/SaveButton';
import { ResultsSummaryRow } from './ResultsSummaryRow';
import { UncachedResultsView } from './UncachedResultsView';
import { VIEW_TOGGLE_HEIGHT, ViewToggle } from './ViewToggle';

interface ResultsListProps {
  cityName: string;
  query: ListingQuery;
  results: ListingResults;
  /** The viewer's position, if it is in the city. */
  position: GeoPoint | undefined;
  sort: SearchSort;
  onSortChange: (sort: SearchSort) => void;
  onReset: () => void;
  onRestoreSearch: (query: ListingQuery) => void;
  onShowMap: () => void;
}

function NoResultsView({
  cityName,
  query,
  onReset,
}: Pick<ResultsListProps, 'cityName' | 'query' | 'onReset'>): ReactNode {
  if (listFilterChips(query).length === 0) {
    return (
      <EmptyView
        illustration="noListings"
        title={`No homes in ${cityName} yet`}
        message="New homes appear here as soon as we verify them. Pull down to check again."
      />
    );
  }

  const advice =
    query.rentMax === undefined ? 'Remove a filter' : 'Try a higher rent or remove a filter';
  return (
    <EmptyView
      illustration="noResults"
      title="No homes match these filters"
      message={`${advice} to see more homes in ${query.localities?.join(' or ') ?? cityName}.`}
      action={{ label: 'Reset', icon: 'refresh', onPress: onReset }}
    />
  );
}

function CityCenterNotice({ cityName }: { cityName: string }): ReactNode {
  const { position } = useCity();
  const { locateDevice } = useLocateDevice();

  return (
    <View className="pb-3">
      <Notice
        tone="info"
        icon="navigate-outline"
        message={`Nearest to the centre of ${cityName}`}
        action={position ? undefined : { label: 'Locate me', onPress: locateDevice }}
      />
    </View>
  );
}

export function ResultsList({
  cityName,
  query,
  results,
  position,
  sort,
  onSortChange,
  onReset,
  onRestoreSearch,
  onShowMap,
}: ResultsListProps): ReactNode {
  // The list remounts, and so returns to the top, when the results of a new query arrive.
  const queryKey = JSON.stringify(query);
  const [listKey, setListKey] = useState(queryKey);
  if (!results.isPlaceholderData && listKey !== queryKey) setListKey(queryKey);

  // Offline, the previous results would stay under chips that they do not match.
  if (results.isPaused && (results.isPlaceholderData || !results.data)) {
    return <UncachedResultsView cityId={query.cityId} onRestoreSearch={onRestoreSearch} />;
  }

  const hasHomes = Boolean(results.data?.items.length);
  const isByDistance = query.sort === 'distance';

  return (
    <View className="flex-1">
      {(hasHomes || results.isLoading) && (
        <ResultsSummaryRow
          firstPage={results.data?.firstPage}
          isUpdating={results.isPlaceholderData}
          sort={sort}
          onSortChange={onSortChange}
        />
      )}
      <PagedList
        key={listKey}
        query={results}
        skeleton={<ListingListSkeleton />}
        bottomClearance={VIEW_TOGGLE_HEIGHT}
        header={isByDistance && !position ? <CityCenterNotice cityName={cityName} /> : undefined}
        emptyView={
          results.isPlaceholderData ? (
            <ListingListSkeleton />
          ) : (
            <NoResultsView cityName={cityName} query={query} onReset={onReset} />
          )
        }
        renderItem={(listing) => (
          <ListingCard
            listing={listing}
            distanceKm={isByDistance && position ? getDistanceKm(position, listing) : undefined}
            accessory={<SaveButton listing={listing} variant="surface" />}
          />
        )}
      />
      {hasHomes && (
        <ViewToggle
          icon="map-outline"
          label="Map"
          onPress={onShowMap}
          className="absolute bottom-4 self-center"
        />
      )}
    </View>
  );
}

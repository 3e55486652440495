import {
  keepPreviousData,
  skipToken,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { RENT_STOPS_PAISE } from '../constants/search';
import { findLatestQuery, PUBLIC_SCOPE } from '../services/queryFilters';
import {
  getRentHistogram,
  listMapClusters,
  searchListings,
  type ListingQuery,
} from '../services/search';
import type { ListingSummary, MapBounds, MapCluster, SearchPage } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

export type ListingResults = PagedQuery<ListingSummary, SearchPage>;

const LIST_RESULTS_KEY = [PUBLIC_SCOPE, 'search', 'results'];

/** A key of their own keeps a map's many viewports from evicting the searches stored for offline use. */
const MAP_RESULTS_KEY = [PUBLIC_SCOPE, 'search', 'mapResults'];

function omitOrder(query: ListingQuery): ListingQuery {
  return { ...query, sort: undefined, lat: undefined, lng: undefined };
}

/** Each query has its own cache entry, so a late response cannot replace a newer one. */
export function useListingResults(query: ListingQuery, enabled = true): ListingResults {
  return usePagedQuery({
    queryKey: [...(query.north === undefined ? LIST_RESULTS_KEY : MAP_RESULTS_KEY), query],
    fetchPage: (cursor, signal) => searchListings({ ...query, cursor }, signal),
    keepsPreviousItems: true,
    enabled,
  });
}

/** The most recent search in the city whose results are cached. */
export function useLastCachedSearch(cityId: string): ListingQuery | undefined {
  const lastQuery = findLatestQuery(useQueryClient(), [...LIST_RESULTS_KEY, { cityId }]);
  return lastQuery?.queryKey[LIST_RESULTS_KEY.length] as ListingQuery | undefined;
}

export function useMapClusters(
  query: ListingQuery,
  viewport: MapBounds | undefined
): UseQueryResult<MapCluster[]> {
  const filterQuery = omitOrder(query);
  return useScreenQuery({
    queryKey: [PUBLIC_SCOPE, 'search', 'clusters', filterQuery, viewport],
    queryFn: viewport ? ({ signal }) => listMapClusters(filterQuery, viewport, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
}

/** The number of homes at each of `RENT_STOPS_PAISE`, whatever the rent range of `query`. */
export function useRentHistogram(query: ListingQuery): UseQueryResult<number[]> {
  const filterQuery = { ...omitOrder(query), rentMin: undefined, rentMax: undefined };
  return useScreenQuery({
    queryKey: [PUBLIC_SCOPE, 'search', 'rentHistogram', filterQuery],
    queryFn: ({ signal }) => getRentHistogram(filterQuery, RENT_STOPS_PAISE, signal),
    placeholderData: keepPreviousData,
  });
}

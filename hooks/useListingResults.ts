import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { RENT_STOPS_PAISE } from '../constants/search';
import { PUBLIC_SCOPE } from '../services/queryClient';
import {
  getRentHistogram,
  listMapClusters,
  searchListings,
  type ListingQuery,
} from '../services/search';
import type { ListingSummary, MapBounds, MapCluster, SearchPage } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export type ListingResults = PagedQuery<ListingSummary, SearchPage>;

function omitOrder(query: ListingQuery): ListingQuery {
  return { ...query, sort: undefined, lat: undefined, lng: undefined };
}

/** Each query has its own cache entry, so a late response cannot replace a newer one. */
export function useListingResults(query: ListingQuery, enabled = true): ListingResults {
  return usePagedQuery({
    queryKey: [PUBLIC_SCOPE, 'search', 'results', query],
    fetchPage: (cursor, signal) => searchListings({ ...query, cursor }, signal),
    keepsPreviousItems: true,
    enabled,
  });
}

export function useMapClusters(
  query: ListingQuery,
  viewport: MapBounds | undefined
): UseQueryResult<MapCluster[]> {
  const filterQuery = omitOrder(query);
  return useQuery({
    queryKey: [PUBLIC_SCOPE, 'search', 'clusters', filterQuery, viewport],
    queryFn: viewport ? ({ signal }) => listMapClusters(filterQuery, viewport, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
}

/** The number of homes at each of `RENT_STOPS_PAISE`, whatever the rent range of `query`. */
export function useRentHistogram(query: ListingQuery): UseQueryResult<number[]> {
  const filterQuery = { ...omitOrder(query), rentMin: undefined, rentMax: undefined };
  return useQuery({
    queryKey: [PUBLIC_SCOPE, 'search', 'rentHistogram', filterQuery],
    queryFn: ({ signal }) => getRentHistogram(filterQuery, RENT_STOPS_PAISE, signal),
    placeholderData: keepPreviousData,
  });
}

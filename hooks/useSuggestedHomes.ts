import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { findLatestQuery, PUBLIC_SCOPE } from '../services/queryFilters';
import { searchListings } from '../services/search';
import type { GeoPoint, ListingSummary } from '../types/api';
import { useScreenQuery } from './useScreenQuery';

const SUGGESTION_COUNT = 8;

/** The homes nearest to `origin`, or the city's newest ones if `origin` is null. */
export function useSuggestedHomes(
  cityId: string,
  origin: GeoPoint | null
): UseQueryResult<ListingSummary[]> {
  const queryClient = useQueryClient();
  const cityKey = [PUBLIC_SCOPE, 'suggestedHomes', cityId];

  return useScreenQuery<ListingSummary[]>({
    queryKey: [...cityKey, origin],
    async queryFn({ signal }) {
      const sort = origin ? 'distance' : 'newest';
      return (await searchListings({ cityId, sort, ...origin, limit: SUGGESTION_COUNT }, signal))
        .items;
    },
    // The city's last list stays visible when the phone has moved, also after a restart.
    placeholderData: () =>
      findLatestQuery(queryClient, cityKey)?.state.data as ListingSummary[] | undefined,
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PUBLIC_SCOPE } from '../services/queryClient';
import { searchListings } from '../services/search';
import type { GeoPoint, ListingSummary } from '../types/api';

const SUGGESTION_COUNT = 8;

/** The homes nearest to `origin`, or the city's newest ones if `origin` is null. */
export function useSuggestedHomes(
  cityId: string,
  origin: GeoPoint | null
): UseQueryResult<ListingSummary[]> {
  return useQuery({
    queryKey: [PUBLIC_SCOPE, 'suggestedHomes', cityId, origin],
    async queryFn({ signal }) {
      const sort = origin ? 'distance' : 'newest';
      return (await searchListings({ cityId, sort, ...origin, limit: SUGGESTION_COUNT }, signal))
        .items;
    },
    // The list stays visible when the phone moves, but not when the city changes.
    placeholderData: (homes) => (homes?.[0]?.cityId === cityId ? homes : undefined),
  });
}

import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getListing } from '../services/listings';
import { PUBLIC_SCOPE } from '../services/queryFilters';
import type { Listing, ListingSummary } from '../types/api';
import { useScreenQuery } from './useScreenQuery';

/** The key of the `ListingSummary` of the card that opened a home. */
export function getListingSummaryKey(propertyId: string): QueryKey {
  return [PUBLIC_SCOPE, 'listingSummary', propertyId];
}

export function useListing(propertyId: string): UseQueryResult<Listing> {
  return useScreenQuery({
    queryKey: ['listing', propertyId],
    queryFn: () => getListing(propertyId),
  });
}

export function useCachedListingSummary(propertyId: string): ListingSummary | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () => queryClient.getQueryData<ListingSummary>(getListingSummaryKey(propertyId)),
    [queryClient, propertyId]
  );
}

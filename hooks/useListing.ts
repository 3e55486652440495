import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { getListing } from '../services/listings';
import { PUBLIC_SCOPE } from '../services/queryClient';
import type { Listing } from '../types/api';

/** The key of the `ListingSummary` of the card that opened a home. */
export function getListingSummaryKey(propertyId: string): QueryKey {
  return [PUBLIC_SCOPE, 'listingSummary', propertyId];
}

export function useListing(propertyId: string): UseQueryResult<Listing> {
  return useQuery({ queryKey: ['listing', propertyId], queryFn: () => getListing(propertyId) });
}

import { useQueryClient } from '@tanstack/react-query';
import type { ListingSummary } from '../types/api';
import { useAppNavigation } from './useAppNavigation';
import { getListingSummaryKey } from './useListing';

/** Returns a function that opens a home's page, which shows the card's data while the rest loads. */
export function useOpenListing(): (listing: ListingSummary) => void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();

  return (listing) => {
    queryClient.setQueryData(getListingSummaryKey(listing.id), listing);
    navigation.navigate('ListingDetail', { propertyId: listing.id });
  };
}

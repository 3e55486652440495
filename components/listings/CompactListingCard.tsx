import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenListing } from '../../hooks/useOpenListing';
import { getAvailabilityAppearance } from '../../utils/listings';
import { AppText, Card, Icon, RemoteImage, Skeleton } from '../common';
import type { ListingCardProps } from './ListingCard';
import { LocalityLine } from './LocalityLine';
import { MonthlyRent } from './MonthlyRent';

export const CompactListingCard = memo(function CompactListingCard({
  listing,
  distanceKm,
  accessory,
}: ListingCardProps): ReactNode {
  const openListing = useOpenListing();
  const badge = getAvailabilityAppearance(listing);

  return (
    <View testID="listing-card">
      <Card onPress={() => openListing(listing)} className="flex-row gap-3 p-2">
        <RemoteImage
          image={listing.cover}
          className={`min-h-[88px] w-[104px] rounded-input ${listing.status === 'verified' ? '' : 'opacity-50'}`}
        />
        <View className="flex-1 justify-center gap-0.5 pr-1">
          <View className="flex-row items-center gap-1 pr-8">
            {badge.icon && <Icon name={badge.icon} size={14} color={badge.tone} />}
            <AppText variant="micro" weight="extrabold" color={badge.tone} className="shrink">
              {badge.label}
            </AppText>
          </View>
          <AppText weight="extrabold" numberOfLines={1}>
            {listing.title}
          </AppText>
          <LocalityLine locality={listing.locality} distanceKm={distanceKm} />
          <MonthlyRent
            rentPaise={listing.rentPaise}
            isMuted={listing.status !== 'verified'}
            variant="subheading"
          />
        </View>
      </Card>
      <View className="absolute right-0 top-0">{accessory}</View>
    </View>
  );
});

export function CompactListingCardSkeleton(): ReactNode {
  return (
    <Card className="flex-row gap-3 p-2">
      <Skeleton className="h-[88px] w-[104px] rounded-input" />
      <View className="flex-1 justify-center gap-2">
        <Skeleton className="h-3 w-16 rounded-full" />
        <Skeleton className="h-4 w-5/6 rounded-full" />
        <Skeleton className="h-3 w-3/5 rounded-full" />
        <Skeleton className="h-4 w-2/5 rounded-full" />
      </View>
    </Card>
  );
}

export function CompactListingListSkeleton({ className = '' }: { className?: string }): ReactNode {
  return (
    <View className={`gap-3 ${className}`}>
      <CompactListingCardSkeleton />
      <CompactListingCardSkeleton />
      <CompactListingCardSkeleton />
    </View>
  );
}

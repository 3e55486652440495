import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { FURNISHINGS, PG_OCCUPANTS } from '../../constants/listings';
import { useOpenListing } from '../../hooks/useOpenListing';
import { getToday } from '../../services/serverClock';
import type { ListingSummary } from '../../types/api';
import type { LabelledIcon } from '../../types/display';
import { formatDate } from '../../utils/dates';
import { formatBhk, formatSharing, getAvailabilityAppearance } from '../../utils/listings';
import { formatRupees } from '../../utils/money';
import { AppText, Card, Icon, RemoteImage, Skeleton, StatusBadge } from '../common';
import { LocalityLine } from './LocalityLine';
import { MonthlyRent } from './MonthlyRent';

export interface ListingCardProps {
  listing: ListingSummary;
  /** From the viewer to the home's approximate point. */
  distanceKm?: number;
  /** A 44-point control in the top right corner, outside the card's own button. */
  accessory?: ReactNode;
}

function listRoomTags(listing: ListingSummary): LabelledIcon[] {
  if (listing.pgOccupants !== null && listing.pgBedsPerRoom !== null) {
    return [
      { icon: 'bed-outline', label: formatSharing(listing.pgBedsPerRoom) },
      PG_OCCUPANTS[listing.pgOccupants],
    ];
  }
  return [
    { icon: 'bed-outline', label: formatBhk(listing.bhk) },
    { icon: 'cube-outline', label: FURNISHINGS[listing.furnishing].label },
  ];
}

function listTags(listing: ListingSummary): LabelledIcon[] {
  if (listing.status !== 'verified') return listRoomTags(listing);

  const { availableFrom } = listing;
  const label = availableFrom <= getToday() ? 'Ready' : formatDate(availableFrom, 'd MMM');
  return [...listRoomTags(listing), { icon: 'calendar-clear-outline', label }];
}

export const ListingCard = memo(function ListingCard({
  listing,
  distanceKm,
  accessory,
}: ListingCardProps): ReactNode {
  const openListing = useOpenListing();

  return (
    <View testID="listing-card">
      <Card size="large" onPress={() => openListing(listing)} className="p-0">
        <RemoteImage
          image={listing.cover}
          className={`h-52 rounded-t-sheet ${listing.status === 'verified' ? '' : 'opacity-50'}`}
        />
        <StatusBadge
          {...getAvailabilityAppearance(listing)}
          variant="surface"
          className="absolute left-4 top-4"
        />
        <View className="gap-0.5 px-4 pb-4 pt-3">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <MonthlyRent
              rentPaise={listing.rentPaise}
              isMuted={listing.status !== 'verified'}
              variant="heading"
            />
            <AppText variant="caption" color="textSecondary">
              {listing.depositPaise === 0
                ? 'No deposit'
                : `Deposit ${formatRupees(listing.depositPaise)}`}
            </AppText>
          </View>
          <AppText variant="subheading" numberOfLines={2}>
            {listing.title}
          </AppText>
          <LocalityLine locality={listing.locality} distanceKm={distanceKm} />
          <View className="mt-2 flex-row flex-wrap gap-1.5">
            {listTags(listing).map(({ icon, label }) => (
              <View
                key={icon}
                className="min-h-[26px] flex-row items-center gap-1.5 rounded-tag bg-surface-muted px-2">
                <Icon name={icon} size={14} color="textSecondary" />
                <AppText variant="micro" color="textSecondary">
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </Card>
      <View className="absolute right-3 top-3">{accessory}</View>
    </View>
  );
});

function ListingCardSkeleton(): ReactNode {
  return (
    <Card size="large" className="p-0">
      <Skeleton className="h-52 rounded-t-sheet" />
      <View className="absolute left-4 top-4 h-6 w-20 rounded-full bg-surface" />
      <View className="absolute right-3 top-3 h-11 w-11 rounded-full bg-surface" />
      <View className="gap-2 p-4">
        <View className="flex-row items-center justify-between">
          <Skeleton className="h-5 w-28 rounded-full" />
          <Skeleton className="h-3 w-24 rounded-full" />
        </View>
        <Skeleton className="h-4 w-2/3 rounded-full" />
        <Skeleton className="h-3 w-2/5 rounded-full" />
        <View className="mt-1 flex-row gap-1.5">
          <Skeleton className="h-[26px] w-[70px] rounded-tag" />
          <Skeleton className="h-[26px] w-28 rounded-tag" />
          <Skeleton className="h-[26px] w-16 rounded-tag" />
        </View>
      </View>
    </Card>
  );
}

export function ListingListSkeleton(): ReactNode {
  return (
    <View className="gap-3 px-gutter pt-1">
      <ListingCardSkeleton />
      <ListingCardSkeleton />
    </View>
  );
}

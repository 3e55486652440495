import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PROPERTY_STATUS_APPEARANCES } from '../../constants/listings';
import type { ListingSummary } from '../../types/api';
import type { StatusAppearance } from '../../types/display';
import { formatRupees } from '../../utils/money';
import { AppText, Icon } from '../common';

const UNAVAILABLE: StatusAppearance = {
  label: 'No longer available',
  tone: 'muted',
  icon: 'close-circle',
};

/** A tenant sees only whether a home is on offer, not the reason that it is not. */
export function getAvailabilityAppearance({ status }: ListingSummary): StatusAppearance {
  return status === 'verified' ? PROPERTY_STATUS_APPEARANCES.verified : UNAVAILABLE;
}

interface MonthlyRentProps {
  listing: ListingSummary;
  variant: 'heading' | 'subheading';
}

export function MonthlyRent({ listing, variant }: MonthlyRentProps): ReactNode {
  return (
    <AppText variant={variant} color={listing.status === 'verified' ? 'primary' : 'textSecondary'}>
      {formatRupees(listing.rentPaise)}
      <AppText variant="caption" color="textSecondary">
        {' /month'}
      </AppText>
    </AppText>
  );
}

interface LocalityLineProps {
  locality: string;
  distanceKm?: number;
}

export function LocalityLine({ locality, distanceKm }: LocalityLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="location-outline" size={14} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" numberOfLines={1} className="shrink">
        {locality}
      </AppText>
      {distanceKm !== undefined && (
        <AppText variant="caption" color="textSecondary" className="shrink-0">
          {`· ${distanceKm.toFixed(distanceKm < 10 ? 1 : 0)} km`}
        </AppText>
      )}
    </View>
  );
}

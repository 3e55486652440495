import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PROPERTY_STATUS_APPEARANCES } from '../../constants/listings';
import { getToday } from '../../services/serverClock';
import type { Listing, ListingSummary } from '../../types/api';
import { listKeyFacts } from '../../utils/listingFacts';
import { formatRupees } from '../../utils/money';
import { AppText, Divider, FigureRow, Icon, StatusBadge } from '../common';
import { FactTiles } from './FactTiles';
import { MonthlyRent } from './MonthlyRent';

interface ListingOverviewProps {
  listing: Omit<ListingSummary, 'id' | 'cityId' | 'cover'> &
    Partial<Pick<Listing, 'cityName' | 'ownerFirstName'>>;
}

function CostCard({ listing }: ListingOverviewProps): ReactNode {
  const { rentPaise, depositPaise, tokenPaise, maintenancePaise } = listing;
  const maintenance =
    maintenancePaise === 0
      ? { value: 'None' }
      : { value: formatRupees(maintenancePaise), unit: '/month' };

  return (
    <View className="gap-3 rounded-card border border-border p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <MonthlyRent rentPaise={rentPaise} variant="title" />
        <AppText variant="micro" color="success">
          No hidden charges
        </AppText>
      </View>
      <Divider />
      <FigureRow
        figures={[
          { label: 'Deposit', value: depositPaise === 0 ? 'None' : formatRupees(depositPaise) },
          { label: 'Token', value: formatRupees(tokenPaise) },
          { label: 'Maintenance', ...maintenance },
        ]}
      />
    </View>
  );
}

/** The title, the key facts and the costs. A card's data is enough to render it. */
export function ListingOverview({ listing }: ListingOverviewProps): ReactNode {
  const { title, locality, cityName, ownerFirstName, status } = listing;

  return (
    <View className="gap-3">
      <View className="gap-1.5 pb-1">
        <View className="flex-row flex-wrap items-center gap-1.5 pb-0.5">
          <StatusBadge {...PROPERTY_STATUS_APPEARANCES[status]} />
          <StatusBadge label="No brokerage" tone="info" className="mr-auto" />
          {ownerFirstName !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {'Listed by '}
              <AppText variant="caption" weight="extrabold">
                {ownerFirstName}
              </AppText>
            </AppText>
          )}
        </View>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <View className="flex-row items-center gap-1">
          <Icon name="location-outline" size={14} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" className="flex-1">
            {cityName ? `${locality}, ${cityName}` : locality}
          </AppText>
        </View>
      </View>
      <FactTiles facts={listKeyFacts(listing, getToday())} />
      <CostCard listing={listing} />
    </View>
  );
}

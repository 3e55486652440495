import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PROPERTY_STATUS_APPEARANCES } from '../../../constants/listings';
import type { PropertyDashboard } from '../../../types/api';
import { formatLocalityAndRent } from '../../../utils/listings';
import { formatCount, formatRupees } from '../../../utils/money';
import { AppText, Card, Divider, FigureRow, Icon, RemoteImage, StatusBadge } from '../../common';

interface DashboardSummaryCardProps {
  dashboard: PropertyDashboard;
  hasActivity: boolean;
}

export function DashboardSummaryCard({
  dashboard,
  hasActivity,
}: DashboardSummaryCardProps): ReactNode {
  const { listing } = dashboard;

  return (
    <Card size="large" className="">
      <RemoteImage image={listing.cover} className="h-[168px] rounded-t-sheet" />
      <StatusBadge
        {...PROPERTY_STATUS_APPEARANCES[listing.status]}
        variant="surface"
        className="absolute left-3 top-3"
      />
      <View className="gap-2.5 px-4 pb-4 pt-3">
        <View>
          <AppText role="heading" variant="subheading">
            {listing.title}
          </AppText>
          <View className="flex-row items-center gap-1">
            <Icon name="location-outline" size={14} color="textSecondary" />
            <AppText variant="caption" color="textSecondary" className="flex-1">
              {formatLocalityAndRent(listing) || 'No address yet'}
            </AppText>
          </View>
        </View>
        {hasActivity && (
          <>
            <Divider />
            <FigureRow
              figures={[
                { label: 'Rent received', value: formatRupees(dashboard.rentReceivedPaise) },
                { label: 'Visits', value: formatCount(dashboard.visitCount) },
                { label: 'Bookings', value: formatCount(dashboard.bookingCount) },
                { label: 'To sign', value: dashboard.agreementToSign ? '1' : '0' },
              ]}
            />
          </>
        )}
      </View>
    </Card>
  );
}

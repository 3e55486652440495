import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { BookingSummary } from '../../types/api';
import { describePendingStep, formatLeaseTerm, getBookingAppearance } from '../../utils/bookings';
import { formatMonthlyRent } from '../../utils/money';
import { AppText, Card, Icon, Notice, RemoteImage, StatusBadge } from '../common';

interface BookingSummaryCardProps {
  booking: BookingSummary;
}

export function BookingSummaryCard({ booking }: BookingSummaryCardProps): ReactNode {
  const navigation = useAppNavigation();
  const appearance = getBookingAppearance(booking);
  const pendingStep = describePendingStep(booking);
  const isUrgent = appearance.tone === 'warning' || appearance.tone === 'danger';
  const otherPartyName = booking.role === 'tenant' ? booking.ownerName : booking.tenantName;

  return (
    <Card
      onPress={() => navigation.navigate('BookingProgress', { bookingId: booking.id })}
      className="gap-2.5 p-2.5">
      <View className="flex-row items-center gap-3">
        <RemoteImage image={booking.cover} className="h-[88px] w-[76px] self-start rounded-input" />
        <View className="flex-1">
          <View className="mb-1 flex-row items-center justify-between">
            <StatusBadge {...appearance} />
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </View>
          <AppText weight="extrabold" numberOfLines={2}>
            {booking.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${otherPartyName} · ${formatMonthlyRent(booking.rentPaise)}`}
          </AppText>
          {booking.role === 'admin' && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}>{`Owner: ${booking.ownerName}`}</AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {formatLeaseTerm(booking)}
          </AppText>
        </View>
      </View>
      {pendingStep !== null && (
        <Notice
          icon="time-outline"
          tone={isUrgent ? appearance.tone : 'muted'}
          message={pendingStep}
        />
      )}
    </Card>
  );
}

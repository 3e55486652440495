import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { BookingSummary } from '../../../types/api';
import { formatLeaseTerm, getBookingAppearance } from '../../../utils/bookings';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { AppText, Avatar, ListRow, StatusBadge, Touchable } from '../../common';

function PaymentProgress({ paidPaise, outstandingPaise }: BookingSummary): ReactNode {
  const totalPaise = paidPaise + outstandingPaise;
  const paidPercent = totalPaise === 0 ? 0 : (100 * paidPaise) / totalPaise;

  return (
    <View className="gap-2 pb-3">
      <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-surface-muted">
        <View style={{ width: `${paidPercent}%` }} className="h-full rounded-full bg-primary" />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" color="textSecondary">
          <AppText variant="caption" weight="extrabold">
            {formatRupees(paidPaise)}
          </AppText>
          {' received'}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary">{`${formatRupees(outstandingPaise)} to come`}</AppText>
      </View>
    </View>
  );
}

interface PropertyBookingRowProps {
  booking: BookingSummary;
}

export function PropertyBookingRow({ booking }: PropertyBookingRowProps): ReactNode {
  const navigation = useAppNavigation();
  const isPast = booking.status === 'ended' || booking.status === 'cancelled';
  const term =
    booking.status === 'ended'
      ? `${formatDate(booking.moveIn, 'MMM yyyy')} – ${formatDate(booking.endDate, 'MMM yyyy')}`
      : formatLeaseTerm(booking);

  return (
    <Touchable onPress={() => navigation.navigate('BookingProgress', { bookingId: booking.id })}>
      <ListRow
        leading={<Avatar name={booking.tenantName} tone={isPast ? 'muted' : 'info'} />}
        title={booking.tenantName}
        subtitle={term}
        badge={<StatusBadge {...getBookingAppearance(booking)} icon={undefined} />}
      />
      {!isPast && <PaymentProgress {...booking} />}
    </Touchable>
  );
}

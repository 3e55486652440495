import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getToday } from '../../services/serverClock';
import type { IncomingPayment } from '../../types/api';
import type { StatusAppearance } from '../../types/display';
import { countDaysBetween, formatBusinessDate, formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatQuantity } from '../../utils/text';
import { AppText, ListRow, StatusBadge } from '../common';

function getDateAppearance({ paidAt, dueDate, isOverdue }: IncomingPayment): StatusAppearance {
  if (paidAt) return { label: `Paid ${formatBusinessDate(paidAt, 'd MMM')}`, tone: 'success' };
  if (!isOverdue) return { label: `Due ${formatDate(dueDate, 'd MMM')}`, tone: 'warning' };
  return {
    label: `${formatQuantity(countDaysBetween(dueDate, getToday()), 'day')} late`,
    tone: 'danger',
  };
}

interface IncomingPaymentRowProps {
  payment: IncomingPayment;
}

/** Opens the receipt of a paid due, and the booking of an unpaid one. */
export function IncomingPaymentRow({ payment }: IncomingPaymentRowProps): ReactNode {
  const navigation = useAppNavigation();

  function openPayment(): void {
    if (payment.paidAt) navigation.navigate('PaymentReceipt', { paymentId: payment.id });
    else navigation.navigate('BookingProgress', { bookingId: payment.bookingId });
  }

  return (
    <ListRow
      title={payment.tenantName}
      subtitle={`${payment.label} · ${payment.homeTitle}`}
      trailing={
        <View className="items-end gap-1">
          <AppText variant="subheading">{formatRupees(payment.amountPaise)}</AppText>
          <StatusBadge {...getDateAppearance(payment)} />
        </View>
      }
      onPress={openPayment}
    />
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { REFUND_STATUS_APPEARANCES } from '../../constants/payments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getToday } from '../../services/serverClock';
import type { Payment } from '../../types/api';
import { toBusinessDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatPaymentDate, formatPaymentTitle, getPaymentAppearance } from '../../utils/payments';
import { AppText, IconTile, ListRow } from '../common';

interface HistoryRowProps {
  payment: Payment;
  /** For a list that mixes bookings. */
  showsHome?: boolean;
}

function describePayment(payment: Payment, today: string): string {
  if (payment.voidedAt !== null || payment.paidAt === null)
    return getPaymentAppearance(payment).label;
  const [refund] = payment.refunds;
  if (refund) return `Paid · ${REFUND_STATUS_APPEARANCES[refund.status].label}`;
  if (payment.amountPaise === 0) return 'Covered by your token';
  return `Paid on ${formatPaymentDate(toBusinessDate(payment.paidAt), today)}`;
}

export function HistoryRow({ payment, showsHome = false }: HistoryRowProps): ReactNode {
  const navigation = useAppNavigation();
  const today = getToday();
  const { icon, tone } = getPaymentAppearance(payment);
  const summary = describePayment(payment, today);

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={formatPaymentTitle(payment, today)}
      subtitle={showsHome ? `${summary}\n${payment.homeTitle}` : summary}
      trailing={
        <View className="items-end">
          <AppText weight="extrabold">{formatRupees(payment.amountPaise)}</AppText>
          <AppText variant="caption" weight="bold" color="primary">
            {payment.hasReceipt ? 'Receipt' : 'Details'}
          </AppText>
        </View>
      }
      onPress={() => navigation.navigate('PaymentReceipt', { paymentId: payment.id })}
    />
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getToday } from '../../services/serverClock';
import type { PaymentDetail } from '../../types/api';
import { formatDate, formatDateTime } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { getDueAppearance } from '../../utils/payments';
import { AppText, Card, DetailRow, Divider, StatusBadge } from '../common';

interface ReceiptCardProps {
  payment: PaymentDetail;
}

function getReceiptRows(payment: PaymentDetail): { label: string; value: string }[] {
  const { paidAt, periodMonth, periodEnd, creditPaise } = payment;
  const values = {
    'Due date': paidAt === null && formatDate(payment.dueDate, 'EEE, d MMM yyyy'),
    'Paid on': paidAt && formatDateTime(paidAt, 'd MMM yyyy'),
    Period:
      periodMonth && periodEnd && `${formatDate(periodMonth, 'd MMM')} – ${formatDate(periodEnd)}`,
    'Token credited': creditPaise > 0 && formatRupees(creditPaise),
    Tenant: payment.tenantName,
    Owner: payment.ownerName,
    'Paid with': payment.methodLabel,
    'Receipt no.': payment.receiptNumber,
    Reference: payment.gatewayPaymentId,
  };
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function ReceiptCard({ payment }: ReceiptCardProps): ReactNode {
  return (
    <Card size="large" className="gap-4 p-4">
      <View className="items-center gap-1 pt-2">
        <AppText weight="bold" color="textSecondary">
          {payment.label}
        </AppText>
        <AppText variant="display" color={payment.voidedAt ? 'textSecondary' : 'textPrimary'}>
          {formatRupees(payment.amountPaise)}
        </AppText>
        <StatusBadge {...getDueAppearance(payment, getToday())} className="mt-1" />
      </View>
      <Divider />
      <View className="gap-2.5">
        {getReceiptRows(payment).map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
        <DetailRow label="Fees" value="None" valueColor="success" />
      </View>
    </Card>
  );
}

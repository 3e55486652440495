import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PayoutDetail } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { getPayoutAppearance } from '../../utils/payouts';
import { AppText, Card, DetailRow, Divider, StatusBadge } from '../common';

const DATE_PATTERN = 'd MMM yyyy';

function getPayoutRows(payout: PayoutDetail): { label: string; value: string }[] {
  const { startedAt, paidAt, reversedAt } = payout;
  const values = {
    Account: payout.bankAccount === null && payout.maskedAccountNumber,
    Started: formatDateTime(startedAt, DATE_PATTERN),
    'Started by': payout.adminName,
    Sent: paidAt && formatDateTime(paidAt, DATE_PATTERN),
    UTR: payout.utr,
    Reversed: reversedAt && formatDateTime(reversedAt, DATE_PATTERN),
  };
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

interface PayoutCardProps {
  payout: PayoutDetail;
}

export function PayoutCard({ payout }: PayoutCardProps): ReactNode {
  return (
    <Card size="large" className="gap-4 p-4">
      <View className="items-center gap-1 pt-2">
        <AppText weight="bold" color="textSecondary" className="text-center">
          {payout.role === 'admin' ? `To ${payout.ownerName}` : 'To your bank account'}
        </AppText>
        <AppText variant="display" color={payout.reversedAt ? 'textSecondary' : 'textPrimary'}>
          {formatRupees(payout.amountPaise)}
        </AppText>
        <StatusBadge {...getPayoutAppearance(payout.status, payout.role)} className="mt-1" />
      </View>
      <Divider />
      <View className="gap-2.5">
        {getPayoutRows(payout).map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </View>
    </Card>
  );
}

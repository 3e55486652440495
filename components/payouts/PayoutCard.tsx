import type { ReactNode } from 'react';
import type { PayoutDetail } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { getPayoutAppearance } from '../../utils/payouts';
import { AmountCard, type AmountDetails } from '../common';

const DATE_PATTERN = 'd MMM yyyy';

function getPayoutDetails(payout: PayoutDetail): AmountDetails {
  const { startedAt, paidAt, reversedAt } = payout;
  return {
    Account: payout.bankAccount === null && payout.maskedAccountNumber,
    Started: formatDateTime(startedAt, DATE_PATTERN),
    'Started by': payout.adminName,
    Sent: paidAt && formatDateTime(paidAt, DATE_PATTERN),
    UTR: payout.utr,
    Reversed: reversedAt && formatDateTime(reversedAt, DATE_PATTERN),
  };
}

interface PayoutCardProps {
  payout: PayoutDetail;
}

export function PayoutCard({ payout }: PayoutCardProps): ReactNode {
  return (
    <AmountCard
      title={payout.role === 'admin' ? `To ${payout.ownerName}` : 'To your bank account'}
      amountPaise={payout.amountPaise}
      isVoid={payout.reversedAt !== null}
      status={getPayoutAppearance(payout.status, payout.role)}
      details={getPayoutDetails(payout)}
    />
  );
}

import type { ReactNode } from 'react';
import { PAYOUT_STATUS_APPEARANCES } from '../../constants/payouts';
import type { PayoutDetail, PayoutStatus } from '../../types/api';
import { Notice } from '../common';

const REVERSAL_MESSAGE = 'The amount went back to the payable balance, for a later payout.';

const STATUS_MESSAGES: Record<PayoutStatus, string> = {
  started: 'We notify you as soon as the bank confirms the transfer.',
  paid: 'The receiving bank can trace this transfer by its UTR.',
  failed: REVERSAL_MESSAGE,
  cancelled: REVERSAL_MESSAGE,
};

interface PayoutOutcomeProps {
  payout: PayoutDetail;
}

export function PayoutOutcome({
  payout: { status, reversalReason },
}: PayoutOutcomeProps): ReactNode {
  return (
    <>
      {reversalReason !== null && (
        <Notice
          tone={PAYOUT_STATUS_APPEARANCES[status].tone}
          icon="alert-circle-outline"
          message={reversalReason}
        />
      )}
      <Notice message={STATUS_MESSAGES[status]} />
    </>
  );
}

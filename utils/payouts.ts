import { PAYOUT_STATUS_APPEARANCES } from '../constants/payouts';
import type { PayoutDetail, PayoutStatus } from '../types/api';
import type { StatusAppearance } from '../types/display';

/** A started payout is a task for an admin, who must not read it as already sent. */
export function getPayoutAppearance(
  status: PayoutStatus,
  viewerRole: PayoutDetail['role']
): StatusAppearance {
  if (status === 'started' && viewerRole === 'admin')
    return { label: 'To transfer', tone: 'warning', icon: 'time' };
  return PAYOUT_STATUS_APPEARANCES[status];
}

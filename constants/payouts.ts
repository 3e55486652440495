import type { PayoutStatus } from '../types/api';
import type { StatusAppearance } from '../types/display';

export const PAYOUT_STATUS_APPEARANCES: Record<PayoutStatus, StatusAppearance> = {
  started: { label: 'On its way', tone: 'info', icon: 'time' },
  paid: { label: 'Paid', tone: 'success', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'danger', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'muted', icon: 'close-circle' },
};

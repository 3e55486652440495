import type { PaymentStatus, PaymentType, RefundReason, RefundStatus } from '../types/api';
import type { Option, StatusAppearance } from '../types/display';

export const PAYMENT_TYPE_OPTIONS: Option<PaymentType | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'rent', label: 'Rent' },
  { value: 'deposit', label: 'Deposit' },
  { value: 'token', label: 'Token' },
];

export const PAYMENT_STATUS_APPEARANCES: Record<PaymentStatus, Required<StatusAppearance>> = {
  due: { label: 'Due', tone: 'warning', icon: 'time' },
  processing: { label: 'Processing', tone: 'info', icon: 'hourglass' },
  paid: { label: 'Paid', tone: 'success', icon: 'checkmark' },
  failed: { label: 'Failed', tone: 'danger', icon: 'close-circle' },
  overdue: { label: 'Overdue', tone: 'danger', icon: 'alert-circle' },
};

export const SPLIT_DEPOSIT_APPEARANCE: Required<StatusAppearance> = {
  label: 'Split into installments',
  tone: 'muted',
  icon: 'layers',
};

export const VOIDED_PAYMENT_APPEARANCE: Required<StatusAppearance> = {
  label: 'No longer due',
  tone: 'muted',
  icon: 'remove-circle',
};

export const REFUND_STATUS_APPEARANCES: Record<RefundStatus, Required<StatusAppearance>> = {
  pending: { label: 'Refund started', tone: 'info', icon: 'arrow-undo' },
  processed: { label: 'Refunded', tone: 'success', icon: 'arrow-undo' },
  failed: { label: 'Refund delayed', tone: 'warning', icon: 'alert-circle' },
};

export const REFUND_REASON_LABELS: Record<RefundReason, string> = {
  booking_cancelled: 'Booking cancelled',
  late_payment: 'Paid when no longer due',
  duplicate_payment: 'Paid twice',
  amount_mismatch: 'Wrong amount paid',
  refunded_unconfirmed: 'Sent back before confirmation',
  external: 'Refunded by Chaabi support',
};

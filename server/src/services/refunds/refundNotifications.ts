import type { PaymentRow } from '../../db/tables/payments.js';
import type { RefundRow } from '../../db/tables/refunds.js';
import { formatRupees } from '../../domain/money.js';
import { getPaymentLabel } from '../../domain/payments.js';
import type { RefundReason } from '../../domain/refunds.js';
import type { NewNotification } from '../notifications/sendNotifications.js';

const REFUND_EXPLANATIONS: Record<RefundReason, string> = {
  booking_cancelled: 'the booking was cancelled',
  late_payment: 'your payment arrived after it was no longer due',
  duplicate_payment: 'it was paid twice',
  amount_mismatch: 'the amount paid was not the amount due',
  refunded_unconfirmed: 'your payment was sent back before we could confirm it',
  external: 'Chaabi support refunded it',
};

export function buildRefundStartedNotification(
  due: PaymentRow,
  refund: RefundRow
): NewNotification {
  return {
    userId: due.payerId,
    kind: 'refund_started',
    title: `Refund of ${formatRupees(refund.amountPaise)} started`,
    body: `${getPaymentLabel(due)}: ${REFUND_EXPLANATIONS[refund.reason]}. A refund takes 5 to 7 working days.`,
    targetId: due.id,
  };
}

export function buildRefundProcessedNotification(
  due: PaymentRow,
  refund: RefundRow
): NewNotification {
  return {
    userId: due.payerId,
    kind: 'refund_processed',
    title: `${formatRupees(refund.amountPaise)} refunded`,
    body: `${getPaymentLabel(due)}: the money was sent back to the account that you paid from.`,
    targetId: due.id,
  };
}

export function buildRefundFailedNotifications(
  due: PaymentRow,
  refund: RefundRow,
  adminIds: string[]
): NewNotification[] {
  const amount = formatRupees(refund.amountPaise);
  const adminAlerts = adminIds.map((userId): NewNotification => ({
    userId,
    kind: 'refund_failed',
    title: `A refund of ${amount} keeps failing`,
    body: 'Check the cause under Failed refunds in the admin console, then retry it.',
    targetId: due.id,
  }));
  const tenantNotice: NewNotification = {
    userId: due.payerId,
    kind: 'refund_delayed',
    title: `Your refund of ${amount} is delayed`,
    body: 'It has not gone through yet. Our team has been told and will send it again.',
    targetId: due.id,
    deduplicationKey: `refund_delayed:${refund.id}`,
  };
  return [tenantNotice, ...adminAlerts];
}

/** Tells the owner and the admins that an external refund has lowered the owner's balance. */
export function buildRefundDeductedNotifications(
  due: PaymentRow,
  refundPaise: number,
  adminIds: string[]
): NewNotification[] {
  const label = getPaymentLabel(due);
  const title = `${formatRupees(refundPaise)} refunded to a tenant`;
  const common = { kind: 'refund_deducted', title, targetId: due.id } as const;
  const ownerNotice = {
    ...common,
    userId: due.payeeId,
    body: `${label}: Chaabi support refunded this amount, so it is deducted from your payouts.`,
  };
  const adminAlerts = adminIds.map((userId) => ({
    ...common,
    userId,
    body: `${label}: refunded in Razorpay’s dashboard, and deducted from the owner’s balance. The booking is not cancelled.`,
  }));
  return [ownerNotice, ...adminAlerts];
}

import type { Transaction } from '../../db/client.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import {
  CURRENCY,
  getNextReconciliationTime,
  PAYMENT_TRANSITIONS,
  type AttemptStatus,
} from '../../domain/payments.js';
import type { RefundReason } from '../../domain/refunds.js';
import { canTransition } from '../../domain/transitions.js';
import type { GatewayPayment } from '../../integrations/razorpay/entities.js';
import type { DueWithBooking } from '../../repositories/paymentLists.js';
import {
  findPaymentByOrderId,
  lockPayment,
  markPaymentPaid,
  recordAttempt,
  updatePayment,
} from '../../repositories/payments.js';
import { advanceBookingAfterPayment } from '../bookings/advanceBooking.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { holdOrReleasePayments } from '../payouts/credits.js';
import { startRefund } from '../refunds/refunds.js';
import { buildFailedNotification, buildPaidNotifications } from './paymentNotifications.js';

/** Returns null for an attempt that has neither failed nor been captured. */
export function getAttemptStatus({ status, captured }: GatewayPayment): AttemptStatus | null {
  if (status === 'captured' || status === 'failed') return status;
  return status === 'refunded' && captured ? 'captured' : null;
}

/** Returns null if `capture` can be credited to `due`. */
function getRefundReason(due: PaymentRow, capture: GatewayPayment): RefundReason | null {
  if (due.voidedAt !== null) return 'late_payment';
  if (due.status === 'paid') return 'duplicate_payment';
  if (capture.amount !== due.amountPaise || capture.currency !== CURRENCY) return 'amount_mismatch';
  if (capture.status === 'refunded') return 'refunded_unconfirmed';
  return null;
}

async function creditCapture(
  tx: Transaction,
  { due, booking }: DueWithBooking,
  capture: GatewayPayment,
  now: Date
): Promise<void> {
  await markPaymentPaid(tx, due.id, {
    gatewayPaymentId: capture.id,
    method: capture.method,
    paidAt: now,
    // A last check that an outage has delayed stays due, because it can find a second capture.
    reconcileAt: getNextReconciliationTime({ ...due, status: 'paid' }, now) ?? due.reconcileAt,
  });
  await sendNotifications(tx, buildPaidNotifications({ due, booking }), now);
  await holdOrReleasePayments(tx, booking, now);
  await advanceBookingAfterPayment(tx, booking, now);
}

async function applyCapture(
  tx: Transaction,
  { due, booking }: DueWithBooking,
  capture: GatewayPayment,
  now: Date
): Promise<void> {
  const reason = getRefundReason(due, capture);
  if (reason === null) return creditCapture(tx, { due, booking }, capture, now);

  await updatePayment(tx, due.id, { uncreditedCaptureAt: due.uncreditedCaptureAt ?? now });
  const refund = { gatewayPaymentId: capture.id, amountPaise: capture.amount, reason };
  await startRefund(tx, due, refund, now);
}

async function applyFailure(
  tx: Transaction,
  { due, booking }: DueWithBooking,
  failure: GatewayPayment,
  now: Date
): Promise<void> {
  // Webhooks are unordered: the failure of one attempt can arrive after the success of the next.
  if (due.voidedAt !== null || due.status === 'paid' || due.status === 'processing') return;

  await updatePayment(tx, due.id, {
    status: canTransition(PAYMENT_TRANSITIONS, due.status, 'failed') ? 'failed' : due.status,
    failureReason: failure.error_description ?? 'The payment did not go through.',
  });
  await sendNotifications(tx, [buildFailedNotification({ due, booking })], now);
}

/**
 * Applies an attempt that the gateway has vouched for. Confirmation, the webhook and reconciliation
 * all call it, in any order and any number of times: a capture is credited or refunded exactly once.
 */
export async function settleAttempt(
  { db, clock }: ServiceContext,
  attempt: GatewayPayment
): Promise<void> {
  const status = getAttemptStatus(attempt);
  if (attempt.order_id === null || status === null) return;
  const orderDue = await findPaymentByOrderId(db, attempt.order_id);
  if (!orderDue) return;

  await db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, orderDue.bookingId);
    const due = await lockPayment(tx, orderDue.id);
    const now = clock.now();

    const isNewOutcome = await recordAttempt(tx, {
      gatewayPaymentId: attempt.id,
      paymentId: due.id,
      status,
      amountPaise: attempt.amount,
      createdAt: now,
    });
    if (!isNewOutcome) return;

    if (status === 'captured') await applyCapture(tx, { due, booking }, attempt, now);
    else await applyFailure(tx, { due, booking }, attempt, now);
  });
}

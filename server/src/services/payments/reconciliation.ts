import type { PaymentRow } from '../../db/tables/payments.js';
import { getNextReconciliationTime, getUnpaidStatus } from '../../domain/payments.js';
import type { GatewayPayment } from '../../integrations/razorpay/entities.js';
import { findDuesToReconcile } from '../../repositories/paymentSweeps.js';
import { findBookingDues, lockPayment, updatePayment } from '../../repositories/payments.js';
import type { ServiceContext } from '../context.js';
import { sweepRows } from '../sweep.js';
import { getAttemptStatus, settleAttempt } from './attempts.js';

/**
 * Makes the due payable again if `processing` has timed out, and schedules its next check.
 * @param checkedAt When the gateway was asked. Its answer says nothing of a later capture.
 */
function finishReconciliation(
  { db }: ServiceContext,
  paymentId: string,
  checkedAt: Date
): Promise<void> {
  return db.transaction(async (tx) => {
    let due = await lockPayment(tx, paymentId);
    if (due.processingUntil !== null && due.processingUntil <= checkedAt) {
      const status = getUnpaidStatus(due, checkedAt);
      due = await updatePayment(tx, due.id, { status, processingUntil: null });
    }
    await updatePayment(tx, due.id, { reconcileAt: getNextReconciliationTime(due, checkedAt) });
  });
}

/** Settles and returns every attempt that the gateway has for the order of `due`. */
export async function reconcileDue(
  context: ServiceContext,
  due: PaymentRow
): Promise<GatewayPayment[]> {
  if (due.gatewayOrderId === null) return [];

  const checkedAt = context.clock.now();
  const attempts = await context.paymentGateway.fetchOrderPayments(due.gatewayOrderId);
  // Captures go first, so that the tenant is not told of a failure that a retry has made good.
  const captures = attempts.filter((attempt) => getAttemptStatus(attempt) === 'captured');
  const failures = attempts.filter(({ status }) => status === 'failed');
  for (const attempt of [...captures, ...failures]) await settleAttempt(context, attempt);

  await finishReconciliation(context, due.id, checkedAt);
  return attempts;
}

/** Rejects with a GatewayError if the gateway cannot say whether an open due was paid. */
export async function reconcileBooking(context: ServiceContext, bookingId: string): Promise<void> {
  const dues = await findBookingDues(context.db, bookingId);
  for (const due of dues.filter(({ status }) => status !== 'paid'))
    await reconcileDue(context, due);
}

export function reconcileOpenOrders(context: ServiceContext): Promise<void> {
  return sweepRows(context, {
    name: 'reconcileOpenOrders',
    findRows: () => findDuesToReconcile(context.db, context.clock.now()),
    processRow: (due) => reconcileDue(context, due),
  });
}

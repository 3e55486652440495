import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/client.js';
import { enqueueJob } from '../../db/jobQueue.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import type { RefundRow } from '../../db/tables/refunds.js';
import { getRefundRetryTime, REFUND_TRANSITIONS } from '../../domain/refunds.js';
import { canTransition } from '../../domain/transitions.js';
import type { GatewayRefund } from '../../integrations/razorpay/entities.js';
import { getPayment } from '../../repositories/payments.js';
import { insertRefund, updateRefund } from '../../repositories/refunds.js';
import { findAdminIds } from '../../repositories/users.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import {
  buildRefundFailedNotifications,
  buildRefundProcessedNotification,
  buildRefundStartedNotification,
} from './refundNotifications.js';

/** Records the refund of a capture. A job submits it to the gateway after `tx` commits. */
export async function startRefund(
  tx: Transaction,
  due: PaymentRow,
  values: Pick<RefundRow, 'gatewayPaymentId' | 'amountPaise' | 'reason'>,
  now: Date
): Promise<void> {
  const refund = await insertRefund(tx, {
    ...values,
    paymentId: due.id,
    syncAt: now,
    createdAt: now,
  });
  await enqueueJob(tx, 'syncRefund', { refundId: refund.id });
  await sendNotifications(tx, [buildRefundStartedNotification(due, refund)], now);
}

/** @param refund A locked refund. */
export async function completeRefund(tx: Transaction, refund: RefundRow, now: Date): Promise<void> {
  if (!canTransition(REFUND_TRANSITIONS, refund.status, 'processed')) return;

  await updateRefund(tx, refund.id, {
    status: 'processed',
    gatewayRefundId: refund.gatewayRefundId,
    processedAt: now,
    syncAt: null,
  });
  const due = await getPayment(tx, refund.paymentId);
  await sendNotifications(tx, [buildRefundProcessedNotification(due, refund)], now);
}

/** Schedules a retry of the locked `refund`, or hands it to the admins when none is left. */
export async function recordRefundFailure(
  tx: Transaction,
  refund: RefundRow,
  failureReason: string,
  now: Date
): Promise<void> {
  if (!canTransition(REFUND_TRANSITIONS, refund.status, 'failed')) return;

  const failureCount = refund.failureCount + 1;
  const syncAt = getRefundRetryTime(failureCount, now);
  const status = syncAt === null ? 'failed' : 'pending';
  await updateRefund(tx, refund.id, { status, failureCount, failureReason, syncAt });
  if (status === 'pending') return;

  const due = await getPayment(tx, refund.paymentId);
  const adminIds = await findAdminIds(tx);
  await sendNotifications(tx, buildRefundFailedNotifications(due, refund, adminIds), now);
}

/** Applies what the gateway reports, by response or webhook, to the locked `refund`. */
export async function applyGatewayRefund(
  tx: Transaction,
  refund: RefundRow,
  { id, status, amount }: GatewayRefund,
  now: Date
): Promise<void> {
  if (refund.status === 'processed') return;

  if (status === 'processed' && amount === refund.amountPaise) {
    await completeRefund(tx, { ...refund, gatewayRefundId: id }, now);
  }
  // A failure with another id belongs to an earlier submission, which is already counted.
  if (status === 'failed' && id === refund.gatewayRefundId) {
    await updateRefund(tx, refund.id, { gatewayRefundId: null, idempotencyKey: randomUUID() });
    await recordRefundFailure(tx, refund, 'The bank did not accept the refund', now);
  }
}

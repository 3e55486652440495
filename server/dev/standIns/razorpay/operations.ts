import { getUnixTime } from 'date-fns/getUnixTime';
import type { Transaction } from '../../../src/db/client.js';
import {
  createEntityId,
  RazorpayApiError,
  type OrderEntity,
  type PaymentEntity,
  type RefundEntity,
} from './entities.js';
import { findRefundIdByKey, getEntity, saveEntity, saveRefundKey } from './store.js';

export interface AttemptRequest {
  orderId: string;
  outcome: 'authorized' | 'captured' | 'failed';
  /** The id of the attempt. An existing id changes that attempt, as a late authorization does. */
  paymentId?: string;
}

export function createOrder(
  tx: Transaction,
  request: { amount: number; currency: string; receipt?: string; notes?: Record<string, string> },
  now: Date
): Promise<OrderEntity> {
  return saveEntity<OrderEntity>(tx, {
    id: createEntityId('order'),
    entity: 'order',
    amount: request.amount,
    currency: request.currency,
    status: 'created',
    attempts: 0,
    amount_paid: 0,
    amount_due: request.amount,
    receipt: request.receipt ?? null,
    notes: request.notes ?? [],
    created_at: getUnixTime(now),
  });
}

async function findAttempt(tx: Transaction, id: string): Promise<PaymentEntity | undefined> {
  try {
    return await getEntity(tx, 'payment', id);
  } catch (error) {
    if (error instanceof RazorpayApiError) return undefined;
    throw error;
  }
}

/** Returns the attempt as its event reports it. A stored capture is never overwritten. */
export async function recordAttempt(
  tx: Transaction,
  { orderId, outcome, paymentId = createEntityId('pay') }: AttemptRequest,
  now: Date
): Promise<PaymentEntity> {
  const order = await getEntity(tx, 'order', orderId);
  const storedAttempt = await findAttempt(tx, paymentId);
  const isFailure = outcome === 'failed';
  const attempt: PaymentEntity = {
    id: paymentId,
    entity: 'payment',
    order_id: order.id,
    amount: order.amount,
    currency: order.currency,
    status: outcome,
    method: 'upi',
    captured: outcome === 'captured',
    amount_refunded: 0,
    error_code: isFailure ? 'BAD_REQUEST_ERROR' : null,
    error_description: isFailure ? 'Your bank declined the payment.' : null,
    created_at: getUnixTime(now),
  };
  if (storedAttempt?.captured) return attempt;

  const isPaid = order.status === 'paid' || attempt.captured;
  await saveEntity<OrderEntity>(tx, {
    ...order,
    status: isPaid ? 'paid' : 'attempted',
    attempts: order.attempts + (storedAttempt ? 0 : 1),
    amount_paid: isPaid ? order.amount : 0,
    amount_due: isPaid ? 0 : order.amount,
  });
  return saveEntity(tx, attempt);
}

async function addRefundedAmount(
  tx: Transaction,
  payment: PaymentEntity,
  amount: number
): Promise<void> {
  const refundedAmount = payment.amount_refunded + amount;
  const status = refundedAmount === payment.amount ? 'refunded' : 'captured';
  await saveEntity<PaymentEntity>(tx, { ...payment, status, amount_refunded: refundedAmount });
}

export async function createRefund(
  tx: Transaction,
  request: { paymentId: string; amount?: number; idempotencyKey?: string },
  now: Date
): Promise<RefundEntity> {
  const payment = await getEntity(tx, 'payment', request.paymentId);
  const { amount = payment.amount, idempotencyKey } = request;

  const earlierRefundId = idempotencyKey && (await findRefundIdByKey(tx, idempotencyKey));
  if (earlierRefundId) {
    const refund = await getEntity(tx, 'refund', earlierRefundId);
    if (refund.payment_id === payment.id && refund.amount === amount) return refund;
    throw new RazorpayApiError('The idempotency key was used with a different request', 409);
  }

  if (!payment.captured) throw new RazorpayApiError('The payment has not been captured');
  if (payment.amount_refunded + amount > payment.amount) {
    throw new RazorpayApiError('The total refund amount is greater than the payment amount');
  }

  const id = createEntityId('rfnd');
  if (idempotencyKey) await saveRefundKey(tx, idempotencyKey, id);
  await addRefundedAmount(tx, payment, amount);
  return saveEntity<RefundEntity>(tx, {
    id,
    entity: 'refund',
    payment_id: payment.id,
    amount,
    currency: payment.currency,
    status: 'pending',
    created_at: getUnixTime(now),
  });
}

/** Ends a pending refund. A failure makes its amount refundable again. */
export async function finishRefund(
  tx: Transaction,
  { id, payment_id: paymentId }: RefundEntity,
  status: 'processed' | 'failed'
): Promise<RefundEntity> {
  const payment = await getEntity(tx, 'payment', paymentId);
  const refund = await getEntity(tx, 'refund', id);
  if (refund.status !== 'pending') return refund;

  if (status === 'failed') await addRefundedAmount(tx, payment, -refund.amount);
  return saveEntity(tx, { ...refund, status });
}

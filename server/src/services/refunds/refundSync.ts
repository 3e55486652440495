import { addHours } from 'date-fns/addHours';
import type { RefundRow } from '../../db/tables/refunds.js';
import { REFUND_POLL_INTERVAL_HOURS } from '../../domain/refunds.js';
import type { PaymentGateway } from '../../integrations/razorpay/client.js';
import type { GatewayRefund } from '../../integrations/razorpay/entities.js';
import { GatewayError, isRetryable } from '../../integrations/razorpay/transport.js';
import {
  findPaymentRefunds,
  findRefund,
  findRefundsToSync,
  lockRefund,
  updateRefund,
} from '../../repositories/refunds.js';
import type { ServiceContext } from '../context.js';
import { sweepRows } from '../sweep.js';
import { applyGatewayRefund, completeRefund, recordRefundFailure } from './refunds.js';

type SyncResult =
  | { outcome: 'reported'; gatewayRefund: GatewayRefund }
  | { outcome: 'already_refunded' }
  | { outcome: 'undecided' }
  | { outcome: 'error'; reason: string };

/**
 * Razorpay refunds some late captures itself, and an operator can refund from its dashboard. Returns
 * undefined unless such refunds, other than those already subtracted from `refund`, cover it.
 */
async function checkExternalRefunds(
  { db, paymentGateway }: ServiceContext,
  refund: RefundRow
): Promise<SyncResult | undefined> {
  const gatewayRefunds = await paymentGateway
    .fetchPaymentRefunds(refund.gatewayPaymentId)
    .catch(() => []);
  const recordedRefunds = await findPaymentRefunds(db, [refund.paymentId]);
  const recordedIds = recordedRefunds.map(({ gatewayRefundId }) => gatewayRefundId);
  const acceptedRefunds = gatewayRefunds.filter(
    ({ id, status }) => status !== 'failed' && !recordedIds.includes(id)
  );
  const refundedPaise = acceptedRefunds.reduce((total, { amount }) => total + amount, 0);
  if (refundedPaise < refund.amountPaise) return undefined;

  // A pending refund can still fail, and the capture is then refunded by the next submission.
  const isProcessed = acceptedRefunds.every(({ status }) => status === 'processed');
  return isProcessed ? { outcome: 'already_refunded' } : { outcome: 'undecided' };
}

async function submitRefund(context: ServiceContext, refund: RefundRow): Promise<SyncResult> {
  try {
    return {
      outcome: 'reported',
      gatewayRefund: await context.paymentGateway.createRefund(refund),
    };
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    const failure: SyncResult = { outcome: 'error', reason: error.reason };
    if (error.gatewayStatus !== 400) return failure;
    return (await checkExternalRefunds(context, refund)) ?? failure;
  }
}

async function pollRefund(gateway: PaymentGateway, gatewayRefundId: string): Promise<SyncResult> {
  try {
    return { outcome: 'reported', gatewayRefund: await gateway.fetchRefund(gatewayRefundId) };
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    // An outage says nothing about a refund that the gateway has already accepted.
    return isRetryable(error)
      ? { outcome: 'undecided' }
      : { outcome: 'error', reason: error.reason };
  }
}

/** Submits a pending refund to the gateway, or fetches its status if it has been submitted. */
export async function syncRefund(context: ServiceContext, refundId: string): Promise<void> {
  const { db, clock, paymentGateway } = context;
  const snapshot = await findRefund(db, refundId);
  if (!snapshot?.syncAt || snapshot.syncAt > clock.now()) return;

  const result = snapshot.gatewayRefundId
    ? await pollRefund(paymentGateway, snapshot.gatewayRefundId)
    : await submitRefund(context, snapshot);

  await db.transaction(async (tx) => {
    const now = clock.now();
    const refund = await lockRefund(tx, snapshot.gatewayPaymentId);
    // A webhook or another instance may have finished this submission during the request.
    if (refund?.status !== 'pending' || refund.idempotencyKey !== snapshot.idempotencyKey) return;

    if (result.outcome === 'error') return recordRefundFailure(tx, refund, result.reason, now);
    if (result.outcome === 'already_refunded') return completeRefund(tx, refund, now);

    await updateRefund(tx, refund.id, { syncAt: addHours(now, REFUND_POLL_INTERVAL_HOURS) });
    if (result.outcome === 'undecided') return;

    const { gatewayRefund } = result;
    const submittedRefund = await updateRefund(tx, refund.id, {
      gatewayRefundId: gatewayRefund.id,
    });
    await applyGatewayRefund(tx, submittedRefund, gatewayRefund, now);
  });
}

export function syncPendingRefunds(context: ServiceContext): Promise<void> {
  return sweepRows(context, {
    name: 'syncPendingRefunds',
    findRows: () => findRefundsToSync(context.db, context.clock.now()),
    processRow: ({ id }) => syncRefund(context, id),
  });
}

import { addHours } from 'date-fns/addHours';
import type { RefundRow } from '../../db/tables/refunds.js';
import { REFUND_POLL_INTERVAL_HOURS } from '../../domain/refunds.js';
import type { PaymentGateway } from '../../integrations/razorpay/client.js';
import type { GatewayRefund } from '../../integrations/razorpay/entities.js';
import { GatewayError } from '../../integrations/razorpay/transport.js';
import {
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
  | { outcome: 'error'; reason: string };

/** Razorpay refunds some late captures itself, and an operator can refund from its dashboard. */
function isRefundedAtGateway(gateway: PaymentGateway, refund: RefundRow): Promise<boolean> {
  return gateway.fetchPayment(refund.gatewayPaymentId).then(
    ({ status }) => status === 'refunded',
    () => false
  );
}

async function submitOrFetchRefund(
  gateway: PaymentGateway,
  refund: RefundRow
): Promise<SyncResult> {
  try {
    const gatewayRefund = refund.gatewayRefundId
      ? await gateway.fetchRefund(refund.gatewayRefundId)
      : await gateway.createRefund(refund);
    return { outcome: 'reported', gatewayRefund };
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    if (error.gatewayStatus === 400 && (await isRefundedAtGateway(gateway, refund))) {
      return { outcome: 'already_refunded' };
    }
    return { outcome: 'error', reason: error.reason };
  }
}

/** Submits a pending refund to the gateway, or fetches its status if it has been submitted. */
export async function syncRefund(
  { db, clock, paymentGateway }: ServiceContext,
  refundId: string
): Promise<void> {
  const snapshot = await findRefund(db, refundId);
  if (!snapshot?.syncAt || snapshot.syncAt > clock.now()) return;

  const result = await submitOrFetchRefund(paymentGateway, snapshot);

  await db.transaction(async (tx) => {
    const now = clock.now();
    const refund = await lockRefund(tx, snapshot.gatewayPaymentId);
    // A webhook or another instance may have finished this submission during the request.
    if (refund?.status !== 'pending' || refund.idempotencyKey !== snapshot.idempotencyKey) return;

    if (result.outcome === 'error') return recordRefundFailure(tx, refund, result.reason, now);
    if (result.outcome === 'already_refunded') return completeRefund(tx, refund, now);

    const submittedRefund = await updateRefund(tx, refund.id, {
      gatewayRefundId: result.gatewayRefund.id,
      syncAt: addHours(now, REFUND_POLL_INTERVAL_HOURS),
    });
    await applyGatewayRefund(tx, submittedRefund, result.gatewayRefund, now);
  });
}

export function syncPendingRefunds(context: ServiceContext): Promise<void> {
  return sweepRows(context, {
    name: 'syncPendingRefunds',
    findBatch: (batch) => findRefundsToSync(context.db, context.clock.now(), batch),
    processRow: ({ id }) => syncRefund(context, id),
  });
}

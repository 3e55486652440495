import { UnauthorizedError } from '../../domain/errors.js';
import {
  parseEntity,
  webhookEventSchema,
  type GatewayRefund,
} from '../../integrations/razorpay/entities.js';
import { lockRefund } from '../../repositories/refunds.js';
import type { ServiceContext } from '../context.js';
import { applyGatewayRefund } from './refunds.js';
import { settleAttempt } from './settlement.js';

const PAYMENT_EVENTS = ['payment.captured', 'payment.failed', 'order.paid'];
const REFUND_EVENTS = ['refund.processed', 'refund.failed'];

function applyRefundEvent(
  { db, clock, logger }: ServiceContext,
  gatewayRefund: GatewayRefund
): Promise<void> {
  return db.transaction(async (tx) => {
    const refund = await lockRefund(tx, gatewayRefund.payment_id);
    if (refund) await applyGatewayRefund(tx, refund, gatewayRefund, clock.now());
    else logger.warn({ gatewayRefundId: gatewayRefund.id }, 'Refund was made outside Chaabi');
  });
}

/** Acknowledges every signed event, because Razorpay disables a webhook that keeps failing. */
export async function handleWebhook(
  context: ServiceContext,
  rawBody: Buffer,
  signature: string
): Promise<void> {
  if (!context.paymentGateway.verifyWebhookSignature(rawBody, signature)) {
    throw new UnauthorizedError('The webhook signature does not match the body.');
  }

  const webhookEvent = parseEntity(webhookEventSchema, rawBody.toString());
  if (!webhookEvent) {
    context.logger.warn('Webhook body does not match webhookEventSchema');
    return;
  }

  const { event, payload } = webhookEvent;
  if (PAYMENT_EVENTS.includes(event) && payload.payment) {
    await settleAttempt(context, payload.payment.entity);
  }
  if (REFUND_EVENTS.includes(event) && payload.refund) {
    await applyRefundEvent(context, payload.refund.entity);
  }
}

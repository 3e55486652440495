import { UnauthorizedError } from '../../domain/errors.js';
import { parseEntity, webhookEventSchema } from '../../integrations/razorpay/entities.js';
import type { ServiceContext } from '../context.js';
import { applyRefundEvent } from '../refunds/refundEvents.js';
import { settleAttempt } from './attempts.js';

const PAYMENT_EVENTS = ['payment.captured', 'payment.failed', 'order.paid'];
const REFUND_EVENTS = ['refund.processed', 'refund.failed'];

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

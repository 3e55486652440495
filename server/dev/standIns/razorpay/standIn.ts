import { createHmac } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Router } from 'express';
import type { Database } from '../../../src/db/client.js';
import type { Clock } from '../../../src/domain/clock.js';
import type { RazorpayConfig } from '../../../src/integrations/razorpay/transport.js';
import { WEBHOOK_PATH } from '../../../src/routes/payments.js';
import type { CheckoutResult } from '../../../src/schemas/payments.js';
import { createApiRouter } from './api.js';
import {
  createEntityId,
  type EntityByName,
  type PaymentEntity,
  type RefundEntity,
} from './entities.js';
import { createRefund, finishRefund, recordAttempt, type AttemptRequest } from './operations.js';
import { createStoreTables, findEntities, setFaults, type GatewayFault } from './store.js';

export interface RazorpayStandIn {
  router: Router;
  /** Plays the tenant and the bank. It delivers no webhook. */
  recordAttempt(request: AttemptRequest): Promise<PaymentEntity>;
  /** What Checkout returns to the app after a successful attempt. */
  toCheckoutResult(attempt: PaymentEntity): CheckoutResult;
  /** Plays an operator who refunds from Razorpay's dashboard. */
  refundFromDashboard(paymentId: string, amount?: number): Promise<RefundEntity>;
  /** Plays the bank. It delivers no webhook. */
  finishRefund(refund: RefundEntity, status: 'processed' | 'failed'): Promise<RefundEntity>;
  listEntities<Name extends keyof EntityByName>(name: Name): Promise<EntityByName[Name][]>;
  /** Posts the signed event of the entity's status to the server, and returns the HTTP status. */
  deliverWebhook(serverUrl: string, entity: PaymentEntity | RefundEntity): Promise<number>;
  /** Replaces the queued faults. Each one applies to one API request, in order. */
  setFaults(faults: GatewayFault[]): Promise<void>;
}

function signMessage(message: string, secret: string): string {
  return createHmac('sha256', secret).update(message).digest('hex');
}

export async function createRazorpayStandIn(
  config: RazorpayConfig,
  db: Database,
  clock: Clock
): Promise<RazorpayStandIn> {
  await createStoreTables(db);

  return {
    router: createApiRouter(config, db, clock),
    recordAttempt: (request) => db.transaction((tx) => recordAttempt(tx, request, clock.now())),
    refundFromDashboard: (paymentId, amount) =>
      db.transaction((tx) => createRefund(tx, { paymentId, amount }, clock.now())),
    finishRefund: (refund, status) => db.transaction((tx) => finishRefund(tx, refund, status)),
    listEntities: (name) => findEntities(db, name),
    setFaults: (faults) => setFaults(db, faults),

    toCheckoutResult: ({ id, order_id: orderId }) => ({
      razorpay_payment_id: id,
      razorpay_order_id: orderId,
      razorpay_signature: signMessage(`${orderId}|${id}`, config.keySecret),
    }),

    async deliverWebhook(serverUrl, entity) {
      const body = JSON.stringify({
        entity: 'event',
        account_id: 'acc_development',
        event: `${entity.entity}.${entity.status}`,
        contains: [entity.entity],
        payload: { [entity.entity]: { entity } },
        created_at: getUnixTime(clock.now()),
      });
      const response = await fetch(`${serverUrl}${WEBHOOK_PATH}`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Razorpay-Signature': signMessage(body, config.webhookSecret),
          'X-Razorpay-Event-Id': createEntityId('evt'),
        },
        body,
      });
      return response.status;
    },
  };
}

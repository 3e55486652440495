import { stringify } from 'node:querystring';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { CURRENCY } from '../../domain/payments.js';
import {
  gatewayOrderSchema,
  gatewayPaymentListSchema,
  gatewayPaymentSchema,
  gatewayRefundListSchema,
  gatewayRefundSchema,
  type GatewayPayment,
  type GatewayRefund,
} from './entities.js';
import { verifySignature } from './signatures.js';
import {
  sendGatewayRequest,
  type GatewayError,
  type GatewayRequest,
  type RazorpayConfig,
} from './transport.js';

export const RAZORPAY_API_URL = 'https://api.razorpay.com';

/** Razorpay's maximum. */
const PAGE_SIZE = 100;

interface RefundRequest {
  gatewayPaymentId: string;
  amountPaise: number;
  idempotencyKey: string;
}

/** Every asynchronous method rejects with a GatewayError. */
export interface PaymentGateway {
  keyId: string;
  /** Resolves to the order's id. */
  createOrder(due: { id: string; amountPaise: number }): Promise<string>;
  fetchPayment(gatewayPaymentId: string): Promise<GatewayPayment>;
  fetchOrderPayments(orderId: string): Promise<GatewayPayment[]>;
  createRefund(request: RefundRequest): Promise<GatewayRefund>;
  fetchRefund(gatewayRefundId: string): Promise<GatewayRefund>;
  fetchPaymentRefunds(gatewayPaymentId: string): Promise<GatewayRefund[]>;
  fetchRefundsSince(startTime: Date): Promise<GatewayRefund[]>;
  verifyCheckoutSignature(orderId: string, gatewayPaymentId: string, signature: string): boolean;
  verifyWebhookSignature(rawBody: Buffer, signature: string): boolean;
}

export function createRazorpayClient(
  baseUrl: string,
  config: RazorpayConfig,
  logger: Logger
): PaymentGateway {
  function sendRequest<Entity>(
    schema: z.ZodType<Entity>,
    request: GatewayRequest
  ): Promise<Entity> {
    return sendGatewayRequest(baseUrl, config, schema, request).catch((error: GatewayError) => {
      const { gatewayStatus, reason } = error;
      logger.warn({ path: request.path, gatewayStatus, reason }, 'Razorpay request failed');
      throw error;
    });
  }

  async function fetchAllRefunds(
    path: string,
    filter?: { from: number }
  ): Promise<GatewayRefund[]> {
    const refunds: GatewayRefund[] = [];
    let page: GatewayRefund[];
    do {
      const query = stringify({ ...filter, count: PAGE_SIZE, skip: refunds.length });
      page = (await sendRequest(gatewayRefundListSchema, { path: `${path}?${query}` })).items;
      refunds.push(...page);
    } while (page.length === PAGE_SIZE);
    return refunds;
  }

  return {
    keyId: config.keyId,

    // A retry can leave a second order behind. Its id reaches no checkout, so it is never paid.
    async createOrder({ id, amountPaise }) {
      const body = { amount: amountPaise, currency: CURRENCY, notes: { paymentId: id } };
      return (await sendRequest(gatewayOrderSchema, { path: '/v1/orders', body })).id;
    },

    fetchPayment: (gatewayPaymentId) =>
      sendRequest(gatewayPaymentSchema, { path: `/v1/payments/${gatewayPaymentId}` }),

    async fetchOrderPayments(orderId) {
      const path = `/v1/orders/${orderId}/payments`;
      return (await sendRequest(gatewayPaymentListSchema, { path })).items;
    },

    createRefund: ({ gatewayPaymentId, amountPaise, idempotencyKey }) =>
      sendRequest(gatewayRefundSchema, {
        path: `/v1/payments/${gatewayPaymentId}/refund`,
        body: { amount: amountPaise, speed: 'normal' },
        headers: { 'X-Refund-Idempotency': idempotencyKey },
      }),

    fetchRefund: (gatewayRefundId) =>
      sendRequest(gatewayRefundSchema, { path: `/v1/refunds/${gatewayRefundId}` }),

    fetchPaymentRefunds: (gatewayPaymentId) =>
      fetchAllRefunds(`/v1/payments/${gatewayPaymentId}/refunds`),

    fetchRefundsSince: (startTime) =>
      fetchAllRefunds('/v1/refunds', { from: getUnixTime(startTime) }),

    verifyCheckoutSignature: (orderId, gatewayPaymentId, signature) =>
      verifySignature(`${orderId}|${gatewayPaymentId}`, signature, config.keySecret),

    verifyWebhookSignature: (rawBody, signature) =>
      [config.webhookSecret, config.previousWebhookSecret].some(
        (secret) => secret !== undefined && verifySignature(rawBody, signature, secret)
      ),
  };
}

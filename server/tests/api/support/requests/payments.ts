import { createHmac } from 'node:crypto';
import { getOnlyRow } from '../../../../src/db/client.js';
import { refunds } from '../../../../src/db/tables/refunds.js';
import { createTokenOrder } from '../../../payments/support.js';
import {
  cancelBooking,
  createActiveBooking,
  createPendingBooking,
  createSignedBooking,
  getNextDueId,
} from '../../../support/factories/bookings.js';
import { attemptPayment, payDue } from '../../../support/payments.js';
import { testServer } from '../../../support/testServer.js';
import type { Callers } from '../callers.js';
import { withRecords, type RequestFactories } from './requestFactory.js';

async function createUnpaidTokenRequest(callers: Callers) {
  return { params: { id: getNextDueId((await createPendingBooking(callers)).booking) } };
}

async function createPaidTokenRequest(callers: Callers) {
  const request = await createUnpaidTokenRequest(callers);
  await payDue(callers.tenant, request.params.id);
  return request;
}

async function createUnreportedCapture(callers: Callers) {
  const { dueId, orderId } = await createTokenOrder(callers);
  return { dueId, capture: await attemptPayment(orderId) };
}

async function createFailedRefundRequest(callers: Callers) {
  const { tenant, booking } = await createPendingBooking(callers);
  await payDue(tenant, getNextDueId(booking));
  await cancelBooking(tenant, booking.id).expect(200);
  const rows = await testServer.context.db
    .update(refunds)
    .set({ status: 'failed', syncAt: null, failureCount: 5, failureReason: 'Account closed' })
    .returning();
  return { params: { id: getOnlyRow(rows).id } };
}

export const PAYMENT_REQUESTS: RequestFactories = {
  listPayments: withRecords(createPaidTokenRequest),
  getPaymentSummary: withRecords(createPaidTokenRequest),
  getPayment: createPaidTokenRequest,
  getReceiptPdf: createPaidTokenRequest,
  getRentReceiptsPdf: withRecords(createActiveBooking, { params: { year: 2026 } }),
  splitDeposit: async (callers) => {
    const propertyFields = { depositPaise: 2_00_000_00 };
    const { booking } = await createSignedBooking({ ...callers, propertyFields });
    return { params: { id: getNextDueId(booking) } };
  },
  createPaymentOrder: createUnpaidTokenRequest,
  confirmPayment: async (callers) => {
    const { dueId, capture } = await createUnreportedCapture(callers);
    return { params: { id: dueId }, body: testServer.standIns.razorpay.toCheckoutResult(capture) };
  },
  reconcilePayment: async (callers) => ({
    params: { id: (await createUnreportedCapture(callers)).dueId },
  }),
  handleRazorpayWebhook: async (callers) => {
    const { capture } = await createUnreportedCapture(callers);
    const body = { event: 'payment.captured', payload: { payment: { entity: capture } } };
    const signature = createHmac('sha256', testServer.config.razorpay.webhookSecret)
      .update(JSON.stringify(body))
      .digest('hex');
    return { body, headers: { 'X-Razorpay-Signature': signature } };
  },
  listFailedRefunds: withRecords(createFailedRefundRequest),
  retryRefund: createFailedRefundRequest,
};

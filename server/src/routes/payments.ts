import { raw } from 'express';
import { z } from 'zod';
import { WEBHOOK_SIGNATURE_HEADER } from '../integrations/razorpay/signatures.js';
import { idParamsSchema } from '../schemas/common.js';
import { createPageSchema, instantPageQuerySchema } from '../schemas/paging.js';
import {
  checkoutResultSchema,
  failedRefundSchema,
  paymentDetailSchema,
  paymentListQuerySchema,
  paymentOrderSchema,
  paymentSchema,
  paymentSummaryQuerySchema,
  paymentSummarySchema,
  refundSchema,
} from '../schemas/payments.js';
import { rentReceiptParamsSchema } from '../schemas/rentReceipts.js';
import {
  confirmPayment,
  createPaymentOrder,
  reconcilePayment,
} from '../services/payments/checkout.js';
import { splitDeposit } from '../services/payments/installments.js';
import { getPaymentDetail } from '../services/payments/paymentDetail.js';
import { getPaymentSummary, listPayments } from '../services/payments/paymentLists.js';
import { handleWebhook } from '../services/payments/webhook.js';
import { getReceiptPdf } from '../services/receipts/paymentReceipts.js';
import { getRentReceiptsPdf } from '../services/receipts/rentReceipts.js';
import { listFailedRefunds, retryRefund } from '../services/refunds/failedRefunds.js';
import { defineRoute } from './framework/defineRoute.js';

export const WEBHOOK_PATH = '/webhooks/razorpay';

export const paymentRoutes = [
  defineRoute({
    method: 'get',
    path: '/payments',
    operationId: 'listPayments',
    summary: "List the caller's dues, or those of one booking",
    access: 'user',
    query: paymentListQuerySchema,
    response: createPageSchema(paymentSchema),
    handle: ({ context, caller, query }) => listPayments(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/payments/summary',
    operationId: 'getPaymentSummary',
    summary: "Get the caller's next due, latest payments and leases",
    access: 'user',
    query: paymentSummaryQuerySchema,
    response: paymentSummarySchema,
    handle: ({ context, caller, query }) => getPaymentSummary(context, caller, query.type),
  }),
  defineRoute({
    method: 'get',
    path: '/payments/:id',
    operationId: 'getPayment',
    summary: 'Get a due with its receipt details and refunds',
    access: 'user',
    params: idParamsSchema,
    response: paymentDetailSchema,
    handle: ({ context, caller, params }) => getPaymentDetail(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/payments/:id/receipt',
    operationId: 'getReceiptPdf',
    summary: 'Download the receipt of a paid due',
    access: 'user',
    params: idParamsSchema,
    response: { contentType: 'application/pdf' },
    handle: ({ context, caller, params }) => getReceiptPdf(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/rent-receipts/:year',
    operationId: 'getRentReceiptsPdf',
    summary: "Download the caller's rent receipts of a financial year",
    access: 'user',
    params: rentReceiptParamsSchema,
    response: { contentType: 'application/pdf' },
    handle: ({ context, caller, params }) => getRentReceiptsPdf(context, caller, params.year),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/split',
    operationId: 'splitDeposit',
    summary: 'Replace a deposit above the UPI limit with installments',
    access: 'user',
    params: idParamsSchema,
    response: paymentDetailSchema,
    handle: ({ context, caller, params }) => splitDeposit(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/order',
    operationId: 'createPaymentOrder',
    summary: 'Get the Razorpay order of a due, creating it on the first call',
    access: 'user',
    params: idParamsSchema,
    response: paymentOrderSchema,
    handle: ({ context, caller, params }) => createPaymentOrder(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/confirm',
    operationId: 'confirmPayment',
    summary: 'Report the result of Razorpay Checkout',
    access: 'user',
    params: idParamsSchema,
    body: checkoutResultSchema,
    response: paymentDetailSchema,
    handle: ({ context, caller, params, body }) => confirmPayment(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/reconcile',
    operationId: 'reconcilePayment',
    summary: 'Check the attempts of a due with Razorpay',
    access: 'user',
    params: idParamsSchema,
    response: paymentDetailSchema,
    handle: ({ context, caller, params }) => reconcilePayment(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: WEBHOOK_PATH,
    operationId: 'handleRazorpayWebhook',
    summary: `Receive a Razorpay event, signed in ${WEBHOOK_SIGNATURE_HEADER}`,
    access: 'public',
    skipWriteLimit: true,
    customBody: {
      contentType: 'application/json',
      schema: z.looseObject({ event: z.string() }),
      parser: raw({ type: () => true, limit: '100kb' }),
    },
    response: null,
    handle: ({ context, request }) =>
      handleWebhook(
        context,
        request.body ?? Buffer.alloc(0),
        request.get(WEBHOOK_SIGNATURE_HEADER) ?? ''
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/refunds',
    operationId: 'listFailedRefunds',
    summary: 'List the refunds that keep failing',
    access: 'admin',
    query: instantPageQuerySchema,
    response: createPageSchema(failedRefundSchema),
    handle: ({ context, query }) => listFailedRefunds(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/refunds/:id/retry',
    operationId: 'retryRefund',
    summary: 'Submit a failed refund again',
    access: 'admin',
    params: idParamsSchema,
    response: refundSchema,
    handle: ({ context, caller, params }) => retryRefund(context, caller, params.id),
  }),
];

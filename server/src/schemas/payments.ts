import { z } from 'zod';
import { PAYMENT_STATUSES, PAYMENT_TYPES } from '../domain/payments.js';
import { REFUND_REASONS, REFUND_STATUSES } from '../domain/refunds.js';
import { businessDateSchema, idSchema, instantSchema, paiseSchema } from './common.js';
import { createCursorSchema, cursorInstantSchema, limitSchema } from './paging.js';
import { rentReceiptYearSchema } from './rentReceipts.js';

const paymentTypeSchema = z.enum(PAYMENT_TYPES).meta({ id: 'PaymentType' });
const paymentStatusSchema = z.enum(PAYMENT_STATUSES).meta({ id: 'PaymentStatus' });

export const refundSchema = z
  .object({
    id: idSchema,
    paymentId: idSchema,
    amountPaise: paiseSchema,
    reason: z.enum(REFUND_REASONS).meta({ id: 'RefundReason' }),
    status: z.enum(REFUND_STATUSES).meta({ id: 'RefundStatus' }),
    gatewayRefundId: z.string().nullable(),
    createdAt: instantSchema,
    processedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Refund' });
export type Refund = z.infer<typeof refundSchema>;

export const failedRefundSchema = z
  .object({
    ...refundSchema.shape,
    tenantName: z.string(),
    homeTitle: z.string(),
    gatewayPaymentId: z.string(),
    failureCount: z.int(),
    failureReason: z.string().nullable(),
  })
  .meta({ id: 'FailedRefund' });
export type FailedRefund = z.infer<typeof failedRefundSchema>;

export const paymentSchema = z
  .object({
    id: idSchema,
    bookingId: idSchema,
    payerId: idSchema,
    homeTitle: z.string(),
    type: paymentTypeSchema,
    label: z.string().describe('Such as "April rent"'),
    periodMonth: businessDateSchema.nullable().describe('The first day of the rent period'),
    amountPaise: paiseSchema,
    creditPaise: paiseSchema.describe('The token credit already subtracted from amountPaise'),
    dueDate: businessDateSchema,
    status: paymentStatusSchema,
    gatewayOrderId: z.string().nullable(),
    gatewayPaymentId: z.string().nullable(),
    paidAt: instantSchema.nullable(),
    voidedAt: instantSchema.nullable(),
    refunds: z.array(refundSchema),
    installmentNumber: z.int().nullable().describe('Set for an installment of a deposit'),
    installmentOffer: z
      .array(z.object({ amountPaise: paiseSchema, dueDate: businessDateSchema }))
      .describe('The dues that a split would create. Empty unless the caller can split this due'),
    isSplit: z.boolean().describe('True for a deposit that installments have replaced'),
    canPay: z.boolean(),
    hasReceipt: z.boolean(),
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

export const paymentDetailSchema = z
  .object({
    ...paymentSchema.shape,
    tenantName: z.string(),
    ownerName: z.string(),
    locality: z.string(),
    periodEnd: businessDateSchema.nullable().describe('The last day of the rent period'),
    receiptNumber: z.string().nullable(),
    methodLabel: z.string().nullable(),
    failureReason: z.string().nullable().describe('Shown to the payer only'),
    isPayer: z.boolean(),
  })
  .meta({ id: 'PaymentDetail' });
export type PaymentDetail = z.infer<typeof paymentDetailSchema>;

export const paymentSummaryQuerySchema = z.object({ type: paymentTypeSchema.optional() });

export const paymentListQuerySchema = z.object({
  ...paymentSummaryQuerySchema.shape,
  bookingId: idSchema.optional(),
  view: z
    .enum(['upcoming', 'history'])
    .meta({ id: 'PaymentView' })
    .optional()
    .describe('Open dues by due date, or received money with the newest first'),
  limit: limitSchema,
  cursor: createCursorSchema(z.union([businessDateSchema, cursorInstantSchema])).optional(),
});
export type PaymentListQuery = z.infer<typeof paymentListQuerySchema>;

const rentProgressSchema = z
  .object({ bookingId: idSchema, homeTitle: z.string(), paidCount: z.int(), rentCount: z.int() })
  .meta({ id: 'RentProgress' });
export type RentProgress = z.infer<typeof rentProgressSchema>;

export const paymentSummarySchema = z
  .object({
    nextDue: paymentSchema.nullable().describe('The earliest open due, of any type'),
    upcoming: z.array(paymentSchema),
    upcomingCount: z.int(),
    history: z.array(paymentSchema),
    historyCount: z.int(),
    leases: z.array(rentProgressSchema),
    receiptYears: z.array(rentReceiptYearSchema).describe('The latest first'),
  })
  .meta({ id: 'PaymentSummary' });
export type PaymentSummary = z.infer<typeof paymentSummarySchema>;

export const paymentOrderSchema = z
  .object({
    orderId: z.string(),
    keyId: z.string().describe("Razorpay's public key"),
    amountPaise: paiseSchema,
    currency: z.string(),
    description: z.string(),
    timeoutSeconds: z.int().describe('How long the checkout may stay open'),
  })
  .meta({ id: 'PaymentOrder' });
export type PaymentOrder = z.infer<typeof paymentOrderSchema>;

const MAX_CHECKOUT_VALUE_LENGTH = 128;

const checkoutValueSchema = z
  .string('Pass the value that Razorpay Checkout returned.')
  .max(MAX_CHECKOUT_VALUE_LENGTH)
  .regex(/^[\w-]+$/);

export const checkoutResultSchema = z
  .object({
    razorpay_payment_id: checkoutValueSchema,
    razorpay_order_id: checkoutValueSchema,
    razorpay_signature: checkoutValueSchema,
  })
  .meta({ id: 'CheckoutResult' });
export type CheckoutResult = z.infer<typeof checkoutResultSchema>;

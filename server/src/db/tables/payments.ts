import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  pgEnum,
  pgSequence,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ATTEMPT_STATUSES, PAYMENT_STATUSES, PAYMENT_TYPES } from '../../domain/payments.js';
import { defineId, defineInstant, definePaise } from '../columns.js';
import { bookings } from './bookings.js';
import { users } from './users.js';

export const paymentTypeEnum = pgEnum('payment_type', PAYMENT_TYPES);
export const paymentStatusEnum = pgEnum('payment_status', PAYMENT_STATUSES);
export const attemptStatusEnum = pgEnum('payment_attempt_status', ATTEMPT_STATUSES);

export const receiptNumbers = pgSequence('receipt_numbers');

/** One row per due. */
export const payments = pgTable(
  'payments',
  {
    id: defineId(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    payerId: uuid()
      .notNull()
      .references(() => users.id),
    payeeId: uuid()
      .notNull()
      .references(() => users.id),
    type: paymentTypeEnum().notNull(),
    /** The first day of the rent period. Null for a token or a deposit. */
    periodMonth: date(),
    amountPaise: definePaise().notNull(),
    /** The part of the token that has already been subtracted from `amountPaise`. */
    creditPaise: definePaise().notNull().default(0),
    /** The part of the credited capture that was refunded in Razorpay's dashboard. */
    externalRefundPaise: definePaise().notNull().default(0),
    /** Counts from 1. Null unless the due is an installment of a deposit. */
    installmentNumber: smallint(),
    installmentCount: smallint(),
    /** True for a deposit that installments have replaced. */
    isSplit: boolean().notNull().default(false),
    dueDate: date().notNull(),
    status: paymentStatusEnum().notNull().default('due'),
    gatewayOrderId: text().unique('payments_gateway_order_id_key'),
    /** The capture that was credited. */
    gatewayPaymentId: text().unique('payments_gateway_payment_id_key'),
    /** The gateway's name for the instrument of that capture, such as `upi`. */
    method: text(),
    /** The gateway's explanation of the latest failed attempt, until another attempt succeeds. */
    failureReason: text(),
    receiptNumber: bigint({ mode: 'number' }),
    paidAt: defineInstant(),
    /** Set when the due no longer applies. A paid due that is voided has been refunded. */
    voidedAt: defineInstant(),
    /** When the hold ended and the amount was credited in the owner's ledger. */
    releasedAt: defineInstant(),
    /** When money that could not be credited first arrived. */
    uncreditedCaptureAt: defineInstant(),
    /** Orders the payment history. Null until money arrives. */
    receivedAt: defineInstant().generatedAlwaysAs(sql`coalesce(paid_at, uncredited_capture_at)`),
    /** When the tenant last opened or completed a checkout. */
    checkoutAt: defineInstant(),
    processingUntil: defineInstant(),
    reconcileAt: defineInstant(),
    remindAt: defineInstant(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index('payments_booking_idx').on(table.bookingId, table.dueDate, table.id),
    index('payments_payer_idx').on(table.payerId, table.dueDate, table.id),
    index('payments_payer_history_idx')
      .on(table.payerId, table.receivedAt, table.id)
      .where(sql`received_at IS NOT NULL`),
    index('payments_payee_paid_idx')
      .on(table.payeeId, table.paidAt, table.id)
      .where(sql`status = 'paid'`),
    index('payments_payee_open_idx')
      .on(table.payeeId, table.dueDate, table.id)
      .where(sql`status <> 'paid' AND voided_at IS NULL`),
    index('payments_overdue_sweep_idx')
      .on(table.dueDate)
      .where(sql`status IN ('due', 'failed') AND voided_at IS NULL`),
    index('payments_held_idx')
      .on(table.payeeId)
      .where(
        sql`status = 'paid' AND amount_paise > 0 AND voided_at IS NULL AND released_at IS NULL`
      ),
    index('payments_reconcile_idx')
      .on(table.reconcileAt)
      .where(sql`reconcile_at IS NOT NULL`),
    index('payments_remind_idx')
      .on(table.remindAt)
      .where(sql`remind_at IS NOT NULL`),
    uniqueIndex('payments_rent_period_key')
      .on(table.bookingId, table.periodMonth)
      .where(sql`voided_at IS NULL`),
    uniqueIndex('payments_token_key')
      .on(table.bookingId)
      .where(sql`type = 'token'`),
    check('payments_amount_check', sql`amount_paise >= 0 AND credit_paise >= 0`),
    check('payments_external_refund_check', sql`external_refund_paise BETWEEN 0 AND amount_paise`),
    check('payments_period_check', sql`(type = 'rent') = (period_month IS NOT NULL)`),
    check(
      'payments_release_check',
      sql`released_at IS NULL OR (status = 'paid' AND voided_at IS NULL)`
    ),
    uniqueIndex('payments_installment_key')
      .on(table.bookingId, table.installmentNumber)
      .where(sql`installment_number IS NOT NULL`),
    check('payments_split_check', sql`NOT is_split OR (voided_at IS NOT NULL AND paid_at IS NULL)`),
    check('payments_paid_check', sql`(status = 'paid') = (paid_at IS NOT NULL)`),
  ]
);

/** One row per payment at the gateway. Its primary key is what credits a capture once. */
export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    gatewayPaymentId: text().primaryKey(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    status: attemptStatusEnum().notNull(),
    amountPaise: definePaise().notNull(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [index('payment_attempts_payment_idx').on(table.paymentId)]
);

export type PaymentRow = typeof payments.$inferSelect;

/** The columns that `getPaymentLabel` reads. */
export const paymentLabelColumns = {
  type: payments.type,
  periodMonth: payments.periodMonth,
  installmentNumber: payments.installmentNumber,
  installmentCount: payments.installmentCount,
};
export type PaymentAttemptRow = typeof paymentAttempts.$inferSelect;

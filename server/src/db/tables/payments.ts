import { date, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PAYMENT_STATUSES, PAYMENT_TYPES } from '../../domain/payments.js';
import { defineId, defineInstant, definePaise } from '../columns.js';
import { bookings } from './bookings.js';
import { users } from './users.js';

export const paymentTypeEnum = pgEnum('payment_type', PAYMENT_TYPES);
export const paymentStatusEnum = pgEnum('payment_status', PAYMENT_STATUSES);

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
    type: paymentTypeEnum().notNull(),
    /** The first day of the rent period. Null for a token or a deposit. */
    periodMonth: date(),
    amountPaise: definePaise().notNull(),
    dueDate: date().notNull(),
    status: paymentStatusEnum().notNull().default('due'),
    gatewayOrderId: text().unique('payments_gateway_order_id_key'),
    gatewayPaymentId: text().unique('payments_gateway_payment_id_key'),
    paidAt: defineInstant(),
    /** Set when the due no longer applies. */
    voidedAt: defineInstant(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index('payments_booking_idx').on(table.bookingId, table.dueDate, table.id),
    index('payments_payer_idx').on(table.payerId, table.dueDate, table.id),
  ]
);

export type PaymentRow = typeof payments.$inferSelect;

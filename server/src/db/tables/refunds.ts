import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { REFUND_REASONS, REFUND_STATUSES } from '../../domain/refunds.js';
import { defineId, defineInstant, definePaise } from '../columns.js';
import { paymentAttempts, payments } from './payments.js';

export const refundStatusEnum = pgEnum('refund_status', REFUND_STATUSES);
export const refundReasonEnum = pgEnum('refund_reason', REFUND_REASONS);

/** A capture has any number of `external` refunds, and at most one other, for all that they left. */
export const refunds = pgTable(
  'refunds',
  {
    id: defineId(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    gatewayPaymentId: text()
      .notNull()
      .references(() => paymentAttempts.gatewayPaymentId),
    amountPaise: definePaise().notNull(),
    reason: refundReasonEnum().notNull(),
    status: refundStatusEnum().notNull().default('pending'),
    /** Changes only after the gateway has reported that the refund made with it failed. */
    idempotencyKey: uuid().notNull().defaultRandom(),
    gatewayRefundId: text().unique('refunds_gateway_refund_id_key'),
    failureCount: integer().notNull().default(0),
    failureReason: text(),
    /** When the refund is next submitted to the gateway, or fetched from it. */
    syncAt: defineInstant(),
    processedAt: defineInstant(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index('refunds_payment_idx').on(table.paymentId),
    uniqueIndex('refunds_gateway_payment_id_key')
      .on(table.gatewayPaymentId)
      .where(sql`reason <> 'external'`),
    index('refunds_sync_idx')
      .on(table.syncAt)
      .where(sql`sync_at IS NOT NULL`),
    index('refunds_failed_idx')
      .on(table.createdAt, table.id)
      .where(sql`status = 'failed'`),
    check('refunds_amount_check', sql`amount_paise > 0`),
    check('refunds_sync_check', sql`(status = 'pending') = (sync_at IS NOT NULL)`),
  ]
);

export type RefundRow = typeof refunds.$inferSelect;

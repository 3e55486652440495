import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { SETTLEMENT_STATUSES, type Deduction } from '../../domain/depositSettlements.js';
import { defineInstant, definePaise } from '../columns.js';
import { bookings } from './bookings.js';

export const settlementStatusEnum = pgEnum('settlement_status', SETTLEMENT_STATUSES);

/** One row per ended lease whose owner holds money of the tenant. */
export const depositSettlements = pgTable(
  'deposit_settlements',
  {
    bookingId: uuid()
      .primaryKey()
      .references(() => bookings.id),
    status: settlementStatusEnum().notNull().default('awaiting_proposal'),
    /** The number of proposals so far. */
    version: integer().notNull().default(0),
    depositPaise: definePaise().notNull(),
    prepaidRentPaise: definePaise().notNull(),
    /** Null until acceptance or closure. Until then the arrears are read from the unpaid dues. */
    arrearsPaise: definePaise(),
    deductions: jsonb().$type<Deduction[]>().notNull().default([]),
    disputeReason: text(),
    /** Where the tenant wants the balance. It is erased when the settlement finishes. */
    upiId: text(),
    utr: text(),
    closingNote: text(),
    dueDate: date().notNull(),
    proposedAt: defineInstant(),
    acceptedAt: defineInstant(),
    returnedAt: defineInstant(),
    finishedAt: defineInstant(),
    /** When the ticket for a missed `dueDate` was opened. */
    escalatedAt: defineInstant(),
  },
  (table) => [
    index('deposit_settlements_open_idx')
      .on(table.dueDate, table.bookingId)
      .where(sql`finished_at IS NULL`),
    index('deposit_settlements_escalation_idx')
      .on(table.dueDate)
      .where(sql`finished_at IS NULL AND escalated_at IS NULL`),
    check(
      'deposit_settlements_finished_check',
      sql`(status IN ('settled', 'closed')) = (finished_at IS NOT NULL)`
    ),
    check(
      'deposit_settlements_arrears_check',
      sql`(status IN ('awaiting_proposal', 'proposed', 'disputed')) = (arrears_paise IS NULL)`
    ),
    check('deposit_settlements_utr_check', sql`status <> 'returned' OR utr IS NOT NULL`),
  ]
);

export type SettlementRow = typeof depositSettlements.$inferSelect;

import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { LEDGER_ENTRY_KINDS, PAYOUT_STATUSES } from '../../domain/payouts.js';
import { defineId, defineInstant, definePaise } from '../columns.js';
import { payments } from './payments.js';
import { users } from './users.js';

export const payoutStatusEnum = pgEnum('payout_status', PAYOUT_STATUSES);
export const ledgerEntryKindEnum = pgEnum('ledger_entry_kind', LEDGER_ENTRY_KINDS);

export const payoutAccounts = pgTable(
  'payout_accounts',
  {
    ownerId: uuid()
      .primaryKey()
      .references(() => users.id),
    encryptedBankAccount: text().notNull(),
    encryptedPan: text().notNull(),
    updatedAt: defineInstant().notNull(),
    /** Set while the row is kept only for the last payouts of a deleted user. */
    ownerDeletedAt: defineInstant(),
    /** The admin who entered the details for a deleted user. */
    enteredByAdminId: uuid().references(() => users.id),
  },
  (table) => [
    index('payout_accounts_retained_idx')
      .on(table.ownerId)
      .where(sql`owner_deleted_at IS NOT NULL`),
  ]
);

/** One row per bank transfer to an owner. */
export const payouts = pgTable(
  'payouts',
  {
    id: defineId(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** The admin who started the payout. */
    adminId: uuid()
      .notNull()
      .references(() => users.id),
    amountPaise: definePaise().notNull(),
    status: payoutStatusEnum().notNull().default('started'),
    /** The account at the time of the start. It is erased when the payout leaves `started`. */
    encryptedBankAccount: text(),
    /** Null once a deleted owner's payout details have been removed. */
    maskedAccountNumber: text(),
    utr: text(),
    reversalReason: text(),
    startedAt: defineInstant().notNull(),
    paidAt: defineInstant(),
    reversedAt: defineInstant(),
  },
  (table) => [
    index('payouts_owner_idx').on(table.ownerId, table.startedAt, table.id),
    index('payouts_time_idx').on(table.startedAt, table.id),
    index('payouts_started_idx')
      .on(table.startedAt, table.id)
      .where(sql`status = 'started'`),
    uniqueIndex('payouts_utr_key')
      .on(table.utr)
      .where(sql`status = 'paid'`),
    check('payouts_amount_check', sql`amount_paise > 0`),
    check('payouts_parties_check', sql`admin_id <> owner_id`),
    check('payouts_utr_check', sql`status <> 'paid' OR utr IS NOT NULL`),
    check(
      'payouts_account_check',
      sql`(status = 'started') = (encrypted_bank_account IS NOT NULL)`
    ),
  ]
);

/** Append-only: the trigger `ledger_entries_append_only` rejects every other write. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    kind: ledgerEntryKindEnum().notNull(),
    /** The change of the payable balance. Negative for a `payout` and a `refund`. */
    amountPaise: definePaise().notNull(),
    paymentId: uuid().references(() => payments.id),
    payoutId: uuid().references(() => payouts.id),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index('ledger_entries_owner_idx').on(table.ownerId, table.createdAt, table.id),
    uniqueIndex('ledger_entries_payment_key')
      .on(table.paymentId)
      .where(sql`kind = 'credit'`),
    uniqueIndex('ledger_entries_payout_key').on(table.payoutId, table.kind),
    check(
      'ledger_entries_amount_check',
      sql`amount_paise <> 0 AND (kind IN ('payout', 'refund')) = (amount_paise < 0)`
    ),
    check(
      'ledger_entries_source_check',
      sql`num_nonnulls(payment_id, payout_id) = 1 AND (kind IN ('credit', 'refund')) = (payment_id IS NOT NULL)`
    ),
  ]
);

/** The sum of each owner's ledger entries. Only `appendLedgerEntry` writes it. */
export const ownerBalances = pgTable(
  'owner_balances',
  {
    ownerId: uuid()
      .primaryKey()
      .references(() => users.id),
    /** Negative after a refund of money that was already paid out, until credits make up for it. */
    payablePaise: definePaise().notNull().default(0),
    lastEntryKind: ledgerEntryKindEnum().notNull().default('credit'),
    /** When the balance last rose above zero. */
    payableSince: defineInstant().notNull(),
  },
  (table) => [
    index('owner_balances_queue_idx')
      .on(table.payableSince, table.ownerId)
      .where(sql`payable_paise > 0`),
    check('owner_balances_payable_check', sql`payable_paise >= 0 OR last_entry_kind <> 'payout'`),
  ]
);

export type PayoutAccountRow = typeof payoutAccounts.$inferSelect;
export type PayoutRow = typeof payouts.$inferSelect;
export type LedgerEntryRow = typeof ledgerEntries.$inferSelect;
export type OwnerBalanceRow = typeof ownerBalances.$inferSelect;

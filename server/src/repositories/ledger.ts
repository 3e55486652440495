import { and, eq, gte, lt, min, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { agreements } from '../db/tables/agreements.js';
import { bookings } from '../db/tables/bookings.js';
import { paymentLabelColumns, payments, type PaymentRow } from '../db/tables/payments.js';
import {
  ledgerEntries,
  ownerBalances,
  payouts,
  type LedgerEntryRow,
  type PayoutRow,
} from '../db/tables/payouts.js';
import { toInstant, type BusinessDate } from '../domain/dates.js';
import type { DateSpan } from '../domain/months.js';

const ledgerPaymentColumns = {
  ...paymentLabelColumns,
  paidAt: payments.paidAt,
  receiptNumber: payments.receiptNumber,
};

export type LedgerPayment = Pick<PaymentRow, keyof typeof ledgerPaymentColumns>;

export interface LedgerRecord extends Pick<LedgerEntryRow, 'kind' | 'amountPaise' | 'createdAt'> {
  payment: LedgerPayment | null;
  payout: Pick<PayoutRow, 'status' | 'utr'> | null;
  homeTitle: string | null;
  tenantName: string | null;
}

/** Inserts the entry and applies it to the owner's balance, which a payout cannot overdraw. */
export async function appendLedgerEntry(
  tx: Transaction,
  entry: typeof ledgerEntries.$inferInsert
): Promise<void> {
  const { ownerId, kind, amountPaise, createdAt } = entry;
  const { payablePaise, payableSince } = ownerBalances;

  await tx.insert(ownerBalances).values({ ownerId, payableSince: createdAt }).onConflictDoNothing();
  await tx
    .update(ownerBalances)
    .set({
      payablePaise: sql`${payablePaise} + ${amountPaise}`,
      lastEntryKind: kind,
      payableSince: sql`CASE WHEN ${payablePaise} <= 0 THEN ${createdAt} ELSE ${payableSince} END`,
    })
    .where(eq(ownerBalances.ownerId, ownerId));
  await tx.insert(ledgerEntries).values(entry);
}

export async function findLedgerRecords(
  db: Queryable,
  ownerId: string,
  span: DateSpan
): Promise<LedgerRecord[]> {
  return db
    .select({
      kind: ledgerEntries.kind,
      amountPaise: ledgerEntries.amountPaise,
      createdAt: ledgerEntries.createdAt,
      payment: ledgerPaymentColumns,
      payout: { status: payouts.status, utr: payouts.utr },
      homeTitle: bookings.title,
      tenantName: agreements.tenantName,
    })
    .from(ledgerEntries)
    .leftJoin(payments, eq(payments.id, ledgerEntries.paymentId))
    .leftJoin(bookings, eq(bookings.id, payments.bookingId))
    .leftJoin(agreements, eq(agreements.bookingId, bookings.id))
    .leftJoin(payouts, eq(payouts.id, ledgerEntries.payoutId))
    .where(
      and(
        eq(ledgerEntries.ownerId, ownerId),
        gte(ledgerEntries.createdAt, toInstant(span.start)),
        lt(ledgerEntries.createdAt, toInstant(span.end))
      )
    )
    .orderBy(ledgerEntries.createdAt, ledgerEntries.id);
}

export async function sumLedgerBefore(
  db: Queryable,
  ownerId: string,
  date: BusinessDate
): Promise<number> {
  const rows = await db
    .select({ totalPaise: sql`coalesce(sum(${ledgerEntries.amountPaise}), 0)`.mapWith(Number) })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.ownerId, ownerId), lt(ledgerEntries.createdAt, toInstant(date))));
  return getOnlyRow(rows).totalPaise;
}

export async function findFirstEntryTime(db: Queryable, ownerId: string): Promise<Date | null> {
  const rows = await db
    .select({ createdAt: min(ledgerEntries.createdAt) })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.ownerId, ownerId));
  return getOnlyRow(rows).createdAt;
}

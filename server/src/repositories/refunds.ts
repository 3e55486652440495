import { and, eq, getTableColumns, inArray, lte, ne, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { bookings } from '../db/tables/bookings.js';
import { payments } from '../db/tables/payments.js';
import { refunds, type RefundRow } from '../db/tables/refunds.js';
import { users } from '../db/tables/users.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { FailedRefund } from '../schemas/payments.js';
import { buildKeyset } from './keyset.js';

const IS_FAILED = sql`${refunds.status} = 'failed'`;

export async function insertRefund(
  tx: Transaction,
  values: typeof refunds.$inferInsert
): Promise<RefundRow> {
  return getOnlyRow(await tx.insert(refunds).values(values).returning());
}

export async function findRefund(db: Queryable, refundId: string): Promise<RefundRow | undefined> {
  const [refund] = await db.select().from(refunds).where(eq(refunds.id, refundId));
  return refund;
}

export async function findPaymentRefunds(
  db: Queryable,
  paymentIds: string[]
): Promise<RefundRow[]> {
  if (paymentIds.length === 0) return [];
  return db
    .select()
    .from(refunds)
    .where(inArray(refunds.paymentId, paymentIds))
    .orderBy(refunds.createdAt, refunds.id);
}

export async function isGatewayRefundProcessed(
  db: Queryable,
  gatewayRefundId: string
): Promise<boolean> {
  const isMatch = and(
    eq(refunds.gatewayRefundId, gatewayRefundId),
    eq(refunds.status, 'processed')
  );
  return (await db.$count(refunds, isMatch)) > 0;
}

/** Locks the refund that Chaabi started for a capture. A capture has at most one. */
export async function lockRefund(
  tx: Transaction,
  gatewayPaymentId: string
): Promise<RefundRow | undefined> {
  const [refund] = await tx
    .select()
    .from(refunds)
    .where(and(eq(refunds.gatewayPaymentId, gatewayPaymentId), ne(refunds.reason, 'external')))
    .for('no key update');
  return refund;
}

export async function updateRefund(
  tx: Transaction,
  refundId: string,
  changes: Partial<RefundRow>
): Promise<RefundRow> {
  return getOnlyRow(
    await tx.update(refunds).set(changes).where(eq(refunds.id, refundId)).returning()
  );
}

export function findRefundsToSync(db: Queryable, now: Date): Promise<{ id: string }[]> {
  return db.select({ id: refunds.id }).from(refunds).where(lte(refunds.syncAt, now));
}

export async function countFailedRefunds(db: Queryable): Promise<number> {
  return db.$count(refunds, IS_FAILED);
}

/** The oldest comes first. */
export async function findFailedRefundPage(
  db: Queryable,
  { limit, cursor }: PageRequest
): Promise<Page<FailedRefund>> {
  const keyset = buildKeyset([refunds.createdAt, refunds.id], 'asc', cursor);
  const rows = await db
    .select({ ...getTableColumns(refunds), tenantName: users.name, homeTitle: bookings.title })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(users, eq(users.id, payments.payerId))
    .where(and(IS_FAILED, keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/client.js';
import { payouts, type PayoutRow } from '../db/tables/payouts.js';
import { users } from '../db/tables/users.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { PayoutStatus } from '../domain/payouts.js';
import { buildKeyset } from './keyset.js';

export interface PayoutRecord extends PayoutRow {
  ownerName: string;
  adminName: string;
}

const owners = alias(users, 'owners');
const admins = alias(users, 'admins');

async function selectPayoutRecords(
  db: Queryable,
  condition: SQL | undefined,
  order: SQL[],
  limit: number
): Promise<PayoutRecord[]> {
  return db
    .select({ ...getTableColumns(payouts), ownerName: owners.name, adminName: admins.name })
    .from(payouts)
    .innerJoin(owners, eq(owners.id, payouts.ownerId))
    .innerJoin(admins, eq(admins.id, payouts.adminId))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
}

export async function findPayout(
  db: Queryable,
  payoutId: string
): Promise<PayoutRecord | undefined> {
  const [payout] = await selectPayoutRecords(db, eq(payouts.id, payoutId), [], 1);
  return payout;
}

export async function findPayoutPage(
  db: Queryable,
  { ownerId, status }: { ownerId?: string; status?: PayoutStatus[] },
  { limit, cursor }: PageRequest
): Promise<Page<PayoutRecord>> {
  const keyset = buildKeyset([payouts.startedAt, payouts.id], 'desc', cursor);
  const condition = and(
    ownerId ? eq(payouts.ownerId, ownerId) : undefined,
    status && inArray(payouts.status, status),
    keyset.condition
  );
  const records = await selectPayoutRecords(db, condition, keyset.order, limit + 1);
  return toPage(records, limit, (payout) => [payout.startedAt, payout.id]);
}

export async function countStartedPayouts(db: Queryable): Promise<number> {
  return db.$count(payouts, eq(payouts.status, 'started'));
}

export async function insertPayout(
  db: Queryable,
  values: typeof payouts.$inferInsert
): Promise<void> {
  await db.insert(payouts).values(values);
}

export async function updatePayout(
  db: Queryable,
  payoutId: string,
  changes: Partial<PayoutRow>
): Promise<void> {
  await db.update(payouts).set(changes).where(eq(payouts.id, payoutId));
}

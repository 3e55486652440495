import {
  and,
  desc,
  eq,
  exists,
  getTableColumns,
  gt,
  inArray,
  isNull,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Queryable } from '../db/client.js';
import { agreements } from '../db/tables/agreements.js';
import { bookings } from '../db/tables/bookings.js';
import { payments } from '../db/tables/payments.js';
import {
  ownerBalances,
  payoutAccounts,
  payouts,
  type OwnerBalanceRow,
} from '../db/tables/payouts.js';
import { users } from '../db/tables/users.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { OwnerBalances, PayoutStatus } from '../domain/payouts.js';
import { matchHeldPayment } from './heldPayments.js';
import { buildKeyset } from './keyset.js';
import { IS_OPEN_DUE } from './payments.js';

export interface PayableOwnerRow extends OwnerBalanceRow {
  ownerName: string;
  /** Null if the owner has no payout account. */
  accountUpdatedAt: Date | null;
  enteredByAdminId: string | null;
  ownerDeletedAt: Date | null;
  latestAgreement: { bookingId: string; ownerName: string } | null;
}

function selectSum(db: Queryable, column: PgColumn, condition: SQL | undefined): SQL<number> {
  const subquery = db
    .select({ total: sql`coalesce(sum(${column}), 0)` })
    .from(column.table)
    .where(condition);
  return sql`${subquery}`.mapWith(Number);
}

/** One statement reads one snapshot, so money that is changing state is counted exactly once. */
export async function getOwnerBalances(db: Queryable, ownerId: string): Promise<OwnerBalances> {
  const sumPayouts = (statuses: PayoutStatus[]): SQL<number> =>
    selectSum(
      db,
      payouts.amountPaise,
      and(eq(payouts.ownerId, ownerId), inArray(payouts.status, statuses))
    );
  const isHeld = and(eq(payments.payeeId, ownerId), matchHeldPayment());
  const sumHeld = (column: PgColumn): SQL<number> => selectSum(db, column, isHeld);

  return getOnlyRow(
    await db
      .select({
        heldPaise:
          sql`${sumHeld(payments.amountPaise)} - ${sumHeld(payments.externalRefundPaise)}`.mapWith(
            Number
          ),
        payablePaise: selectSum(db, ownerBalances.payablePaise, eq(ownerBalances.ownerId, ownerId)),
        paidOutPaise: sumPayouts(['started', 'paid']),
        inTransitPaise: sumPayouts(['started']),
      })
      .from(users)
      .where(eq(users.id, ownerId))
  );
}

/** Excludes the dues of a deleted tenant, who can no longer sign in to pay them. */
export async function countOpenDuesToOwner(db: Queryable, ownerId: string): Promise<number> {
  const payer = db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, payments.payerId), isNull(users.deletedAt)));
  return db.$count(payments, and(eq(payments.payeeId, ownerId), IS_OPEN_DUE, exists(payer)));
}

export async function countPayableOwners(db: Queryable): Promise<number> {
  return db.$count(ownerBalances, gt(ownerBalances.payablePaise, 0));
}

export async function findPayableOwnerPage(
  db: Queryable,
  { limit, cursor }: PageRequest
): Promise<Page<PayableOwnerRow>> {
  const keyset = buildKeyset([ownerBalances.payableSince, ownerBalances.ownerId], 'asc', cursor);
  const latestAgreement = db
    .select({ bookingId: agreements.bookingId, ownerName: agreements.ownerName })
    .from(bookings)
    .innerJoin(agreements, eq(agreements.bookingId, bookings.id))
    .where(eq(bookings.ownerId, ownerBalances.ownerId))
    .orderBy(desc(bookings.createdAt))
    .limit(1)
    .as('latest_agreement');
  const rows = await db
    .select({
      ...getTableColumns(ownerBalances),
      ownerName: users.name,
      accountUpdatedAt: payoutAccounts.updatedAt,
      enteredByAdminId: payoutAccounts.enteredByAdminId,
      ownerDeletedAt: users.deletedAt,
      latestAgreement: {
        bookingId: latestAgreement.bookingId,
        ownerName: latestAgreement.ownerName,
      },
    })
    .from(ownerBalances)
    .innerJoin(users, eq(users.id, ownerBalances.ownerId))
    .leftJoin(payoutAccounts, eq(payoutAccounts.ownerId, ownerBalances.ownerId))
    .leftJoinLateral(latestAgreement, sql`true`)
    .where(and(gt(ownerBalances.payablePaise, 0), keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.payableSince, row.ownerId]);
}

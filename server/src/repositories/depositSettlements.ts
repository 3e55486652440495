import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { bookings, type BookingRow } from '../db/tables/bookings.js';
import { depositSettlements, type SettlementRow } from '../db/tables/depositSettlements.js';
import type { BusinessDate } from '../domain/dates.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import { matchBookingParty } from './bookings.js';
import { buildKeyset } from './keyset.js';

export interface SettlementWithBooking {
  settlement: SettlementRow;
  booking: BookingRow;
}

const IS_OPEN: SQL = isNull(depositSettlements.finishedAt);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- a Drizzle builder
function selectSettlements(db: Queryable) {
  return db
    .select({ settlement: depositSettlements, booking: bookings })
    .from(depositSettlements)
    .innerJoin(bookings, eq(bookings.id, depositSettlements.bookingId));
}

export async function findSettlement(
  db: Queryable,
  bookingId: string
): Promise<SettlementRow | undefined> {
  const [settlement] = await db
    .select()
    .from(depositSettlements)
    .where(eq(depositSettlements.bookingId, bookingId));
  return settlement;
}

export async function insertSettlement(
  tx: Transaction,
  values: typeof depositSettlements.$inferInsert
): Promise<SettlementRow> {
  return getOnlyRow(await tx.insert(depositSettlements).values(values).returning());
}

export async function updateSettlement(
  tx: Transaction,
  bookingId: string,
  changes: Partial<SettlementRow>
): Promise<SettlementRow> {
  return getOnlyRow(
    await tx
      .update(depositSettlements)
      .set(changes)
      .where(eq(depositSettlements.bookingId, bookingId))
      .returning()
  );
}

export function findUserSettlements(
  db: Queryable,
  userId: string,
  scope: 'open' | 'all'
): Promise<SettlementWithBooking[]> {
  return selectSettlements(db).where(
    and(matchBookingParty(userId), scope === 'open' ? IS_OPEN : undefined)
  );
}

export async function findOpenSettlementPage(
  db: Queryable,
  { limit, cursor }: PageRequest
): Promise<Page<SettlementWithBooking>> {
  const keyset = buildKeyset(
    [depositSettlements.dueDate, depositSettlements.bookingId],
    'asc',
    cursor
  );
  const rows = await selectSettlements(db)
    .where(and(IS_OPEN, keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ settlement }) => [settlement.dueDate, settlement.bookingId]);
}

export async function countOpenSettlements(db: Queryable): Promise<number> {
  return db.$count(depositSettlements, IS_OPEN);
}

export function findSettlementsToEscalate(
  db: Queryable,
  today: BusinessDate
): Promise<{ id: string }[]> {
  const { bookingId, dueDate, escalatedAt } = depositSettlements;
  return db
    .select({ id: bookingId })
    .from(depositSettlements)
    .where(and(IS_OPEN, isNull(escalatedAt), lt(dueDate, today)));
}

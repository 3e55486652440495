import { and, between, eq, gte, inArray, isNull, lt, lte, or, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { bookings, type BookingRow } from '../db/tables/bookings.js';
import { NON_TERMINAL_BOOKING_STATUSES } from '../domain/bookings.js';
import { addDaysToDate, type BusinessDate } from '../domain/dates.js';
import { LEASE_END_REMINDER_DAYS } from '../domain/leaseNotice.js';

export const IS_NON_TERMINAL_BOOKING = inArray(bookings.status, NON_TERMINAL_BOOKING_STATUSES);

export function matchBookingParty(userId: string): SQL | undefined {
  return or(eq(bookings.tenantId, userId), eq(bookings.ownerId, userId));
}

export async function findNonTerminalBooking(
  db: Queryable,
  propertyId: string
): Promise<BookingRow | undefined> {
  const [booking] = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.propertyId, propertyId), IS_NON_TERMINAL_BOOKING));
  return booking;
}

/** Ordered by property, so that two transactions lock shared bookings in the same order. */
export async function findNonTerminalBookingsOfUser(
  db: Queryable,
  userId: string
): Promise<BookingRow[]> {
  return db
    .select()
    .from(bookings)
    .where(and(matchBookingParty(userId), IS_NON_TERMINAL_BOOKING))
    .orderBy(bookings.propertyId);
}

export async function findBooking(
  db: Queryable,
  bookingId: string
): Promise<BookingRow | undefined> {
  const [booking] = await db.select().from(bookings).where(eq(bookings.id, bookingId));
  return booking;
}

export async function getBooking(db: Queryable, bookingId: string): Promise<BookingRow> {
  return getOnlyRow(await db.select().from(bookings).where(eq(bookings.id, bookingId)));
}

export async function lockBooking(tx: Transaction, bookingId: string): Promise<BookingRow> {
  return getOnlyRow(
    await tx.select().from(bookings).where(eq(bookings.id, bookingId)).for('no key update')
  );
}

export async function findPendingBooking(
  db: Queryable,
  tenantId: string
): Promise<BookingRow | undefined> {
  const [booking] = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.tenantId, tenantId), eq(bookings.status, 'pending_token')));
  return booking;
}

export async function countUnpaidBookings(
  db: Queryable,
  tenantId: string,
  since: Date
): Promise<number> {
  return db.$count(
    bookings,
    and(
      eq(bookings.tenantId, tenantId),
      gte(bookings.createdAt, since),
      isNull(bookings.confirmedAt)
    )
  );
}

export async function countPropertyBookings(db: Queryable, propertyId: string): Promise<number> {
  return db.$count(bookings, eq(bookings.propertyId, propertyId));
}

export async function insertBooking(
  db: Queryable,
  values: typeof bookings.$inferInsert
): Promise<BookingRow> {
  return getOnlyRow(await db.insert(bookings).values(values).returning());
}

export async function updateBooking(
  db: Queryable,
  bookingId: string,
  changes: Partial<BookingRow>
): Promise<BookingRow> {
  return getOnlyRow(
    await db.update(bookings).set(changes).where(eq(bookings.id, bookingId)).returning()
  );
}

export async function findExpiredBookings(db: Queryable, now: Date): Promise<{ id: string }[]> {
  return db.select({ id: bookings.id }).from(bookings).where(lte(bookings.expiresAt, now));
}

export async function findLeasesPastEndDate(
  db: Queryable,
  today: BusinessDate
): Promise<{ id: string }[]> {
  return db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.status, 'active'), lt(bookings.endDate, today)));
}

export function findLeasesToRemind(db: Queryable, today: BusinessDate): Promise<{ id: string }[]> {
  return db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.status, 'active'),
        isNull(bookings.endRemindedAt),
        between(bookings.endDate, today, addDaysToDate(today, LEASE_END_REMINDER_DAYS))
      )
    );
}

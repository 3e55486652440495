import { and, eq, lt, lte, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { bookings, type BookingRow } from '../db/tables/bookings.js';
import { moveInRecords, type MoveInRecordRow } from '../db/tables/moveIn.js';
import type { BusinessDate } from '../domain/dates.js';

export interface RecordWithBooking {
  record: MoveInRecordRow;
  booking: BookingRow;
}

function selectRecords(db: Queryable, condition: SQL | undefined): Promise<RecordWithBooking[]> {
  return db
    .select({ record: moveInRecords, booking: bookings })
    .from(moveInRecords)
    .innerJoin(bookings, eq(bookings.id, moveInRecords.bookingId))
    .where(condition);
}

export async function findMoveInRecord(
  db: Queryable,
  bookingId: string
): Promise<RecordWithBooking | undefined> {
  const [row] = await selectRecords(db, eq(bookings.id, bookingId));
  return row;
}

export function findTenantDrafts(db: Queryable, tenantId: string): Promise<RecordWithBooking[]> {
  return selectRecords(db, and(eq(bookings.tenantId, tenantId), eq(moveInRecords.status, 'draft')));
}

export function findUnreviewedRecords(
  db: Queryable,
  ownerId: string
): Promise<RecordWithBooking[]> {
  return selectRecords(
    db,
    and(eq(bookings.ownerId, ownerId), eq(moveInRecords.status, 'submitted'))
  );
}

export async function insertMoveInRecord(
  db: Queryable,
  values: typeof moveInRecords.$inferInsert
): Promise<void> {
  await db.insert(moveInRecords).values(values);
}

export async function updateMoveInRecord(
  db: Queryable,
  bookingId: string,
  changes: Partial<MoveInRecordRow>
): Promise<void> {
  await db.update(moveInRecords).set(changes).where(eq(moveInRecords.bookingId, bookingId));
}

function selectBookingIds(db: Queryable, condition: SQL | undefined): Promise<{ id: string }[]> {
  return db.select({ id: moveInRecords.bookingId }).from(moveInRecords).where(condition);
}

export function findRecordsToRemind(db: Queryable, now: Date): Promise<{ id: string }[]> {
  return selectBookingIds(db, lte(moveInRecords.remindAt, now));
}

export function findDraftsStartedBefore(
  db: Queryable,
  date: BusinessDate
): Promise<{ id: string }[]> {
  const condition = and(eq(moveInRecords.status, 'draft'), lt(moveInRecords.startDate, date));
  return selectBookingIds(db, condition);
}

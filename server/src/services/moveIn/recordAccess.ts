import type { Queryable, Transaction } from '../../db/client.js';
import type { BookingRole } from '../../domain/bookings.js';
import { toBusinessDate } from '../../domain/dates.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../domain/errors.js';
import { getUneditableReason, type UneditableReason } from '../../domain/moveIn.js';
import type { Caller } from '../../domain/users.js';
import { findMoveInRecord, type RecordWithBooking } from '../../repositories/moveInRecords.js';
import { findRooms } from '../../repositories/moveInRooms.js';
import { requireBookingRole } from '../bookings/bookingAccess.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';

const UNEDITABLE_MESSAGES: Record<UneditableReason, string> = {
  submitted: 'This record has been sent to the owner and cannot be changed.',
  not_started: 'You can start this record on the day you move in.',
  closed: 'The time to record the condition of this home is over.',
};

interface VisibleRecord extends RecordWithBooking {
  role: BookingRole;
}

/** Throws unless the caller is a party or an admin. */
export async function getVisibleRecord(
  db: Queryable,
  caller: Caller,
  bookingId: string
): Promise<VisibleRecord> {
  const row = await findMoveInRecord(db, bookingId);
  if (!row) throw new NotFoundError('move-in record');
  return { ...row, role: requireBookingRole(row.booking, caller, 'move-in record') };
}

export async function lockVisibleRecord(
  tx: Transaction,
  caller: Caller,
  bookingId: string
): Promise<VisibleRecord> {
  // `lockBookingAndProperty` requires a booking that exists.
  await getVisibleRecord(tx, caller, bookingId);
  await lockBookingAndProperty(tx, bookingId);
  return getVisibleRecord(tx, caller, bookingId);
}

/** Only the tenant sees the content of a record that has not been submitted. */
export function canSeeContent({ record, role }: VisibleRecord): boolean {
  return role === 'tenant' || record.submittedAt !== null;
}

export function assertRecordEditable(row: VisibleRecord, now: Date): void {
  if (row.role !== 'tenant') throw new ForbiddenError('Only the tenant can fill in this record.');
  const reason = getUneditableReason(row, toBusinessDate(now));
  if (reason !== null) throw new ConflictError(`record_${reason}`, UNEDITABLE_MESSAGES[reason]);
}

export async function assertRoomsExist(
  db: Queryable,
  bookingId: string,
  roomIds: string[]
): Promise<void> {
  const storedIds = (await findRooms(db, bookingId)).map(({ id }) => id);
  if (roomIds.some((roomId) => !storedIds.includes(roomId))) throw new NotFoundError('room');
}

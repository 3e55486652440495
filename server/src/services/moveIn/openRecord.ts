import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { getLaterDate, toBusinessDate } from '../../domain/dates.js';
import { listInitialRoomNames } from '../../domain/moveIn.js';
import { toReminderTime } from '../../domain/reminderHours.js';
import { insertMoveInRecord } from '../../repositories/moveInRecords.js';
import { insertRooms } from '../../repositories/moveInRooms.js';
import { findProperty } from '../../repositories/properties.js';

/** The step of activation that creates an empty record with the rooms of the listing. */
export async function openMoveInRecord(
  tx: Transaction,
  booking: BookingRow,
  now: Date
): Promise<void> {
  const { id: bookingId, propertyId, moveIn } = booking;
  const property = await findProperty(tx, propertyId);
  if (!property) throw new Error(`Booking ${bookingId} has no property ${propertyId}`);

  const startDate = getLaterDate(moveIn, toBusinessDate(now));
  const rooms = listInitialRoomNames(property).map((name, position) => ({
    bookingId,
    name,
    position,
  }));
  await insertMoveInRecord(tx, {
    bookingId,
    startDate,
    remindAt: toReminderTime(startDate),
  });
  await insertRooms(tx, rooms);
}

import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { getBooking, lockBooking } from '../../repositories/bookings.js';
import { lockProperty } from '../../repositories/properties.js';

/** Locks the property and then the booking. Every change to a booking, its agreement or its dues starts here. */
export async function lockBookingAndProperty(
  tx: Transaction,
  bookingId: string
): Promise<BookingRow> {
  const { propertyId } = await getBooking(tx, bookingId);
  await lockProperty(tx, propertyId);
  return lockBooking(tx, bookingId);
}

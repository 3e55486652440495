import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { BOOKING_TRANSITIONS } from '../../domain/bookings.js';
import { canTransition } from '../../domain/transitions.js';
import { updateBooking } from '../../repositories/bookings.js';
import { findProperty, updateProperty } from '../../repositories/properties.js';

/** Each status has its own deadline or none, so a change always sets `expiresAt`. */
type StatusChange = Pick<BookingRow, 'status' | 'expiresAt'> & Partial<BookingRow>;

export async function changeBookingStatus(
  tx: Transaction,
  booking: BookingRow,
  change: StatusChange
): Promise<BookingRow> {
  if (!canTransition(BOOKING_TRANSITIONS, booking.status, change.status)) {
    throw new Error(
      `Booking ${booking.id} cannot change from ${booking.status} to ${change.status}`
    );
  }
  return updateBooking(tx, booking.id, change);
}

/** Moves a `rented` listing to `status`. A listing in any other status is unchanged. */
export async function releaseRentedProperty(
  tx: Transaction,
  propertyId: string,
  status: 'verified' | 'draft'
): Promise<void> {
  const property = await findProperty(tx, propertyId);
  if (property?.status === 'rented') await updateProperty(tx, propertyId, { status });
}

import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { CancelCause } from '../../domain/bookings.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { voidAndRefundDues } from '../payments/dues.js';
import { buildCancellationNotifications } from './bookingNotifications.js';
import { changeBookingStatus, releaseRentedProperty } from './statusChanges.js';

/**
 * Voids the dues, refunds all captured money, lists the home again and notifies both parties. It has
 * no effect on a booking that is already cancelled.
 * @param booking The result of `lockBookingAndProperty`.
 */
export async function cancelLockedBooking(
  tx: Transaction,
  booking: BookingRow,
  cause: CancelCause,
  now: Date
): Promise<void> {
  if (booking.status === 'cancelled') return;

  await changeBookingStatus(tx, booking, {
    status: 'cancelled',
    expiresAt: null,
    cancelledAt: now,
    cancelCause: cause,
  });
  await releaseRentedProperty(tx, booking.propertyId, 'verified');
  const refundedPaise = await voidAndRefundDues(tx, booking, now);
  await sendNotifications(tx, buildCancellationNotifications(booking, cause, refundedPaise), now);
}

import { isBeforeActivation } from '../../domain/bookings.js';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import { findBooking, updateBooking } from '../../repositories/bookings.js';
import type { Booking } from '../../schemas/bookings.js';
import type { ServiceContext } from '../context.js';
import { requireBookingParty } from './bookingAccess.js';
import { getBookingDetail } from './bookingDetail.js';
import { lockBookingAndProperty } from './bookingLocks.js';
import { cancelLockedBooking } from './cancellation.js';

export async function cancelBooking(
  context: ServiceContext,
  caller: Caller,
  bookingId: string,
  reason?: string
): Promise<Booking> {
  const unlockedBooking = await findBooking(context.db, bookingId);
  if (!unlockedBooking) throw new NotFoundError('booking');
  const party = requireBookingParty(unlockedBooking, caller, 'booking');

  await context.db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, bookingId);
    if (booking.status === 'cancelled') return;
    if (!isBeforeActivation(booking.status)) {
      throw new ConflictError(
        'booking_not_cancellable',
        'A booking cannot be cancelled after its deposit and first rent are paid.'
      );
    }
    await cancelLockedBooking(tx, booking, `${party}_request`, context.clock.now());
    if (reason) await updateBooking(tx, bookingId, { cancelReason: reason });
  });
  return getBookingDetail(context, caller, bookingId);
}

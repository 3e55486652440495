import type { BookingStatus, CancelCause } from '../../domain/bookings.js';
import { findExpiredBookings } from '../../repositories/bookings.js';
import type { ServiceContext } from '../context.js';
import { reconcileBooking } from '../payments/reconciliation.js';
import { sweepRows } from '../sweep.js';
import { lockBookingAndProperty } from './bookingLocks.js';
import { cancelLockedBooking } from './cancelLockedBooking.js';

const TIMEOUT_CAUSES: Partial<Record<BookingStatus, CancelCause>> = {
  pending_token: 'token_timeout',
  confirmed: 'signing_timeout',
  agreement_signed: 'activation_timeout',
};

async function expireBooking(context: ServiceContext, bookingId: string): Promise<void> {
  // A capture whose webhook was lost advances the booking, which replaces its deadline.
  await reconcileBooking(context, bookingId);

  await context.db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, bookingId);
    const now = context.clock.now();
    const cause = TIMEOUT_CAUSES[booking.status];
    if (!cause || booking.expiresAt === null || booking.expiresAt > now) return;
    await cancelLockedBooking(tx, booking, cause, now);
  });
}

export function expireBookings(context: ServiceContext): Promise<void> {
  return sweepRows(context, {
    name: 'expireBookings',
    findRows: () => findExpiredBookings(context.db, context.clock.now()),
    processRow: ({ id }) => expireBooking(context, id),
  });
}

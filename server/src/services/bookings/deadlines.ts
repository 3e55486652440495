import type { BookingStatus, CancelCause } from '../../domain/bookings.js';
import { toBusinessDate } from '../../domain/dates.js';
import { findExpiredBookings, findLeasesPastEndDate } from '../../repositories/bookings.js';
import type { ServiceContext } from '../context.js';
import { openSettlement } from '../moveOut/settlementLifecycle.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { reconcileBooking } from '../payments/reconciliation.js';
import { sweepRows } from '../sweep.js';
import { lockBookingAndProperty } from './bookingLocks.js';
import { buildLeaseEndNotifications } from './bookingNotifications.js';
import { cancelLockedBooking } from './cancellation.js';
import { changeBookingStatus, releaseRentedProperty } from './statusChanges.js';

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

/** Unpaid dues are not voided, so arrears stay payable. */
async function endLease({ db, clock }: ServiceContext, bookingId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, bookingId);
    const now = clock.now();
    if (booking.status !== 'active' || booking.endDate >= toBusinessDate(now)) return;

    await changeBookingStatus(tx, booking, { status: 'ended', expiresAt: null });
    await releaseRentedProperty(tx, booking.propertyId, 'draft');
    await sendNotifications(tx, buildLeaseEndNotifications(booking), now);
    await openSettlement(tx, booking, now);
  });
}

export function endLeases(context: ServiceContext): Promise<void> {
  const today = toBusinessDate(context.clock.now());
  return sweepRows(context, {
    name: 'endLeases',
    findRows: () => findLeasesPastEndDate(context.db, today),
    processRow: ({ id }) => endLease(context, id),
  });
}

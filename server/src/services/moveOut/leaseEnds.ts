import { toBusinessDate } from '../../domain/dates.js';
import { isWithinReminderHours } from '../../domain/reminderHours.js';
import {
  findLeasesPastEndDate,
  findLeasesToRemind,
  updateBooking,
} from '../../repositories/bookings.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import { buildLeaseEndNotifications } from '../bookings/bookingNotifications.js';
import { changeBookingStatus, releaseRentedProperty } from '../bookings/statusChanges.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { sweepRows } from '../sweep.js';
import { buildUpcomingEndNotifications } from './moveOutNotifications.js';
import { openSettlement } from './settlementLifecycle.js';

function remindOfLeaseEnd({ db, clock }: ServiceContext, bookingId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, bookingId);
    if (booking.status !== 'active' || booking.endRemindedAt !== null) return;

    const now = clock.now();
    await updateBooking(tx, bookingId, { endRemindedAt: now });
    await sendNotifications(tx, buildUpcomingEndNotifications(booking), now);
  });
}

export async function sendLeaseEndReminders(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  if (!isWithinReminderHours(now)) return;

  await sweepRows(context, {
    name: 'sendLeaseEndReminders',
    findRows: () => findLeasesToRemind(context.db, toBusinessDate(now)),
    processRow: ({ id }) => remindOfLeaseEnd(context, id),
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

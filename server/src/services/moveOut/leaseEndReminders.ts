import { toBusinessDate } from '../../domain/dates.js';
import { isWithinReminderHours } from '../../domain/reminderHours.js';
import { findLeasesToRemind, updateBooking } from '../../repositories/bookings.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { sweepRows } from '../sweep.js';
import { buildUpcomingEndNotifications } from './moveOutNotifications.js';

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

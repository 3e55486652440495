import type { BookingRow } from '../../db/tables/bookings.js';
import { formatDate, type BusinessDate } from '../../domain/dates.js';
import type { NewNotification } from '../notifications/sendNotifications.js';

export function buildRecordReminder(
  booking: BookingRow,
  lastDate: BusinessDate,
  today: BusinessDate
): NewNotification {
  return {
    userId: booking.tenantId,
    kind: 'move_in_record_due',
    title: today === lastDate ? 'Last day for your move-in record' : 'Record your home’s condition',
    body: `Add notes and photos of ${booking.title} by ${formatDate(lastDate, 'd MMM')}. They protect your deposit.`,
    targetId: booking.id,
  };
}

export function buildSubmissionNotifications(booking: BookingRow): NewNotification[] {
  const common = { kind: 'move_in_record_submitted', targetId: booking.id } as const;
  return [
    {
      ...common,
      userId: booking.ownerId,
      title: 'Move-in record to review',
      body: `Your tenant has recorded the condition of ${booking.title}. Accept it or add comments.`,
    },
    {
      ...common,
      userId: booking.tenantId,
      title: 'Move-in record sent',
      body: `The owner of ${booking.title} can now accept it or add comments.`,
    },
  ];
}

export function buildReviewNotification(
  booking: BookingRow,
  status: 'accepted' | 'commented'
): NewNotification {
  return {
    userId: booking.tenantId,
    kind: 'move_in_record_reviewed',
    title: status === 'accepted' ? 'Move-in record accepted' : 'Comments on your move-in record',
    body: `The owner of ${booking.title} has answered. The record is now final.`,
    targetId: booking.id,
  };
}

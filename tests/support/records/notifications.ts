import type { NotificationSettings, UserNotification } from '../../../types/api';

export function buildNotification(fields: Partial<UserNotification> = {}): UserNotification {
  return {
    id: 'notification-1',
    userId: 'user-1',
    kind: 'ticket_answered',
    category: 'support',
    title: 'Support has replied',
    body: 'Open your ticket to read the answer.',
    targetType: 'ticket',
    targetId: 'ticket-1',
    read: false,
    createdAt: '2027-01-08T04:00:00.000Z',
    ...fields,
  };
}

export function buildNotificationSettings(
  fields: Partial<NotificationSettings> = {}
): NotificationSettings {
  return {
    visits: true,
    listings: true,
    bookings: true,
    payments: true,
    reminders: true,
    support: true,
    ...fields,
  };
}

import { randomUUID } from 'node:crypto';
import {
  sendNotifications,
  type NewNotification,
} from '../../../src/services/notifications/sendNotifications.js';
import { testServer } from '../testServer.js';

type NotificationFields = Partial<NewNotification> & { userId: string };

/** Sends them in one transaction. Each defaults to a booking confirmation. */
export function createNotifications(fieldsList: NotificationFields[]) {
  const { db, clock } = testServer.context;
  const notifications = fieldsList.map((fields) => ({
    kind: 'booking_confirmed' as const,
    title: 'Booking confirmed',
    body: 'Sign the agreement next.',
    targetId: randomUUID(),
    ...fields,
  }));
  return db.transaction((tx) => sendNotifications(tx, notifications, clock.now()));
}

export function createNotification(user: { id: string }, fields: Partial<NewNotification> = {}) {
  return createNotifications([{ userId: user.id, ...fields }]);
}

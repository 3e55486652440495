import type { Transaction } from '../../db/client.js';
import { NOTIFICATION_DEFINITIONS, type NotificationKind } from '../../domain/notifications.js';
import { insertNotifications } from '../../repositories/notifications.js';

/** `title` and `body` also go out as a push message, so they hold no phone, address or bank detail. */
export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The id of the record to open. `kind` determines its type. */
  targetId: string;
  /** A user receives at most one notification with this key. */
  deduplicationKey?: string;
}

/** Call it in the transaction of the event, so that both are stored or neither is. */
export async function sendNotifications(
  tx: Transaction,
  newNotifications: NewNotification[],
  now: Date
): Promise<void> {
  if (newNotifications.length === 0) return;

  await insertNotifications(
    tx,
    newNotifications.map((notification) => ({
      ...notification,
      targetType: NOTIFICATION_DEFINITIONS[notification.kind].targetType,
      createdAt: now,
    }))
  );
}

import type { Transaction } from '../../db/client.js';
import { splitIntoBatches } from '../../domain/batches.js';
import { NOTIFICATION_DEFINITIONS, type NotificationKind } from '../../domain/notifications.js';
import { insertNotifications } from '../../repositories/notifications.js';
import { enqueuePushJobs } from './pushDelivery.js';

/** Keeps the query for the push recipients below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/** `title` and `body` also go out as a push message, so they hold no phone, address or bank detail. */
export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  /** Names no person and no home: account deletion redacts only `body`. */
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
  const values = newNotifications.map((notification) => ({
    ...notification,
    targetType: NOTIFICATION_DEFINITIONS[notification.kind].targetType,
  }));

  for (const batch of splitIntoBatches(values, INSERT_BATCH_SIZE)) {
    await enqueuePushJobs(tx, await insertNotifications(tx, batch, now), now);
  }
}

import type { Queryable } from '../db/client.js';
import { notifications, type NotificationRow } from '../db/tables/notifications.js';

/** Returns the inserted rows. A row whose user already has its `deduplicationKey` is skipped. */
export async function insertNotifications(
  db: Queryable,
  values: (typeof notifications.$inferInsert)[]
): Promise<NotificationRow[]> {
  return db.insert(notifications).values(values).onConflictDoNothing().returning();
}

import { and, eq, not } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { notifications, type NotificationRow } from '../db/tables/notifications.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import { buildKeyset } from './keyset.js';

/** Returns the inserted rows. A row whose user already has its `deduplicationKey` is skipped. */
export async function insertNotifications(
  db: Queryable,
  values: (typeof notifications.$inferInsert)[]
): Promise<NotificationRow[]> {
  return db.insert(notifications).values(values).onConflictDoNothing().returning();
}

export async function findNotificationPage(
  db: Queryable,
  userId: string,
  { limit, cursor }: PageRequest
): Promise<Page<NotificationRow>> {
  const keyset = buildKeyset([notifications.createdAt, notifications.id], 'desc', cursor);
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function countUnreadNotifications(db: Queryable, userId: string): Promise<number> {
  return db.$count(notifications, and(eq(notifications.userId, userId), not(notifications.read)));
}

/** Returns false if the user has no such notification. */
export async function setNotificationRead(
  db: Queryable,
  userId: string,
  notificationId: string
): Promise<boolean> {
  const { rowCount } = await db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, userId), eq(notifications.id, notificationId)));
  return rowCount === 1;
}

/** @param targetId Limits the update to the notifications that open this record. */
export async function setAllNotificationsRead(
  db: Queryable,
  userId: string,
  targetId?: string
): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(
      and(
        eq(notifications.userId, userId),
        not(notifications.read),
        targetId ? eq(notifications.targetId, targetId) : undefined
      )
    );
}

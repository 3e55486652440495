import { and, eq, not, sql } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { notifications, type NotificationRow } from '../db/tables/notifications.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import { PAN_REQUEST_KEY } from '../domain/rentTax.js';
import { buildKeyset } from './keyset.js';

export type NotificationContent = Pick<
  NotificationRow,
  'id' | 'userId' | 'kind' | 'title' | 'body' | 'targetType' | 'targetId'
>;

/**
 * Returns the inserted rows. A row whose user already has its `deduplicationKey` is skipped. `values`
 * is one JSON parameter, because Drizzle is slow to build a statement with thousands of parameters.
 */
export async function insertNotifications(
  db: Queryable,
  values: (Omit<NotificationContent, 'id'> & { deduplicationKey?: string })[],
  createdAt: Date
): Promise<NotificationContent[]> {
  const { rows } = await db.execute<NotificationContent>(sql`
    INSERT INTO notifications (user_id, kind, title, body, target_type, target_id, deduplication_key, created_at)
    SELECT *, ${createdAt}::timestamptz FROM json_to_recordset(${JSON.stringify(values)}) AS (
      "userId" uuid, kind text, title text, body text, "targetType" text, "targetId" uuid, "deduplicationKey" text
    )
    ON CONFLICT DO NOTHING
    RETURNING id, user_id AS "userId", kind, title, body, target_type AS "targetType", target_id AS "targetId"
  `);
  return rows;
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

export async function findPanRequestTime(
  db: Queryable,
  ownerId: string
): Promise<Date | undefined> {
  const [request] = await db
    .select({ createdAt: notifications.createdAt })
    .from(notifications)
    .where(
      and(eq(notifications.userId, ownerId), eq(notifications.deduplicationKey, PAN_REQUEST_KEY))
    );
  return request?.createdAt;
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

import { and, eq, gt, inArray, isNotNull, isNull, ne } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { notifications, type NotificationRow } from '../db/tables/notifications.js';
import { sessions, users, type UserRow } from '../db/tables/users.js';
import type { PushPlatform } from '../domain/push.js';

export const NO_PUSH_DEVICE = { pushId: null, pushPlatform: null, pushSessionId: null };

export interface PushRecipient extends Pick<UserRow, 'mutedCategories'> {
  pushId: string;
  pushPlatform: PushPlatform;
}

/** Returns, by user id, the phones of `userIds` whose session is still valid at `now`. */
export async function findPushRecipients(
  db: Queryable,
  userIds: string[],
  now: Date
): Promise<Map<string, PushRecipient>> {
  const { id, pushId, pushPlatform, mutedCategories } = users;
  const rows = await db
    .select({ id, pushId, pushPlatform, mutedCategories })
    .from(users)
    .innerJoin(sessions, eq(sessions.id, users.pushSessionId))
    .where(and(inArray(id, userIds), isNotNull(pushId), gt(sessions.expiresAt, now)));
  // `users_push_device_check` requires a platform beside each token.
  return new Map(rows.map((row) => [row.id, row as PushRecipient]));
}

export async function clearPushDevicesByToken(
  db: Queryable,
  pushIds: string[],
  exceptUserId?: string
): Promise<void> {
  await db
    .update(users)
    .set(NO_PUSH_DEVICE)
    .where(
      and(inArray(users.pushId, pushIds), exceptUserId ? ne(users.id, exceptUserId) : undefined)
    );
}

export async function clearSessionPushDevice(
  db: Queryable,
  userId: string,
  sessionId: string
): Promise<void> {
  await db
    .update(users)
    .set(NO_PUSH_DEVICE)
    .where(and(eq(users.id, userId), eq(users.pushSessionId, sessionId)));
}

/** Sets `pushedAt` on the unread notifications that have none, so only one job run receives each. */
export function claimNotificationsForPush(
  db: Queryable,
  notificationIds: string[],
  { createdAfter, now }: { createdAfter: Date; now: Date }
): Promise<NotificationRow[]> {
  return db
    .update(notifications)
    .set({ pushedAt: now })
    .where(
      and(
        inArray(notifications.id, notificationIds),
        isNull(notifications.pushedAt),
        eq(notifications.read, false),
        gt(notifications.createdAt, createdAfter)
      )
    )
    .returning();
}

export async function releaseNotificationsForPush(
  db: Queryable,
  notificationIds: string[]
): Promise<void> {
  await db
    .update(notifications)
    .set({ pushedAt: null })
    .where(inArray(notifications.id, notificationIds));
}

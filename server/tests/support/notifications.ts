import { and, eq, like } from 'drizzle-orm';
import { notifications } from '../../src/db/tables/notifications.js';
import type { NotificationKind } from '../../src/domain/notifications.js';
import type { UserNotification } from '../../src/schemas/notifications.js';
import { listItems } from './apiClient.js';
import type { TestUser } from './factories/users.js';
import { testServer } from './testServer.js';

export async function listNotificationBodies(user: TestUser, kind: NotificationKind) {
  const items: UserNotification[] = await listItems(user, '/notifications', { limit: 50 });
  return items.filter((item) => item.kind === kind).map((item) => item.body);
}

/** @param kindPattern An SQL `LIKE` pattern. */
export async function listNotificationTitles(user: TestUser, kindPattern: string) {
  const rows = await testServer.context.db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, user.id), like(notifications.kind, kindPattern)))
    .orderBy(notifications.createdAt, notifications.title);
  return rows.map(({ title }) => title);
}

/** For each of `users`, how many notifications of `kind` they have. */
export function countNotifications(users: TestUser[], kind: NotificationKind) {
  return Promise.all(users.map(async (user) => (await listNotificationBodies(user, kind)).length));
}

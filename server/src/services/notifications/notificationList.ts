import type { NotificationRow } from '../../db/tables/notifications.js';
import { NotFoundError } from '../../domain/errors.js';
import { NOTIFICATION_DEFINITIONS } from '../../domain/notifications.js';
import { mapPage, type Page, type PageRequest } from '../../domain/paging.js';
import type { Caller } from '../../domain/users.js';
import {
  countUnreadNotifications,
  findNotificationPage,
  setAllNotificationsRead,
  setNotificationRead,
} from '../../repositories/notifications.js';
import type { UnreadCount, UserNotification } from '../../schemas/notifications.js';
import type { ServiceContext } from '../context.js';

function toUserNotification(notification: NotificationRow): UserNotification {
  return { ...notification, category: NOTIFICATION_DEFINITIONS[notification.kind].category };
}

export async function listNotifications(
  { db }: ServiceContext,
  caller: Caller,
  pageRequest: PageRequest
): Promise<Page<UserNotification>> {
  return mapPage(await findNotificationPage(db, caller.id, pageRequest), toUserNotification);
}

export async function getUnreadNotificationCount(
  { db }: ServiceContext,
  caller: Caller
): Promise<UnreadCount> {
  return { unreadCount: await countUnreadNotifications(db, caller.id) };
}

export async function markNotificationRead(
  { db }: ServiceContext,
  caller: Caller,
  notificationId: string
): Promise<void> {
  const isFound = await setNotificationRead(db, caller.id, notificationId);
  if (!isFound) throw new NotFoundError('notification');
}

export async function markAllNotificationsRead(
  { db }: ServiceContext,
  caller: Caller
): Promise<void> {
  await setAllNotificationsRead(db, caller.id);
}

import type { NotificationSettings, Page, PushDevice, UserNotification } from '../types/api';
import { callApi } from './httpClient';

export function listNotifications(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<UserNotification>> {
  return callApi('get', '/notifications', { query: { cursor }, signal });
}

export async function getUnreadNotificationCount(): Promise<number> {
  return (await callApi('get', '/notifications/unread-count')).unreadCount;
}

export function markNotificationRead(notificationId: string): Promise<void> {
  return callApi('post', '/notifications/{id}/read', { params: { id: notificationId } });
}

export function markAllNotificationsRead(): Promise<void> {
  return callApi('post', '/notifications/read');
}

export function getNotificationSettings(): Promise<NotificationSettings> {
  return callApi('get', '/me/notification-settings');
}

export function updateNotificationSettings(
  changes: Partial<NotificationSettings>
): Promise<NotificationSettings> {
  return callApi('patch', '/me/notification-settings', { body: changes });
}

export function registerPushDevice(device: PushDevice): Promise<void> {
  return callApi('put', '/me/push-device', { body: device });
}

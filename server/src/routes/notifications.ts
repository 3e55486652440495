import { idParamsSchema } from '../schemas/common.js';
import {
  notificationSchema,
  notificationSettingsChangesSchema,
  notificationSettingsSchema,
  pushDeviceSchema,
  unreadCountSchema,
} from '../schemas/notifications.js';
import { createPageSchema, instantPageQuerySchema } from '../schemas/paging.js';
import {
  getUnreadNotificationCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/notifications/notificationList.js';
import {
  getNotificationSettings,
  registerPushDevice,
  updateNotificationSettings,
} from '../services/notifications/notificationSettings.js';
import { defineRoute } from './framework/defineRoute.js';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the user's notifications, newest first",
    access: 'user',
    query: instantPageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ context, caller, query }) => listNotifications(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'getUnreadNotificationCount',
    summary: "Count the user's unread notifications",
    access: 'user',
    response: unreadCountSchema,
    handle: ({ context, caller }) => getUnreadNotificationCount(context, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markAllNotificationsRead',
    summary: 'Mark every notification read',
    access: 'user',
    response: null,
    handle: ({ context, caller }) => markAllNotificationsRead(context, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    operationId: 'markNotificationRead',
    summary: 'Mark one notification read',
    access: 'user',
    params: idParamsSchema,
    response: null,
    handle: ({ context, caller, params }) => markNotificationRead(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    operationId: 'getNotificationSettings',
    summary: 'Get which categories are pushed to the phone',
    access: 'user',
    response: notificationSettingsSchema,
    handle: ({ context, caller }) => getNotificationSettings(context, caller),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    summary: 'Turn push on or off by category',
    access: 'user',
    body: notificationSettingsChangesSchema,
    response: notificationSettingsSchema,
    handle: ({ context, caller, body }) => updateNotificationSettings(context, caller, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/push-device',
    operationId: 'registerPushDevice',
    summary: "Push the user's notifications to this session's phone",
    access: 'user',
    body: pushDeviceSchema,
    response: null,
    handle: ({ context, caller, body }) => registerPushDevice(context, caller, body),
  }),
];

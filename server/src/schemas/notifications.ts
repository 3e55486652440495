import { z } from 'zod';
import { NOTIFICATION_CATEGORIES, NOTIFICATION_TARGET_TYPES } from '../domain/notifications.js';
import { MAX_PUSH_ID_LENGTH, PUSH_PLATFORMS } from '../domain/push.js';
import { idSchema, instantSchema } from './common.js';

const categorySchema = z.enum(NOTIFICATION_CATEGORIES).meta({ id: 'NotificationCategory' });

export const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    kind: z.string(),
    category: categorySchema,
    title: z.string(),
    body: z.string(),
    targetType: z.enum(NOTIFICATION_TARGET_TYPES).meta({ id: 'NotificationTargetType' }),
    targetId: idSchema,
    read: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'UserNotification' });
export type UserNotification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

const settingsShapeSchema = z.object(
  Object.fromEntries(NOTIFICATION_CATEGORIES.map((category) => [category, z.boolean()])) as Record<
    z.infer<typeof categorySchema>,
    z.ZodBoolean
  >
);

/** Whether each category is pushed to the phone. */
export const notificationSettingsSchema = settingsShapeSchema.meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationSettingsChangesSchema = settingsShapeSchema.partial();

export const pushDeviceSchema = z
  .object({
    pushId: z
      .string()
      .max(MAX_PUSH_ID_LENGTH)
      .regex(/^[\x21-\x7E]+$/, 'Pass the FCM or APNs device token as pushId.'),
    platform: z.enum(PUSH_PLATFORMS),
  })
  .meta({ id: 'PushDevice' });
export type PushDevice = z.infer<typeof pushDeviceSchema>;

import type { UserRow } from '../../db/tables/users.js';
import { NOTIFICATION_CATEGORIES } from '../../domain/notifications.js';
import type { Caller } from '../../domain/users.js';
import { clearPushDevicesByToken } from '../../repositories/push.js';
import { getUser, updateUser } from '../../repositories/users.js';
import type { NotificationSettings, PushDevice } from '../../schemas/notifications.js';
import { lockCaller } from '../accounts/callerLock.js';
import type { ServiceContext } from '../context.js';

function toNotificationSettings({ mutedCategories }: UserRow): NotificationSettings {
  return Object.fromEntries(
    NOTIFICATION_CATEGORIES.map((category) => [category, !mutedCategories.includes(category)])
  ) as NotificationSettings;
}

export async function getNotificationSettings(
  { db }: ServiceContext,
  caller: Caller
): Promise<NotificationSettings> {
  return toNotificationSettings(await getUser(db, caller.id));
}

export function updateNotificationSettings(
  { db }: ServiceContext,
  caller: Caller,
  changes: Partial<NotificationSettings>
): Promise<NotificationSettings> {
  return db.transaction(async (tx) => {
    const settings = { ...toNotificationSettings(await lockCaller(tx, caller)), ...changes };
    const mutedCategories = NOTIFICATION_CATEGORIES.filter((category) => !settings[category]);
    await updateUser(tx, caller.id, { mutedCategories });
    return settings;
  });
}

/** A token identifies a phone, so it moves from the user who last signed in on that phone. */
export async function registerPushDevice(
  { db }: ServiceContext,
  caller: Caller,
  { pushId, platform }: PushDevice
): Promise<void> {
  // Outside the transaction, which then locks only one user.
  await clearPushDevicesByToken(db, [pushId], caller.id);

  await db.transaction(async (tx) => {
    await lockCaller(tx, caller);
    await updateUser(tx, caller.id, {
      pushId,
      pushPlatform: platform,
      pushSessionId: caller.sessionId,
    });
  });
}

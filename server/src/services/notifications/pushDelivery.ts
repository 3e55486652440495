import { subHours } from 'date-fns/subHours';
import type { Queryable, Transaction } from '../../db/client.js';
import { enqueueJob } from '../../db/jobQueue.js';
import { splitIntoBatches } from '../../domain/batches.js';
import { NOTIFICATION_DEFINITIONS } from '../../domain/notifications.js';
import { PUSH_LIFETIME_HOURS } from '../../domain/push.js';
import { MAX_PUSH_BATCH_SIZE, type PushMessage } from '../../integrations/pushGateway.js';
import type { NotificationContent } from '../../repositories/notifications.js';
import {
  claimNotificationsForPush,
  clearPushDevicesByToken,
  findPushRecipients,
  releaseNotificationsForPush,
} from '../../repositories/push.js';
import type { ServiceContext } from '../context.js';

/** Omits each notification whose user has no signed-in phone or has muted its category. */
async function buildPushMessages(
  db: Queryable,
  notifications: NotificationContent[],
  now: Date
): Promise<PushMessage[]> {
  const userIds = notifications.map((notification) => notification.userId);
  const recipients = await findPushRecipients(db, userIds, now);

  return notifications.flatMap(({ id, userId, kind, title, body, targetType, targetId }) => {
    const recipient = recipients.get(userId);
    const { category } = NOTIFICATION_DEFINITIONS[kind];
    if (!recipient || recipient.mutedCategories.includes(category)) return [];

    const data = { notificationId: id, targetType, targetId };
    return { id, pushId: recipient.pushId, platform: recipient.pushPlatform, title, body, data };
  });
}

/** Enqueues one job for each request that the gateway needs. */
export async function enqueuePushJobs(
  tx: Transaction,
  notifications: NotificationContent[],
  now: Date
): Promise<void> {
  const messages = await buildPushMessages(tx, notifications, now);
  for (const batch of splitIntoBatches(messages, MAX_PUSH_BATCH_SIZE)) {
    await enqueueJob(tx, 'pushNotifications', { notificationIds: batch.map(({ id }) => id) });
  }
}

/** Reads the recipients again, because a retry can run after a sign-out or a change of settings. */
export async function pushNotifications(
  { db, clock, logger, pushGateway }: ServiceContext,
  notificationIds: string[]
): Promise<void> {
  if (!pushGateway) return;

  const now = clock.now();
  const createdAfter = subHours(now, PUSH_LIFETIME_HOURS);
  const notifications = await claimNotificationsForPush(db, notificationIds, { createdAfter, now });
  const messages = await buildPushMessages(db, notifications, now);
  if (messages.length === 0) return;

  const messageIds = messages.map(({ id }) => id);
  const { invalidPushIds, failedMessageIds, droppedCount } = await pushGateway
    .sendMessages(messages)
    .catch(async (error: unknown) => {
      await releaseNotificationsForPush(db, messageIds);
      throw error;
    });

  if (droppedCount > 0) logger.warn({ droppedCount }, 'Push gateway has a platform disabled');
  if (invalidPushIds.length > 0) await clearPushDevicesByToken(db, invalidPushIds);
  if (failedMessageIds.length > 0) {
    await releaseNotificationsForPush(db, failedMessageIds);
    throw new Error(`${failedMessageIds.length} of ${messages.length} push messages failed`);
  }
}

import type { Transaction } from '../../db/client.js';
import type { PropertyRow } from '../../db/tables/properties.js';
import { findOtherAdminIds } from '../../repositories/users.js';
import { sendNotifications, type NewNotification } from '../notifications/sendNotifications.js';

/** Omits the owner, because an admin cannot verify their own listing. */
export async function notifyAdminsOfSubmission(
  tx: Transaction,
  property: PropertyRow,
  now: Date
): Promise<void> {
  const adminIds = await findOtherAdminIds(tx, property.ownerId);
  const notifications = adminIds.map((adminId): NewNotification => ({
    userId: adminId,
    kind: 'listing_submitted',
    title: 'New listing to verify',
    body: 'An owner is waiting for their home to go live.',
    targetId: property.id,
  }));
  await sendNotifications(tx, notifications, now);
}

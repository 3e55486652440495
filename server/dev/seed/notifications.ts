import { subHours } from 'date-fns/subHours';
import { lt } from 'drizzle-orm';
import { notifications } from '../../src/db/tables/notifications.js';
import type { Seed } from './seed.js';

/** The other steps send months of notifications, and only the last day's stay unread. Run it last. */
export async function markOldNotificationsRead({ context: { db, clock } }: Seed): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(lt(notifications.createdAt, subHours(clock.now(), 24)));
}

import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { NotificationKind, NotificationTargetType } from '../../domain/notifications.js';
import { defineId, defineInstant } from '../columns.js';
import { users } from './users.js';

export const notifications = pgTable(
  'notifications',
  {
    id: defineId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<NotificationKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    targetType: text().$type<NotificationTargetType>().notNull(),
    targetId: uuid().notNull(),
    deduplicationKey: text(),
    read: boolean().notNull().default(false),
    /** When a push job took the notification. Null again if the gateway did not accept it. */
    pushedAt: defineInstant(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index('notifications_user_idx').on(table.userId, table.createdAt, table.id),
    index('notifications_unread_idx')
      .on(table.userId)
      .where(sql`NOT read`),
    index('notifications_target_idx').on(table.targetId),
    uniqueIndex('notifications_deduplication_key').on(table.userId, table.deduplicationKey),
  ]
);

export type NotificationRow = typeof notifications.$inferSelect;

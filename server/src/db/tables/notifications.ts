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
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index('notifications_user_idx').on(table.userId, table.createdAt, table.id),
    uniqueIndex('notifications_deduplication_key').on(table.userId, table.deduplicationKey),
  ]
);

export type NotificationRow = typeof notifications.$inferSelect;

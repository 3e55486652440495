import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AdminActionKind } from '../../domain/adminActions.js';
import { defineId, defineInstant } from '../columns.js';
import { users } from './users.js';

export const adminActions = pgTable(
  'admin_actions',
  {
    id: defineId(),
    /** Null for an action of a server command. */
    adminId: uuid().references(() => users.id),
    kind: text().$type<AdminActionKind>().notNull(),
    targetId: uuid().notNull(),
    detail: text(),
    subjectUserId: uuid().references(() => users.id),
    createdAt: defineInstant().notNull(),
  },
  (table) => [index('admin_actions_time_idx').on(table.createdAt, table.id)]
);

export type AdminActionRow = typeof adminActions.$inferSelect;

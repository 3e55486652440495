import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../columns.js';
import { properties } from './properties.js';
import { users } from './users.js';

export const savedHomes = pgTable(
  'saved_homes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    createdAt: defineInstant().notNull(),

    // Copied at the time of saving. They identify the home while its listing is not public.
    title: text().notNull(),
    locality: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.propertyId] }),
    index('saved_homes_user_idx').on(table.userId, table.createdAt, table.propertyId),
    index('saved_homes_property_idx').on(table.propertyId),
  ]
);

export type SavedHomeRow = typeof savedHomes.$inferSelect;

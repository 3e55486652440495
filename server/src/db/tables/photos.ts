import { sql } from 'drizzle-orm';
import { check, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { defineId } from '../columns.js';
import { properties } from './properties.js';

export const photos = pgTable(
  'photos',
  {
    id: defineId(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    fileKey: text().notNull(),
    blurhash: text().notNull(),
    position: smallint().notNull(),
  },
  (table) => [
    index('photos_property_idx').on(table.propertyId, table.position),
    index('photos_file_key_idx').on(table.fileKey),
    check('photos_position_check', sql`position BETWEEN 0 AND 9`),
  ]
);

export type PhotoRow = typeof photos.$inferSelect;

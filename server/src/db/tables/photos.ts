import { sql } from 'drizzle-orm';
import { check, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { defineId } from '../columns.js';
import { properties } from './properties.js';

/**
 * A custom migration adds `photos_position_key`, a deferrable unique constraint on
 * `(property_id, position)`. With `photos_position_check` it limits a property to 10 photos.
 */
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
    index('photos_file_key_idx').on(table.fileKey),
    check('photos_position_check', sql`position BETWEEN 0 AND 9`),
  ]
);

export type PhotoRow = typeof photos.$inferSelect;

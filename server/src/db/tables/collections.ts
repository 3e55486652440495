import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { MAX_COLLECTION_SIZE } from '../../domain/collections.js';
import { defineId } from '../columns.js';
import { cities } from './cities.js';

export const collections = pgTable(
  'collections',
  {
    id: defineId(),
    cityId: uuid()
      .notNull()
      .references(() => cities.id),
    title: text().notNull(),
    /** In display order. An unavailable home keeps its entry, and shows again once it is verified. */
    propertyIds: uuid().array().notNull().default([]),
    position: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index('collections_city_idx').on(table.cityId, table.position, table.id),
    check(
      'collections_size_check',
      sql`cardinality(property_ids) <= ${MAX_COLLECTION_SIZE}`.inlineParams()
    ),
  ]
);

export type CollectionRow = typeof collections.$inferSelect;

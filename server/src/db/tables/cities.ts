import { boolean, doublePrecision, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { defineId } from '../columns.js';

export const cities = pgTable(
  'cities',
  {
    id: defineId(),
    name: text().notNull(),
    formerNames: text().array().notNull().default([]),
    state: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusKm: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [unique('cities_name_key').on(table.name, table.state)]
);

export type CityRow = typeof cities.$inferSelect;

import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  NON_TERMINAL_VISIT_STATUSES,
  VISIT_STATUSES,
  type VisitCancelCause,
} from '../../domain/visits.js';
import { defineId, defineInstant, toSqlList } from '../columns.js';
import { cities } from './cities.js';
import { properties } from './properties.js';
import { users } from './users.js';

export const visitStatusEnum = pgEnum('visit_status', VISIT_STATUSES);

export const slotTemplates = pgTable(
  'slot_templates',
  {
    cityId: uuid()
      .notNull()
      .references(() => cities.id),
    weekday: smallint().notNull(),
    startHour: smallint().notNull(),
    capacity: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'slot_templates_pkey',
      columns: [table.cityId, table.weekday, table.startHour],
    }),
    check(
      'slot_templates_check',
      sql`weekday BETWEEN 1 AND 7 AND start_hour BETWEEN 0 AND 23 AND capacity > 0`
    ),
  ]
);

export const slots = pgTable(
  'slots',
  {
    id: defineId(),
    cityId: uuid()
      .notNull()
      .references(() => cities.id),
    startsAt: defineInstant().notNull(),
    /** The capacity of the slot's template, or 0 after the template is removed. */
    templateCapacity: integer().notNull(),
    /** Exceeds `templateCapacity` only to keep visits that were booked before a template edit. */
    capacity: integer().notNull(),
    booked: integer().notNull().default(0),
  },
  (table) => [
    unique('slots_city_start_key').on(table.cityId, table.startsAt),
    unique('slots_reference_key').on(table.id, table.cityId, table.startsAt),
    check('slots_booked_check', sql`booked BETWEEN 0 AND capacity`),
  ]
);

const IS_NON_TERMINAL = sql`status IN ${toSqlList(NON_TERMINAL_VISIT_STATUSES)}`;

export const visits = pgTable(
  'visits',
  {
    id: defineId(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    tenantId: uuid()
      .notNull()
      .references(() => users.id),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    guideId: uuid().references(() => users.id),
    slotId: uuid().notNull(),
    /** `cityId` and `startsAt` are copied from the slot, so that each list has an index. */
    cityId: uuid().notNull(),
    startsAt: defineInstant().notNull(),
    status: visitStatusEnum().notNull().default('requested'),
    meetingPoint: text(),
    cancelCause: text().$type<VisitCancelCause>(),
    /** The slot ended with no outcome, and the tenant has since booked the same home again. */
    isSuperseded: boolean().notNull().default(false),
    isAlertSent: boolean().notNull().default(false),
    /** Null when no reminder is left to send. */
    remindAt: defineInstant(),
    /** When the outcome was recorded. */
    markedAt: defineInstant(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'visits_slot_fk',
      columns: [table.slotId, table.cityId, table.startsAt],
      foreignColumns: [slots.id, slots.cityId, slots.startsAt],
    }),
    uniqueIndex('visits_tenant_property_key')
      .on(table.tenantId, table.propertyId)
      .where(sql`${IS_NON_TERMINAL} AND NOT is_superseded`),
    uniqueIndex('visits_tenant_start_key')
      .on(table.tenantId, table.startsAt)
      .where(IS_NON_TERMINAL),
    uniqueIndex('visits_guide_start_key')
      .on(table.guideId, table.startsAt)
      .where(sql`status = 'scheduled'`),
    index('visits_tenant_idx').on(table.tenantId, table.startsAt, table.id),
    index('visits_owner_idx').on(table.ownerId, table.startsAt, table.id),
    index('visits_guide_idx').on(table.guideId, table.startsAt, table.id),
    index('visits_property_idx').on(table.propertyId, table.startsAt, table.id),
    index('visits_status_idx').on(table.status, table.startsAt, table.id).where(IS_NON_TERMINAL),
    index('visits_reminder_idx')
      .on(table.remindAt)
      .where(sql`remind_at IS NOT NULL`),
    check(
      'visits_parties_check',
      sql`tenant_id <> owner_id AND guide_id NOT IN (tenant_id, owner_id)`
    ),
    check(
      'visits_guide_check',
      sql`status = 'cancelled' OR (status = 'requested') = (guide_id IS NULL)`
    ),
    check('visits_cancel_cause_check', sql`(status = 'cancelled') = (cancel_cause IS NOT NULL)`),
  ]
);

export type SlotRow = typeof slots.$inferSelect;
export type VisitRow = typeof visits.$inferSelect;

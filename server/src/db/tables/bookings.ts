import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  BOOKING_STATUSES,
  LEASE_MONTHS,
  NON_TERMINAL_BOOKING_STATUSES,
  type BookingParty,
  type CancelCause,
  type LeaseMonths,
} from '../../domain/bookings.js';
import { defineId, defineInstant, definePaise, toSqlList } from '../columns.js';
import { cities } from './cities.js';
import { properties } from './properties.js';
import { users } from './users.js';

export const bookingStatusEnum = pgEnum('booking_status', BOOKING_STATUSES);

export const bookings = pgTable(
  'bookings',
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
    leaseMonths: smallint().$type<LeaseMonths>().notNull(),
    moveIn: date().notNull(),
    /** The last day of the lease. A notice brings it forward. */
    endDate: date().notNull(),
    status: bookingStatusEnum().notNull(),
    /** When the booking is cancelled unless its current step is done. Null once active or terminal. */
    expiresAt: defineInstant(),
    createdAt: defineInstant().notNull(),
    confirmedAt: defineInstant(),
    activatedAt: defineInstant(),
    cancelledAt: defineInstant(),
    cancelCause: text().$type<CancelCause>(),
    /** What the cancelling party wrote for the other party. */
    cancelReason: text(),
    noticeGivenAt: defineInstant(),
    noticeGivenBy: text().$type<BookingParty>(),
    endRemindedAt: defineInstant(),

    // The listing's terms at the time of booking. Later edits of the listing do not change them.
    cityId: uuid()
      .notNull()
      .references(() => cities.id),
    title: text().notNull(),
    address: text().notNull(),
    locality: text().notNull(),
    houseRules: text().array().notNull(),
    rentPaise: definePaise().notNull(),
    depositPaise: definePaise().notNull(),
    tokenPaise: definePaise().notNull(),
    maintenancePaise: definePaise().notNull(),
  },
  (table) => [
    uniqueIndex('bookings_non_terminal_property_key')
      .on(table.propertyId)
      .where(sql`status IN ${toSqlList(NON_TERMINAL_BOOKING_STATUSES)}`),
    uniqueIndex('bookings_pending_tenant_key')
      .on(table.tenantId)
      .where(sql`status = 'pending_token'`),
    index('bookings_tenant_idx').on(table.tenantId, table.createdAt, table.id),
    index('bookings_owner_idx').on(table.ownerId, table.createdAt, table.id),
    index('bookings_property_idx').on(table.propertyId, table.createdAt, table.id),
    index('bookings_time_idx').on(table.createdAt, table.id),
    index('bookings_expiry_idx')
      .on(table.expiresAt)
      .where(sql`expires_at IS NOT NULL`),
    index('bookings_lease_end_idx')
      .on(table.endDate)
      .where(sql`status = 'active'`),
    check('bookings_lease_months_check', sql`lease_months IN ${toSqlList(LEASE_MONTHS)}`),
    check('bookings_notice_check', sql`(notice_given_at IS NULL) = (notice_given_by IS NULL)`),
    check('bookings_parties_check', sql`tenant_id <> owner_id`),
  ]
);

export type BookingRow = typeof bookings.$inferSelect;

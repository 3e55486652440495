import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { MOVE_IN_STATUSES, ROOM_CONDITIONS, SUBMITTED_STATUSES } from '../../domain/moveIn.js';
import { defineId, defineInstant, toSqlList } from '../columns.js';
import { bookings } from './bookings.js';

export const moveInStatusEnum = pgEnum('move_in_status', MOVE_IN_STATUSES);
export const roomConditionEnum = pgEnum('room_condition', ROOM_CONDITIONS);

/** One row per booking that has been activated. The booking's lock guards all three tables. */
export const moveInRecords = pgTable(
  'move_in_records',
  {
    bookingId: uuid()
      .primaryKey()
      .references(() => bookings.id),
    status: moveInStatusEnum().notNull().default('draft'),
    /** The first day of recording: the move-in date, or the activation date if that is later. */
    startDate: date().notNull(),
    // A reading is text, which keeps the leading zeros of the meter's display.
    electricityReading: text().notNull().default(''),
    waterReading: text().notNull().default(''),
    gasReading: text().notNull().default(''),
    ownerComment: text().notNull().default(''),
    remindAt: defineInstant(),
    submittedAt: defineInstant(),
    reviewedAt: defineInstant(),
  },
  (table) => [
    index('move_in_records_draft_idx')
      .on(table.startDate)
      .where(sql`status = 'draft'`),
    index('move_in_records_remind_idx')
      .on(table.remindAt)
      .where(sql`remind_at IS NOT NULL`),
    check(
      'move_in_records_submitted_check',
      sql`(status IN ${toSqlList(SUBMITTED_STATUSES)}) = (submitted_at IS NOT NULL)`
    ),
  ]
);

export const moveInRooms = pgTable(
  'move_in_rooms',
  {
    id: defineId(),
    bookingId: uuid()
      .notNull()
      .references(() => moveInRecords.bookingId),
    name: text().notNull(),
    position: integer().notNull(),
    /** Null until the tenant has checked the room. */
    condition: roomConditionEnum(),
    notes: text().notNull().default(''),
    ownerComment: text().notNull().default(''),
  },
  (table) => [uniqueIndex('move_in_rooms_name_key').on(table.bookingId, table.name)]
);

export const moveInPhotos = pgTable(
  'move_in_photos',
  {
    id: defineId(),
    roomId: uuid()
      .notNull()
      .references(() => moveInRooms.id),
    fileKey: text().notNull().unique('move_in_photos_file_key'),
    blurhash: text().notNull(),
    position: integer().notNull(),
  },
  (table) => [index('move_in_photos_room_idx').on(table.roomId, table.position)]
);

export type MoveInRecordRow = typeof moveInRecords.$inferSelect;
export type MoveInRoomRow = typeof moveInRooms.$inferSelect;
export type MoveInPhotoRow = typeof moveInPhotos.$inferSelect;

import { index, pgEnum, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { TICKET_SIDES, TICKET_STATUSES } from '../../domain/tickets.js';
import { defineId, defineInstant } from '../columns.js';
import { bookings } from './bookings.js';
import { users } from './users.js';

export const ticketStatusEnum = pgEnum('ticket_status', TICKET_STATUSES);
export const ticketSideEnum = pgEnum('ticket_side', TICKET_SIDES);

export const tickets = pgTable(
  'tickets',
  {
    id: defineId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    bookingId: uuid().references(() => bookings.id),
    subject: text().notNull(),
    message: text().notNull(),
    status: ticketStatusEnum().notNull().default('open'),
    /** Identifies the event for which the server opened the ticket. Null if the user wrote it. */
    causeKey: text(),
    /** The number of support's replies that the user has not seen. */
    unreadReplyCount: smallint().notNull().default(0),
    createdAt: defineInstant().notNull(),
    /** The time of the last reply or status change. */
    updatedAt: defineInstant().notNull(),
    /** Orders the queue. A further reply by the same side keeps the ticket's position. */
    statusChangedAt: defineInstant().notNull(),
  },
  (table) => [
    index('tickets_user_idx').on(table.userId, table.updatedAt, table.id),
    index('tickets_queue_idx').on(table.status, table.statusChangedAt, table.id),
    uniqueIndex('tickets_cause_key').on(table.userId, table.causeKey),
  ]
);

export const ticketReplies = pgTable(
  'ticket_replies',
  {
    id: defineId(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    /** The index of the reply in its thread. */
    position: smallint().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    side: ticketSideEnum().notNull(),
    message: text().notNull(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [uniqueIndex('ticket_replies_position_key').on(table.ticketId, table.position)]
);

export type TicketRow = typeof tickets.$inferSelect;
export type TicketReplyRow = typeof ticketReplies.$inferSelect;

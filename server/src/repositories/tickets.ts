import { and, desc, eq, getTableColumns, inArray, ne, sql, sum, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { bookings } from '../db/tables/bookings.js';
import {
  ticketReplies,
  tickets,
  type TicketReplyRow,
  type TicketRow,
} from '../db/tables/tickets.js';
import { users } from '../db/tables/users.js';
import { MOVE_OUT_CAUSE_PREFIX } from '../domain/depositSettlements.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { TicketStatus } from '../domain/tickets.js';
import { buildKeyset } from './keyset.js';

const PREVIEW_LENGTH = 200;

export interface TicketViewRow extends TicketRow {
  userName: string;
  userPhone: string | null;
  homeTitle: string | null;
  /** The start of the thread's last message. */
  preview: string;
}

const previewColumn = sql<string>`left(coalesce(
  (SELECT ${ticketReplies.message} FROM ${ticketReplies} WHERE ${ticketReplies.ticketId} = ${tickets.id}
   ORDER BY ${ticketReplies.position} DESC LIMIT 1),
  ${tickets.message}
), ${PREVIEW_LENGTH})`;

function selectTicketViews(
  db: Queryable,
  condition: SQL | undefined,
  order: SQL[],
  limit: number
): Promise<TicketViewRow[]> {
  return db
    .select({
      ...getTableColumns(tickets),
      userName: users.name,
      userPhone: users.phone,
      homeTitle: bookings.title,
      preview: previewColumn,
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.userId))
    .leftJoin(bookings, eq(bookings.id, tickets.bookingId))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
}

export async function findTicketView(
  db: Queryable,
  ticketId: string
): Promise<TicketViewRow | undefined> {
  const [ticket] = await selectTicketViews(db, eq(tickets.id, ticketId), [], 1);
  return ticket;
}

export async function findUserTicketPage(
  db: Queryable,
  userId: string,
  { limit, cursor }: PageRequest
): Promise<Page<TicketViewRow>> {
  const keyset = buildKeyset([tickets.updatedAt, tickets.id], 'desc', cursor);
  const condition = and(eq(tickets.userId, userId), keyset.condition);
  const rows = await selectTicketViews(db, condition, keyset.order, limit + 1);
  return toPage(rows, limit, (row) => [row.updatedAt, row.id]);
}

/** Open tickets start with the longest wait. The others start with the latest change. */
export async function findTicketQueuePage(
  db: Queryable,
  status: TicketStatus,
  { limit, cursor }: PageRequest
): Promise<Page<TicketViewRow>> {
  const direction = status === 'open' ? 'asc' : 'desc';
  const keyset = buildKeyset([tickets.statusChangedAt, tickets.id], direction, cursor);
  const condition = and(eq(tickets.status, status), keyset.condition);
  const rows = await selectTicketViews(db, condition, keyset.order, limit + 1);
  return toPage(rows, limit, (row) => [row.statusChangedAt, row.id]);
}

/** Returns the latest unclosed ticket that the booking's move-out opened for one of `userIds`. */
export async function findMoveOutTicketId(
  db: Queryable,
  bookingId: string,
  userIds: string[]
): Promise<string | undefined> {
  const [ticket] = await db
    .select({ id: tickets.id })
    .from(tickets)
    .where(
      and(
        inArray(tickets.userId, userIds),
        eq(tickets.bookingId, bookingId),
        ne(tickets.status, 'closed'),
        sql`starts_with(${tickets.causeKey}, ${MOVE_OUT_CAUSE_PREFIX})`
      )
    )
    .orderBy(desc(tickets.createdAt))
    .limit(1);
  return ticket?.id;
}

export async function lockTicket(
  tx: Transaction,
  ticketId: string
): Promise<TicketRow | undefined> {
  const [ticket] = await tx.select().from(tickets).where(eq(tickets.id, ticketId)).for('update');
  return ticket;
}

/** Returns undefined if the user already has a ticket with `values.causeKey`. */
export async function insertTicket(
  db: Queryable,
  values: typeof tickets.$inferInsert
): Promise<TicketRow | undefined> {
  const [ticket] = await db
    .insert(tickets)
    .values(values)
    .onConflictDoNothing({ target: [tickets.userId, tickets.causeKey] })
    .returning();
  return ticket;
}

export async function updateTicket(
  db: Queryable,
  ticketId: string,
  changes: Partial<TicketRow>
): Promise<void> {
  await db.update(tickets).set(changes).where(eq(tickets.id, ticketId));
}

/** @param userId Limits the count to this user's tickets. */
export async function countOpenTickets(db: Queryable, userId?: string): Promise<number> {
  return db.$count(
    tickets,
    and(eq(tickets.status, 'open'), userId ? eq(tickets.userId, userId) : undefined)
  );
}

export async function countUnreadReplies(db: Queryable, userId: string): Promise<number> {
  const { total } = getOnlyRow(
    await db
      .select({ total: sum(tickets.unreadReplyCount) })
      .from(tickets)
      .where(eq(tickets.userId, userId))
  );
  return Number(total ?? 0);
}

export function findReplies(db: Queryable, ticketId: string): Promise<TicketReplyRow[]> {
  return db
    .select()
    .from(ticketReplies)
    .where(eq(ticketReplies.ticketId, ticketId))
    .orderBy(ticketReplies.position);
}

export async function insertReply(
  db: Queryable,
  values: typeof ticketReplies.$inferInsert
): Promise<void> {
  await db.insert(ticketReplies).values(values);
}

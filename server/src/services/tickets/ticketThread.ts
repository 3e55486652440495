import type { Transaction } from '../../db/client.js';
import type { TicketRow } from '../../db/tables/tickets.js';
import { ConflictError } from '../../domain/errors.js';
import {
  getTicketSide,
  MAX_REPLY_COUNT,
  STATUS_AFTER_REPLY,
  TICKET_TRANSITIONS,
  type TicketSide,
} from '../../domain/tickets.js';
import { canTransition } from '../../domain/transitions.js';
import type { Caller } from '../../domain/users.js';
import { setAllNotificationsRead } from '../../repositories/notifications.js';
import { findReplies, insertReply, lockTicket, updateTicket } from '../../repositories/tickets.js';
import type { NewTicketReply, Ticket } from '../../schemas/tickets.js';
import { lockCaller } from '../accounts/callerLock.js';
import { recordAdminAction } from '../admin/adminActions.js';
import type { ServiceContext } from '../context.js';
import { notifyAdminsOfTicket, notifyTicketUser } from './ticketNotifications.js';
import { assertTicketAccess, loadTicket } from './ticketViews.js';

async function lockAccessibleTicket(
  tx: Transaction,
  caller: Caller,
  ticketId: string
): Promise<TicketRow> {
  await lockCaller(tx, caller);
  const ticket = await lockTicket(tx, ticketId);
  assertTicketAccess(ticket, caller);
  return ticket;
}

function assertCanReply(ticket: TicketRow, side: TicketSide, replyCount: number): void {
  if (!canTransition(TICKET_TRANSITIONS, ticket.status, STATUS_AFTER_REPLY[side])) {
    throw new ConflictError('ticket_closed', 'This ticket is closed. Open a new one to continue.');
  }
  if (replyCount >= MAX_REPLY_COUNT) {
    throw new ConflictError(
      'too_many_replies',
      `This ticket has reached ${MAX_REPLY_COUNT} replies. Open a new one to continue.`
    );
  }
}

function getChangesAfterReply(ticket: TicketRow, side: TicketSide, now: Date): Partial<TicketRow> {
  const status = STATUS_AFTER_REPLY[side];
  return {
    status,
    statusChangedAt: status === ticket.status ? ticket.statusChangedAt : now,
    updatedAt: now,
    unreadReplyCount: side === 'support' ? ticket.unreadReplyCount + 1 : ticket.unreadReplyCount,
  };
}

/** Writes the action log and notifies the ticket's user. */
async function reportSupportAction(
  tx: Transaction,
  admin: Caller,
  ticket: TicketRow,
  kind: 'ticket_answered' | 'ticket_closed',
  now: Date
): Promise<void> {
  const action = { adminId: admin.id, kind, targetId: ticket.id, subjectUserId: ticket.userId };
  await recordAdminAction(tx, action, now);
  await notifyTicketUser(tx, ticket, kind, now);
}

export function replyToTicket(
  { db, clock }: ServiceContext,
  caller: Caller,
  ticketId: string,
  reply: NewTicketReply
): Promise<Ticket> {
  return db.transaction(async (tx) => {
    const ticket = await lockAccessibleTicket(tx, caller, ticketId);
    const replies = await findReplies(tx, ticketId);
    const isRepeat = replies.some(({ id, authorId }) => id === reply.id && authorId === caller.id);
    if (isRepeat) return loadTicket(tx, caller, ticketId);

    const now = clock.now();
    const side = getTicketSide(ticket, caller.id);
    const position = replies.length;
    assertCanReply(ticket, side, position);
    await insertReply(tx, {
      ...reply,
      ticketId,
      position,
      side,
      authorId: caller.id,
      createdAt: now,
    });
    await updateTicket(tx, ticketId, getChangesAfterReply(ticket, side, now));

    if (side === 'support') {
      await reportSupportAction(tx, caller, ticket, 'ticket_answered', now);
    } else if (ticket.status === 'answered') {
      await notifyAdminsOfTicket(tx, ticket, 'ticket_reopened', now);
    }
    return loadTicket(tx, caller, ticketId);
  });
}

export function closeTicket(
  { db, clock }: ServiceContext,
  caller: Caller,
  ticketId: string
): Promise<Ticket> {
  return db.transaction(async (tx) => {
    const ticket = await lockAccessibleTicket(tx, caller, ticketId);
    if (ticket.status === 'closed') return loadTicket(tx, caller, ticketId);

    const now = clock.now();
    await updateTicket(tx, ticketId, { status: 'closed', statusChangedAt: now, updatedAt: now });
    if (getTicketSide(ticket, caller.id) === 'support') {
      await reportSupportAction(tx, caller, ticket, 'ticket_closed', now);
    }
    return loadTicket(tx, caller, ticketId);
  });
}

/** Also marks the caller's notifications about the ticket. An admin's reading leaves the user's count. */
export async function markTicketRead(
  { db }: ServiceContext,
  caller: Caller,
  ticketId: string
): Promise<void> {
  await db.transaction(async (tx) => {
    const ticket = await lockAccessibleTicket(tx, caller, ticketId);
    if (ticket.userId === caller.id) await updateTicket(tx, ticketId, { unreadReplyCount: 0 });
    await setAllNotificationsRead(tx, caller.id, ticketId);
  });
}

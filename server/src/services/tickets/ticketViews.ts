import type { Queryable } from '../../db/client.js';
import type { TicketRow } from '../../db/tables/tickets.js';
import { NotFoundError } from '../../domain/errors.js';
import type { Page, PageRequest } from '../../domain/paging.js';
import { getTicketSide, STATUS_AFTER_REPLY, TICKET_TRANSITIONS } from '../../domain/tickets.js';
import { canTransition } from '../../domain/transitions.js';
import { hasRole, type Caller } from '../../domain/users.js';
import {
  countUnreadReplies,
  findReplies,
  findTicketQueuePage,
  findTicketView,
  findUserTicketPage,
} from '../../repositories/tickets.js';
import type { UnreadCount } from '../../schemas/notifications.js';
import type { Ticket, TicketQueueQuery, TicketSummary } from '../../schemas/tickets.js';
import type { ServiceContext } from '../context.js';

/** A ticket is private to its user and the admins. */
export function assertTicketAccess(ticket: TicketRow | undefined, caller: Caller): asserts ticket {
  if (!ticket || (ticket.userId !== caller.id && !hasRole(caller, 'admin'))) {
    throw new NotFoundError('ticket');
  }
}

export async function loadTicket(db: Queryable, caller: Caller, ticketId: string): Promise<Ticket> {
  const ticket = await findTicketView(db, ticketId);
  assertTicketAccess(ticket, caller);
  const viewerSide = getTicketSide(ticket, caller.id);

  return {
    ...ticket,
    viewerSide,
    openedBy: ticket.causeKey === null ? 'user' : 'support',
    replies: await findReplies(db, ticketId),
    canReply: canTransition(TICKET_TRANSITIONS, ticket.status, STATUS_AFTER_REPLY[viewerSide]),
    canClose: canTransition(TICKET_TRANSITIONS, ticket.status, 'closed'),
  };
}

export function getTicket(
  { db }: ServiceContext,
  caller: Caller,
  ticketId: string
): Promise<Ticket> {
  return loadTicket(db, caller, ticketId);
}

export function listTickets(
  { db }: ServiceContext,
  caller: Caller,
  pageRequest: PageRequest
): Promise<Page<TicketSummary>> {
  return findUserTicketPage(db, caller.id, pageRequest);
}

export function listTicketQueue(
  { db }: ServiceContext,
  { status, ...pageRequest }: TicketQueueQuery
): Promise<Page<TicketSummary>> {
  return findTicketQueuePage(db, status, pageRequest);
}

export async function getUnreadReplyCount(
  { db }: ServiceContext,
  caller: Caller
): Promise<UnreadCount> {
  return { unreadCount: await countUnreadReplies(db, caller.id) };
}

import type { TransitionTable } from './transitions.js';

/** `open` waits for support, and `answered` waits for the user. */
export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const TICKET_TRANSITIONS: TransitionTable<TicketStatus> = {
  open: ['open', 'answered', 'closed'],
  answered: ['open', 'answered', 'closed'],
  closed: [],
};

export const TICKET_SIDES = ['user', 'support'] as const;
export type TicketSide = (typeof TICKET_SIDES)[number];

export const STATUS_AFTER_REPLY: Record<TicketSide, TicketStatus> = {
  user: 'open',
  support: 'answered',
};

export const MAX_SUBJECT_LENGTH = 120;
export const MAX_TICKET_MESSAGE_LENGTH = 4000;
export const MAX_OPEN_TICKET_COUNT = 10;
export const MAX_REPLY_COUNT = 200;

/** An admin is the user of their own ticket. */
export function getTicketSide(ticket: { userId: string }, viewerId: string): TicketSide {
  return ticket.userId === viewerId ? 'user' : 'support';
}

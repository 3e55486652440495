import type { Transaction } from '../../db/client.js';
import type { TicketRow } from '../../db/tables/tickets.js';
import { findOtherAdminIds } from '../../repositories/users.js';
import { sendNotifications, type NewNotification } from '../notifications/sendNotifications.js';

/** A body never quotes the ticket: typed text can hold a phone number or bank details, and a body is pushed. */
const TICKET_TEXTS = {
  ticket_received: { title: 'New support ticket', body: 'Someone is waiting for an answer.' },
  ticket_reopened: { title: 'New reply on a ticket', body: 'The ticket is back in the queue.' },
  ticket_opened: {
    title: 'We opened a ticket for you',
    body: 'Our team is looking into it. You can add details at any time.',
  },
  ticket_answered: { title: 'Support has replied', body: 'Open your ticket to read the answer.' },
  ticket_closed: {
    title: 'Your ticket is closed',
    body: 'If you still need help, open a new ticket.',
  },
};

type TicketNotificationKind = keyof typeof TICKET_TEXTS;

function buildNotification(
  userId: string,
  ticket: TicketRow,
  kind: TicketNotificationKind
): NewNotification {
  return { userId, kind, targetId: ticket.id, ...TICKET_TEXTS[kind] };
}

export function notifyTicketUser(
  tx: Transaction,
  ticket: TicketRow,
  kind: TicketNotificationKind,
  now: Date
): Promise<void> {
  return sendNotifications(tx, [buildNotification(ticket.userId, ticket, kind)], now);
}

export async function notifyAdminsOfTicket(
  tx: Transaction,
  ticket: TicketRow,
  kind: TicketNotificationKind,
  now: Date
): Promise<void> {
  const adminIds = await findOtherAdminIds(tx, ticket.userId);
  const notifications = adminIds.map((adminId) => buildNotification(adminId, ticket, kind));
  await sendNotifications(tx, notifications, now);
}

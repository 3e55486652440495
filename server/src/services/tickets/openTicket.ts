import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/client.js';
import { ConflictError, ValidationError } from '../../domain/errors.js';
import { MAX_OPEN_TICKET_COUNT } from '../../domain/tickets.js';
import type { Caller } from '../../domain/users.js';
import { findBooking } from '../../repositories/bookings.js';
import { countOpenTickets, findTicketView, insertTicket } from '../../repositories/tickets.js';
import type { NewTicket, Ticket } from '../../schemas/tickets.js';
import { lockCaller } from '../accounts/callerLock.js';
import type { ServiceContext } from '../context.js';
import { notifyAdminsOfTicket, notifyTicketUser } from './ticketNotifications.js';
import { loadTicket } from './ticketViews.js';

export interface TicketOpening extends NewTicket {
  userId: string;
  /**
   * Set by a feature that opens the ticket for the user, such as `move_out:delay:<bookingId>`.
   * `message` then reads as support's. It outlives other users' deletion, so it names nobody.
   */
  causeKey?: string;
}

/** Does nothing if the user already has a ticket with `opening.causeKey`, even a closed one. */
export async function openTicket(
  tx: Transaction,
  opening: TicketOpening,
  now: Date
): Promise<void> {
  const isOpenedByServer = opening.causeKey !== undefined;
  const ticket = await insertTicket(tx, {
    ...opening,
    unreadReplyCount: isOpenedByServer ? 1 : 0,
    createdAt: now,
    updatedAt: now,
    statusChangedAt: now,
  });
  if (!ticket) return;

  await notifyAdminsOfTicket(tx, ticket, 'ticket_received', now);
  if (isOpenedByServer) await notifyTicketUser(tx, ticket, 'ticket_opened', now);
}

async function assertOwnBooking(tx: Transaction, caller: Caller, bookingId: string): Promise<void> {
  const booking = await findBooking(tx, bookingId);
  if (booking?.tenantId !== caller.id && booking?.ownerId !== caller.id) {
    throw new ValidationError({ bookingId: 'Choose one of your own bookings.' });
  }
}

export function createTicket(
  { db, clock }: ServiceContext,
  caller: Caller,
  { id = randomUUID(), ...fields }: NewTicket
): Promise<Ticket> {
  return db.transaction(async (tx) => {
    await lockCaller(tx, caller);
    const existingTicket = await findTicketView(tx, id);
    if (existingTicket?.userId === caller.id) return loadTicket(tx, caller, id);

    if (fields.bookingId) await assertOwnBooking(tx, caller, fields.bookingId);
    if ((await countOpenTickets(tx, caller.id)) >= MAX_OPEN_TICKET_COUNT) {
      throw new ConflictError(
        'too_many_tickets',
        `You have ${MAX_OPEN_TICKET_COUNT} tickets waiting for an answer. Reply to one of those, or close one first.`
      );
    }

    await openTicket(tx, { ...fields, id, userId: caller.id }, clock.now());
    return loadTicket(tx, caller, id);
  });
}

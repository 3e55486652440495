import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { getPartyId, type BookingParty } from '../../domain/bookings.js';
import { formatDate } from '../../domain/dates.js';
import { MOVE_OUT_CAUSE_PREFIX, SETTLEMENT_WINDOW_DAYS } from '../../domain/depositSettlements.js';
import type { SettlementWithBooking } from '../../repositories/depositSettlements.js';
import { findMoveOutTicketId } from '../../repositories/tickets.js';
import { getUser } from '../../repositories/users.js';
import { openTicket } from '../tickets/openTicket.js';

interface MoveOutTicket {
  party: BookingParty;
  /** A party gets one ticket per booking and cause. */
  cause: string;
  subject: string;
  message: string;
}

/** Does nothing for a party who has deleted their account: the other party has a ticket for that. */
async function openMoveOutTicket(
  tx: Transaction,
  booking: BookingRow,
  { party, cause, subject, message }: MoveOutTicket,
  now: Date
): Promise<void> {
  const user = await getUser(tx, getPartyId(booking, party));
  if (user.deletedAt !== null) return;

  const causeKey = `${MOVE_OUT_CAUSE_PREFIX}${cause}:${booking.id}`;
  await openTicket(tx, { userId: user.id, bookingId: booking.id, causeKey, subject, message }, now);
}

/** A further dispute continues in the tenant's ticket for this move-out, unless that is closed. */
export async function openDisputeTicket(
  tx: Transaction,
  { booking, settlement }: SettlementWithBooking,
  now: Date
): Promise<void> {
  if (await findMoveOutTicketId(tx, booking.id, [booking.tenantId])) return;

  const ticket: MoveOutTicket = {
    party: 'tenant',
    cause: `dispute_${settlement.version}`,
    subject: 'Deposit settlement disputed',
    message: `You disputed the deposit settlement for ${booking.title}. We will go through your reason, the deductions and the move-in record. The owner can revise the proposal in the meantime.`,
  };
  await openMoveOutTicket(tx, booking, ticket, now);
}

export function openDelayTicket(tx: Transaction, booking: BookingRow, now: Date): Promise<void> {
  const ticket: MoveOutTicket = {
    party: 'tenant',
    cause: 'delay',
    subject: `Deposit not settled after ${SETTLEMENT_WINDOW_DAYS} days`,
    message: `Your lease of ${booking.title} ended on ${formatDate(booking.endDate)}, and its deposit is not settled yet. We are following up. Tell us here if anything has changed.`,
  };
  return openMoveOutTicket(tx, booking, ticket, now);
}

export function openDeletionTicket(
  tx: Transaction,
  booking: BookingRow,
  deletedParty: BookingParty,
  now: Date
): Promise<void> {
  const ticket: MoveOutTicket = {
    party: deletedParty === 'tenant' ? 'owner' : 'tenant',
    cause: 'account_deleted',
    subject: 'Money outstanding on an ended lease',
    message: `The ${deletedParty} of ${booking.title} closed their Chaabi account while the deposit or rent was outstanding. Your agreement and payment records stay in Chaabi, and we will help you with the next steps.`,
  };
  return openMoveOutTicket(tx, booking, ticket, now);
}

import type { BookingRow } from '../../db/tables/bookings.js';
import { BOOKING_PARTIES, getPartyId, type BookingParty } from '../../domain/bookings.js';
import { formatDate } from '../../domain/dates.js';
import { formatRupees } from '../../domain/money.js';
import type { SettlementWithBooking } from '../../repositories/depositSettlements.js';
import type { NewNotification } from '../notifications/sendNotifications.js';

type Message = Pick<NewNotification, 'kind' | 'title' | 'body'>;

function buildForParties(
  booking: BookingRow,
  parties: readonly BookingParty[],
  message: Message
): NewNotification[] {
  return parties.map((party) => ({
    ...message,
    userId: getPartyId(booking, party),
    targetId: booking.id,
  }));
}

export function buildNoticeNotifications(booking: BookingRow): NewNotification[] {
  const { noticeGivenBy, title, endDate } = booking;
  return BOOKING_PARTIES.flatMap((party) =>
    buildForParties(booking, [party], {
      kind: 'notice_given',
      title: party === noticeGivenBy ? 'You gave notice' : `The ${noticeGivenBy} gave notice`,
      body: `The lease of ${title} now ends on ${formatDate(endDate)}. No rent is due for later months.`,
    })
  );
}

export function buildUpcomingEndNotifications(booking: BookingRow): NewNotification[] {
  return buildForParties(booking, BOOKING_PARTIES, {
    kind: 'lease_ending',
    title: 'Your lease ends soon',
    body: `The lease of ${booking.title} ends on ${formatDate(booking.endDate)}. Agree on a time to hand over the keys.`,
  });
}

export function buildOpeningNotifications({
  booking,
  settlement,
}: SettlementWithBooking): NewNotification[] {
  return buildForParties(booking, ['owner'], {
    kind: 'settlement_opened',
    title: 'Settle the deposit',
    body: `Propose a settlement for ${booking.title}, and return the balance by ${formatDate(settlement.dueDate)}.`,
  });
}

export function buildProposalNotifications(
  { booking, settlement }: SettlementWithBooking,
  balancePaise: number
): NewNotification[] {
  return buildForParties(booking, ['tenant'], {
    kind: 'settlement_proposed',
    title: settlement.version > 1 ? 'Deposit settlement revised' : 'Review your deposit settlement',
    body: `The owner of ${booking.title} proposes to return ${formatRupees(balancePaise)}.`,
  });
}

export function buildDisputeNotifications(booking: BookingRow): NewNotification[] {
  return buildForParties(booking, ['owner'], {
    kind: 'settlement_disputed',
    title: 'Deposit settlement disputed',
    body: `The tenant of ${booking.title} disagrees with your proposal. Read why, and revise it.`,
  });
}

export function buildAcceptanceNotifications(
  booking: BookingRow,
  balancePaise: number
): NewNotification[] {
  const nextStep =
    balancePaise > 0
      ? `Send ${formatRupees(balancePaise)} and record its UTR.`
      : 'There is no balance to return.';
  return buildForParties(booking, ['owner'], {
    kind: 'settlement_accepted',
    title: 'Deposit settlement accepted',
    body: `The tenant of ${booking.title} accepted. ${nextStep}`,
  });
}

export function buildReturnNotifications(
  booking: BookingRow,
  balancePaise: number
): NewNotification[] {
  return buildForParties(booking, ['tenant'], {
    kind: 'deposit_returned',
    title: 'Your deposit is on its way',
    body: `The owner of ${booking.title} recorded a transfer of ${formatRupees(balancePaise)}. Confirm when it reaches you.`,
  });
}

export function buildReceiptNotifications(booking: BookingRow): NewNotification[] {
  return buildForParties(booking, ['owner'], {
    kind: 'settlement_finished',
    title: 'Deposit settled',
    body: `The tenant of ${booking.title} has received the balance.`,
  });
}

export function buildClosureNotifications(booking: BookingRow): NewNotification[] {
  return buildForParties(booking, BOOKING_PARTIES, {
    kind: 'settlement_finished',
    title: 'Deposit settlement closed',
    body: `Chaabi support closed the settlement for ${booking.title}. Open it to read why.`,
  });
}

export function buildDelayNotifications({
  booking,
  settlement,
}: SettlementWithBooking): NewNotification[] {
  return buildForParties(booking, BOOKING_PARTIES, {
    kind: 'settlement_overdue',
    title: 'The deposit is not settled yet',
    body: `The deposit for ${booking.title} was to be settled by ${formatDate(settlement.dueDate)}. Chaabi support is following up.`,
  });
}

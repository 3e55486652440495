import type { AgreementRow } from '../../db/tables/agreements.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import {
  CANCEL_CAUSE_MESSAGES,
  SIGNING_WINDOW_HOURS,
  type CancelCause,
} from '../../domain/bookings.js';
import { formatDate } from '../../domain/dates.js';
import { formatRupees } from '../../domain/money.js';
import { getFirstName } from '../../domain/users.js';
import type { NewNotification } from '../notifications/sendNotifications.js';

type PartyMessage = Pick<NewNotification, 'kind' | 'title'> & {
  targetId?: string;
  tenantBody: string;
  ownerBody: string;
};

function buildForBothParties(
  booking: BookingRow,
  { kind, title, targetId = booking.id, tenantBody, ownerBody }: PartyMessage
): NewNotification[] {
  return [
    { userId: booking.tenantId, kind, title, targetId, body: tenantBody },
    { userId: booking.ownerId, kind, title, targetId, body: ownerBody },
  ];
}

export function buildConfirmationNotifications(
  booking: BookingRow,
  agreement: AgreementRow
): NewNotification[] {
  return buildForBothParties(booking, {
    kind: 'booking_confirmed',
    title: 'Booking confirmed',
    tenantBody: `${booking.title} is reserved for you. Sign the agreement within ${SIGNING_WINDOW_HOURS} hours.`,
    ownerBody: `${getFirstName(agreement.tenantName)} booked ${booking.title} for ${booking.leaseMonths} months from ${formatDate(booking.moveIn)}.`,
  });
}

export function buildTenantSignatureNotifications(
  booking: BookingRow,
  agreement: AgreementRow
): NewNotification[] {
  return [
    {
      userId: booking.ownerId,
      kind: 'agreement_to_sign',
      title: 'Agreement to sign',
      body: `${getFirstName(agreement.tenantName)} has signed the agreement for ${booking.title}. Sign within ${SIGNING_WINDOW_HOURS} hours.`,
      targetId: agreement.id,
    },
  ];
}

export function buildOwnerSignatureNotifications(
  booking: BookingRow,
  agreement: AgreementRow
): NewNotification[] {
  return buildForBothParties(booking, {
    kind: 'agreement_signed',
    title: 'Agreement signed',
    targetId: agreement.id,
    tenantBody: `${getFirstName(agreement.ownerName)} has signed the agreement for ${booking.title}. Your dues are now in Payments.`,
    ownerBody: `You and ${getFirstName(agreement.tenantName)} have signed the agreement for ${booking.title}. You can download the PDF.`,
  });
}

export function buildActivationNotifications(booking: BookingRow): NewNotification[] {
  const body = `The deposit and first rent for ${booking.title} are paid. The move-in date is ${formatDate(booking.moveIn)}.`;
  return buildForBothParties(booking, {
    kind: 'booking_activated',
    title: 'Your lease is active',
    tenantBody: body,
    ownerBody: body,
  });
}

export function buildCancellationNotifications(
  booking: BookingRow,
  cause: CancelCause,
  refundedPaise: number
): NewNotification[] {
  const body = `${booking.title}: ${CANCEL_CAUSE_MESSAGES[cause]}`;
  const describeRefund = (recipient: string): string =>
    refundedPaise > 0 ? ` ${formatRupees(refundedPaise)} is being refunded to ${recipient}.` : '';
  return buildForBothParties(booking, {
    kind: 'booking_cancelled',
    title: 'Booking cancelled',
    tenantBody: body + describeRefund('you'),
    ownerBody: body + describeRefund('the tenant'),
  });
}

export function buildLeaseEndNotifications(booking: BookingRow): NewNotification[] {
  const body = `The lease of ${booking.title} ended on ${formatDate(booking.endDate)}.`;
  return buildForBothParties(booking, {
    kind: 'lease_ended',
    title: 'Your lease has ended',
    tenantBody: `${body} Your agreement and receipts stay in Chaabi.`,
    ownerBody: `${body} The listing is now a draft that you can list again.`,
  });
}

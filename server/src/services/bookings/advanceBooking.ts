import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import { isMoveInDue } from '../../domain/bookingTimeline.js';
import { getSigningDeadline } from '../../domain/bookings.js';
import { findBookingDues } from '../../repositories/payments.js';
import { updateProperty } from '../../repositories/properties.js';
import { draftAgreement } from '../agreements/draftAgreement.js';
import { openMoveInRecord } from '../moveIn/openRecord.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { cancelOtherTenantVisits } from '../visits/cancellation.js';
import {
  buildActivationNotifications,
  buildConfirmationNotifications,
} from './bookingNotifications.js';
import { changeBookingStatus } from './statusChanges.js';

async function confirmBooking(tx: Transaction, booking: BookingRow, now: Date): Promise<void> {
  await changeBookingStatus(tx, booking, {
    status: 'confirmed',
    confirmedAt: now,
    expiresAt: getSigningDeadline(now),
  });
  await updateProperty(tx, booking.propertyId, { status: 'rented' });
  await cancelOtherTenantVisits(tx, booking, now);
  const agreement = await draftAgreement(tx, booking, now);
  await sendNotifications(tx, buildConfirmationNotifications(booking, agreement), now);
}

async function activateBooking(tx: Transaction, booking: BookingRow, now: Date): Promise<void> {
  await changeBookingStatus(tx, booking, { status: 'active', activatedAt: now, expiresAt: null });
  await openMoveInRecord(tx, booking, now);
  await sendNotifications(tx, buildActivationNotifications(booking), now);
}

function areAllPaid(dues: PaymentRow[]): boolean {
  return dues.length > 0 && dues.every((due) => due.status === 'paid');
}

/**
 * Confirms the booking once its token is paid, and activates it once its deposit and first rent are.
 * @param booking The result of `lockBookingAndProperty`.
 */
export async function advanceBookingAfterPayment(
  tx: Transaction,
  booking: BookingRow,
  now: Date
): Promise<void> {
  const dues = (await findBookingDues(tx, booking.id)).filter((due) => due.voidedAt === null);
  const tokenDues = dues.filter((due) => due.type === 'token');
  const moveInDues = dues.filter((due) => isMoveInDue(due, booking.moveIn));

  if (booking.status === 'pending_token' && areAllPaid(tokenDues)) {
    await confirmBooking(tx, booking, now);
  } else if (booking.status === 'agreement_signed' && areAllPaid(moveInDues)) {
    await activateBooking(tx, booking, now);
  }
}

import type { Queryable } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { NotFoundError } from '../../domain/errors.js';
import { formatReceiptNumber, getMethodLabel, getRentPeriodEnd } from '../../domain/receipts.js';
import { hasRole, type Caller } from '../../domain/users.js';
import { findBookingAgreement } from '../../repositories/agreements.js';
import { findDueWithBooking, type DueWithBooking } from '../../repositories/paymentLists.js';
import { findPaymentRefunds } from '../../repositories/refunds.js';
import { getUser } from '../../repositories/users.js';
import type { PaymentDetail } from '../../schemas/payments.js';
import type { ServiceContext } from '../context.js';
import { toPayment } from './paymentViews.js';

export type PaymentViewer = Pick<Caller, 'id' | 'roles'>;

/** A due is visible to its two parties and to admins. */
export async function getVisibleDue(
  db: Queryable,
  viewer: PaymentViewer,
  paymentId: string
): Promise<DueWithBooking> {
  const row = await findDueWithBooking(db, paymentId);
  const isParty = row?.due.payerId === viewer.id || row?.due.payeeId === viewer.id;
  if (!row || !(isParty || hasRole(viewer, 'admin'))) throw new NotFoundError('payment');
  return row;
}

/** The agreement's names survive a renamed or deleted account, so a receipt never changes parties. */
async function getPartyNames(
  db: Queryable,
  booking: BookingRow
): Promise<Pick<PaymentDetail, 'tenantName' | 'ownerName'>> {
  const agreement = await findBookingAgreement(db, booking.id);
  return {
    tenantName: agreement?.tenantName ?? (await getUser(db, booking.tenantId)).name,
    ownerName: agreement?.ownerName ?? (await getUser(db, booking.ownerId)).name,
  };
}

export async function getPayment(
  { db, clock }: ServiceContext,
  viewer: PaymentViewer,
  paymentId: string
): Promise<PaymentDetail> {
  const { due, booking } = await getVisibleDue(db, viewer, paymentId);
  const [refunds, partyNames] = await Promise.all([
    findPaymentRefunds(db, [due.id]),
    getPartyNames(db, booking),
  ]);
  const isPayer = due.payerId === viewer.id;

  return {
    ...toPayment({ due, booking }, refunds, viewer.id, clock.now()),
    ...partyNames,
    locality: booking.locality,
    periodEnd: due.periodMonth && getRentPeriodEnd(booking.moveIn, due.periodMonth),
    receiptNumber: due.receiptNumber === null ? null : formatReceiptNumber(due.receiptNumber),
    methodLabel: due.status === 'paid' ? getMethodLabel(due) : null,
    failureReason: isPayer ? due.failureReason : null,
    isPayer,
  };
}

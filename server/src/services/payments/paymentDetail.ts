import type { Queryable } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { getVisibleOwnerName } from '../../domain/bookings.js';
import { formatReceiptNumber, getMethodLabel } from '../../domain/receipts.js';
import { getRentPeriodEnd } from '../../domain/rentSchedule.js';
import { findBookingAgreement } from '../../repositories/agreements.js';
import { findPaymentRefunds } from '../../repositories/refunds.js';
import { getUser } from '../../repositories/users.js';
import type { PaymentDetail } from '../../schemas/payments.js';
import type { ServiceContext } from '../context.js';
import { getVisibleDue, type PaymentViewer } from './paymentAccess.js';
import { toPayment } from './paymentViews.js';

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

export async function getPaymentDetail(
  { db, clock }: ServiceContext,
  viewer: PaymentViewer,
  paymentId: string
): Promise<PaymentDetail> {
  const { due, booking, role } = await getVisibleDue(db, viewer, paymentId);
  const [refunds, { tenantName, ownerName }] = await Promise.all([
    findPaymentRefunds(db, [due.id]),
    getPartyNames(db, booking),
  ]);
  const isPayer = role === 'tenant';

  return {
    ...toPayment({ due, booking }, refunds, viewer.id, clock.now()),
    tenantName,
    ownerName: getVisibleOwnerName(booking, role, ownerName),
    locality: booking.locality,
    periodEnd: due.periodMonth && getRentPeriodEnd(booking.moveIn, due.periodMonth),
    receiptNumber: due.receiptNumber === null ? null : formatReceiptNumber(due.receiptNumber),
    methodLabel: due.status === 'paid' ? getMethodLabel(due) : null,
    failureReason: isPayer ? due.failureReason : null,
    isPayer,
  };
}

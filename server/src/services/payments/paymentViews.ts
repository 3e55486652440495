import type { Queryable } from '../../db/client.js';
import type { RefundRow } from '../../db/tables/refunds.js';
import { toBusinessDate } from '../../domain/dates.js';
import { isSplittable, planInstallments } from '../../domain/installments.js';
import { getPaymentLabel, getUnpayableReason } from '../../domain/payments.js';
import { findDuesWithBooking, type DueWithBooking } from '../../repositories/paymentLists.js';
import { findPaymentRefunds } from '../../repositories/refunds.js';
import type { Payment, Refund } from '../../schemas/payments.js';

export function toRefund(refund: RefundRow): Refund {
  return {
    id: refund.id,
    paymentId: refund.paymentId,
    amountPaise: refund.amountPaise,
    reason: refund.reason,
    status: refund.status,
    gatewayRefundId: refund.gatewayRefundId,
    createdAt: refund.createdAt,
    processedAt: refund.processedAt,
  };
}

/** @param refunds May include the refunds of other dues. */
export function toPayment(
  { due, booking }: DueWithBooking,
  refunds: RefundRow[],
  viewerId: string,
  now: Date
): Payment {
  const canPay = due.payerId === viewerId && getUnpayableReason(due, booking, now) === null;
  return {
    id: due.id,
    bookingId: due.bookingId,
    payerId: due.payerId,
    homeTitle: booking.title,
    type: due.type,
    label: getPaymentLabel(due),
    periodMonth: due.periodMonth,
    amountPaise: due.amountPaise,
    creditPaise: due.creditPaise,
    dueDate: due.dueDate,
    status: due.status,
    gatewayOrderId: due.gatewayOrderId,
    gatewayPaymentId: due.gatewayPaymentId,
    paidAt: due.paidAt,
    voidedAt: due.voidedAt,
    refunds: refunds.filter((refund) => refund.paymentId === due.id).map(toRefund),
    installmentNumber: due.installmentNumber,
    installmentOffer: canPay && isSplittable(due) ? planInstallments(due, toBusinessDate(now)) : [],
    isSplit: due.isSplit,
    canPay,
    hasReceipt: due.receiptNumber !== null,
  };
}

/** Maps `rows` to responses, with one query for all their refunds. */
export async function loadPayments(
  db: Queryable,
  rows: DueWithBooking[],
  viewerId: string,
  now: Date
): Promise<Payment[]> {
  const paymentIds = rows.filter(({ due }) => due.receivedAt !== null).map(({ due }) => due.id);
  const refunds = await findPaymentRefunds(db, paymentIds);
  return rows.map((row) => toPayment(row, refunds, viewerId, now));
}

/** The caller has checked that `viewerId` may see the booking. */
export async function listBookingPayments(
  db: Queryable,
  bookingId: string,
  viewerId: string,
  now: Date
): Promise<Payment[]> {
  return loadPayments(db, await findDuesWithBooking(db, bookingId), viewerId, now);
}

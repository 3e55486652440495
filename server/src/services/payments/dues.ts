import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import { getFirstReminderTime } from '../../domain/paymentReminders.js';
import { getUnrefundedPaise } from '../../domain/refunds.js';
import { insertPayments, markPaymentPaid, voidBookingDues } from '../../repositories/payments.js';
import { startRefund } from '../refunds/refunds.js';

export type NewDue = Pick<PaymentRow, 'type' | 'amountPaise' | 'dueDate'> &
  Partial<
    Pick<PaymentRow, 'periodMonth' | 'creditPaise' | 'installmentNumber' | 'installmentCount'>
  >;

/** A due of ₹0 is settled at once by its credit. The caller then advances the booking. */
export async function createDues(
  tx: Transaction,
  booking: BookingRow,
  newDues: NewDue[],
  now: Date
): Promise<PaymentRow[]> {
  // Lists break a tie between due dates by id, so ascending ids keep the order of `newDues`.
  const ids = newDues.map(() => randomUUID()).sort();
  const insertedDues = await insertPayments(
    tx,
    newDues.map((due, index) => ({
      ...due,
      id: ids[index],
      bookingId: booking.id,
      payerId: booking.tenantId,
      payeeId: booking.ownerId,
      remindAt: due.type === 'token' ? null : getFirstReminderTime(due.dueDate),
      createdAt: now,
    }))
  );

  const dues: PaymentRow[] = [];
  for (const due of insertedDues) {
    dues.push(due.amountPaise === 0 ? await markPaymentPaid(tx, due.id, { paidAt: now }) : due);
  }
  return dues;
}

/** Voids every due of a locked booking, refunds the paid ones, and returns the refunded paise. */
export async function voidAndRefundDues(
  tx: Transaction,
  booking: BookingRow,
  now: Date
): Promise<number> {
  let refundedPaise = 0;
  for (const due of await voidBookingDues(tx, booking.id, now)) {
    const { gatewayPaymentId } = due;
    const amountPaise = getUnrefundedPaise(due);
    if (gatewayPaymentId === null || amountPaise === 0) continue;
    await startRefund(tx, due, { gatewayPaymentId, amountPaise, reason: 'booking_cancelled' }, now);
    refundedPaise += amountPaise;
  }
  return refundedPaise;
}

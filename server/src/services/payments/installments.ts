import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { formatInstant, toBusinessDate } from '../../domain/dates.js';
import { ConflictError } from '../../domain/errors.js';
import {
  extendActivationDeadline,
  isSplittable,
  MAX_INSTALLMENT_PAISE,
  planInstallments,
} from '../../domain/installments.js';
import { formatRupees } from '../../domain/money.js';
import { updateBooking } from '../../repositories/bookings.js';
import type { DueWithBooking } from '../../repositories/paymentLists.js';
import { lockPayment, updatePayment } from '../../repositories/payments.js';
import type { PaymentDetail } from '../../schemas/payments.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications, type NewNotification } from '../notifications/sendNotifications.js';
import { createDues, type NewDue } from './dues.js';
import { assertPayable, getOwnDue, type PaymentViewer } from './paymentAccess.js';
import { getPaymentDetail } from './paymentDetail.js';
import { reconcileDue } from './reconciliation.js';

function buildSplitNotifications(
  booking: BookingRow,
  installmentCount: number,
  deadline: Date
): NewNotification[] {
  return [booking.tenantId, booking.ownerId].map((userId) => ({
    userId,
    kind: 'deposit_split',
    title: `Deposit split into ${installmentCount} installments`,
    body: `The booking of ${booking.title} needs all of them and the first rent by ${formatInstant(deadline, 'd MMM')}.`,
    targetId: booking.id,
  }));
}

/** The deposit is voided instead of reduced, so that a late capture of its order is refunded. */
async function replaceWithInstallments(
  tx: Transaction,
  { due, booking }: DueWithBooking,
  now: Date
): Promise<void> {
  if (booking.expiresAt === null) {
    throw new Error(`Booking ${booking.id} has an unpaid deposit but no expiresAt`);
  }
  const plan = planInstallments(due, toBusinessDate(now));
  const installments = plan.map((installment, index): NewDue => ({
    ...installment,
    type: 'deposit',
    creditPaise: index === 0 ? due.creditPaise : 0,
    installmentNumber: index + 1,
    installmentCount: plan.length,
  }));
  const expiresAt = extendActivationDeadline(booking.expiresAt, plan.length);

  await updatePayment(tx, due.id, { isSplit: true, voidedAt: now, remindAt: null });
  await createDues(tx, booking, installments, now);
  await updateBooking(tx, booking.id, { expiresAt });
  await sendNotifications(tx, buildSplitNotifications(booking, plan.length, expiresAt), now);
}

/** Returns the replaced deposit. */
export async function splitDeposit(
  context: ServiceContext,
  payer: PaymentViewer,
  paymentId: string
): Promise<PaymentDetail> {
  const { due: deposit } = await getOwnDue(context.db, payer, paymentId);
  if (!isSplittable(deposit)) {
    const limit = formatRupees(MAX_INSTALLMENT_PAISE);
    throw new ConflictError(
      'payment_not_splittable',
      `Only a deposit above ${limit} can be split.`
    );
  }
  // An open order can have a capture that has not been reported yet.
  if (!deposit.isSplit) await reconcileDue(context, deposit);

  await context.db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, deposit.bookingId);
    const due = await lockPayment(tx, paymentId);
    if (due.isSplit) return;

    const now = context.clock.now();
    assertPayable(due, booking, now);
    await replaceWithInstallments(tx, { due, booking }, now);
  });
  return getPaymentDetail(context, payer, paymentId);
}

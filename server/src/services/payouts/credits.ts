import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import { toBusinessDate } from '../../domain/dates.js';
import { getLatestCreditableMoveIn, isHoldOver } from '../../domain/payouts.js';
import { findBookingsToRelease, findHeldPayments } from '../../repositories/heldPayments.js';
import { appendLedgerEntry } from '../../repositories/ledger.js';
import { updatePayment } from '../../repositories/payments.js';
import { findPayoutAccount } from '../../repositories/payoutAccounts.js';
import { getUser } from '../../repositories/users.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { sweepRows } from '../sweep.js';
import { reportUnpayableBalance } from './deletedOwners.js';
import { buildMissingAccountNotification } from './payoutNotifications.js';

export function debitExternalRefund(
  tx: Transaction,
  due: PaymentRow,
  refundPaise: number,
  now: Date
): Promise<void> {
  return appendLedgerEntry(tx, {
    ownerId: due.payeeId,
    kind: 'refund',
    amountPaise: -refundPaise,
    paymentId: due.id,
    createdAt: now,
  });
}

async function creditHeldPayments(tx: Transaction, booking: BookingRow, now: Date): Promise<void> {
  for (const due of await findHeldPayments(tx, booking.id)) {
    const { id, amountPaise, externalRefundPaise } = due;
    await updatePayment(tx, id, { releasedAt: now });
    await appendLedgerEntry(tx, {
      ownerId: booking.ownerId,
      kind: 'credit',
      amountPaise,
      paymentId: id,
      createdAt: now,
    });
    if (externalRefundPaise > 0) await debitExternalRefund(tx, due, externalRefundPaise, now);
  }
}

/**
 * Credits the booking's captured money to its owner if the hold is over, and asks an owner who has
 * no payout account for one.
 * @param booking The result of `lockBookingAndProperty`.
 */
export async function holdOrReleasePayments(
  tx: Transaction,
  booking: BookingRow,
  now: Date
): Promise<void> {
  const balance = isHoldOver(booking, toBusinessDate(now)) ? 'payable' : 'held';
  if (balance === 'payable') await creditHeldPayments(tx, booking, now);
  if (await findPayoutAccount(tx, booking.ownerId)) return;

  const owner = await getUser(tx, booking.ownerId);
  if (owner.deletedAt) await reportUnpayableBalance(tx, owner.id, 'missing', now);
  else await sendNotifications(tx, [buildMissingAccountNotification(booking, balance)], now);
}

export function releaseHeldPayments(context: ServiceContext): Promise<void> {
  const { db, clock } = context;
  const latestMoveIn = getLatestCreditableMoveIn(toBusinessDate(clock.now()));
  return sweepRows(context, {
    name: 'releaseHeldPayments',
    findRows: () => findBookingsToRelease(db, latestMoveIn),
    processRow: ({ id }) =>
      db.transaction(async (tx) => {
        const booking = await lockBookingAndProperty(tx, id);
        await holdOrReleasePayments(tx, booking, clock.now());
      }),
  });
}

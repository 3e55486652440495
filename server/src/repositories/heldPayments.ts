import { and, eq, gt, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { bookings } from '../db/tables/bookings.js';
import { payments, type PaymentRow } from '../db/tables/payments.js';
import type { BusinessDate } from '../domain/dates.js';
import { CREDITABLE_BOOKING_STATUSES } from '../domain/payouts.js';
import type { SweepBatch } from '../domain/sweep.js';

/** Captured money that is neither refunded nor in the ledger. It matches `payments_held_idx`. */
export function matchHeldPayment(): SQL | undefined {
  return and(
    eq(payments.status, 'paid'),
    gt(payments.amountPaise, 0),
    isNull(payments.voidedAt),
    isNull(payments.releasedAt)
  );
}

export async function findHeldPayments(db: Queryable, bookingId: string): Promise<PaymentRow[]> {
  return db
    .select()
    .from(payments)
    .where(and(eq(payments.bookingId, bookingId), matchHeldPayment()))
    .orderBy(payments.receiptNumber);
}

export async function findBookingsToRelease(
  db: Queryable,
  latestMoveIn: BusinessDate,
  { afterId, limit }: SweepBatch
): Promise<{ id: string }[]> {
  return db
    .selectDistinct({ id: bookings.id })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(
      and(
        matchHeldPayment(),
        inArray(bookings.status, CREDITABLE_BOOKING_STATUSES),
        lte(bookings.moveIn, latestMoveIn),
        gt(bookings.id, afterId)
      )
    )
    .orderBy(bookings.id)
    .limit(limit);
}

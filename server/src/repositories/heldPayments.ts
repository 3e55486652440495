import { and, eq, gt, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { bookings } from '../db/tables/bookings.js';
import { payments, type PaymentRow } from '../db/tables/payments.js';
import type { BusinessDate } from '../domain/dates.js';
import { CREDITABLE_BOOKING_STATUSES } from '../domain/payouts.js';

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
  latestMoveIn: BusinessDate
): Promise<{ id: string }[]> {
  const bookingIds = db.select({ id: payments.bookingId }).from(payments).where(matchHeldPayment());
  return db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        // PostgreSQL overestimates the held payments, so a join would read every booking.
        sql`${bookings.id} = ANY(ARRAY${bookingIds})`,
        inArray(bookings.status, CREDITABLE_BOOKING_STATUSES),
        lte(bookings.moveIn, latestMoveIn)
      )
    );
}

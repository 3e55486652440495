import { and, between, eq, inArray, isNull, ne, or } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/client.js';
import { bookings } from '../db/tables/bookings.js';
import { payments } from '../db/tables/payments.js';
import { addDaysToDate, type BusinessDate } from '../domain/dates.js';
import { LEASE_END_REMINDER_DAYS } from '../domain/leaseNotice.js';
import { selectDuesWithBooking, type DueWithBooking } from './paymentLists.js';

const IS_OPEN_DUE = and(ne(payments.status, 'paid'), isNull(payments.voidedAt));

export function findLeasesToRemind(db: Queryable, today: BusinessDate): Promise<{ id: string }[]> {
  return db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.status, 'active'),
        isNull(bookings.endRemindedAt),
        between(bookings.endDate, today, addDaysToDate(today, LEASE_END_REMINDER_DAYS))
      )
    );
}

/** A capture that arrives for a voided due is refunded. */
export async function voidOpenDues(
  tx: Transaction,
  dues: { id: string }[],
  now: Date
): Promise<void> {
  const paymentIds = dues.map(({ id }) => id);
  await tx
    .update(payments)
    .set({ voidedAt: now, remindAt: null })
    .where(and(inArray(payments.id, paymentIds), IS_OPEN_DUE));
}

/** Returns the unpaid rent of the user's ended leases, as tenant or as owner. */
export function findUserArrears(db: Queryable, userId: string): Promise<DueWithBooking[]> {
  const isParty = or(eq(payments.payerId, userId), eq(payments.payeeId, userId));
  return selectDuesWithBooking(db).where(and(isParty, IS_OPEN_DUE, eq(bookings.status, 'ended')));
}

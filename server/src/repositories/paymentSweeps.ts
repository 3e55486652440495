import { and, eq, inArray, isNull, lt, lte, ne, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/client.js';
import { bookings, type BookingRow } from '../db/tables/bookings.js';
import { paymentLabelColumns, payments, type PaymentRow } from '../db/tables/payments.js';
import type { BusinessDate } from '../domain/dates.js';

const remindedDueColumns = {
  ...paymentLabelColumns,
  id: payments.id,
  payerId: payments.payerId,
  payeeId: payments.payeeId,
  status: payments.status,
  amountPaise: payments.amountPaise,
  dueDate: payments.dueDate,
  remindAt: payments.remindAt,
};

export interface DueToRemind {
  due: Pick<PaymentRow, keyof typeof remindedDueColumns>;
  booking: Pick<BookingRow, 'title' | 'moveIn'>;
}

export function findDuesToReconcile(db: Queryable, now: Date): Promise<PaymentRow[]> {
  return db.select().from(payments).where(lte(payments.reconcileAt, now));
}

/** Marks up to `limit` dues, and returns how many. A locked due is left for the next run. */
export async function markOverdueBatch(
  db: Queryable,
  today: BusinessDate,
  limit: number
): Promise<number> {
  const batch = db.$with('batch').as(
    db
      .select({ id: payments.id })
      .from(payments)
      .where(
        and(
          sql`${payments.status} IN ('due', 'failed')`,
          isNull(payments.voidedAt),
          ne(payments.type, 'token'),
          lt(payments.dueDate, today)
        )
      )
      .orderBy(payments.dueDate)
      .limit(limit)
      .for('no key update', { skipLocked: true })
  );
  const { rowCount } = await db
    .with(batch)
    .update(payments)
    .set({ status: 'overdue' })
    .where(inArray(payments.id, db.select().from(batch)));
  return rowCount ?? 0;
}

/** Skips locked dues, so that it never waits for a settlement or for another instance. */
export function lockDuesToRemind(
  tx: Transaction,
  now: Date,
  limit: number
): Promise<DueToRemind[]> {
  return tx
    .select({
      due: remindedDueColumns,
      booking: { title: bookings.title, moveIn: bookings.moveIn },
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(lte(payments.remindAt, now))
    .orderBy(payments.remindAt)
    .limit(limit)
    .for('no key update', { of: payments, skipLocked: true });
}

export async function updateReminderTimes(
  tx: Transaction,
  changes: Pick<PaymentRow, 'id' | 'remindAt'>[]
): Promise<void> {
  await tx.execute(sql`
    UPDATE payments SET remind_at = changes."remindAt"
    FROM json_to_recordset(${JSON.stringify(changes)}) AS changes (id uuid, "remindAt" timestamptz)
    WHERE payments.id = changes.id
  `);
}

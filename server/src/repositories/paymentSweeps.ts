import { and, gt, inArray, isNull, lt, lte, ne, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/client.js';
import { payments, type PaymentRow } from '../db/tables/payments.js';
import type { BusinessDate } from '../domain/dates.js';
import type { SweepBatch } from '../domain/sweep.js';
import { selectDuesWithBooking, type DueWithBooking } from './paymentLists.js';

export function findDuesToReconcile(
  db: Queryable,
  now: Date,
  { afterId, limit }: SweepBatch
): Promise<PaymentRow[]> {
  return db
    .select()
    .from(payments)
    .where(and(lte(payments.reconcileAt, now), gt(payments.id, afterId)))
    .orderBy(payments.id)
    .limit(limit);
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
): Promise<DueWithBooking[]> {
  return selectDuesWithBooking(tx)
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

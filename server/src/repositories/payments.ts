import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import {
  paymentAttempts,
  payments,
  type PaymentAttemptRow,
  type PaymentRow,
} from '../db/tables/payments.js';

type PaymentValues = typeof payments.$inferInsert;

export const IS_OPEN_DUE = sql`(${payments.status} <> 'paid' AND ${payments.voidedAt} IS NULL)`;

/** The token, then the deposit, then the rents in date order. */
export const DUE_ORDER = [payments.type, payments.dueDate, payments.id];

export function insertPayments(db: Queryable, values: PaymentValues[]): Promise<PaymentRow[]> {
  return db.insert(payments).values(values).returning();
}

export async function getPayment(db: Queryable, paymentId: string): Promise<PaymentRow> {
  return getOnlyRow(await db.select().from(payments).where(eq(payments.id, paymentId)));
}

export async function findPaymentByOrderId(
  db: Queryable,
  orderId: string
): Promise<PaymentRow | undefined> {
  const [payment] = await db.select().from(payments).where(eq(payments.gatewayOrderId, orderId));
  return payment;
}

export function findDuesOfBookings(db: Queryable, bookingIds: string[]): Promise<PaymentRow[]> {
  return db
    .select()
    .from(payments)
    .where(inArray(payments.bookingId, bookingIds))
    .orderBy(...DUE_ORDER);
}

export function findBookingDues(db: Queryable, bookingId: string): Promise<PaymentRow[]> {
  return findDuesOfBookings(db, [bookingId]);
}

export async function lockPayment(tx: Transaction, paymentId: string): Promise<PaymentRow> {
  return getOnlyRow(
    await tx.select().from(payments).where(eq(payments.id, paymentId)).for('no key update')
  );
}

export async function updatePayment(
  db: Queryable,
  paymentId: string,
  changes: Partial<PaymentValues>
): Promise<PaymentRow> {
  return getOnlyRow(
    await db.update(payments).set(changes).where(eq(payments.id, paymentId)).returning()
  );
}

/** Also gives the due the next receipt number. */
export async function markPaymentPaid(
  tx: Transaction,
  paymentId: string,
  changes: Partial<PaymentValues> & { paidAt: Date }
): Promise<PaymentRow> {
  return getOnlyRow(
    await tx
      .update(payments)
      .set({
        ...changes,
        status: 'paid',
        processingUntil: null,
        failureReason: null,
        receiptNumber: sql`nextval('receipt_numbers')`,
      })
      .where(eq(payments.id, paymentId))
      .returning()
  );
}

/** Returns the dues that this call voided. */
export function voidBookingDues(
  tx: Transaction,
  bookingId: string,
  now: Date
): Promise<PaymentRow[]> {
  return tx
    .update(payments)
    .set({ voidedAt: now, remindAt: null })
    .where(and(eq(payments.bookingId, bookingId), isNull(payments.voidedAt)))
    .returning();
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

/** Returns false if the attempt already has this outcome, or is already captured. */
export async function recordAttempt(tx: Transaction, attempt: PaymentAttemptRow): Promise<boolean> {
  const changedRows = await tx
    .insert(paymentAttempts)
    .values(attempt)
    .onConflictDoUpdate({
      target: paymentAttempts.gatewayPaymentId,
      set: { status: attempt.status, amountPaise: attempt.amountPaise },
      setWhere: sql`${paymentAttempts.status} = 'failed' AND excluded.status = 'captured'`,
    })
    .returning();
  return changedRows.length > 0;
}

export async function findPaymentByAttempt(
  db: Queryable,
  gatewayPaymentId: string
): Promise<PaymentRow | undefined> {
  const [row] = await db
    .select({ due: payments })
    .from(paymentAttempts)
    .innerJoin(payments, eq(payments.id, paymentAttempts.paymentId))
    .where(eq(paymentAttempts.gatewayPaymentId, gatewayPaymentId));
  return row?.due;
}

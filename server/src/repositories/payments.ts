import { and, eq, isNull, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import {
  paymentAttempts,
  payments,
  type PaymentAttemptRow,
  type PaymentRow,
} from '../db/tables/payments.js';

type PaymentValues = typeof payments.$inferInsert;

export function insertPayments(db: Queryable, values: PaymentValues[]): Promise<PaymentRow[]> {
  return db.insert(payments).values(values).returning();
}

export async function getPaymentRow(db: Queryable, paymentId: string): Promise<PaymentRow> {
  return getOnlyRow(await db.select().from(payments).where(eq(payments.id, paymentId)));
}

export async function findPaymentByOrderId(
  db: Queryable,
  orderId: string
): Promise<PaymentRow | undefined> {
  const [payment] = await db.select().from(payments).where(eq(payments.gatewayOrderId, orderId));
  return payment;
}

/** Returns the token, then the deposit, then the rent dues in date order. */
export function findBookingPayments(db: Queryable, bookingId: string): Promise<PaymentRow[]> {
  return db
    .select()
    .from(payments)
    .where(eq(payments.bookingId, bookingId))
    .orderBy(payments.type, payments.dueDate, payments.id);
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
export function voidBookingPayments(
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

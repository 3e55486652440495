import type { Queryable } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import {
  addDaysToDate,
  formatDate,
  formatDaysUntil,
  formatInstant,
  toBusinessDate,
  toEndOfDay,
  type BusinessDate,
} from '../../domain/dates.js';
import { isSplittable } from '../../domain/installments.js';
import { formatRupees } from '../../domain/money.js';
import { getUnpayableReason } from '../../domain/payments.js';
import { findFirstOpenDues } from '../../repositories/paymentLists.js';
import type { NextStep } from '../../schemas/nextSteps.js';
import type { NextStepRequest } from './nextStepSource.js';

const RENT_LOOKAHEAD_DAYS = 7;

type DueDescription = Pick<NextStep, 'title' | 'subtitle' | 'dueAt' | 'isOverdue'>;

function getDueName({ type, installmentNumber, installmentCount }: PaymentRow): string {
  if (installmentNumber) return `Installment ${installmentNumber} of ${installmentCount}`;
  return type === 'deposit' ? 'Deposit' : 'Rent';
}

function describeDue(
  { expiresAt }: BookingRow,
  due: PaymentRow,
  today: BusinessDate
): DueDescription {
  const amount = formatRupees(due.amountPaise);
  if (due.type === 'token' && expiresAt) {
    const subtitle = `${amount} · By ${formatInstant(expiresAt, 'h:mm a')}`;
    return { title: 'Pay your token', subtitle, dueAt: expiresAt, isOverdue: false };
  }
  const isOverdue = due.dueDate < today;
  const timing = isOverdue ? 'is overdue' : `due ${formatDaysUntil(today, due.dueDate)}`;
  return {
    title: `${getDueName(due)} ${timing}`,
    subtitle: `${amount} · ${formatDate(due.dueDate, 'EEE, d MMM')}`,
    dueAt: toEndOfDay(due.dueDate),
    isOverdue,
  };
}

/** Gives a tenant one step per booking: its first unpaid due. */
export async function findPaymentSteps(
  db: Queryable,
  { userId, role, now }: NextStepRequest
): Promise<NextStep[]> {
  if (role !== 'tenant') return [];
  const today = toBusinessDate(now);
  const rows = await findFirstOpenDues(db, userId, addDaysToDate(today, RENT_LOOKAHEAD_DAYS));

  return rows
    .filter(({ booking, due }) => getUnpayableReason(due, booking, now) === null)
    .map(({ booking, due }) => ({
      ...describeDue(booking, due, today),
      kind: `pay_${due.type}`,
      category: 'payment',
      actionLabel: 'Pay',
      targetType: 'booking',
      targetId: booking.id,
      // The booking offers installments, which a direct checkout would skip.
      paymentId: isSplittable(due) ? null : due.id,
    }));
}

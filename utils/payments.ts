import {
  PAYMENT_STATUS_APPEARANCES,
  REFUND_STATUS_APPEARANCES,
  SPLIT_DEPOSIT_APPEARANCE,
  VOIDED_PAYMENT_APPEARANCE,
} from '../constants/payments';
import type { Payment } from '../types/api';
import type { StatusAppearance } from '../types/display';
import { countDaysBetween, formatDate, isSameYear } from './dates';
import { formatQuantity } from './text';

const DUE_SOON_DAY_COUNT = 3;

/** Adds the year to `pattern` unless it is the current one. */
export function formatPaymentDate(date: string, today: string, pattern = 'd MMM'): string {
  return formatDate(date, isSameYear(date, today) ? pattern : `${pattern} yyyy`);
}

/** A lease of 23 months has two of most months, so the rent of another year names it. */
export function formatPaymentTitle({ label, periodMonth }: Payment, today: string): string {
  if (periodMonth === null || isSameYear(periodMonth, today)) return label;
  return `${formatDate(periodMonth, 'MMM yyyy')} rent`;
}

export function isOpenDue({ status, voidedAt }: Payment): boolean {
  return status !== 'paid' && voidedAt === null;
}

export function hasSeveralBookings(payments: Payment[]): boolean {
  return new Set(payments.map(({ bookingId }) => bookingId)).size > 1;
}

export function getPaymentAppearance({
  status,
  voidedAt,
  refunds,
  isSplit,
}: Payment): Required<StatusAppearance> {
  if (voidedAt === null) return PAYMENT_STATUS_APPEARANCES[status];
  const refund = refunds.find(({ processedAt }) => processedAt === null) ?? refunds[0];
  if (refund) return REFUND_STATUS_APPEARANCES[refund.status];
  return isSplit ? SPLIT_DEPOSIT_APPEARANCE : VOIDED_PAYMENT_APPEARANCE;
}

/** Says how soon an open due is, or how late. */
export function getDueAppearance(payment: Payment, today: string): Required<StatusAppearance> {
  const appearance = getPaymentAppearance(payment);
  if (!isOpenDue(payment)) return appearance;

  const dayCount = countDaysBetween(today, payment.dueDate);
  if (payment.status === 'overdue' && dayCount < 0) {
    return { ...appearance, label: `${formatQuantity(-dayCount, 'day')} overdue` };
  }
  if (payment.status !== 'due') return appearance;
  // A token has minutes left, not the rest of the day.
  if (payment.type === 'token') return { ...appearance, label: 'Due now' };
  if (dayCount <= 0) return { ...appearance, label: 'Due today' };
  if (dayCount === 1) return { ...appearance, label: 'Due tomorrow' };
  const tone = dayCount <= DUE_SOON_DAY_COUNT ? 'warning' : 'info';
  return { ...appearance, tone, label: `In ${dayCount} days` };
}

import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { min } from 'date-fns/min';
import { formatDate, toBusinessDate, type BusinessDate } from './dates.js';
import type { TransitionTable } from './transitions.js';

export const PAYMENT_TYPES = ['token', 'deposit', 'rent'] as const;
export type PaymentType = (typeof PAYMENT_TYPES)[number];

export const PAYMENT_STATUSES = ['due', 'processing', 'paid', 'failed', 'overdue'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const PAYMENT_TRANSITIONS: TransitionTable<PaymentStatus> = {
  due: ['processing', 'paid', 'failed', 'overdue'],
  failed: ['processing', 'paid', 'overdue'],
  overdue: ['processing', 'paid'],
  processing: ['paid', 'due', 'overdue'],
  paid: [],
};

/** The outcomes of a gateway attempt that are recorded. A capture can follow a failure. */
export const ATTEMPT_STATUSES = ['failed', 'captured'] as const;
export type AttemptStatus = (typeof ATTEMPT_STATUSES)[number];

export const CURRENCY = 'INR';
export const PROCESSING_TIMEOUT_MINUTES = 15;

/** A bank can authorize an attempt for 3 days. The extra hour covers the time in the checkout. */
const RECONCILIATION_WINDOW_HOURS = 73;

interface LabelledDue {
  type: PaymentType;
  periodMonth: BusinessDate | null;
  installmentNumber: number | null;
  installmentCount: number | null;
}

export function getPaymentLabel(due: LabelledDue): string {
  const { type, periodMonth, installmentNumber, installmentCount } = due;
  if (installmentNumber) return `Deposit installment ${installmentNumber} of ${installmentCount}`;
  if (periodMonth !== null) return `${formatDate(periodMonth, 'MMMM')} rent`;
  return type === 'token' ? 'Booking token' : 'Security deposit';
}

export function isFirstRent(
  due: Pick<LabelledDue, 'periodMonth'>,
  booking: { moveIn: BusinessDate }
): boolean {
  return due.periodMonth === booking.moveIn;
}

/** A token is never overdue: its deadline is the booking's. */
export function getUnpaidStatus(
  due: { type: PaymentType; dueDate: BusinessDate },
  now: Date
): PaymentStatus {
  return due.type !== 'token' && due.dueDate < toBusinessDate(now) ? 'overdue' : 'due';
}

export type UnpayableReason = 'voided' | 'paid' | 'processing' | 'expired';

/** Returns null for a due that can be paid now. */
export function getUnpayableReason(
  due: { status: PaymentStatus; voidedAt: Date | null },
  booking: { expiresAt: Date | null },
  now: Date
): UnpayableReason | null {
  if (due.voidedAt !== null) return 'voided';
  if (due.status === 'paid' || due.status === 'processing') return due.status;
  if (booking.expiresAt !== null && booking.expiresAt <= now) return 'expired';
  return null;
}

/** The interval doubles from one minute. A paid order gets one last check, for a second capture. */
export function getNextReconciliationTime(
  due: { status: PaymentStatus; checkoutAt: Date | null; processingUntil: Date | null },
  now: Date
): Date | null {
  if (due.checkoutAt === null) return null;
  const windowEnd = addHours(due.checkoutAt, RECONCILIATION_WINDOW_HOURS);
  if (now >= windowEnd) return null;
  if (due.status === 'paid') return windowEnd;

  const intervalMinutes = Math.max(1, differenceInMinutes(now, due.checkoutAt));
  return min([addMinutes(now, intervalMinutes), due.processingUntil ?? windowEnd]);
}

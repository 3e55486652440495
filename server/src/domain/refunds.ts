import { addMinutes } from 'date-fns/addMinutes';
import type { TransitionTable } from './transitions.js';

export const REFUND_STATUSES = ['pending', 'processed', 'failed'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

/** `failed` means that automatic retries have stopped and an admin has to act. */
export const REFUND_TRANSITIONS: TransitionTable<RefundStatus> = {
  pending: ['processed', 'failed'],
  failed: ['pending', 'processed'],
  processed: [],
};

/** Chaabi starts every refund but an `external` one, which is made in Razorpay's dashboard. */
export const REFUND_REASONS = [
  'booking_cancelled',
  'late_payment',
  'duplicate_payment',
  'amount_mismatch',
  'refunded_unconfirmed',
  'external',
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

/** How often a refund that the gateway has accepted is fetched, in case its webhook is lost. */
export const REFUND_POLL_INTERVAL_HOURS = 6;

const RETRY_DELAYS_MINUTES = [1, 10, 60, 360];

/** Returns null when `failureCount` has used up the automatic retries. */
export function getRefundRetryTime(failureCount: number, now: Date): Date | null {
  const delayMinutes = RETRY_DELAYS_MINUTES[failureCount - 1];
  return delayMinutes === undefined ? null : addMinutes(now, delayMinutes);
}

/** Returns what is left of a paid due after its external refunds. */
export function getUnrefundedPaise(due: {
  amountPaise: number;
  externalRefundPaise: number;
}): number {
  return due.amountPaise - due.externalRefundPaise;
}

export function sumExternalRefunds(dues: { externalRefundPaise: number }[]): number {
  return dues.reduce((totalPaise, due) => totalPaise + due.externalRefundPaise, 0);
}

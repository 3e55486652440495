import type { BookingStatus } from './bookings.js';
import { addDaysToDate, type BusinessDate } from './dates.js';
import type { TransitionTable } from './transitions.js';

export const HOLD_DAYS_AFTER_MOVE_IN = 2;
export const MAX_REVERSAL_REASON_LENGTH = 200;

/** The statuses in which a booking's money can be credited to its owner. */
export const CREDITABLE_BOOKING_STATUSES: BookingStatus[] = ['active', 'ended'];

/** A `credit` and a `reversal` raise the payable balance. A `payout` and a `refund` lower it. */
export const LEDGER_ENTRY_KINDS = ['credit', 'payout', 'reversal', 'refund'] as const;

export const REVERSED_PAYOUT_STATUSES = ['failed', 'cancelled'] as const;
export const PAYOUT_STATUSES = ['started', 'paid', ...REVERSED_PAYOUT_STATUSES] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

/** `paid` can become `failed`, because a bank can return a transfer that already has a UTR. */
export const PAYOUT_TRANSITIONS: TransitionTable<PayoutStatus> = {
  started: ['paid', 'failed', 'cancelled'],
  paid: ['failed'],
  failed: [],
  cancelled: [],
};

/** Why an admin cannot start a payout, by error code. */
export const PAYOUT_BLOCK_MESSAGES = {
  own_payout: 'Another admin has to handle your own payout.',
  payout_account_missing: 'The owner has not added a bank account.',
  payout_account_self_entered: 'You entered this bank account, so another admin has to pay to it.',
} as const;

export const DELETED_OWNER_ACCOUNT_MESSAGE =
  'This owner has left Chaabi, and we have no bank account for them. Ask them for one, and check its holder against the agreement.';

/** Returns the latest move-in date whose hold is over on `today`. */
export function getLatestCreditableMoveIn(today: BusinessDate): BusinessDate {
  return addDaysToDate(today, -HOLD_DAYS_AFTER_MOVE_IN);
}

export function isHoldOver(
  booking: { status: BookingStatus; moveIn: BusinessDate },
  today: BusinessDate
): boolean {
  return (
    CREDITABLE_BOOKING_STATUSES.includes(booking.status) &&
    booking.moveIn <= getLatestCreditableMoveIn(today)
  );
}

export interface OwnerBalances {
  heldPaise: number;
  /** Negative if a refund has taken back money that was already paid out. */
  payablePaise: number;
  paidOutPaise: number;
  /** The part of `paidOutPaise` whose payouts are still `started`. */
  inTransitPaise: number;
}

/** Returns the captured money that has not yet reached the owner's bank. */
export function sumOwedToOwner(balances: OwnerBalances): number {
  return balances.heldPaise + Math.max(0, balances.payablePaise) + balances.inTransitPaise;
}

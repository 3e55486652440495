import type { BookingRow } from '../../db/tables/bookings.js';
import type { PayoutRow } from '../../db/tables/payouts.js';
import { formatRupees } from '../../domain/money.js';
import type { PayoutStatus } from '../../domain/payouts.js';
import type { NewNotification } from '../notifications/sendNotifications.js';

/** A payout that has just entered `status`. */
export type PayoutEvent = Pick<PayoutRow, 'id' | 'ownerId' | 'amountPaise' | 'status'>;

type Message = Pick<NewNotification, 'title' | 'body'>;

/** An owner gets it at most once for each booking and `balance`. */
export function buildMissingAccountNotification(
  booking: BookingRow,
  balance: 'held' | 'payable'
): NewNotification {
  const bodies = {
    held: `Your tenant has made a payment for ${booking.title}. Add the bank account that it should go to.`,
    payable: `Your money for ${booking.title} is ready. Add a bank account so that we can send it.`,
  };
  return {
    userId: booking.ownerId,
    kind: 'payout_account_missing',
    title: 'Add your bank account',
    body: bodies[balance],
    targetId: booking.ownerId,
    deduplicationKey: `payout_account_missing:${balance}:${booking.id}`,
  };
}

export function buildAccountSavedNotification(
  ownerId: string,
  change: 'added' | 'changed'
): NewNotification {
  return {
    userId: ownerId,
    kind: 'payout_account_saved',
    title: `Payout details ${change}`,
    body: `Your payout details were ${change}. If this was not you, contact support now.`,
    targetId: ownerId,
  };
}

export function buildPayoutNotification(payout: PayoutEvent): NewNotification {
  const amount = formatRupees(payout.amountPaise);
  const messages: Record<PayoutStatus, Message> = {
    started: { title: 'Payout on its way', body: `We are sending ${amount} to your bank account.` },
    paid: { title: 'Payout sent', body: `${amount} has been sent to your bank account.` },
    failed: {
      title: 'Payout failed',
      body: `${amount} did not reach your bank and is payable again. Check your payout details.`,
    },
    cancelled: {
      title: 'Payout cancelled',
      body: `${amount} was not sent. It will be part of your next payout.`,
    },
  };
  return {
    ...messages[payout.status],
    userId: payout.ownerId,
    kind: `payout_${payout.status}`,
    targetId: payout.id,
  };
}

const ACCOUNT_PROBLEM_TEXTS = {
  missing: 'The owner has left Chaabi, and we have no bank account for them.',
  refused: 'The owner has left Chaabi, and a transfer to their bank account failed.',
};

export type AccountProblem = keyof typeof ACCOUNT_PROBLEM_TEXTS;

export function buildAccountNeededNotifications(
  owner: { id: string; payablePaise: number },
  problem: AccountProblem,
  adminIds: string[]
): NewNotification[] {
  return adminIds.map((userId) => ({
    userId,
    kind: 'payout_account_needed',
    title: `${formatRupees(owner.payablePaise)} cannot be paid out`,
    body: `${ACCOUNT_PROBLEM_TEXTS[problem]} Enter their account under Payouts.`,
    targetId: owner.id,
  }));
}

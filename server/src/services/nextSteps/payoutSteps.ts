import type { Queryable } from '../../db/client.js';
import { formatRupees } from '../../domain/money.js';
import { sumOwedToOwner } from '../../domain/payouts.js';
import { getOwnerBalances } from '../../repositories/ownerBalances.js';
import { findPayoutAccount } from '../../repositories/payoutAccounts.js';
import type { NextStep } from '../../schemas/nextSteps.js';
import type { NextStepRequest } from './nextStepSource.js';

export async function findPayoutSteps(
  db: Queryable,
  { userId, role, now }: NextStepRequest
): Promise<NextStep[]> {
  if (role !== 'owner' || (await findPayoutAccount(db, userId))) return [];
  const owedPaise = sumOwedToOwner(await getOwnerBalances(db, userId));
  if (owedPaise === 0) return [];

  return [
    {
      kind: 'add_payout_account',
      category: 'payment',
      title: 'Add bank account',
      subtitle: `To receive ${formatRupees(owedPaise)}`,
      actionLabel: 'Add',
      dueAt: now,
      isOverdue: false,
      targetType: 'payout_account',
      targetId: userId,
      paymentId: null,
    },
  ];
}

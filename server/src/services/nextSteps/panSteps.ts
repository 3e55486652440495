import type { Queryable } from '../../db/client.js';
import { findPanRequestTime } from '../../repositories/notifications.js';
import { findPayoutAccount } from '../../repositories/payoutAccounts.js';
import type { NextStep } from '../../schemas/nextSteps.js';
import type { NextStepRequest } from './nextStepSource.js';

export async function findPanSteps(
  db: Queryable,
  { userId, role }: NextStepRequest
): Promise<NextStep[]> {
  if (role !== 'owner') return [];
  const requestedAt = await findPanRequestTime(db, userId);
  if (!requestedAt || (await findPayoutAccount(db, userId))) return [];

  return [
    {
      kind: 'add_pan',
      category: 'document',
      title: 'Add your PAN',
      subtitle: 'For your tenant’s rent receipts',
      actionLabel: 'Add',
      dueAt: requestedAt,
      isOverdue: false,
      targetType: 'payout_account',
      targetId: userId,
      paymentId: null,
    },
  ];
}

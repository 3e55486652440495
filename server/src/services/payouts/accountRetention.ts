import type { Transaction } from '../../db/client.js';
import { sumOwedToOwner } from '../../domain/payouts.js';
import { countOpenDuesToOwner, getOwnerBalances } from '../../repositories/ownerBalances.js';
import {
  erasePayoutAccount,
  findPayoutAccount,
  findRetainedAccountOwners,
  markPayoutAccountRetained,
} from '../../repositories/payoutAccounts.js';
import { lockUser } from '../../repositories/users.js';
import type { ServiceContext } from '../context.js';
import { sweepRows } from '../sweep.js';
import { reportUnpayableBalance } from './deletedOwners.js';

/**
 * Erases the payout details unless another payout can follow.
 * @param ownerId A deleted user, whose row is locked.
 */
export async function erasePayoutAccountIfSettled(tx: Transaction, ownerId: string): Promise<void> {
  // Dues are read first: one that is paid between the two reads is then in the balances.
  if ((await countOpenDuesToOwner(tx, ownerId)) > 0) return;
  if (sumOwedToOwner(await getOwnerBalances(tx, ownerId)) > 0) return;
  await erasePayoutAccount(tx, ownerId);
}

/** The step of account deletion that erases the payout details, now or after the last payout. */
export async function closePayoutAccount(
  tx: Transaction,
  ownerId: string,
  now: Date
): Promise<void> {
  if (!(await findPayoutAccount(tx, ownerId))) {
    await reportUnpayableBalance(tx, ownerId, 'missing', now);
  }
  await markPayoutAccountRetained(tx, ownerId, now);
  await erasePayoutAccountIfSettled(tx, ownerId);
}

/** Covers the accounts that were kept for arrears which have since been voided. */
export function purgeRetainedPayoutAccounts(context: ServiceContext): Promise<void> {
  return sweepRows(context, {
    name: 'purgeRetainedPayoutAccounts',
    findRows: () => findRetainedAccountOwners(context.db),
    processRow: ({ id }) =>
      context.db.transaction(async (tx) => {
        await lockUser(tx, id);
        await erasePayoutAccountIfSettled(tx, id);
      }),
  });
}

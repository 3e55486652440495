import type { Transaction } from '../../db/client.js';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import { formatRupees } from '../../domain/money.js';
import type { Caller } from '../../domain/users.js';
import { getOwnerBalances } from '../../repositories/ownerBalances.js';
import { findOtherAdminIds, lockUser } from '../../repositories/users.js';
import type { MaskedPayoutAccount, PayoutAccountInput } from '../../schemas/payoutAccounts.js';
import { recordAdminAction } from '../admin/adminActions.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { storePayoutDetails } from './payoutAccounts.js';
import { buildAccountNeededNotifications, type AccountProblem } from './payoutNotifications.js';

/**
 * Asks the admins for a bank account if `ownerId` has a payable balance.
 * @param ownerId A user who is deleted, or is being deleted in `tx`.
 */
export async function reportUnpayableBalance(
  tx: Transaction,
  ownerId: string,
  problem: AccountProblem,
  now: Date
): Promise<void> {
  const { payablePaise } = await getOwnerBalances(tx, ownerId);
  if (payablePaise <= 0) return;

  const adminIds = await findOtherAdminIds(tx, ownerId);
  const owner = { id: ownerId, payablePaise };
  await sendNotifications(tx, buildAccountNeededNotifications(owner, problem, adminIds), now);
}

/** Stores the payout details of an owner who can no longer sign in and is still owed money. */
export function saveDeletedOwnerAccount(
  { db, clock, fieldCipher }: ServiceContext,
  admin: Caller,
  ownerId: string,
  input: PayoutAccountInput
): Promise<MaskedPayoutAccount> {
  return db.transaction(async (tx) => {
    const owner = await lockUser(tx, ownerId);
    if (!owner) throw new NotFoundError('owner');
    if (owner.deletedAt === null) {
      throw new ConflictError('owner_not_deleted', 'This owner has to enter their own details.');
    }
    const { payablePaise } = await getOwnerBalances(tx, ownerId);
    if (payablePaise <= 0) {
      throw new ConflictError('nothing_payable', 'Nothing is payable to this owner.');
    }

    const now = clock.now();
    const row = {
      ownerId,
      updatedAt: now,
      ownerDeletedAt: owner.deletedAt,
      enteredByAdminId: admin.id,
    };
    const { account, change } = await storePayoutDetails(tx, fieldCipher, row, input);
    if (change) {
      const detail = formatRupees(payablePaise);
      await recordAdminAction(
        tx,
        { adminId: admin.id, kind: 'payout_account_entered', targetId: ownerId, detail },
        now
      );
    }
    return account;
  });
}

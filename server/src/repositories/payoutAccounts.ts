import { eq, isNotNull } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/client.js';
import { payoutAccounts, payouts, type PayoutAccountRow } from '../db/tables/payouts.js';

export async function findPayoutAccount(
  db: Queryable,
  ownerId: string
): Promise<PayoutAccountRow | undefined> {
  const [account] = await db
    .select()
    .from(payoutAccounts)
    .where(eq(payoutAccounts.ownerId, ownerId));
  return account;
}

export async function findAnyPayoutAccount(db: Queryable): Promise<PayoutAccountRow | undefined> {
  const [account] = await db.select().from(payoutAccounts).limit(1);
  return account;
}

export async function upsertPayoutAccount(
  db: Queryable,
  values: typeof payoutAccounts.$inferInsert
): Promise<void> {
  await db
    .insert(payoutAccounts)
    .values(values)
    .onConflictDoUpdate({ target: payoutAccounts.ownerId, set: values });
}

export async function markPayoutAccountRetained(
  db: Queryable,
  ownerId: string,
  ownerDeletedAt: Date
): Promise<void> {
  await db
    .update(payoutAccounts)
    .set({ ownerDeletedAt })
    .where(eq(payoutAccounts.ownerId, ownerId));
}

/** Returns the ids of deleted users who still have a payout account. */
export async function findRetainedAccountOwners(db: Queryable): Promise<{ id: string }[]> {
  return db
    .select({ id: payoutAccounts.ownerId })
    .from(payoutAccounts)
    .where(isNotNull(payoutAccounts.ownerDeletedAt));
}

/** Also clears the account digits and the typed reasons on the owner's payouts. */
export async function erasePayoutAccount(tx: Transaction, ownerId: string): Promise<void> {
  await tx.delete(payoutAccounts).where(eq(payoutAccounts.ownerId, ownerId));
  await tx
    .update(payouts)
    .set({ maskedAccountNumber: null, reversalReason: null })
    .where(eq(payouts.ownerId, ownerId));
}

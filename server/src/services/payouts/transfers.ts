import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/client.js';
import type { PayoutAccountRow, PayoutRow } from '../../db/tables/payouts.js';
import type { UserRow } from '../../db/tables/users.js';
import { maskBankCode } from '../../domain/bankDetails.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../domain/errors.js';
import { formatRupees } from '../../domain/money.js';
import {
  PAYOUT_BLOCK_MESSAGES,
  PAYOUT_TRANSITIONS,
  type PayoutStatus,
} from '../../domain/payouts.js';
import { canTransition } from '../../domain/transitions.js';
import type { Caller } from '../../domain/users.js';
import { appendLedgerEntry } from '../../repositories/ledger.js';
import { getOwnerBalances } from '../../repositories/ownerBalances.js';
import { findPayoutAccount } from '../../repositories/payoutAccounts.js';
import { findPayout, insertPayout, updatePayout } from '../../repositories/payouts.js';
import { lockUser } from '../../repositories/users.js';
import type { NewPayout, PayoutDetail, PayoutReversal } from '../../schemas/payouts.js';
import { recordAdminAction } from '../admin/adminActions.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { erasePayoutAccountIfSettled } from './accountRetention.js';
import { reportUnpayableBalance } from './deletedOwners.js';
import { decryptBankAccount } from './payoutAccounts.js';
import { buildPayoutNotification, type PayoutEvent } from './payoutNotifications.js';
import { getPayout } from './payoutQueries.js';

/** Every change to an owner's payouts and payout account holds the lock on the owner's row. */
async function lockPayee(tx: Transaction, admin: Caller, ownerId: string): Promise<UserRow> {
  if (ownerId === admin.id)
    throw new ForbiddenError(PAYOUT_BLOCK_MESSAGES.own_payout, 'own_payout');
  const owner = await lockUser(tx, ownerId);
  if (!owner) throw new NotFoundError('owner');
  return owner;
}

async function requirePayout(tx: Transaction, payoutId: string): Promise<PayoutRow> {
  const payout = await findPayout(tx, payoutId);
  if (!payout) throw new NotFoundError('payout');
  return payout;
}

async function lockPayout(
  tx: Transaction,
  admin: Caller,
  payoutId: string
): Promise<{ owner: UserRow; payout: PayoutRow }> {
  const { ownerId } = await requirePayout(tx, payoutId);
  const owner = await lockPayee(tx, admin, ownerId);
  return { owner, payout: await requirePayout(tx, payoutId) };
}

async function assertWithinBalance(
  tx: Transaction,
  ownerId: string,
  amountPaise: number
): Promise<void> {
  const { payablePaise } = await getOwnerBalances(tx, ownerId);
  if (amountPaise <= payablePaise) return;
  throw new ConflictError(
    'payout_exceeds_balance',
    `This owner’s payable balance is now ${formatRupees(payablePaise)}. Another admin may have started a payout.`
  );
}

/** No single admin can both choose an account and pay to it. */
async function requirePayoutAccount(
  tx: Transaction,
  admin: Caller,
  ownerId: string
): Promise<PayoutAccountRow> {
  const account = await findPayoutAccount(tx, ownerId);
  if (account && account.enteredByAdminId !== admin.id) return account;
  const code = account ? 'payout_account_self_entered' : 'payout_account_missing';
  throw new ConflictError(code, PAYOUT_BLOCK_MESSAGES[code]);
}

function assertTransition(payout: PayoutRow, status: PayoutStatus): void {
  if (canTransition(PAYOUT_TRANSITIONS, payout.status, status)) return;
  throw new ConflictError('payout_closed', `This payout is already marked as ${payout.status}.`);
}

async function recordPayoutEvent(
  tx: Transaction,
  admin: Caller,
  event: PayoutEvent,
  now: Date
): Promise<void> {
  await sendNotifications(tx, [buildPayoutNotification(event)], now);
  await recordAdminAction(
    tx,
    {
      adminId: admin.id,
      kind: `payout_${event.status}`,
      targetId: event.id,
      subjectUserId: event.ownerId,
      detail: formatRupees(event.amountPaise),
    },
    now
  );
}

/** Fixes the amount and the account, and takes the amount out of the payable balance. */
export async function startPayout(
  context: ServiceContext,
  admin: Caller,
  { id = randomUUID(), ownerId, amountPaise }: NewPayout
): Promise<PayoutDetail> {
  const { db, clock, fieldCipher } = context;
  await db.transaction(async (tx) => {
    await lockPayee(tx, admin, ownerId);
    if ((await findPayout(tx, id))?.adminId === admin.id) return;

    await assertWithinBalance(tx, ownerId, amountPaise);
    const { encryptedBankAccount } = await requirePayoutAccount(tx, admin, ownerId);

    const now = clock.now();
    const { accountNumber } = decryptBankAccount(fieldCipher, encryptedBankAccount, ownerId);
    const payout = { id, ownerId, amountPaise, status: 'started' } as const;
    await insertPayout(tx, {
      ...payout,
      adminId: admin.id,
      encryptedBankAccount,
      maskedAccountNumber: maskBankCode(accountNumber),
      startedAt: now,
    });
    await appendLedgerEntry(tx, {
      ownerId,
      kind: 'payout',
      amountPaise: -amountPaise,
      payoutId: id,
      createdAt: now,
    });
    await recordPayoutEvent(tx, admin, payout, now);
  });
  return getPayout(context, admin, id);
}

export async function completePayout(
  context: ServiceContext,
  admin: Caller,
  payoutId: string,
  utr: string
): Promise<PayoutDetail> {
  await context.db.transaction(async (tx) => {
    const { owner, payout } = await lockPayout(tx, admin, payoutId);
    if (payout.status === 'paid' && payout.utr === utr) return;
    assertTransition(payout, 'paid');

    const now = context.clock.now();
    await updatePayout(tx, payoutId, {
      status: 'paid',
      utr,
      paidAt: now,
      encryptedBankAccount: null,
    });
    await recordPayoutEvent(tx, admin, { ...payout, status: 'paid' }, now);
    if (owner.deletedAt) await erasePayoutAccountIfSettled(tx, owner.id);
  });
  return getPayout(context, admin, payoutId);
}

/** Marks the payout as failed or cancelled, and makes its amount payable again. */
export async function reversePayout(
  context: ServiceContext,
  admin: Caller,
  payoutId: string,
  { status, reason }: PayoutReversal
): Promise<PayoutDetail> {
  await context.db.transaction(async (tx) => {
    const { owner, payout } = await lockPayout(tx, admin, payoutId);
    if (payout.status === status) return;
    assertTransition(payout, status);

    const now = context.clock.now();
    await updatePayout(tx, payoutId, {
      status,
      reversalReason: reason,
      reversedAt: now,
      encryptedBankAccount: null,
    });
    await appendLedgerEntry(tx, {
      ownerId: payout.ownerId,
      kind: 'reversal',
      amountPaise: payout.amountPaise,
      payoutId,
      createdAt: now,
    });
    await recordPayoutEvent(tx, admin, { ...payout, status }, now);
    if (owner.deletedAt && status === 'failed') {
      await reportUnpayableBalance(tx, owner.id, 'refused', now);
    }
  });
  return getPayout(context, admin, payoutId);
}

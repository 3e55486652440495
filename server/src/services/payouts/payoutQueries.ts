import { toBusinessDate } from '../../domain/dates.js';
import { NotFoundError } from '../../domain/errors.js';
import { mapPage, type Page, type PageRequest } from '../../domain/paging.js';
import {
  DELETED_OWNER_ACCOUNT_MESSAGE,
  HOLD_DAYS_AFTER_MOVE_IN,
  PAYOUT_BLOCK_MESSAGES,
  PAYOUT_TRANSITIONS,
  type PayoutStatus,
} from '../../domain/payouts.js';
import { canTransition } from '../../domain/transitions.js';
import { hasRole, type Caller } from '../../domain/users.js';
import {
  findPayableOwnerPage,
  getOwnerBalances,
  type PayableOwnerRow,
} from '../../repositories/ownerBalances.js';
import { findPayout, findPayoutPage } from '../../repositories/payouts.js';
import type {
  PayableOwner,
  Payout,
  PayoutDetail,
  PayoutListQuery,
  PayoutSummary,
} from '../../schemas/payouts.js';
import type { ServiceContext } from '../context.js';
import { decryptBankAccount, findMaskedPayoutAccount } from './payoutAccounts.js';
import { listStatementYears } from './statements.js';

export async function getPayoutSummary(
  context: ServiceContext,
  caller: Caller
): Promise<PayoutSummary> {
  const { db, clock } = context;
  const [balances, account, statementYears] = await Promise.all([
    getOwnerBalances(db, caller.id),
    findMaskedPayoutAccount(context, caller.id),
    listStatementYears(db, caller.id, toBusinessDate(clock.now())),
  ]);
  return {
    ...balances,
    payablePaise: Math.max(0, balances.payablePaise),
    overpaidPaise: Math.max(0, -balances.payablePaise),
    holdDays: HOLD_DAYS_AFTER_MOVE_IN,
    account,
    statementYears,
  };
}

export function listOwnPayouts(
  { db }: ServiceContext,
  caller: Caller,
  pageRequest: PageRequest
): Promise<Page<Payout>> {
  return findPayoutPage(db, { ownerId: caller.id }, pageRequest);
}

export function listAllPayouts(
  { db }: ServiceContext,
  { status, ...pageRequest }: PayoutListQuery
): Promise<Page<Payout>> {
  return findPayoutPage(db, { status }, pageRequest);
}

export async function getPayout(
  { db, fieldCipher }: ServiceContext,
  caller: Caller,
  payoutId: string
): Promise<PayoutDetail> {
  const payout = await findPayout(db, payoutId);
  const isOwner = payout?.ownerId === caller.id;
  if (!payout || !(isOwner || hasRole(caller, 'admin'))) throw new NotFoundError('payout');

  const canChangeTo = (status: PayoutStatus): boolean =>
    !isOwner && canTransition(PAYOUT_TRANSITIONS, payout.status, status);
  return {
    ...payout,
    role: isOwner ? 'owner' : 'admin',
    adminName: isOwner ? null : payout.adminName,
    // Only the admin who started the payout can read the account, so no other can send it again.
    bankAccount:
      payout.encryptedBankAccount !== null && payout.adminId === caller.id
        ? decryptBankAccount(fieldCipher, payout.encryptedBankAccount, payout.ownerId)
        : null,
    canRecordUtr: canChangeTo('paid'),
    canMarkFailed: canChangeTo('failed'),
    canCancel: canChangeTo('cancelled'),
  };
}

function getBlockedReason(owner: PayableOwnerRow, admin: Caller): string | null {
  if (owner.ownerId === admin.id) return PAYOUT_BLOCK_MESSAGES.own_payout;
  if (owner.enteredByAdminId === admin.id) return PAYOUT_BLOCK_MESSAGES.payout_account_self_entered;
  if (owner.accountUpdatedAt !== null) return null;
  return owner.ownerDeletedAt === null
    ? PAYOUT_BLOCK_MESSAGES.payout_account_missing
    : DELETED_OWNER_ACCOUNT_MESSAGE;
}

/** A deleted user has no name left, but their agreements keep it. */
function getOwnerName({ ownerName, ownerDeletedAt, latestAgreement }: PayableOwnerRow): string {
  return ownerDeletedAt !== null && latestAgreement ? latestAgreement.ownerName : ownerName;
}

export async function listPayableOwners(
  { db }: ServiceContext,
  admin: Caller,
  pageRequest: PageRequest
): Promise<Page<PayableOwner>> {
  const page = await findPayableOwnerPage(db, pageRequest);
  return mapPage(page, (owner) => ({
    ...owner,
    id: owner.ownerId,
    ownerName: getOwnerName(owner),
    latestBookingId: owner.latestAgreement?.bookingId ?? null,
    isDeleted: owner.ownerDeletedAt !== null,
    blockedReason: getBlockedReason(owner, admin),
  }));
}

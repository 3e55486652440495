import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../db/client.js';
import type { PayoutAccountRow } from '../../db/tables/payouts.js';
import { maskBankCode, type BankAccount } from '../../domain/bankDetails.js';
import type { Caller } from '../../domain/users.js';
import type { FieldCipher } from '../../integrations/fieldCipher.js';
import { findPayoutAccount, upsertPayoutAccount } from '../../repositories/payoutAccounts.js';
import type { MaskedPayoutAccount, PayoutAccountInput } from '../../schemas/payoutAccounts.js';
import { lockCaller } from '../accounts/callerLock.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { buildAccountSavedNotification } from './payoutNotifications.js';

type PayoutDetails = BankAccount & { pan: string };

export function decryptBankAccount(
  fieldCipher: FieldCipher,
  encryptedBankAccount: string,
  ownerId: string
): BankAccount {
  return JSON.parse(fieldCipher.decryptField(encryptedBankAccount, ownerId)) as BankAccount;
}

function decryptDetails(fieldCipher: FieldCipher, account: PayoutAccountRow): PayoutDetails {
  return {
    ...decryptBankAccount(fieldCipher, account.encryptedBankAccount, account.ownerId),
    pan: fieldCipher.decryptField(account.encryptedPan, account.ownerId),
  };
}

function maskDetails(details: PayoutDetails, updatedAt: Date): MaskedPayoutAccount {
  return {
    holderName: details.holderName,
    maskedAccountNumber: maskBankCode(details.accountNumber),
    ifsc: details.ifsc,
    maskedPan: maskBankCode(details.pan),
    updatedAt,
  };
}

export async function findOwnerPan(
  { db, fieldCipher }: ServiceContext,
  ownerId: string
): Promise<string | null> {
  const account = await findPayoutAccount(db, ownerId);
  return account ? fieldCipher.decryptField(account.encryptedPan, ownerId) : null;
}

export async function findMaskedPayoutAccount(
  { db, fieldCipher }: ServiceContext,
  ownerId: string
): Promise<MaskedPayoutAccount | null> {
  const account = await findPayoutAccount(db, ownerId);
  return account ? maskDetails(decryptDetails(fieldCipher, account), account.updatedAt) : null;
}

/**
 * Saving the stored details again has no effect, and gives a `change` of null.
 * @param row Its `ownerId` is a locked user.
 */
export async function storePayoutDetails(
  tx: Transaction,
  fieldCipher: FieldCipher,
  row: Omit<PayoutAccountRow, 'encryptedBankAccount' | 'encryptedPan'>,
  { holderName, accountNumber, ifsc, pan }: PayoutAccountInput
): Promise<{ account: MaskedPayoutAccount; change: 'added' | 'changed' | null }> {
  const bankAccount: BankAccount = { holderName, accountNumber, ifsc };
  const details = { ...bankAccount, pan };
  const storedAccount = await findPayoutAccount(tx, row.ownerId);
  if (storedAccount && isDeepStrictEqual(decryptDetails(fieldCipher, storedAccount), details)) {
    return { account: maskDetails(details, storedAccount.updatedAt), change: null };
  }

  await upsertPayoutAccount(tx, {
    ...row,
    encryptedBankAccount: fieldCipher.encryptField(JSON.stringify(bankAccount), row.ownerId),
    encryptedPan: fieldCipher.encryptField(pan, row.ownerId),
  });
  return {
    account: maskDetails(details, row.updatedAt),
    change: storedAccount ? 'changed' : 'added',
  };
}

export function savePayoutAccount(
  { db, clock, fieldCipher }: ServiceContext,
  caller: Caller,
  input: PayoutAccountInput
): Promise<MaskedPayoutAccount> {
  return db.transaction(async (tx) => {
    await lockCaller(tx, caller);
    const now = clock.now();
    const row = {
      ownerId: caller.id,
      updatedAt: now,
      ownerDeletedAt: null,
      enteredByAdminId: null,
    };
    const { account, change } = await storePayoutDetails(tx, fieldCipher, row, input);
    if (change) {
      await sendNotifications(tx, [buildAccountSavedNotification(caller.id, change)], now);
    }
    return account;
  });
}

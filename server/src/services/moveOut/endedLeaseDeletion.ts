import type { Queryable, Transaction } from '../../db/client.js';
import type { SettlementRow } from '../../db/tables/depositSettlements.js';
import { sumAmounts } from '../../domain/money.js';
import { findUserSettlements, updateSettlement } from '../../repositories/depositSettlements.js';
import { findUserArrears } from '../../repositories/paymentLists.js';
import type { DeletionPreview } from '../../schemas/accountDeletion.js';
import { openDeletionTicket } from './moveOutTickets.js';
import { toSettlementAmounts } from './settlementAmounts.js';

const ERASED_TEXT = 'Removed when an account was deleted.';

export async function sumOutstandingMoney(
  db: Queryable,
  userId: string
): Promise<Pick<DeletionPreview, 'unsettledDepositPaise' | 'unpaidRentPaise'>> {
  const records = await findUserSettlements(db, userId, 'open');
  const arrears = (await findUserArrears(db, userId)).map(({ due }) => due);

  const unsettledDeposits = records.map((record) => {
    const { depositPaise, prepaidRentPaise, balancePaise } = toSettlementAmounts(record, arrears);
    const isAgreed = record.settlement.acceptedAt !== null;
    return { amountPaise: isAgreed ? balancePaise : depositPaise + prepaidRentPaise };
  });
  return {
    unsettledDepositPaise: sumAmounts(unsettledDeposits),
    unpaidRentPaise: sumAmounts(arrears),
  };
}

/** Opens one ticket for the other party of each ended lease with an open settlement or arrears. */
export async function openOutstandingMoneyTickets(
  tx: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  const records = [
    ...(await findUserSettlements(tx, userId, 'open')),
    ...(await findUserArrears(tx, userId)),
  ];
  const bookingsById = new Map(records.map(({ booking }) => [booking.id, booking]));

  for (const booking of bookingsById.values()) {
    await openDeletionTicket(tx, booking, booking.tenantId === userId ? 'tenant' : 'owner', now);
  }
}

function eraseTenantText({ disputeReason }: SettlementRow): Partial<SettlementRow> {
  return { upiId: null, disputeReason: disputeReason && ERASED_TEXT };
}

function eraseOwnerText({ deductions }: SettlementRow): Partial<SettlementRow> {
  return { deductions: deductions.map((deduction) => ({ ...deduction, reason: ERASED_TEXT })) };
}

/** Erases what the user and support typed. The amounts, the UTR and the other party's text stay. */
export async function eraseSettlementDetails(tx: Transaction, userId: string): Promise<void> {
  for (const { settlement, booking } of await findUserSettlements(tx, userId, 'all')) {
    await updateSettlement(tx, booking.id, {
      ...(booking.tenantId === userId ? eraseTenantText(settlement) : eraseOwnerText(settlement)),
      closingNote: settlement.closingNote && ERASED_TEXT,
    });
  }
}

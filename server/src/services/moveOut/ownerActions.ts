import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../db/client.js';
import type { Deduction } from '../../domain/depositSettlements.js';
import { ValidationError } from '../../domain/errors.js';
import { formatRupees } from '../../domain/money.js';
import type { Caller } from '../../domain/users.js';
import { findSubmittedRooms } from '../../repositories/moveInRooms.js';
import type { Settlement, SettlementProposal } from '../../schemas/depositSettlements.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { buildProposalNotifications, buildReturnNotifications } from './moveOutNotifications.js';
import { loadSettlementAmounts } from './settlementAmounts.js';
import {
  changeSettlementStatus,
  createStaleSettlementError,
  editSettlement,
} from './settlementChanges.js';

async function assertRecordedRooms(
  tx: Transaction,
  bookingId: string,
  deductions: Deduction[]
): Promise<void> {
  const roomIds = (await findSubmittedRooms(tx, bookingId)).map(({ id }) => id);
  if (deductions.some(({ roomId }) => roomId !== null && !roomIds.includes(roomId))) {
    throw new ValidationError({ deductions: 'Choose a room from the move-in record.' });
  }
}

/** Makes the first proposal, or replaces the current one. */
export function proposeSettlement(
  context: ServiceContext,
  caller: Caller,
  bookingId: string,
  { version, deductions }: SettlementProposal
): Promise<Settlement> {
  const request = { caller, bookingId, requiredRole: 'owner' } as const;
  return editSettlement(context, request, async (tx, { settlement, booking }, now) => {
    const isRepeat =
      settlement.version === version + 1 && isDeepStrictEqual(settlement.deductions, deductions);
    if (isRepeat) return;
    if (settlement.version !== version) throw createStaleSettlementError();
    await assertRecordedRooms(tx, bookingId, deductions);

    const proposal = await changeSettlementStatus(tx, settlement, {
      status: 'proposed',
      version: version + 1,
      deductions,
      proposedAt: now,
    });
    const record = { settlement: proposal, booking };
    const { balancePaise, maxDeductionPaise } = await loadSettlementAmounts(tx, record);
    if (balancePaise < 0) {
      throw new ValidationError({
        deductions: `Deductions can add up to at most ${formatRupees(maxDeductionPaise)}.`,
      });
    }
    await sendNotifications(tx, buildProposalNotifications(record, balancePaise), now);
  });
}

/** Records the transfer of the balance, or corrects its UTR until the tenant confirms. */
export function recordDepositReturn(
  context: ServiceContext,
  caller: Caller,
  bookingId: string,
  utr: string
): Promise<Settlement> {
  const request = { caller, bookingId, requiredRole: 'owner' } as const;
  return editSettlement(context, request, async (tx, { settlement, booking }, now) => {
    if (settlement.utr === utr) return;

    await changeSettlementStatus(tx, settlement, { status: 'returned', utr, returnedAt: now });
    const { balancePaise } = await loadSettlementAmounts(tx, { settlement, booking });
    await sendNotifications(tx, buildReturnNotifications(booking, balancePaise), now);
  });
}

import type { Queryable } from '../../db/client.js';
import { getPartyId } from '../../domain/bookings.js';
import { toBusinessDate, toEndOfDay } from '../../domain/dates.js';
import { getSettlementProgress, type SettlementStatus } from '../../domain/depositSettlements.js';
import { findUserSettlements } from '../../repositories/depositSettlements.js';
import type { NextStep } from '../../schemas/nextSteps.js';
import type { NextStepRequest } from './nextStepSource.js';

type StepText = Pick<NextStep, 'kind' | 'title' | 'actionLabel'>;

const STEP_TEXTS: Partial<Record<SettlementStatus, StepText>> = {
  awaiting_proposal: {
    kind: 'propose_settlement',
    title: 'Settle the deposit',
    actionLabel: 'Start',
  },
  proposed: { kind: 'review_settlement', title: 'Deposit proposal', actionLabel: 'Review' },
  disputed: { kind: 'revise_settlement', title: 'Deposit disputed', actionLabel: 'Revise' },
  accepted: { kind: 'return_deposit', title: 'Return the deposit', actionLabel: 'Return' },
  returned: { kind: 'confirm_deposit', title: 'Deposit sent', actionLabel: 'Confirm' },
};

export async function findSettlementSteps(
  db: Queryable,
  { userId, role, now }: NextStepRequest
): Promise<NextStep[]> {
  const records = await findUserSettlements(db, userId, 'open');

  return records.flatMap(({ settlement, booking }): NextStep[] => {
    const { turn, isOverdue } = getSettlementProgress(settlement, toBusinessDate(now));
    const stepText = STEP_TEXTS[settlement.status];
    if (!stepText || turn !== role || getPartyId(booking, role) !== userId) return [];
    return [
      {
        ...stepText,
        category: 'payment',
        subtitle: booking.title,
        dueAt: toEndOfDay(settlement.dueDate),
        isOverdue,
        targetType: 'settlement',
        targetId: booking.id,
        paymentId: null,
      },
    ];
  });
}

import type { Settlement } from '../types/api';
import { formatDate } from './dates';

interface SettlementStep {
  title: string;
  /** Shown until the step is done. */
  hint: string;
  completedAt: string | null;
}

/** A finished settlement lists only the steps that were done. */
export function listSettlementSteps(settlement: Settlement): SettlementStep[] {
  const { status, version, dueDate, finishedAt, returnedAt } = settlement;
  const isDisputed = status === 'disputed';
  const steps = [
    {
      title: isDisputed || version > 1 ? 'Revised proposal' : 'Proposal',
      hint: 'The owner lists any deductions',
      completedAt: isDisputed ? null : settlement.proposedAt,
    },
    {
      title: 'Acceptance',
      hint: 'The tenant accepts or disputes',
      completedAt: settlement.acceptedAt,
    },
    {
      title: 'Transfer',
      hint: `The owner pays by ${formatDate(dueDate, 'd MMM')}`,
      completedAt: returnedAt,
    },
    {
      title: 'Confirmation',
      hint: 'The tenant confirms receipt',
      completedAt: status === 'settled' && returnedAt !== null ? finishedAt : null,
    },
  ];
  return finishedAt === null ? steps : steps.filter(({ completedAt }) => completedAt !== null);
}

import type {
  BookingRole,
  Deduction,
  Settlement,
  SettlementAmounts,
  SettlementProgress,
  SettlementStatus,
} from '../types/api';
import type { StatusAppearance } from '../types/display';
import { sumAmounts } from './money';

const STATUS_APPEARANCES: Record<SettlementStatus, Required<StatusAppearance>> = {
  awaiting_proposal: { label: 'Pending', tone: 'warning', icon: 'time' },
  proposed: { label: 'Proposed', tone: 'warning', icon: 'document-text' },
  disputed: { label: 'Disputed', tone: 'danger', icon: 'alert-circle' },
  accepted: { label: 'Accepted', tone: 'info', icon: 'checkmark-circle' },
  returned: { label: 'Sent', tone: 'info', icon: 'paper-plane' },
  settled: { label: 'Settled', tone: 'success', icon: 'checkmark-circle' },
  closed: { label: 'Closed', tone: 'muted', icon: 'lock-closed' },
};

const STATUS_DESCRIPTIONS: Record<SettlementStatus, string> = {
  awaiting_proposal: 'Waiting for the owner’s proposal',
  proposed: 'Waiting for the tenant’s answer',
  disputed: 'Waiting for the owner to revise it',
  accepted: 'Waiting for the owner’s transfer',
  returned: 'Waiting for the tenant to confirm',
  settled: 'The deposit is settled',
  closed: 'Closed by Chaabi support',
};

const OWN_TURN_DESCRIPTIONS: Partial<Record<SettlementStatus, string>> = {
  awaiting_proposal: 'Propose how much to return',
  proposed: 'Accept or dispute the proposal',
  disputed: 'Read why, and revise your proposal',
  accepted: 'Send the balance and record its UTR',
  returned: 'Confirm once the money arrives',
};

export function getSettlementAppearance({
  status,
}: SettlementProgress): Required<StatusAppearance> {
  return STATUS_APPEARANCES[status];
}

export function describeSettlementStep(
  { status, turn }: SettlementProgress,
  viewerRole: BookingRole
): string {
  const ownTurnDescription = turn === viewerRole ? OWN_TURN_DESCRIPTIONS[status] : undefined;
  return ownTurnDescription ?? STATUS_DESCRIPTIONS[status];
}

export function getBalanceLabel({ status, role, proposedAt, acceptedAt }: Settlement): string {
  if (status === 'awaiting_proposal') return 'Before deductions';
  if (status === 'closed') {
    return proposedAt !== null && acceptedAt === null
      ? 'Owner’s last proposal'
      : 'Balance at closing';
  }
  if (status === 'settled') return 'Returned';
  return { tenant: 'You get back', owner: 'You return', admin: 'To return' }[role];
}

/** Previews an unsent proposal. */
export function applyDeductions(
  amounts: SettlementAmounts,
  deductions: Deduction[]
): SettlementAmounts {
  const deductionPaise = sumAmounts(deductions);
  return { ...amounts, deductionPaise, balancePaise: amounts.maxDeductionPaise - deductionPaise };
}

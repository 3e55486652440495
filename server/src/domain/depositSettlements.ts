import type { BookingParty } from './bookings.js';
import { addDaysToDate, type BusinessDate } from './dates.js';
import { sumAmounts } from './money.js';
import type { TransitionTable } from './transitions.js';

export const SETTLEMENT_STATUSES = [
  'awaiting_proposal',
  'proposed',
  'disputed',
  'accepted',
  'returned',
  'settled',
  'closed',
] as const;
export type SettlementStatus = (typeof SETTLEMENT_STATUSES)[number];

/**
 * A revision stays `proposed`, and a corrected UTR stays `returned`. `accepted` goes straight to
 * `settled` if there is no balance to return. A refund that leaves too little for a proposal's
 * deductions returns it to `awaiting_proposal`.
 */
export const SETTLEMENT_TRANSITIONS: TransitionTable<SettlementStatus> = {
  awaiting_proposal: ['proposed', 'closed'],
  proposed: ['awaiting_proposal', 'proposed', 'disputed', 'accepted', 'closed'],
  disputed: ['awaiting_proposal', 'proposed', 'accepted', 'closed'],
  accepted: ['returned', 'settled', 'closed'],
  returned: ['returned', 'settled', 'closed'],
  settled: [],
  closed: [],
};

/** Whose step is pending in each status. */
const SETTLEMENT_TURNS: Record<SettlementStatus, BookingParty | null> = {
  awaiting_proposal: 'owner',
  proposed: 'tenant',
  disputed: 'owner',
  accepted: 'owner',
  returned: 'tenant',
  settled: null,
  closed: null,
};

export const SETTLEMENT_WINDOW_DAYS = 30;
export const MAX_DEDUCTION_COUNT = 20;
export const MAX_DEDUCTION_REASON_LENGTH = 200;
export const MAX_SETTLEMENT_NOTE_LENGTH = 1000;

/** Starts the cause key of every ticket that a move-out opens. */
export const MOVE_OUT_CAUSE_PREFIX = 'move_out:';

export interface Deduction {
  /** A room of the move-in record. Null if it concerns none, such as an unpaid bill. */
  roomId: string | null;
  reason: string;
  amountPaise: number;
}

interface SettlementInputs {
  depositPaise: number;
  prepaidRentPaise: number;
  arrearsPaise: number;
  deductions: Deduction[];
}

export interface SettlementAmounts extends Omit<SettlementInputs, 'deductions'> {
  coveredArrearsPaise: number;
  uncoveredArrearsPaise: number;
  maxDeductionPaise: number;
  deductionPaise: number;
  balancePaise: number;
}

/** Arrears come before deductions. The balance is negative only for a proposal that is refused. */
export function computeSettlementAmounts({
  depositPaise,
  prepaidRentPaise,
  arrearsPaise,
  deductions,
}: SettlementInputs): SettlementAmounts {
  const creditPaise = depositPaise + prepaidRentPaise;
  const coveredArrearsPaise = Math.min(arrearsPaise, creditPaise);
  const maxDeductionPaise = creditPaise - coveredArrearsPaise;
  const deductionPaise = sumAmounts(deductions);
  return {
    depositPaise,
    prepaidRentPaise,
    arrearsPaise,
    coveredArrearsPaise,
    uncoveredArrearsPaise: arrearsPaise - coveredArrearsPaise,
    maxDeductionPaise,
    deductionPaise,
    balancePaise: maxDeductionPaise - deductionPaise,
  };
}

/** Returns the last day on which a settlement is on time. */
export function getSettlementDueDate(leaseEndDate: BusinessDate): BusinessDate {
  return addDaysToDate(leaseEndDate, SETTLEMENT_WINDOW_DAYS);
}

export interface SettlementProgress {
  status: SettlementStatus;
  turn: BookingParty | null;
  dueDate: BusinessDate;
  isOverdue: boolean;
}

export function getSettlementProgress(
  { status, dueDate }: Pick<SettlementProgress, 'status' | 'dueDate'>,
  today: BusinessDate
): SettlementProgress {
  const turn = SETTLEMENT_TURNS[status];
  return { status, turn, dueDate, isOverdue: turn !== null && dueDate < today };
}

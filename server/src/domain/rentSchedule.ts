import { UTCDate } from '@date-fns/utc';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { computeBreakdown, type LeaseAmounts } from './breakdown.js';
import { addDaysToDate, addMonthsToDate, getLaterDate, type BusinessDate } from './dates.js';
import type { PaymentType } from './payments.js';

const MOVE_IN_WINDOW_DAYS = 60;

export interface Lease extends LeaseAmounts {
  moveIn: BusinessDate;
  leaseMonths: number;
}

export interface ScheduledDue {
  type: PaymentType;
  amountPaise: number;
  dueDate: BusinessDate;
  /** The first day of the rent period. Null for a token or a deposit. */
  periodMonth: BusinessDate | null;
  /** The part of the token that is already subtracted from `amountPaise`. */
  creditPaise?: number;
}

export interface MoveInRange {
  earliest: BusinessDate;
  latest: BusinessDate;
}

export function getMoveInRange(today: BusinessDate, availableFrom: BusinessDate): MoveInRange {
  const earliest = getLaterDate(today, availableFrom);
  return { earliest, latest: addDaysToDate(earliest, MOVE_IN_WINDOW_DAYS) };
}

export function isInMoveInRange(date: BusinessDate, { earliest, latest }: MoveInRange): boolean {
  return earliest <= date && date <= latest;
}

/** Returns the last day of the lease. */
export function getLeaseEndDate(moveIn: BusinessDate, leaseMonths: number): BusinessDate {
  return addDaysToDate(addMonthsToDate(moveIn, leaseMonths), -1);
}

/** Counts from `moveIn`, because `periodStart` may have been clamped to the end of a short month. */
export function getRentPeriodEnd(moveIn: BusinessDate, periodStart: BusinessDate): BusinessDate {
  const monthIndex = differenceInCalendarMonths(new UTCDate(periodStart), new UTCDate(moveIn));
  return getLeaseEndDate(moveIn, monthIndex + 1);
}

/** Returns the due date of the deposit and the first rent. */
export function getMoveInDueDate(moveIn: BusinessDate, signingDate: BusinessDate): BusinessDate {
  return getLaterDate(moveIn, signingDate);
}

/**
 * Returns the deposit due and one rent due per month. Each period is counted from `moveIn`, so a
 * short month does not shift the later ones.
 */
export function buildLeaseDues(lease: Lease, signingDate: BusinessDate): ScheduledDue[] {
  const { depositDuePaise, firstRentDuePaise } = computeBreakdown(lease);
  const dueDate = getMoveInDueDate(lease.moveIn, signingDate);
  const laterRents = Array.from({ length: lease.leaseMonths - 1 }, (_, index): ScheduledDue => {
    const periodMonth = addMonthsToDate(lease.moveIn, index + 1);
    return { type: 'rent', amountPaise: lease.rentPaise, dueDate: periodMonth, periodMonth };
  });

  return [
    {
      type: 'deposit',
      amountPaise: depositDuePaise,
      creditPaise: lease.depositPaise - depositDuePaise,
      dueDate,
      periodMonth: null,
    },
    {
      type: 'rent',
      amountPaise: firstRentDuePaise,
      creditPaise: lease.rentPaise - firstRentDuePaise,
      dueDate,
      periodMonth: lease.moveIn,
    },
    ...laterRents,
  ];
}

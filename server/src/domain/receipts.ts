import { UTCDate } from '@date-fns/utc';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { addDaysToDate, addMonthsToDate, type BusinessDate } from './dates.js';

const METHOD_LABELS = new Map([
  ['upi', 'UPI'],
  ['card', 'Card'],
  ['netbanking', 'Net banking'],
  ['wallet', 'Wallet'],
  ['emi', 'EMI'],
]);

export function formatReceiptNumber(serialNumber: number): string {
  return `CH-${String(serialNumber).padStart(6, '0')}`;
}

/** Names how a paid due was paid. */
export function getMethodLabel(due: { amountPaise: number; method: string | null }): string {
  if (due.amountPaise === 0) return 'Token credit';
  return METHOD_LABELS.get(due.method ?? '') ?? 'Online';
}

/** Counts from `moveIn`, because `periodStart` may have been clamped to the end of a short month. */
export function getRentPeriodEnd(moveIn: BusinessDate, periodStart: BusinessDate): BusinessDate {
  const monthIndex = differenceInCalendarMonths(new UTCDate(periodStart), new UTCDate(moveIn));
  return addDaysToDate(addMonthsToDate(moveIn, monthIndex + 1), -1);
}

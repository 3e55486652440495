import { addMonthsToDate, type BusinessDate } from './dates.js';
import type { DateSpan } from './months.js';

/** India's financial year runs from April to March. It is identified by the year of its April. */
export function getFinancialYear(date: BusinessDate): number {
  return Number(addMonthsToDate(date, -3).slice(0, 4));
}

export function getFinancialYearSpan(year: number): DateSpan {
  return { start: `${year}-04-01`, end: `${year + 1}-04-01` };
}

/** Formats 2026 as `2026-27`. */
export function formatFinancialYear(year: number): string {
  return `${year}-${String(year + 1).slice(2)}`;
}

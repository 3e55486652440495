import { addMonthsToDate, type BusinessDate } from './dates.js';

/** A calendar month in India as `YYYY-MM`. */
export type BusinessMonth = string;

export interface DateSpan {
  start: BusinessDate;
  /** Exclusive. */
  end: BusinessDate;
}

export function toBusinessMonth(date: BusinessDate): BusinessMonth {
  return date.slice(0, 7);
}

export function shiftMonth(month: BusinessMonth, monthCount: number): BusinessMonth {
  return toBusinessMonth(addMonthsToDate(`${month}-01`, monthCount));
}

export function getMonthSpan(firstMonth: BusinessMonth, lastMonth = firstMonth): DateSpan {
  return { start: `${firstMonth}-01`, end: `${shiftMonth(lastMonth, 1)}-01` };
}

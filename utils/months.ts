import { addMonths } from 'date-fns/addMonths';
import { formatDate, fromLocalDate, toLocalDate } from './dates';

// A "month" is a calendar month in India as `YYYY-MM`.

export function toMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return toMonth(fromLocalDate(addMonths(toLocalDate(`${month}-01`), monthCount)));
}

/** @param pattern A date-fns pattern. */
export function formatMonth(month: string, pattern = 'MMMM yyyy'): string {
  return formatDate(`${month}-01`, pattern);
}

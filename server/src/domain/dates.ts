import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date in India as `YYYY-MM-DD`. String order equals date order. */
export type BusinessDate = string;

/** India has one time zone and no daylight saving time. */
const INDIA_OFFSET_MS = 330 * 60_000;

function toIndiaTime(instant: Date): UTCDate {
  return new UTCDate(instant.getTime() + INDIA_OFFSET_MS);
}

function formatIsoDate(date: UTCDate): BusinessDate {
  return formatISO(date, { representation: 'date' });
}

/** @param pattern A date-fns pattern, such as `d MMM yyyy, h:mm a`. */
export function formatInstant(instant: Date, pattern: string): string {
  return format(toIndiaTime(instant), pattern);
}

/** @param pattern A date-fns pattern. */
export function formatDate(date: BusinessDate, pattern = 'd MMM yyyy'): string {
  return format(new UTCDate(date), pattern);
}

export function toBusinessDate(instant: Date): BusinessDate {
  return formatIsoDate(toIndiaTime(instant));
}

/** @param time India time as `HH:mm` or `HH:mm:ss`. */
export function toInstant(date: BusinessDate, time = '00:00'): Date {
  return new Date(`${date}T${time}+05:30`);
}

/** Returns the last second of `date`. */
export function toEndOfDay(date: BusinessDate): Date {
  return toInstant(date, '23:59:59');
}

export function addDaysToDate(date: BusinessDate, dayCount: number): BusinessDate {
  return formatIsoDate(addDays(new UTCDate(date), dayCount));
}

/** Clamps to the end of the month: 31 January plus one month is 28 or 29 February. */
export function addMonthsToDate(date: BusinessDate, monthCount: number): BusinessDate {
  return formatIsoDate(addMonths(new UTCDate(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: BusinessDate, endDate: BusinessDate): number {
  return differenceInCalendarDays(new UTCDate(endDate), new UTCDate(startDate));
}

export function formatDaysUntil(today: BusinessDate, date: BusinessDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

export function getLaterDate(first: BusinessDate, second: BusinessDate): BusinessDate {
  return first > second ? first : second;
}

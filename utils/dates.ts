import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A "date" is a calendar date in India as `YYYY-MM-DD`. An "instant" is a point in time.

/** A fixed offset, because Hermes on iOS has rejected the `Asia/Kolkata` time zone. */
const INDIA_OFFSET_MS = 330 * 60_000;

function toIndiaIsoString(instant: string | Date): string {
  return new Date(new Date(instant).getTime() + INDIA_OFFSET_MS).toISOString();
}

export function toBusinessDate(instant: string | Date): string {
  return toIndiaIsoString(instant).slice(0, 10);
}

export function getIndiaHour(instant: string | Date): number {
  return Number(toIndiaIsoString(instant).slice(11, 13));
}

/** Midnight of `date` in the phone's time zone, for calendars and date-fns. */
export function toLocalDate(date: string): Date {
  return parseISO(date);
}

export function fromLocalDate(localDate: Date): string {
  return format(localDate, 'yyyy-MM-dd');
}

/** `pattern` is a date-fns pattern. A no-break space keeps the day and the month on one line. */
export function formatDate(date: string, pattern = 'd MMM yyyy'): string {
  return format(toLocalDate(date), pattern.replace('d M', 'd\u00A0M'));
}

/** The India date of `instant`, formatted as by `formatDate`. */
export function formatBusinessDate(instant: string | Date, pattern?: string): string {
  return formatDate(toBusinessDate(instant), pattern);
}

/** `16:30` becomes `4:30 PM`, with a no-break space. */
export function formatTimeOfDay(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm\u00A0a');
}

/** The India time of `instant`, such as `4:32 PM`. */
export function formatTime(instant: string | Date): string {
  return formatTimeOfDay(toIndiaIsoString(instant).slice(11, 16));
}

/** The India date and time of `instant`, such as `9 Jan, 4:32 PM`. */
export function formatDateTime(instant: string | Date, datePattern = 'd MMM'): string {
  return `${formatBusinessDate(instant, datePattern)}, ${formatTime(instant)}`;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return fromLocalDate(addDays(toLocalDate(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

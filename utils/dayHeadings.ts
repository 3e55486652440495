import { countDaysBetween, formatDate, isSameYear, toBusinessDate } from './dates';

interface TimedRecord {
  createdAt: string;
}

/** `Today`, `Yesterday`, `Wed, 6 Jan`, or `30 Dec 2026` for an earlier year. */
export function formatPastDay(date: string, today: string): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return isSameYear(date, today) ? formatDate(date, 'EEE, d MMM') : formatDate(date);
}

/** The heading above `record` in a list sorted by time, or null if `previous` is from the same day. */
export function getDayHeading(
  record: TimedRecord,
  previous: TimedRecord | undefined,
  today: string
): string | null {
  const date = toBusinessDate(record.createdAt);
  if (previous && toBusinessDate(previous.createdAt) === date) return null;
  return formatPastDay(date, today);
}

import { toBusinessDate, toInstant, type BusinessDate } from './dates.js';

const REMINDER_TIME = '09:00';

/** Returns the time from which the reminders of `date` are sent. */
export function toReminderTime(date: BusinessDate): Date {
  return toInstant(date, REMINDER_TIME);
}

export function isWithinReminderHours(now: Date): boolean {
  return now >= toReminderTime(toBusinessDate(now));
}

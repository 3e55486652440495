import { addDaysToDate, toBusinessDate, toInstant, type BusinessDate } from './dates.js';

export type ReminderKind = 'payment_upcoming' | 'payment_due_today' | 'payment_overdue';

const REMINDER_TIME = '09:00';
const ADVANCE_NOTICE_DAYS = 3;

export function isWithinReminderHours(now: Date): boolean {
  return now >= toInstant(toBusinessDate(now), REMINDER_TIME);
}

export function getFirstReminderTime(dueDate: BusinessDate): Date {
  return toInstant(addDaysToDate(dueDate, -ADVANCE_NOTICE_DAYS), REMINDER_TIME);
}

/** The reminder that is true on `today`. After downtime it replaces the ones that were missed. */
export function getReminderKind(dueDate: BusinessDate, today: BusinessDate): ReminderKind {
  if (today < dueDate) return 'payment_upcoming';
  return today === dueDate ? 'payment_due_today' : 'payment_overdue';
}

/** The time of the reminder that follows the one of `today`, or null after the last. */
export function getNextReminderTime(dueDate: BusinessDate, today: BusinessDate): Date | null {
  if (today < dueDate) return toInstant(dueDate, REMINDER_TIME);
  return today === dueDate ? toInstant(addDaysToDate(dueDate, 1), REMINDER_TIME) : null;
}

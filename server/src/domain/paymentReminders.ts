import { addDaysToDate, type BusinessDate } from './dates.js';
import { toReminderTime } from './reminderHours.js';

export type ReminderKind = 'payment_upcoming' | 'payment_due_today' | 'payment_overdue';
const ADVANCE_NOTICE_DAYS = 3;

export function getFirstReminderTime(dueDate: BusinessDate): Date {
  return toReminderTime(addDaysToDate(dueDate, -ADVANCE_NOTICE_DAYS));
}

/** The reminder that is true on `today`. After downtime it replaces the ones that were missed. */
export function getReminderKind(dueDate: BusinessDate, today: BusinessDate): ReminderKind {
  if (today < dueDate) return 'payment_upcoming';
  return today === dueDate ? 'payment_due_today' : 'payment_overdue';
}

/** The time of the reminder that follows the one of `today`, or null after the last. */
export function getNextReminderTime(dueDate: BusinessDate, today: BusinessDate): Date | null {
  if (today < dueDate) return toReminderTime(dueDate);
  return today === dueDate ? toReminderTime(addDaysToDate(dueDate, 1)) : null;
}

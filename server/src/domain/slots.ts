import {
  addDaysToDate,
  formatDate,
  toBusinessDate,
  toInstant,
  type BusinessDate,
} from './dates.js';

export const HOUR_MS = 3_600_000;
export const SLOT_DURATION_MS = HOUR_MS;
export const BOOKABLE_DAY_COUNT = 14;

/** Slots start on the hour, so two slots either coincide or do not overlap. */
export const FIRST_START_HOUR = 7;
export const LAST_START_HOUR = 20;
export const MAX_SLOT_CAPACITY = 200;

export interface SlotTemplate {
  /** ISO 8601: 1 is Monday and 7 is Sunday. */
  weekday: number;
  /** India time. */
  startHour: number;
  capacity: number;
}

export interface PlannedSlot {
  startsAt: Date;
  capacity: number;
}

/** Today and the following days on which a visit can be booked. */
export function getBookableDates(now: Date): BusinessDate[] {
  const today = toBusinessDate(now);
  return Array.from({ length: BOOKABLE_DAY_COUNT }, (_, index) => addDaysToDate(today, index));
}

export function getSlotEnd(startsAt: Date): Date {
  return new Date(startsAt.getTime() + SLOT_DURATION_MS);
}

/** A slot that starts at or before the result has ended at `now`. */
export function getEndedSlotCutoff(now: Date): Date {
  return new Date(now.getTime() - SLOT_DURATION_MS);
}

/** The slots after `now` that `templates` give on the bookable dates. */
export function planSlots(templates: SlotTemplate[], now: Date): PlannedSlot[] {
  return getBookableDates(now)
    .flatMap((date) => {
      const weekday = Number(formatDate(date, 'i'));
      return templates
        .filter((template) => template.weekday === weekday)
        .map(({ startHour, capacity }) => ({
          startsAt: new Date(toInstant(date).getTime() + startHour * HOUR_MS),
          capacity,
        }));
    })
    .filter((slot) => slot.startsAt > now);
}

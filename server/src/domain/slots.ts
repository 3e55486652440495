import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import {
  addDaysToDate,
  formatDate,
  toBusinessDate,
  toInstant,
  type BusinessDate,
} from './dates.js';

const SLOT_DURATION_HOURS = 1;
const BOOKABLE_DAY_COUNT = 14;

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
  return addHours(startsAt, SLOT_DURATION_HOURS);
}

/** A slot that starts at or before the result has ended at `now`. */
export function getEndedSlotCutoff(now: Date): Date {
  return subHours(now, SLOT_DURATION_HOURS);
}

/** The slots after `now` that `templates` give on the bookable dates. */
export function planSlots(templates: SlotTemplate[], now: Date): PlannedSlot[] {
  return getBookableDates(now)
    .flatMap((date) => {
      const weekday = Number(formatDate(date, 'i'));
      return templates
        .filter((template) => template.weekday === weekday)
        .map(({ startHour, capacity }) => ({
          startsAt: addHours(toInstant(date), startHour),
          capacity,
        }));
    })
    .filter((slot) => slot.startsAt > now);
}

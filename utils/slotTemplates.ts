import type { SlotTemplate } from '../types/api';
import type { Option } from '../types/display';
import { formatQuantity } from './text';

type SlotTime = Pick<SlotTemplate, 'weekday' | 'startHour'>;

export const WEEKDAYS: Option<number>[] = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((label, index) => ({ label, value: index + 1 }));

function isSameTime(first: SlotTime, second: SlotTime): boolean {
  return first.weekday === second.weekday && first.startHour === second.startHour;
}

/** 0 if no template starts at `time`. */
export function getCapacity(templates: SlotTemplate[], time: SlotTime): number {
  return templates.find((template) => isSameTime(template, time))?.capacity ?? 0;
}

/** A `capacity` of 0 removes the template. */
export function setCapacity(templates: SlotTemplate[], template: SlotTemplate): SlotTemplate[] {
  const others = templates.filter((other) => !isSameTime(other, template));
  return template.capacity > 0 ? [...others, template] : others;
}

export function copyToAllWeekdays(templates: SlotTemplate[], weekday: number): SlotTemplate[] {
  const dayTemplates = templates.filter((template) => template.weekday === weekday);
  return WEEKDAYS.flatMap(({ value }) =>
    dayTemplates.map((template) => ({ ...template, weekday: value }))
  );
}

/** `9 slots a day` or `5–9 slots a day`, for distinct `slotCounts` in ascending order. */
export function formatDailySlotCounts(slotCounts: number[]): string {
  const maxCount = slotCounts.at(-1);
  if (maxCount === undefined) return 'None';
  const rangeStart = slotCounts.length > 1 ? `${slotCounts[0]}–` : '';
  return `${rangeStart}${formatQuantity(maxCount, 'slot')} a day`;
}

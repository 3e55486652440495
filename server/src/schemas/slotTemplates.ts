import { z } from 'zod';
import {
  FIRST_START_HOUR,
  LAST_START_HOUR,
  MAX_SLOT_CAPACITY,
  type SlotTemplate,
} from '../domain/slots.js';

const MAX_TEMPLATE_COUNT = 7 * 24;
const HOUR_MESSAGE = `A slot starts from ${FIRST_START_HOUR}:00 to ${LAST_START_HOUR}:00.`;
const CAPACITY_MESSAGE = `A slot takes from 1 to ${MAX_SLOT_CAPACITY} visits.`;

const slotTemplateSchema = z
  .object({
    weekday: z.int('Choose a day of the week.').min(1).max(7).describe('1 is Monday'),
    startHour: z.int(HOUR_MESSAGE).min(FIRST_START_HOUR).max(LAST_START_HOUR),
    capacity: z.int(CAPACITY_MESSAGE).min(1).max(MAX_SLOT_CAPACITY),
  })
  .meta({ id: 'SlotTemplate' });

function hasDistinctTimes(templates: SlotTemplate[]): boolean {
  const times = new Set(templates.map(({ weekday, startHour }) => `${weekday}:${startHour}`));
  return times.size === templates.length;
}

export const slotTemplatesRequestSchema = z.object({
  templates: z
    .array(slotTemplateSchema)
    .max(MAX_TEMPLATE_COUNT)
    .refine(hasDistinctTimes, 'Two slots have the same day and time.'),
});

export const slotScheduleSchema = z
  .object({
    templates: z.array(slotTemplateSchema),
    firstStartHour: z.int(),
    lastStartHour: z.int(),
    maxCapacity: z.int(),
  })
  .meta({ id: 'SlotSchedule' });
export type SlotSchedule = z.infer<typeof slotScheduleSchema>;

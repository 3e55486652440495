import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../db/client.js';
import { NotFoundError } from '../../domain/errors.js';
import {
  FIRST_START_HOUR,
  LAST_START_HOUR,
  MAX_SLOT_CAPACITY,
  planSlots,
  type SlotTemplate,
} from '../../domain/slots.js';
import type { Caller } from '../../domain/users.js';
import { findCity } from '../../repositories/cities.js';
import {
  applySlotPlan,
  findCitiesWithTemplates,
  findSlotTemplates,
  lockCitySchedule,
  replaceSlotTemplates,
} from '../../repositories/slots.js';
import type { SlotSchedule } from '../../schemas/slotTemplates.js';
import { recordAdminAction } from '../admin/adminActions.js';
import type { ServiceContext } from '../context.js';
import { sweepRows } from '../sweep.js';

async function generateCitySlots(tx: Transaction, cityId: string, now: Date): Promise<void> {
  await lockCitySchedule(tx, cityId);
  const templates = await findSlotTemplates(tx, cityId);
  await applySlotPlan(tx, cityId, planSlots(templates, now), now);
}

export function generateSlots(context: ServiceContext): Promise<void> {
  const { db, clock } = context;
  return sweepRows(context, {
    name: 'generateSlots',
    findRows: () => findCitiesWithTemplates(db),
    processRow: (city) => db.transaction((tx) => generateCitySlots(tx, city.id, clock.now())),
  });
}

export async function getSlotSchedule(
  { db }: ServiceContext,
  cityId: string
): Promise<SlotSchedule> {
  if (!(await findCity(db, cityId))) throw new NotFoundError('city');
  return {
    templates: await findSlotTemplates(db, cityId),
    firstStartHour: FIRST_START_HOUR,
    lastStartHour: LAST_START_HOUR,
    maxCapacity: MAX_SLOT_CAPACITY,
  };
}

export async function saveSlotSchedule(
  context: ServiceContext,
  admin: Caller,
  cityId: string,
  templates: SlotTemplate[]
): Promise<SlotSchedule> {
  await context.db.transaction(async (tx) => {
    const city = await findCity(tx, cityId);
    if (!city) throw new NotFoundError('city');

    const now = context.clock.now();
    await lockCitySchedule(tx, cityId);
    const previousTemplates = await findSlotTemplates(tx, cityId);
    await replaceSlotTemplates(tx, cityId, templates);
    if (isDeepStrictEqual(await findSlotTemplates(tx, cityId), previousTemplates)) return;

    await generateCitySlots(tx, cityId, now);
    await recordAdminAction(
      tx,
      { adminId: admin.id, kind: 'slot_templates_saved', targetId: cityId, detail: city.name },
      now
    );
  });
  return getSlotSchedule(context, cityId);
}

import { and, count, eq, gt, gte, inArray, lt, notInArray, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/client.js';
import { slots, slotTemplates, type SlotRow } from '../db/tables/visits.js';
import type { PlannedSlot, SlotTemplate } from '../domain/slots.js';

export async function findSlotTemplates(db: Queryable, cityId: string): Promise<SlotTemplate[]> {
  return db
    .select()
    .from(slotTemplates)
    .where(eq(slotTemplates.cityId, cityId))
    .orderBy(slotTemplates.weekday, slotTemplates.startHour);
}

/** The distinct numbers of templates on a weekday that has any, in ascending order. */
export async function findDailySlotCounts(
  db: Queryable,
  cityId: string | undefined
): Promise<number[]> {
  const rows = await db
    .selectDistinct({ slotCount: count() })
    .from(slotTemplates)
    .where(cityId ? eq(slotTemplates.cityId, cityId) : undefined)
    .groupBy(slotTemplates.cityId, slotTemplates.weekday)
    .orderBy(count());
  return rows.map((row) => row.slotCount);
}

export async function findCitiesWithTemplates(db: Queryable): Promise<{ id: string }[]> {
  return db.selectDistinct({ id: slotTemplates.cityId }).from(slotTemplates);
}

export async function replaceSlotTemplates(
  tx: Transaction,
  cityId: string,
  templates: SlotTemplate[]
): Promise<void> {
  await tx.delete(slotTemplates).where(eq(slotTemplates.cityId, cityId));
  if (templates.length === 0) return;
  await tx.insert(slotTemplates).values(templates.map((template) => ({ ...template, cityId })));
}

/** Serializes a city's template edits and slot generation until the transaction ends. */
export async function lockCitySchedule(tx: Transaction, cityId: string): Promise<void> {
  await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('slots'), hashtext(${cityId}))`);
}

/** Locks in id order, so transactions that need the same slots cannot deadlock. */
export async function lockSlots(tx: Transaction, slotIds: string[]): Promise<SlotRow[]> {
  return tx
    .select()
    .from(slots)
    .where(inArray(slots.id, slotIds))
    .orderBy(slots.id)
    .for('no key update');
}

/** Makes the city's slots after `now` match `plannedSlots`, and keeps every reservation. */
export async function applySlotPlan(
  tx: Transaction,
  cityId: string,
  plannedSlots: PlannedSlot[],
  now: Date
): Promise<void> {
  const isFutureSlot = and(eq(slots.cityId, cityId), gt(slots.startsAt, now));
  const futureSlots = await tx.select({ id: slots.id }).from(slots).where(isFutureSlot);
  await lockSlots(
    tx,
    futureSlots.map((slot) => slot.id)
  );

  const plannedStarts = plannedSlots.map((slot) => slot.startsAt);
  await tx
    .update(slots)
    .set({ templateCapacity: 0, capacity: slots.booked })
    .where(
      and(isFutureSlot, gt(slots.templateCapacity, 0), notInArray(slots.startsAt, plannedStarts))
    );

  if (plannedSlots.length === 0) return;
  await tx
    .insert(slots)
    .values(plannedSlots.map((slot) => ({ ...slot, cityId, templateCapacity: slot.capacity })))
    .onConflictDoUpdate({
      target: [slots.cityId, slots.startsAt],
      set: {
        templateCapacity: sql`excluded.capacity`,
        capacity: sql`greatest(excluded.capacity, ${slots.booked})`,
      },
      setWhere: sql`${slots.templateCapacity} <> excluded.capacity`,
    });
}

export async function findFreeSlots(
  db: Queryable,
  cityId: string,
  earliestStart: Date
): Promise<SlotRow[]> {
  return db
    .select()
    .from(slots)
    .where(
      and(
        eq(slots.cityId, cityId),
        gte(slots.startsAt, earliestStart),
        lt(slots.booked, slots.capacity)
      )
    )
    .orderBy(slots.startsAt);
}

export async function reserveSlot(tx: Transaction, slotId: string): Promise<void> {
  await tx
    .update(slots)
    .set({ booked: sql`${slots.booked} + 1` })
    .where(eq(slots.id, slotId));
}

export async function releaseSlot(tx: Transaction, slotId: string): Promise<void> {
  await tx
    .update(slots)
    .set({
      booked: sql`${slots.booked} - 1`,
      capacity: sql`greatest(${slots.templateCapacity}, ${slots.booked} - 1)`,
    })
    .where(eq(slots.id, slotId));
}

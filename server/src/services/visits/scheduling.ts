import type { Transaction } from '../../db/client.js';
import type { VisitRow } from '../../db/tables/visits.js';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import { getEarliestStart, getReminderTime, NOTICE_HOURS } from '../../domain/visits.js';
import { findProperty, lockProperty } from '../../repositories/properties.js';
import { lockSlots, releaseSlot, reserveSlot } from '../../repositories/slots.js';
import {
  findActiveTenantVisits,
  findVisit,
  insertVisit,
  supersedeEndedVisits,
  updateVisit,
} from '../../repositories/visits.js';
import type { NewVisit, Visit } from '../../schemas/visits.js';
import { lockCaller } from '../accounts/callerLock.js';
import type { ServiceContext } from '../context.js';
import { UNASSIGNED_FIELDS } from './assignment.js';
import { findVisitRefusal } from './availability.js';
import { assertTenantCanChange, lockTenantVisit } from './visitLocks.js';
import { notifyVisitParties } from './visitNotifications.js';
import { getVisit } from './visitQueries.js';

type SlotFields = Pick<VisitRow, 'slotId' | 'cityId' | 'startsAt' | 'remindAt'>;

/** Reserves the slot for a visit to the locked home, and returns the fields that the visit copies. */
async function reserveFreeSlot(
  tx: Transaction,
  propertyId: string,
  slotId: string,
  now: Date
): Promise<SlotFields> {
  const property = await findProperty(tx, propertyId);
  const [slot] = await lockSlots(tx, [slotId]);
  if (!slot || slot.cityId !== property?.cityId) throw new NotFoundError('time slot');

  const { cityId, startsAt } = slot;
  if (startsAt < getEarliestStart(now)) {
    throw new ConflictError(
      'slot_too_soon',
      `Pick a time at least ${NOTICE_HOURS} hours from now.`
    );
  }
  if (slot.booked >= slot.capacity) {
    throw new ConflictError('slot_full', 'This time has just been taken. Pick another.');
  }

  await reserveSlot(tx, slotId);
  return { slotId, cityId, startsAt, remindAt: getReminderTime(startsAt, now) };
}

async function insertRequestedVisit(
  tx: Transaction,
  tenantId: string,
  { id, propertyId, slotId }: NewVisit,
  now: Date
): Promise<VisitRow> {
  const property = await lockProperty(tx, propertyId);
  if (!property) throw new NotFoundError('home');

  const activeVisits = await findActiveTenantVisits(tx, tenantId, now);
  const refusal = await findVisitRefusal(tx, tenantId, property, activeVisits);
  if (refusal) throw refusal;

  const slotFields = await reserveFreeSlot(tx, propertyId, slotId, now);
  await supersedeEndedVisits(tx, { tenantId, propertyId }, now);
  const visit = await insertVisit(tx, {
    id,
    propertyId,
    tenantId,
    ownerId: property.ownerId,
    ...slotFields,
    createdAt: now,
  });
  await notifyVisitParties(tx, { kind: 'visit_requested', visitId: visit.id }, now);
  return visit;
}

export async function createVisit(
  context: ServiceContext,
  caller: Caller,
  newVisit: NewVisit
): Promise<Visit> {
  const visit = await context.db.transaction(async (tx) => {
    await lockCaller(tx, caller);
    const existingVisit = newVisit.id ? await findVisit(tx, newVisit.id) : undefined;
    if (existingVisit?.tenantId === caller.id) return existingVisit;
    return insertRequestedVisit(tx, caller.id, newVisit, context.clock.now());
  });
  return getVisit(context, caller, visit.id);
}

export async function rescheduleVisit(
  context: ServiceContext,
  caller: Caller,
  visitId: string,
  slotId: string
): Promise<Visit> {
  await context.db.transaction(async (tx) => {
    const visit = await lockTenantVisit(tx, caller.id, visitId, [slotId]);
    if (visit.slotId === slotId && visit.status !== 'cancelled') return;

    const now = context.clock.now();
    assertTenantCanChange(visit, now);
    const slotFields = await reserveFreeSlot(tx, visit.propertyId, slotId, now);
    await releaseSlot(tx, visit.slotId);

    await notifyVisitParties(tx, { kind: 'visit_unassigned', visitId }, now);
    await updateVisit(tx, visitId, { ...slotFields, ...UNASSIGNED_FIELDS });
    await notifyVisitParties(tx, { kind: 'visit_rescheduled', visitId }, now);
  });
  return getVisit(context, caller, visitId);
}

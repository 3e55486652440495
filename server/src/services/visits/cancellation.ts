import type { Transaction } from '../../db/client.js';
import type { VisitRow } from '../../db/tables/visits.js';
import { canTransition } from '../../domain/transitions.js';
import type { Caller } from '../../domain/users.js';
import { VISIT_TRANSITIONS, type VisitCancelCause } from '../../domain/visits.js';
import { lockSlots, releaseSlot } from '../../repositories/slots.js';
import {
  findActivePropertyVisits,
  findActiveUserVisits,
  lockVisits,
  updateVisit,
} from '../../repositories/visits.js';
import type { Visit } from '../../schemas/visits.js';
import type { ServiceContext } from '../context.js';
import { assertTenantCanChange, lockTenantVisit } from './visitLocks.js';
import { notifyVisitParties } from './visitNotifications.js';
import { getVisit } from './visitQueries.js';

const TENANT_CAUSES: VisitCancelCause[] = ['tenant_cancelled', 'tenant_deleted'];

/** The caller has locked the visit and its slot. */
export async function cancelLockedVisit(
  tx: Transaction,
  visit: VisitRow,
  cancelCause: VisitCancelCause,
  now: Date
): Promise<void> {
  await releaseSlot(tx, visit.slotId);
  await updateVisit(tx, visit.id, { status: 'cancelled', cancelCause, remindAt: null });

  const excludedUserId = TENANT_CAUSES.includes(cancelCause) ? visit.tenantId : undefined;
  await notifyVisitParties(tx, { kind: 'visit_cancelled', visitId: visit.id, excludedUserId }, now);
}

/** Locks `visits` and their slots, and returns those that can still be cancelled. */
async function lockCancellableVisits(tx: Transaction, visits: VisitRow[]): Promise<VisitRow[]> {
  if (visits.length === 0) return [];

  const slotIds = visits.map((visit) => visit.slotId);
  const visitIds = visits.map((visit) => visit.id);
  await lockSlots(tx, slotIds);
  const lockedVisits = await lockVisits(tx, visitIds);
  return lockedVisits.filter(({ status }) => canTransition(VISIT_TRANSITIONS, status, 'cancelled'));
}

/** For a home that is archived or unpublished. The caller has locked the property. */
export async function cancelPropertyVisits(
  tx: Transaction,
  propertyId: string,
  now: Date
): Promise<void> {
  const visits = await findActivePropertyVisits(tx, propertyId, now);
  for (const visit of await lockCancellableVisits(tx, visits)) {
    await cancelLockedVisit(tx, visit, 'property_unlisted', now);
  }
}

/** For a home that is rented to `tenantId`, whose own visit stays. The caller has locked the property. */
export async function cancelOtherTenantVisits(
  tx: Transaction,
  { propertyId, tenantId }: Pick<VisitRow, 'propertyId' | 'tenantId'>,
  now: Date
): Promise<void> {
  const visits = await findActivePropertyVisits(tx, propertyId, now);
  const otherVisits = visits.filter((visit) => visit.tenantId !== tenantId);
  for (const visit of await lockCancellableVisits(tx, otherVisits)) {
    await cancelLockedVisit(tx, visit, 'property_rented', now);
  }
}

/** For a deleted user, as tenant and as owner. The caller has locked the user and their properties. */
export async function cancelUserVisits(tx: Transaction, userId: string, now: Date): Promise<void> {
  const visits = await findActiveUserVisits(tx, userId, now);
  for (const visit of await lockCancellableVisits(tx, visits)) {
    const cancelCause = visit.tenantId === userId ? 'tenant_deleted' : 'property_unlisted';
    await cancelLockedVisit(tx, visit, cancelCause, now);
  }
}

export async function cancelVisit(
  context: ServiceContext,
  caller: Caller,
  visitId: string
): Promise<Visit> {
  await context.db.transaction(async (tx) => {
    const visit = await lockTenantVisit(tx, caller.id, visitId);
    if (visit.status === 'cancelled') return;

    const now = context.clock.now();
    assertTenantCanChange(visit, now);
    await cancelLockedVisit(tx, visit, 'tenant_cancelled', now);
  });
  return getVisit(context, caller, visitId);
}

import type { Transaction } from '../../db/client.js';
import type { VisitRow } from '../../db/tables/visits.js';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import { canTenantChangeVisit, isVisitActive, NOTICE_HOURS } from '../../domain/visits.js';
import { lockProperty } from '../../repositories/properties.js';
import { lockSlots } from '../../repositories/slots.js';
import { lockUser } from '../../repositories/users.js';
import { findVisit, lockVisit } from '../../repositories/visits.js';

/**
 * Locks the tenant, the home, the slots and the visit. A visit changes its slot only under all of
 * these locks, so the lock on either its tenant or its home keeps its `slotId` stable.
 */
export async function lockTenantVisit(
  tx: Transaction,
  tenantId: string,
  visitId: string,
  otherSlotIds: string[] = []
): Promise<VisitRow> {
  await lockUser(tx, tenantId);
  const unlockedVisit = await findVisit(tx, visitId);
  if (unlockedVisit?.tenantId !== tenantId) throw new NotFoundError('visit');

  await lockProperty(tx, unlockedVisit.propertyId);
  await lockSlots(tx, [unlockedVisit.slotId, ...otherSlotIds]);
  return lockExistingVisit(tx, visitId);
}

export async function lockExistingVisit(tx: Transaction, visitId: string): Promise<VisitRow> {
  const visit = await lockVisit(tx, visitId);
  if (!visit) throw new NotFoundError('visit');
  return visit;
}

export function createClosedVisitError(): ConflictError {
  return new ConflictError('visit_closed', 'This visit can no longer be changed.');
}

export function assertTenantCanChange(visit: VisitRow, now: Date): void {
  if (!isVisitActive(visit, now)) throw createClosedVisitError();
  if (!canTenantChangeVisit(visit, now)) {
    throw new ConflictError(
      'visit_too_soon',
      `A visit can be changed up to ${NOTICE_HOURS} hours before it starts.`
    );
  }
}

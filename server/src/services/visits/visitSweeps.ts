import { isGuideOverdue } from '../../domain/visits.js';
import {
  findStartedUnassignedVisits,
  findVisitsToAlert,
  findVisitsToRemind,
  updateVisit,
} from '../../repositories/visits.js';
import type { ServiceContext } from '../context.js';
import { sweepRows } from '../sweep.js';
import { cancelLockedVisit } from './cancellation.js';
import { lockExistingVisit, lockTenantVisit } from './visitLocks.js';
import { notifyVisitParties } from './visitNotifications.js';

export function alertUnassignedVisits(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  return sweepRows(context, {
    name: 'alertUnassignedVisits',
    findRows: () => findVisitsToAlert(context.db, now),
    processRow: ({ id: visitId }) =>
      context.db.transaction(async (tx) => {
        const visit = await lockExistingVisit(tx, visitId);
        if (visit.isAlertSent || !isGuideOverdue(visit, now)) return;

        await updateVisit(tx, visitId, { isAlertSent: true });
        await notifyVisitParties(tx, { kind: 'visit_guide_missing', visitId }, now);
      }),
  });
}

export function cancelUnassignedVisits(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  return sweepRows(context, {
    name: 'cancelUnassignedVisits',
    findRows: () => findStartedUnassignedVisits(context.db, now),
    processRow: ({ id: visitId, tenantId }) =>
      context.db.transaction(async (tx) => {
        const visit = await lockTenantVisit(tx, tenantId, visitId);
        if (visit.status !== 'requested' || visit.startsAt > now) return;

        await cancelLockedVisit(tx, visit, 'no_guide', now);
      }),
  });
}

export function sendVisitReminders(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  return sweepRows(context, {
    name: 'sendVisitReminders',
    findRows: () => findVisitsToRemind(context.db, now),
    processRow: ({ id: visitId }) =>
      context.db.transaction(async (tx) => {
        const visit = await lockExistingVisit(tx, visitId);
        if (visit.remindAt === null || visit.remindAt > now) return;

        await updateVisit(tx, visitId, { remindAt: null });
        // After downtime the visit can have started, and a reminder would then mislead.
        if (visit.startsAt <= now) return;
        await notifyVisitParties(tx, { kind: 'visit_reminder', visitId }, now);
      }),
  });
}

import type { Transaction } from '../../db/client.js';
import type { VisitRow } from '../../db/tables/visits.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import {
  canSetMeetingPoint,
  findVisitRole,
  isAwaitingOutcome,
  isVisitActive,
  isVisitStaff,
  type VisitOutcome,
} from '../../domain/visits.js';
import { updateVisit } from '../../repositories/visits.js';
import type { Visit } from '../../schemas/visits.js';
import type { ServiceContext } from '../context.js';
import { recordVisitAction } from './visitActionLog.js';
import { createClosedVisitError, lockExistingVisit } from './visitLocks.js';
import { notifyVisitParties } from './visitNotifications.js';
import { getVisit } from './visitQueries.js';

async function lockStaffVisit(tx: Transaction, caller: Caller, visitId: string): Promise<VisitRow> {
  const visit = await lockExistingVisit(tx, visitId);
  if (!findVisitRole(visit, caller)) throw new NotFoundError('visit');
  if (!isVisitStaff(visit, caller)) throw new ForbiddenError("Only the visit's guide can do this.");
  return visit;
}

/** @param text The meeting point. Empty text removes it. */
export async function setMeetingPoint(
  context: ServiceContext,
  caller: Caller,
  visitId: string,
  text: string
): Promise<Visit> {
  const meetingPoint = text === '' ? null : text;
  await context.db.transaction(async (tx) => {
    const visit = await lockStaffVisit(tx, caller, visitId);
    if (visit.meetingPoint === meetingPoint) return;

    const now = context.clock.now();
    if (!canSetMeetingPoint(visit, now)) {
      throw new ConflictError(
        'visit_not_scheduled',
        'Only an upcoming visit with a guide can have a meeting point.'
      );
    }

    await updateVisit(tx, visitId, { meetingPoint });
    await notifyVisitParties(
      tx,
      { kind: 'visit_meeting_point_changed', visitId, excludedUserId: caller.id },
      now
    );
    if (caller.id !== visit.guideId) {
      await recordVisitAction(
        tx,
        visit,
        { adminId: caller.id, kind: 'meeting_point_changed' },
        now
      );
    }
  });
  return getVisit(context, caller, visitId);
}

export async function markVisitOutcome(
  context: ServiceContext,
  caller: Caller,
  visitId: string,
  outcome: VisitOutcome
): Promise<Visit> {
  await context.db.transaction(async (tx) => {
    const visit = await lockStaffVisit(tx, caller, visitId);
    if (visit.status === outcome) return;

    const now = context.clock.now();
    if (isVisitActive(visit, now)) {
      throw new ConflictError('visit_not_ended', 'Mark this visit after its slot has ended.');
    }
    if (!isAwaitingOutcome(visit, now)) throw createClosedVisitError();

    await updateVisit(tx, visitId, { status: outcome, markedAt: now });
    await notifyVisitParties(tx, { kind: `visit_${outcome}`, visitId }, now);
    if (caller.id !== visit.guideId) {
      await recordVisitAction(tx, visit, { adminId: caller.id, kind: 'visit_marked' }, now);
    }
  });
  return getVisit(context, caller, visitId);
}

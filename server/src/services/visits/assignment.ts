import type { Transaction } from '../../db/client.js';
import type { VisitRow } from '../../db/tables/visits.js';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import type { Page } from '../../domain/paging.js';
import { hasRole, isProfileComplete, type Caller } from '../../domain/users.js';
import { canAssignGuide } from '../../domain/visits.js';
import { findGuideCandidates } from '../../repositories/guides.js';
import { lockUser } from '../../repositories/users.js';
import { findVisit, lockFutureGuideVisits, updateVisit } from '../../repositories/visits.js';
import type { GuideCandidate, Visit } from '../../schemas/visits.js';
import type { ServiceContext } from '../context.js';
import { recordVisitAction } from './visitActionLog.js';
import { createClosedVisitError, lockExistingVisit } from './visitLocks.js';
import { notifyVisitParties } from './visitNotifications.js';
import { getVisit } from './visitQueries.js';

/** The fields of a visit that returns to the assignment queue. */
export const UNASSIGNED_FIELDS = {
  status: 'requested',
  guideId: null,
  meetingPoint: null,
  isAlertSent: false,
} satisfies Partial<VisitRow>;

export async function listGuideCandidates(
  { db, clock }: ServiceContext,
  visitId: string
): Promise<Page<GuideCandidate>> {
  const visit = await findVisit(db, visitId);
  if (!visit) throw new NotFoundError('visit');
  return { items: await findGuideCandidates(db, visit, clock.now()), nextCursor: null };
}

/** The lock makes an assignment wait for a concurrent revocation of the role. */
async function lockGuide(tx: Transaction, guideId: string): Promise<void> {
  const guide = await lockUser(tx, guideId);
  if (guide?.deletedAt !== null || !hasRole(guide, 'guide')) throw new NotFoundError('guide');
  if (!isProfileComplete(guide)) {
    throw new ConflictError(
      'guide_profile_incomplete',
      'This guide has not added a name and a phone number yet.'
    );
  }
}

export async function assignGuide(
  context: ServiceContext,
  admin: Caller,
  visitId: string,
  guideId: string
): Promise<Visit> {
  await context.db.transaction(async (tx) => {
    await lockGuide(tx, guideId);
    const visit = await lockExistingVisit(tx, visitId);
    if (visit.status === 'scheduled' && visit.guideId === guideId) return;

    const now = context.clock.now();
    if (!canAssignGuide(visit, now)) throw createClosedVisitError();
    if (guideId === visit.tenantId || guideId === visit.ownerId) {
      throw new ConflictError('guide_is_party', 'The tenant or the owner cannot be the guide.');
    }

    await notifyVisitParties(tx, { kind: 'visit_unassigned', visitId }, now);
    await updateVisit(tx, visitId, { status: 'scheduled', guideId });
    await notifyVisitParties(tx, { kind: 'visit_scheduled', visitId }, now);
    await recordVisitAction(
      tx,
      visit,
      { adminId: admin.id, kind: 'guide_assigned', subjectUserId: guideId },
      now
    );
  });
  return getVisit(context, admin, visitId);
}

/** Requeues the guide's visits that have not started. The caller has locked the guide's user row. */
export async function requeueGuideVisits(
  tx: Transaction,
  guideId: string,
  now: Date
): Promise<void> {
  for (const visit of await lockFutureGuideVisits(tx, guideId, now)) {
    await updateVisit(tx, visit.id, UNASSIGNED_FIELDS);
    await notifyVisitParties(tx, { kind: 'visit_requeued', visitId: visit.id }, now);
  }
}

import type { Queryable } from '../../db/client.js';
import { ForbiddenError, NotFoundError } from '../../domain/errors.js';
import { mapPage, type PageRequest } from '../../domain/paging.js';
import { hasRole, type Caller } from '../../domain/users.js';
import { isGuideOverdue } from '../../domain/visits.js';
import {
  countVisits,
  findVisitPage,
  getVisitRecord,
  type VisitFilter,
} from '../../repositories/visitRecords.js';
import { findVisit } from '../../repositories/visits.js';
import type {
  Visit,
  VisitListQuery,
  VisitPage,
  VisitQueueQuery,
  VisitQueueSummary,
} from '../../schemas/visits.js';
import type { ServiceContext } from '../context.js';
import { toVisit } from './visitViews.js';

const PARTY_COLUMNS = { tenant: 'tenantId', owner: 'ownerId', guide: 'guideId' } satisfies Record<
  VisitListQuery['role'],
  keyof VisitFilter
>;

async function loadVisitPage(
  { db, clock }: ServiceContext,
  caller: Caller,
  filter: VisitFilter,
  pageRequest: PageRequest
): Promise<VisitPage> {
  const now = clock.now();
  const [page, totalCount] = await Promise.all([
    findVisitPage(db, filter, pageRequest, now),
    countVisits(db, filter, now),
  ]);
  return { ...mapPage(page, (record) => toVisit(record, caller, now)), totalCount };
}

export async function listVisits(
  context: ServiceContext,
  caller: Caller,
  { role, view, propertyId, ...pageRequest }: VisitListQuery
): Promise<VisitPage> {
  if (role === 'guide' && !hasRole(caller, 'guide')) {
    throw new ForbiddenError('Only a Chaabi guide can do this.');
  }
  const filter = { view, propertyId, [PARTY_COLUMNS[role]]: caller.id };
  return loadVisitPage(context, caller, filter, pageRequest);
}

export function listVisitQueue(
  context: ServiceContext,
  admin: Caller,
  { view, cityId, ...pageRequest }: VisitQueueQuery
): Promise<VisitPage> {
  return loadVisitPage(context, admin, { view, cityId }, pageRequest);
}

export async function getVisit(
  { db, clock }: ServiceContext,
  caller: Caller,
  visitId: string
): Promise<Visit> {
  if (!(await findVisit(db, visitId))) throw new NotFoundError('visit');
  return toVisit(await getVisitRecord(db, visitId), caller, clock.now());
}

/** The admin console's figures for visits. Without `cityId` they cover every city. */
export async function getVisitQueueSummary(
  db: Queryable,
  cityId: string | undefined,
  now: Date
): Promise<VisitQueueSummary> {
  const filter: VisitFilter = { view: 'unassigned', cityId };
  const earliestVisit = (await findVisitPage(db, filter, { limit: 1 }, now)).items[0]?.visit;
  return {
    unassignedVisitCount: await countVisits(db, filter, now),
    urgentVisit: earliestVisit && isGuideOverdue(earliestVisit, now) ? earliestVisit : null,
  };
}

import { and, arrayContains, count, desc, eq, isNull, notInArray, sql } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { cities } from '../db/tables/cities.js';
import { users } from '../db/tables/users.js';
import { visits, type VisitRow } from '../db/tables/visits.js';
import { matchActiveVisits } from './visits.js';

const MAX_CANDIDATE_COUNT = 100;

export interface GuideCandidateRow {
  id: string;
  name: string;
  cityName: string | null;
  isFree: boolean;
  isLocal: boolean;
  upcomingVisitCount: number;
}

/** Sorts free guides first, then those who are not in another city, then by load. */
export async function findGuideCandidates(
  db: Queryable,
  visit: VisitRow,
  now: Date
): Promise<GuideCandidateRow[]> {
  const isFree = sql<boolean>`bool_or(${eq(visits.startsAt, visit.startsAt)}) IS NOT TRUE`;
  const isLocal = sql<boolean>`(${eq(users.cityId, visit.cityId)}) IS NOT FALSE`;
  const upcomingVisitCount = count(visits.id);

  return db
    .select({
      id: users.id,
      name: users.name,
      cityName: cities.name,
      isFree,
      isLocal,
      upcomingVisitCount,
    })
    .from(users)
    .leftJoin(cities, eq(cities.id, users.cityId))
    .leftJoin(visits, and(eq(visits.guideId, users.id), matchActiveVisits(now)))
    .where(
      and(
        arrayContains(users.roles, ['guide']),
        isNull(users.deletedAt),
        notInArray(users.id, [visit.tenantId, visit.ownerId])
      )
    )
    .groupBy(users.id, cities.name)
    .orderBy(desc(isFree), desc(isLocal), upcomingVisitCount, users.name, users.id)
    .limit(MAX_CANDIDATE_COUNT);
}

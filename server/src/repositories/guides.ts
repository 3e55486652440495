import { and, count, desc, eq, notInArray, sql, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { cities } from '../db/tables/cities.js';
import { users } from '../db/tables/users.js';
import { visits, type VisitRow } from '../db/tables/visits.js';
import { matchRole } from './users.js';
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

/** A guide with no city matches every `cityId`. */
function matchGuideCity(cityId: string | Column): SQL<boolean> {
  return sql<boolean>`(${eq(users.guideCityId, cityId)}) IS NOT FALSE`;
}

/** Without `cityId` it matches the guides of every city. */
export function matchGuides(cityId?: string | Column): SQL | undefined {
  return and(matchRole('guide'), cityId ? matchGuideCity(cityId) : undefined);
}

export async function countGuides(db: Queryable, cityId: string | undefined): Promise<number> {
  return db.$count(users, matchGuides(cityId));
}

/** Sorts free guides first, then those who work in the visit's city, then by load. */
export async function findGuideCandidates(
  db: Queryable,
  visit: VisitRow,
  now: Date
): Promise<GuideCandidateRow[]> {
  const isFree = sql<boolean>`bool_or(${eq(visits.startsAt, visit.startsAt)}) IS NOT TRUE`;
  const isLocal = matchGuideCity(visit.cityId);
  const upcomingVisitCount = count(visits.startsAt);
  // A requested visit has no guide, and excluding it lets `visits_guide_start_key` serve the join alone.
  const isUpcoming = and(eq(visits.status, 'scheduled'), matchActiveVisits(now));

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
    .leftJoin(cities, eq(cities.id, users.guideCityId))
    .leftJoin(visits, and(eq(visits.guideId, users.id), isUpcoming))
    .where(and(matchGuides(), notInArray(users.id, [visit.tenantId, visit.ownerId])))
    .groupBy(users.id, cities.name)
    .orderBy(desc(isFree), desc(isLocal), upcomingVisitCount, users.name, users.id)
    .limit(MAX_CANDIDATE_COUNT);
}

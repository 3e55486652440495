import { and, eq, gte, lt, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Queryable } from '../db/client.js';
import { cities } from '../db/tables/cities.js';
import { properties, type PropertyRow } from '../db/tables/properties.js';
import { users } from '../db/tables/users.js';
import { visits, type VisitRow } from '../db/tables/visits.js';
import { addDaysToDate, toBusinessDate, toInstant } from '../domain/dates.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { VisitView } from '../domain/visits.js';
import { buildKeyset } from './keyset.js';
import { matchActiveVisits, matchUnassignedVisits } from './visits.js';

/** A visit with its home and its people. */
export interface VisitRecord {
  visit: VisitRow;
  property: PropertyRow;
  /** Null for a draft that has no city. */
  isCityActive: boolean | null;
  tenantName: string;
  guide: { name: string; phone: string | null } | null;
}

export interface VisitFilter {
  view: VisitView;
  tenantId?: string;
  ownerId?: string;
  guideId?: string;
  propertyId?: string;
  cityId?: string;
}

const FILTER_COLUMNS = ['tenantId', 'ownerId', 'guideId', 'propertyId', 'cityId'] as const;
const DESCENDING_VIEWS: VisitView[] = ['all', 'past'];

const guides = alias(users, 'guides');

function matchView(view: VisitView, now: Date): SQL | undefined {
  const today = toBusinessDate(now);
  const todayStart = toInstant(today);
  const tomorrowStart = toInstant(addDaysToDate(today, 1));
  const isScheduled = eq(visits.status, 'scheduled');

  const conditions: Record<VisitView, SQL | undefined> = {
    all: undefined,
    upcoming: matchActiveVisits(now),
    past: sql`NOT ${matchActiveVisits(now)}`,
    today: and(
      ne(visits.status, 'cancelled'),
      gte(visits.startsAt, todayStart),
      lt(visits.startsAt, tomorrowStart)
    ),
    unassigned: matchUnassignedVisits(now),
    assigned: isScheduled,
    assigned_until_today: and(isScheduled, lt(visits.startsAt, tomorrowStart)),
    assigned_after_today: and(isScheduled, gte(visits.startsAt, tomorrowStart)),
    marked_today: gte(visits.markedAt, todayStart),
  };
  return conditions[view];
}

function matchFilter(filter: VisitFilter, now: Date): SQL | undefined {
  const idConditions = FILTER_COLUMNS.map((column) => {
    const id = filter[column];
    return id === undefined ? undefined : eq(visits[column], id);
  });
  return and(matchView(filter.view, now), ...idConditions);
}

async function selectRecords(
  db: Queryable,
  condition: SQL | undefined,
  order: SQL[],
  limit: number
): Promise<VisitRecord[]> {
  return db
    .select({
      visit: visits,
      property: properties,
      isCityActive: cities.active,
      tenantName: users.name,
      guide: { name: guides.name, phone: guides.phone },
    })
    .from(visits)
    .innerJoin(properties, eq(properties.id, visits.propertyId))
    .innerJoin(users, eq(users.id, visits.tenantId))
    .leftJoin(cities, eq(cities.id, properties.cityId))
    .leftJoin(guides, eq(guides.id, visits.guideId))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
}

export async function getVisitRecord(db: Queryable, visitId: string): Promise<VisitRecord> {
  return getOnlyRow(await selectRecords(db, eq(visits.id, visitId), [], 1));
}

export async function findVisitPage(
  db: Queryable,
  filter: VisitFilter,
  { limit, cursor }: PageRequest,
  now: Date
): Promise<Page<VisitRecord>> {
  const direction = DESCENDING_VIEWS.includes(filter.view) ? 'desc' : 'asc';
  const keyset = buildKeyset([visits.startsAt, visits.id], direction, cursor);
  const condition = and(matchFilter(filter, now), keyset.condition);
  const records = await selectRecords(db, condition, keyset.order, limit + 1);
  return toPage(records, limit, ({ visit }) => [visit.startsAt, visit.id]);
}

export async function countVisits(db: Queryable, filter: VisitFilter, now: Date): Promise<number> {
  return db.$count(visits, matchFilter(filter, now));
}

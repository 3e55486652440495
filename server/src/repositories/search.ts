import { and, count, eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/client.js';
import { buildMapPoint } from '../db/searchExpressions.js';
import { listingCardColumns, properties, type ListingCardRow } from '../db/tables/properties.js';
import type { GeoPoint } from '../domain/geo.js';
import type { PageRequest } from '../domain/paging.js';
import { buildKeyset } from './keyset.js';
import { buildSearchCondition, type SearchCriteria } from './searchConditions.js';

const COLUMN_SORTS = {
  newest: { column: properties.createdAt, direction: 'desc' },
  rent_asc: { column: properties.rentPaise, direction: 'asc' },
  rent_desc: { column: properties.rentPaise, direction: 'desc' },
} as const;

export type SearchRow = ListingCardRow & { sortValue: Date | number };

/** Returns up to `limit + 1` rows. The ids come from an index alone, and only they are joined. */
export async function findListingsByColumn(
  db: Queryable,
  criteria: SearchCriteria,
  sort: keyof typeof COLUMN_SORTS,
  { limit, cursor }: PageRequest
): Promise<SearchRow[]> {
  const { column, direction } = COLUMN_SORTS[sort];
  const keyset = buildKeyset([column, properties.id], direction, cursor);
  const page = db
    .select({ id: properties.id })
    .from(properties)
    .where(and(buildSearchCondition(criteria), keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1)
    .as('page');

  const rows = await db
    .select({ ...listingCardColumns, sortValue: column })
    .from(page)
    .innerJoin(properties, eq(properties.id, page.id))
    .orderBy(...keyset.order);
  return rows as SearchRow[];
}

/** Returns up to `limit + 1` rows, nearest to `origin` first. */
export async function findListingsByDistance(
  db: Queryable,
  criteria: SearchCriteria,
  origin: GeoPoint,
  { limit, cursor }: PageRequest
): Promise<SearchRow[]> {
  const distance = sql<number>`(${properties.mapPoint} <-> ${buildMapPoint(origin.lat, origin.lng)})`;
  const keyset = buildKeyset([distance, properties.id], 'asc', cursor);
  // A second sort key would rule out the nearest-neighbour index, so the outer query breaks ties.
  const page = sql`(
    SELECT id FROM ${properties} WHERE ${and(buildSearchCondition(criteria), keyset.condition)}
    ORDER BY ${distance} FETCH FIRST ${limit + 1} ROWS WITH TIES
  ) AS page`;

  const rows = await db
    .select({ ...listingCardColumns, sortValue: distance })
    .from(properties)
    .innerJoin(page, eq(properties.id, sql`page.id`))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return rows as SearchRow[];
}

/** Stops counting at `maxCount`. */
export async function countListings(
  db: Queryable,
  criteria: SearchCriteria,
  maxCount: number
): Promise<number> {
  const matches = db
    .select({ cityId: properties.cityId })
    .from(properties)
    .where(buildSearchCondition(criteria))
    .limit(maxCount)
    .as('matches');
  return getOnlyRow(await db.select({ homeCount: count() }).from(matches)).homeCount;
}

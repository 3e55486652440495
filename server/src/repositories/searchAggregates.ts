import { count, desc, min, sql, sum } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/client.js';
import { properties } from '../db/tables/properties.js';
import { APPROXIMATE_GRID_DEGREES } from '../domain/geo.js';
import type { Cluster } from '../domain/search/clusters.js';
import { buildSearchCondition, type SearchCriteria } from './searchConditions.js';

/** Groups the matching homes by square cells whose sides are `cellDegrees` long, largest first. */
export async function findMapCells(
  db: Queryable,
  criteria: SearchCriteria,
  cellDegrees: number
): Promise<Cluster[]> {
  // The viewport index yields the homes point by point, so only the points need a sort by cell.
  const points = db
    .select({
      lat: properties.approximateLat,
      lng: properties.approximateLng,
      homeCount: count().as('home_count'),
      minRentPaise: min(properties.rentPaise).as('min_rent_paise'),
    })
    .from(properties)
    .where(buildSearchCondition(criteria))
    .groupBy(properties.approximateLat, properties.approximateLng)
    .as('points');
  const { lat, lng } = points;
  // Cell edges lie between grid points, so rounding cannot move a point across one.
  const edgeOffset = APPROXIMATE_GRID_DEGREES / 2;

  return db
    .select({
      lat: sql<number>`sum(${lat} * ${points.homeCount}) / sum(${points.homeCount})`,
      lng: sql<number>`sum(${lng} * ${points.homeCount}) / sum(${points.homeCount})`,
      homeCount: sum(points.homeCount).mapWith(Number),
      minRentPaise: min(points.minRentPaise).mapWith(Number),
      bounds: {
        south: sql<number>`min(${lat})`,
        west: sql<number>`min(${lng})`,
        north: sql<number>`max(${lat})`,
        east: sql<number>`max(${lng})`,
      },
    })
    .from(points)
    .groupBy(...[lat, lng].map((axis) => sql`floor((${axis} + ${edgeOffset}) / ${cellDegrees})`))
    .orderBy(({ homeCount, bounds }) => [desc(homeCount), bounds.south, bounds.west]);
}

/** Counts the newest `sampleSize` matches by the index of the last of `stops` that the rent reaches. */
export async function countListingsByRent(
  db: Queryable,
  criteria: SearchCriteria,
  stops: number[],
  sampleSize: number
): Promise<Map<number, number>> {
  const sample = db
    .select({
      stopIndex:
        sql<number>`width_bucket(${properties.rentPaise}, ${sql.param(stops)}::bigint[]) - 1`.as(
          'stop_index'
        ),
    })
    .from(properties)
    .where(buildSearchCondition(criteria))
    .orderBy(desc(properties.createdAt))
    .limit(sampleSize)
    .as('sample');

  const rows = await db
    .select({ stopIndex: sample.stopIndex, homeCount: count() })
    .from(sample)
    .groupBy(({ stopIndex }) => stopIndex);
  return new Map(rows.map(({ stopIndex, homeCount }) => [stopIndex, homeCount]));
}

/** The distinct localities of a city's verified homes. It reads one index entry for each. */
export async function findLocalityNames(db: Queryable, cityId: string): Promise<string[]> {
  const isInCity = buildSearchCondition({ cityId });
  const { rows } = await db.execute<{ names: string[] }>(sql`
    WITH RECURSIVE names AS (
      (SELECT locality AS name FROM ${properties} WHERE ${isInCity} ORDER BY locality LIMIT 1)
      UNION ALL
      SELECT locality FROM names, LATERAL (
        SELECT locality FROM ${properties} WHERE ${isInCity} AND locality > name
        ORDER BY locality LIMIT 1
      ) AS successor
    )
    SELECT coalesce(json_agg(name), '[]') AS names FROM names
  `);
  return getOnlyRow(rows).names;
}

export async function countListingsByLocality(
  db: Queryable,
  criteria: SearchCriteria
): Promise<Map<string | null, number>> {
  const rows = await db
    .select({ name: properties.locality, homeCount: count() })
    .from(properties)
    .where(buildSearchCondition(criteria))
    .groupBy(properties.locality);
  return new Map(rows.map(({ name, homeCount }) => [name, homeCount]));
}

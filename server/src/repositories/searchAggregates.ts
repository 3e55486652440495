import { count, desc, sql } from 'drizzle-orm';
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
  const { approximateLat: lat, approximateLng: lng } = properties;
  // Cell edges lie between grid points, so rounding cannot move a point across one.
  const edgeOffset = APPROXIMATE_GRID_DEGREES / 2;

  return db
    .select({
      lat: sql<number>`avg(${lat})`,
      lng: sql<number>`avg(${lng})`,
      homeCount: count(),
      minRentPaise: sql`min(${properties.rentPaise})`.mapWith(Number),
      bounds: {
        south: sql<number>`min(${lat})`,
        west: sql<number>`min(${lng})`,
        north: sql<number>`max(${lat})`,
        east: sql<number>`max(${lng})`,
      },
    })
    .from(properties)
    .where(buildSearchCondition(criteria))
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
      SELECT min(locality) AS name FROM ${properties} WHERE ${isInCity}
      UNION ALL
      SELECT (SELECT min(locality) FROM ${properties} WHERE ${isInCity} AND locality > names.name)
      FROM names WHERE names.name IS NOT NULL
    )
    SELECT coalesce(json_agg(name), '[]') AS names FROM names WHERE name IS NOT NULL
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

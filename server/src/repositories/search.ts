import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getOnlyRow, type Queryable } from '../db/client.js';
import { buildMapPoint } from '../db/searchExpressions.js';
import { listingCardColumns, properties, type ListingCardRow } from '../db/tables/properties.js';
import type { GeoPoint } from '../domain/geo.js';
import type { PageRequest } from '../domain/paging.js';
import { MAX_RESULT_COUNT } from '../domain/search/filters.js';
import { buildKeyset } from './keyset.js';
import { buildSearchCondition, hasViewport, type SearchCriteria } from './searchConditions.js';

const MAX_AREA_SORT_COUNT = 20_000;

/** Rendered once: Drizzle's select builder would render and decode each column in every search. */
const CARD_COLUMNS = sql.raw(
  Object.keys(listingCardColumns)
    .map((field) => `${toSnakeCase(field)} AS "${field}"`)
    .join(', ')
);

interface SortKey {
  value: SQLWrapper;
  direction: 'asc' | 'desc';
}

const COLUMN_SORT_KEYS = {
  newest: { value: properties.createdAt, direction: 'desc' },
  rent_asc: { value: properties.rentPaise, direction: 'asc' },
  rent_desc: { value: properties.rentPaise, direction: 'desc' },
} satisfies Record<string, SortKey>;

/** A point sorts by the distance from it. */
export type SearchOrder = keyof typeof COLUMN_SORT_KEYS | GeoPoint;

export type SearchResult = {
  /** Up to `limit + 1` cards. A `sortValue` that is a string is a timestamp. */
  cards: (ListingCardRow & { sortValue: string | number })[];
  /** Exact on a first page with at most `MAX_RESULT_COUNT` matches, otherwise a lower bound. */
  matchCount: number;
};

function getSortKey(order: SearchOrder): SortKey {
  if (typeof order === 'string') return COLUMN_SORT_KEYS[order];
  const origin = buildMapPoint(order.lat, order.lng);
  return { value: sql`(${properties.mapPoint} <-> ${origin})`, direction: 'asc' };
}

/** The most matches that are sorted directly, without the index of `order`. */
function getMaxSortCount(criteria: SearchCriteria, order: SearchOrder, hasCursor: boolean): number {
  const hasArea = criteria.storedLocalities !== undefined || hasViewport(criteria);
  // Rent and distance depend on the location, so an area's homes can lie far along their indexes.
  if (hasArea && order !== 'newest') return MAX_AREA_SORT_COUNT;
  // A later page needs no count, and a B-tree scan starts at its cursor.
  return hasCursor && typeof order === 'string' ? 0 : MAX_RESULT_COUNT;
}

/** Repeats the viewport as a box, which keeps a nearest-neighbour scan inside it. */
function buildScanBounds(criteria: SearchCriteria, order: SearchOrder): SQL {
  if (typeof order === 'string' || !hasViewport(criteria)) return sql`true`;
  const { south, west, north, east } = criteria;
  return sql`map_point <@ box(${buildMapPoint(south, west)}, ${buildMapPoint(north, east)})`;
}

/**
 * Counts matches in any order, up to a maximum. If those are all of them, it sorts them. Otherwise
 * matches are frequent, so the index of `order` soon yields a page. Only the page reads table rows.
 */
export async function findListings(
  db: Queryable,
  criteria: SearchCriteria,
  order: SearchOrder,
  { limit, cursor }: PageRequest
): Promise<SearchResult> {
  const { value, direction } = getSortKey(order);
  const keyset = buildKeyset([value, properties.id], direction, cursor);
  const maxSortCount = getMaxSortCount(criteria, order, cursor !== undefined);
  const pageOrder = sql.raw(`"sortValue" ${direction}, id ${direction}`);
  // A second sort key would rule out the nearest-neighbour index, so `page` breaks the ties.
  const indexOrder = typeof order === 'string' ? pageOrder : sql`"sortValue"`;

  const { rows } = await db.execute<SearchResult>(sql`
    WITH matches AS NOT MATERIALIZED (
      SELECT id, ${value} AS "sortValue", map_point FROM properties
      WHERE ${and(buildSearchCondition(criteria), keyset.condition)}
    ),
    counted AS (SELECT id, "sortValue" FROM matches LIMIT ${maxSortCount + 1}),
    total AS (SELECT count(*)::int, count(*) <= ${maxSortCount} AS is_complete FROM counted),
    page AS (
      SELECT * FROM counted WHERE (SELECT is_complete FROM total)
      UNION ALL (
        SELECT id, "sortValue" FROM matches
        WHERE NOT (SELECT is_complete FROM total) AND ${buildScanBounds(criteria, order)}
        ORDER BY ${indexOrder} FETCH FIRST ${limit + 1} ROWS WITH TIES
      )
      ORDER BY ${pageOrder} LIMIT ${limit + 1}
    )
    SELECT coalesce(json_agg(card ORDER BY ${pageOrder}), '[]') AS cards,
      (SELECT count FROM total) AS "matchCount"
    FROM (SELECT ${CARD_COLUMNS}, "sortValue" FROM page JOIN properties USING (id)) AS card
  `);
  return getOnlyRow(rows);
}

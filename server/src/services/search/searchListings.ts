import type { Queryable } from '../../db/client.js';
import { mapPage, toPage, type Page } from '../../domain/paging.js';
import { getCellDegrees, mergeOverlappingCells } from '../../domain/search/clusters.js';
import { MAX_RESULT_COUNT } from '../../domain/search/filters.js';
import { listNamesWithin, parseLocality } from '../../domain/search/localities.js';
import { findCity } from '../../repositories/cities.js';
import {
  countListings,
  findListingsByColumn,
  findListingsByDistance,
  type SearchRow,
} from '../../repositories/search.js';
import {
  countListingsByRent,
  findLocalityNames,
  findMapCells,
} from '../../repositories/searchAggregates.js';
import type { SearchCriteria } from '../../repositories/searchConditions.js';
import type {
  ClusterQuery,
  FilterQuery,
  MapCluster,
  RentHistogram,
  RentHistogramQuery,
  SearchPage,
  SearchQuery,
} from '../../schemas/search.js';
import type { ServiceContext } from '../context.js';
import { toListingSummary } from '../listings/listingSummary.js';

/** The histogram shows only a shape, which this many homes give as well as all of them. */
const HISTOGRAM_SAMPLE_SIZE = 2000;

/** Expands each locality of `query` to its parts and to every spelling that owners have used. */
async function resolveCriteria(db: Queryable, query: FilterQuery): Promise<SearchCriteria> {
  if (!query.localities) return query;

  const cityLocalities = (await findLocalityNames(db, query.cityId)).map(parseLocality);
  const storedLocalities = query.localities.flatMap((name) =>
    listNamesWithin(parseLocality(name), cityLocalities)
  );
  return { ...query, storedLocalities };
}

async function findSortedListings(
  db: Queryable,
  criteria: SearchCriteria,
  query: SearchQuery
): Promise<SearchRow[]> {
  const { sort, lat, lng } = query;
  if (sort !== 'distance') return findListingsByColumn(db, criteria, sort, query);

  const origin =
    lat === undefined || lng === undefined ? await findCity(db, query.cityId) : { lat, lng };
  return origin ? findListingsByDistance(db, criteria, origin, query) : [];
}

export async function searchListings(
  { db }: ServiceContext,
  query: SearchQuery
): Promise<SearchPage> {
  const criteria = await resolveCriteria(db, query);
  const rows = await findSortedListings(db, criteria, query);
  const page = mapPage(
    toPage(rows, query.limit, (row) => [row.sortValue, row.id]),
    toListingSummary
  );
  if (query.cursor) return { ...page, totalCount: null, isCountCapped: false };

  const matchCount =
    page.nextCursor === null
      ? rows.length
      : await countListings(db, criteria, MAX_RESULT_COUNT + 1);
  return {
    ...page,
    totalCount: Math.min(matchCount, MAX_RESULT_COUNT),
    isCountCapped: matchCount > MAX_RESULT_COUNT,
  };
}

export async function listMapClusters(
  { db }: ServiceContext,
  query: ClusterQuery
): Promise<Page<MapCluster>> {
  const cells = await findMapCells(db, await resolveCriteria(db, query), getCellDegrees(query));
  const items = mergeOverlappingCells(cells, query).map(({ lat, lng, ...cluster }) => ({
    ...cluster,
    center: { lat, lng },
  }));
  return { items, nextCursor: null };
}

export async function getRentHistogram(
  { db }: ServiceContext,
  query: RentHistogramQuery
): Promise<RentHistogram> {
  const criteria = await resolveCriteria(db, query);
  const counts = await countListingsByRent(db, criteria, query.stops, HISTOGRAM_SAMPLE_SIZE);
  return { homeCounts: query.stops.map((_stop, index) => counts.get(index) ?? 0) };
}

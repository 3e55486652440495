import type { Queryable } from '../../db/client.js';
import { mapPage, toPage, type Page } from '../../domain/paging.js';
import { getCellDegrees, mergeOverlappingCells } from '../../domain/search/clusters.js';
import { MAX_RESULT_COUNT } from '../../domain/search/filters.js';
import { listNamesWithin, parseLocality } from '../../domain/search/localities.js';
import { findCity } from '../../repositories/cities.js';
import { findListings, type SearchOrder } from '../../repositories/search.js';
import { countListingsByRent, findMapCells } from '../../repositories/searchAggregates.js';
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
import { listCityLocalities } from './cityLocalities.js';

/** The histogram shows only a shape, which this many homes give as well as all of them. */
const HISTOGRAM_SAMPLE_SIZE = 2000;

/** Expands each locality of `query` to its parts and to every spelling that owners have used. */
async function resolveCriteria(db: Queryable, query: FilterQuery): Promise<SearchCriteria> {
  if (!query.localities) return query;

  const cityLocalities = await listCityLocalities(db, query.cityId);
  const storedLocalities = query.localities.flatMap((name) =>
    listNamesWithin(parseLocality(name), cityLocalities)
  );
  return { ...query, storedLocalities };
}

/** Returns undefined if the order needs the centre of a city that does not exist. */
async function resolveOrder(db: Queryable, query: SearchQuery): Promise<SearchOrder | undefined> {
  const { sort, lat, lng } = query;
  if (sort !== 'distance') return sort;
  return lat === undefined || lng === undefined ? findCity(db, query.cityId) : { lat, lng };
}

export async function searchListings(
  { db }: Pick<ServiceContext, 'db'>,
  query: SearchQuery
): Promise<SearchPage> {
  const criteria = await resolveCriteria(db, query);
  const order = await resolveOrder(db, query);
  const { cards, matchCount } = order
    ? await findListings(db, criteria, order, query)
    : { cards: [], matchCount: 0 };
  const page = mapPage(
    toPage(cards, query.limit, ({ sortValue, id }) => [
      typeof sortValue === 'string' ? new Date(sortValue) : sortValue,
      id,
    ]),
    toListingSummary
  );
  if (query.cursor) return { ...page, totalCount: null, isCountCapped: false };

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

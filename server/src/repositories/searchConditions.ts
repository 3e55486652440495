import { and, between, eq, gte, inArray, like, lte, sql, type SQL } from 'drizzle-orm';
import { properties } from '../db/tables/properties.js';
import type { Bounds } from '../domain/search/clusters.js';
import { toAmenityMask, type SearchFilters } from '../domain/search/filters.js';
import { toSearchTerms } from '../domain/search/searchText.js';
import { hasTrigram, toContainsPattern } from './likePatterns.js';

/** A literal, because a partial index cannot be matched against a parameter. */
const IS_VERIFIED = sql`${properties.status} = 'verified'`;

export interface SearchCriteria
  extends Omit<SearchFilters, 'localities' | 'sort'>, Partial<Bounds> {
  cityId: string;
  /** Exact values of the `locality` column. */
  storedLocalities?: string[];
}

function matchTerm(term: string): SQL {
  // The trigram index cannot serve a shorter term, and `LIKE` would still scan all of it.
  if (!hasTrigram(term)) return sql`strpos(${properties.searchText}, ${term}) > 0`;
  return like(properties.searchText, toContainsPattern(term));
}

function matchAmenities({ amenities }: SearchCriteria): SQL | undefined {
  if (!amenities) return undefined;
  const mask = toAmenityMask(amenities);
  // `>=` is true only when `=` is, but PostgreSQL assumes that a third of the rows pass it, not 0.5%.
  return sql`${properties.amenityMask} & ${mask} >= ${mask}`;
}

export function hasViewport(criteria: SearchCriteria): criteria is SearchCriteria & Bounds {
  const { south, west, north, east } = criteria;
  return [south, west, north, east].every((edge) => edge !== undefined);
}

function matchViewport(criteria: SearchCriteria): SQL | undefined {
  if (!hasViewport(criteria)) return undefined;
  const { south, west, north, east } = criteria;
  // PostgreSQL estimates ranges from statistics, but assumes that any box holds 0.1% of the points.
  return and(
    between(properties.approximateLat, south, north),
    between(properties.approximateLng, west, east)
  );
}

/** Reads only columns that the search indexes include, so a scan of them needs no table row. */
export function buildSearchCondition(criteria: SearchCriteria): SQL | undefined {
  const { type, bhk, rentMin, rentMax, furnishing, availableFrom } = criteria;
  const { pgOccupants, pgBedsPerRoom, storedLocalities, q = '' } = criteria;

  return and(
    IS_VERIFIED,
    eq(properties.cityId, criteria.cityId),
    sql`(SELECT active FROM cities WHERE cities.id = ${criteria.cityId})`,
    type && inArray(properties.type, type),
    bhk && inArray(properties.bhk, bhk),
    rentMin === undefined ? undefined : gte(properties.rentPaise, rentMin),
    rentMax === undefined ? undefined : lte(properties.rentPaise, rentMax),
    furnishing && inArray(properties.furnishing, furnishing),
    availableFrom === undefined ? undefined : lte(properties.availableFrom, availableFrom),
    pgOccupants && inArray(properties.pgOccupants, pgOccupants),
    pgBedsPerRoom && inArray(properties.pgBedsPerRoom, pgBedsPerRoom),
    storedLocalities && inArray(properties.locality, storedLocalities),
    matchAmenities(criteria),
    matchViewport(criteria),
    ...toSearchTerms(q).map(matchTerm)
  );
}

import { sql, type SQL } from 'drizzle-orm';
import { AMENITIES } from '../domain/listings.js';
import { toAmenityMask } from '../domain/search/filters.js';
import { SEARCH_TEXT_REPLACEMENTS } from '../domain/search/searchText.js';

export function buildAmenityMask(): SQL {
  const bits = AMENITIES.map(
    (amenity) => sql`(${amenity} = ANY(amenities))::int * ${toAmenityMask([amenity])}`
  );
  return sql.join(bits, sql` + `).inlineParams();
}

/** The normalized title and locality, with a space on both sides of every word. */
export function buildSearchText(): SQL {
  return SEARCH_TEXT_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => sql`regexp_replace(${text}, ${pattern}, ${replacement}, 'g')`,
    sql`lower(' ' || title || ' ' || locality || ' ')`
  ).inlineParams();
}

/**
 * The Mercator projection, in degrees. It has the same scale in every direction, so inside a city
 * the plain distance between two projected points orders homes as the distance on the ground does.
 */
export function buildMapPoint(lat: SQL | number, lng: SQL | number): SQL {
  return sql`point((${lng})::float8, degrees(asinh(tan(radians((${lat})::float8)))))`;
}

import {
  AMENITIES,
  type Amenity,
  type Furnishing,
  type PgOccupants,
  type PropertyType,
} from '../listings.js';

export const SEARCH_SORTS = ['newest', 'rent_asc', 'rent_desc', 'distance'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const MAX_SEARCH_TEXT_LENGTH = 100;
export const MAX_LOCALITY_FILTER_COUNT = 10;
/** Counting stops here, and the app shows "1,000+ homes". */
export const MAX_RESULT_COUNT = 1000;

/** A home must have all `amenities`, and any one value of each other list. */
export interface SearchFilters {
  type?: PropertyType[];
  bhk?: number[];
  rentMin?: number;
  rentMax?: number;
  amenities?: Amenity[];
  furnishing?: Furnishing[];
  /** The home is available on or before this date. */
  availableFrom?: string;
  pgOccupants?: PgOccupants[];
  pgBedsPerRoom?: number[];
  localities?: string[];
  q?: string;
  sort?: SearchSort;
}

/** Bit `n` stands for `AMENITIES[n]`, as in the `amenity_mask` column. */
export function toAmenityMask(amenities: Amenity[]): number {
  return amenities.reduce((mask, amenity) => mask | (1 << AMENITIES.indexOf(amenity)), 0);
}

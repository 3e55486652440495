import { z } from 'zod';
import { LISTING_LIMITS } from '../domain/listingLimits.js';
import { MAX_BHK } from '../domain/listings.js';
import type { Bounds } from '../domain/search/clusters.js';
import {
  MAX_LOCALITY_FILTER_COUNT,
  MAX_SEARCH_TEXT_LENGTH,
  SEARCH_SORTS,
  type SearchSort,
} from '../domain/search/filters.js';
import { businessDateSchema, geoPointSchema, idSchema, paiseSchema } from './common.js';
import {
  amenitySchema,
  furnishingSchema,
  listingSummarySchema,
  pgOccupantsSchema,
  propertyTypeSchema,
} from './listings.js';
import {
  createCursorSchema,
  createPageSchema,
  cursorInstantSchema,
  limitSchema,
} from './paging.js';
import { createQueryListSchema, createQueryNumberSchema } from './query.js';
import { createLineSchema } from './text.js';

const searchSortSchema = z.enum(SEARCH_SORTS).meta({ id: 'SearchSort' });
const searchTextSchema = createLineSchema(MAX_SEARCH_TEXT_LENGTH);
const rentSchema = createQueryNumberSchema(paiseSchema);
const latSchema = createQueryNumberSchema(z.number().min(-90).max(90));
const lngSchema = createQueryNumberSchema(z.number().min(-180).max(180));

const CURSOR_VALUE_SCHEMAS = {
  newest: cursorInstantSchema,
  rent_asc: paiseSchema,
  rent_desc: paiseSchema,
  distance: z.number(),
} satisfies Record<SearchSort, z.ZodType>;

const filterQuerySchema = z.object({
  cityId: idSchema,
  type: createQueryListSchema(propertyTypeSchema).optional(),
  bhk: createQueryListSchema(createQueryNumberSchema(z.int().min(0).max(MAX_BHK))).optional(),
  rentMin: rentSchema.optional(),
  rentMax: rentSchema.optional(),
  amenities: createQueryListSchema(amenitySchema).optional(),
  furnishing: createQueryListSchema(furnishingSchema).optional(),
  availableFrom: businessDateSchema.optional(),
  pgOccupants: createQueryListSchema(pgOccupantsSchema).optional(),
  pgBedsPerRoom: createQueryListSchema(
    createQueryNumberSchema(z.int().min(1).max(LISTING_LIMITS.maxPgBedsPerRoom))
  ).optional(),
  localities: createQueryListSchema(
    searchTextSchema,
    MAX_LOCALITY_FILTER_COUNT,
    `Choose at most ${MAX_LOCALITY_FILTER_COUNT} localities.`
  ).optional(),
  q: searchTextSchema.optional(),
});
export type FilterQuery = z.infer<typeof filterQuerySchema>;

const viewportSchema = z.object({
  south: latSchema,
  west: lngSchema,
  north: latSchema,
  east: lngSchema,
});

function isViewportValid({ south, west, north, east }: Partial<Bounds>): boolean {
  if (south === undefined || west === undefined || north === undefined || east === undefined) {
    return (south ?? west ?? north ?? east) === undefined;
  }
  return south <= north && west <= east;
}

const VIEWPORT_ISSUE = {
  path: ['south'],
  message: 'Pass all four edges, with south up to north and west up to east.',
};

const uncompiledSearchQuerySchema = z
  .object({
    ...filterQuerySchema.shape,
    ...viewportSchema.partial().shape,
    sort: searchSortSchema.default('newest'),
    lat: latSchema.optional(),
    lng: lngSchema.optional(),
    limit: limitSchema,
    cursor: createCursorSchema(z.union([z.string(), z.number()])).optional(),
  })
  .refine(isViewportValid, VIEWPORT_ISSUE)
  .refine(({ rentMin = 0, rentMax = Infinity }) => rentMin <= rentMax, {
    path: ['rentMax'],
    message: 'The highest rent cannot be below the lowest.',
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    message: 'Pass lat and lng together.',
  })
  .refine(
    ({ sort, cursor }) => !cursor || CURSOR_VALUE_SCHEMAS[sort].safeParse(cursor[0]).success,
    {
      path: ['cursor'],
      message: 'Pass the nextCursor of a page with the same sort.',
    }
  );

// Search is the most frequent request, so its query and its page have compiled parsers.
export const searchQuerySchema = z.compile(uncompiledSearchQuerySchema);
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchPageSchema = z
  .compile(
    z.object({
      ...createPageSchema(listingSummarySchema).shape,
      totalCount: z.int().nullable().describe('The number of matches. Null after the first page'),
      isCountCapped: z.boolean().describe('True when there are more matches than totalCount'),
    })
  )
  // `meta` would return an uncompiled copy.
  .register(z.globalRegistry, { id: 'SearchPage' });
export type SearchPage = z.infer<typeof searchPageSchema>;

export const clusterQuerySchema = z
  .object({ ...filterQuerySchema.shape, ...viewportSchema.shape })
  .refine(isViewportValid, VIEWPORT_ISSUE);
export type ClusterQuery = z.infer<typeof clusterQuerySchema>;

export const clusterSchema = z
  .object({
    center: geoPointSchema,
    homeCount: z.int(),
    minRentPaise: paiseSchema,
    bounds: z
      .object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })
      .meta({ id: 'MapBounds' }),
  })
  .meta({ id: 'MapCluster' });
export type MapCluster = z.infer<typeof clusterSchema>;

export const rentHistogramQuerySchema = z.object({
  ...filterQuerySchema.omit({ rentMin: true, rentMax: true }).shape,
  stops: createQueryListSchema(rentSchema).refine(
    (stops) => stops.every((stop, index) => stop > (stops[index - 1] ?? -1)),
    'Pass the stops in ascending order.'
  ),
});
export type RentHistogramQuery = z.infer<typeof rentHistogramQuerySchema>;

export const rentHistogramSchema = z
  .object({
    homeCounts: z.array(z.int()).describe('For each stop, the homes from it to below the next'),
  })
  .meta({ id: 'RentHistogram' });
export type RentHistogram = z.infer<typeof rentHistogramSchema>;

export const suggestionQuerySchema = z.object({
  cityId: idSchema,
  text: searchTextSchema.default(''),
});
export type SuggestionQuery = z.infer<typeof suggestionQuerySchema>;

const searchFiltersSchema = z
  .object({
    type: z.array(propertyTypeSchema),
    bhk: z.array(z.int()),
    rentMin: paiseSchema,
    rentMax: paiseSchema,
    amenities: z.array(amenitySchema),
    furnishing: z.array(furnishingSchema),
    availableFrom: businessDateSchema,
    pgOccupants: z.array(pgOccupantsSchema),
    pgBedsPerRoom: z.array(z.int()),
    localities: z.array(z.string()),
    q: z.string(),
    sort: searchSortSchema,
  })
  .partial()
  .meta({ id: 'SearchFilters' });

const localitySuggestionSchema = z
  .object({ name: z.string(), homeCount: z.int() })
  .meta({ id: 'LocalitySuggestion' });
export type LocalitySuggestion = z.infer<typeof localitySuggestionSchema>;

export const searchSuggestionsSchema = z
  .object({ filters: searchFiltersSchema, localities: z.array(localitySuggestionSchema) })
  .meta({ id: 'SearchSuggestions' });
export type SearchSuggestions = z.infer<typeof searchSuggestionsSchema>;

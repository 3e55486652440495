import { createPageSchema } from '../schemas/paging.js';
import {
  clusterQuerySchema,
  clusterSchema,
  rentHistogramQuerySchema,
  rentHistogramSchema,
  searchPageSchema,
  searchQuerySchema,
  searchSuggestionsSchema,
  suggestionQuerySchema,
} from '../schemas/search.js';
import {
  getRentHistogram,
  listMapClusters,
  searchListings,
} from '../services/search/searchListings.js';
import { getSearchSuggestions } from '../services/search/searchSuggestions.js';
import { defineRoute } from './framework/defineRoute.js';

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/properties',
    operationId: 'searchListings',
    summary: "Search a city's verified listings",
    access: 'public',
    query: searchQuerySchema,
    response: searchPageSchema,
    handle: ({ context, query }) => searchListings(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/search/clusters',
    operationId: 'listMapClusters',
    summary: 'Group the matching listings of a viewport into map markers, in one page',
    access: 'public',
    query: clusterQuerySchema,
    response: createPageSchema(clusterSchema),
    handle: ({ context, query }) => listMapClusters(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/search/rent-histogram',
    operationId: 'getRentHistogram',
    summary: 'Count the matching listings by rent',
    access: 'public',
    query: rentHistogramQuerySchema,
    response: rentHistogramSchema,
    handle: ({ context, query }) => getRentHistogram(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/search/suggestions',
    operationId: 'getSearchSuggestions',
    summary: 'Read a typed search as filters, and suggest localities',
    access: 'public',
    query: suggestionQuerySchema,
    response: searchSuggestionsSchema,
    handle: ({ context, query }) => getSearchSuggestions(context, query),
  }),
];

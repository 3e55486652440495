import {
  collectionHomesPageSchema,
  collectionSchema,
  collectionsQuerySchema,
  positionPageQuerySchema,
} from '../schemas/collections.js';
import { idParamsSchema } from '../schemas/common.js';
import { createPageSchema } from '../schemas/paging.js';
import { listCollectionHomes, listCollections } from '../services/collections/collections.js';
import { defineRoute } from './framework/defineRoute.js';

export const collectionRoutes = [
  defineRoute({
    method: 'get',
    path: '/collections',
    operationId: 'listCollections',
    summary: "List a city's collections that have an available home",
    access: 'public',
    query: collectionsQuerySchema,
    response: createPageSchema(collectionSchema),
    handle: ({ context, query }) => listCollections(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/collections/:id/homes',
    operationId: 'listCollectionHomes',
    summary: "List a collection's available homes in their curated order",
    access: 'public',
    params: idParamsSchema,
    query: positionPageQuerySchema,
    response: collectionHomesPageSchema,
    handle: ({ context, params, query }) => listCollectionHomes(context, params.id, query),
  }),
];

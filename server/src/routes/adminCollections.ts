import {
  collectionInputSchema,
  collectionOrderSchema,
  managedCollectionQuerySchema,
  managedCollectionSchema,
  newCollectionSchema,
} from '../schemas/adminCollections.js';
import { idParamsSchema } from '../schemas/common.js';
import { createPageSchema } from '../schemas/paging.js';
import {
  createCollection,
  editCollection,
  listManagedCollections,
  removeCollection,
  reorderCollections,
} from '../services/admin/managedCollections.js';
import { defineRoute } from './framework/defineRoute.js';

export const adminCollectionRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/collections',
    operationId: 'listManagedCollections',
    summary: "List a city's collections in one page, inactive ones included",
    access: 'admin',
    query: managedCollectionQuerySchema,
    response: createPageSchema(managedCollectionSchema),
    handle: ({ context, query }) => listManagedCollections(context, query.cityId),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/collections',
    operationId: 'createCollection',
    summary: "Add a collection after the city's others",
    access: 'admin',
    body: newCollectionSchema,
    status: 201,
    response: managedCollectionSchema,
    handle: ({ context, caller, body }) => createCollection(context, caller, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/collections/:id',
    operationId: 'editCollection',
    summary: "Replace a collection's title, homes and active flag",
    access: 'admin',
    params: idParamsSchema,
    body: collectionInputSchema,
    response: managedCollectionSchema,
    handle: ({ context, caller, params, body }) => editCollection(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/collections/:id',
    operationId: 'removeCollection',
    summary: 'Delete a collection',
    access: 'admin',
    params: idParamsSchema,
    response: null,
    handle: ({ context, caller, params }) => removeCollection(context, caller, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/cities/:id/collection-order',
    operationId: 'reorderCollections',
    summary: "Set the order of all of a city's collections",
    access: 'admin',
    params: idParamsSchema,
    body: collectionOrderSchema,
    response: null,
    handle: ({ context, caller, params, body }) =>
      reorderCollections(context, caller, params.id, body.collectionIds),
  }),
];

import { idParamsSchema, idSchema } from '../schemas/common.js';
import { createPageSchema, instantPageQuerySchema } from '../schemas/paging.js';
import {
  comparedHomeSchema,
  comparisonQuerySchema,
  savedHomeSchema,
} from '../schemas/savedHomes.js';
import { compareHomes } from '../services/savedHomes/comparison.js';
import {
  listSavedHomeIds,
  listSavedHomes,
  removeSavedHome,
  saveHome,
} from '../services/savedHomes/savedHomes.js';
import { defineRoute } from './framework/defineRoute.js';

export const savedHomeRoutes = [
  defineRoute({
    method: 'get',
    path: '/saved-homes',
    operationId: 'listSavedHomes',
    summary: "List the user's saved homes, most recently saved first",
    access: 'user',
    query: instantPageQuerySchema,
    response: createPageSchema(savedHomeSchema),
    handle: ({ context, caller, query }) => listSavedHomes(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/saved-homes/ids',
    operationId: 'listSavedHomeIds',
    summary: "List the ids of all the user's saved homes in one page",
    access: 'user',
    response: createPageSchema(idSchema),
    handle: ({ context, caller }) => listSavedHomeIds(context, caller),
  }),
  defineRoute({
    method: 'put',
    path: '/saved-homes/:id',
    operationId: 'saveHome',
    summary: 'Save a home',
    access: 'user',
    params: idParamsSchema,
    response: null,
    handle: ({ context, caller, params }) => saveHome(context, caller, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/saved-homes/:id',
    operationId: 'removeSavedHome',
    summary: 'Remove a saved home',
    access: 'user',
    params: idParamsSchema,
    response: null,
    handle: ({ context, caller, params }) => removeSavedHome(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/comparison',
    operationId: 'compareHomes',
    summary: 'Get the costs and features of several homes',
    access: 'public',
    query: comparisonQuerySchema,
    response: createPageSchema(comparedHomeSchema),
    handle: ({ context, query }) => compareHomes(context, query.propertyIds),
  }),
];

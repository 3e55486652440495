import { citySchema } from '../schemas/cities.js';
import { createPageSchema } from '../schemas/paging.js';
import { listCities } from '../services/cities/cities.js';
import { defineRoute } from './framework/defineRoute.js';

export const cityRoutes = [
  defineRoute({
    method: 'get',
    path: '/cities',
    operationId: 'listCities',
    summary: 'List all active cities in one page',
    access: 'public',
    response: createPageSchema(citySchema),
    handle: ({ context }) => listCities(context),
  }),
];

import { cityInputSchema, managedCitiesSchema, newCitySchema } from '../schemas/adminCities.js';
import { citySchema } from '../schemas/cities.js';
import { idParamsSchema } from '../schemas/common.js';
import { createCity, editCity, listManagedCities } from '../services/admin/managedCities.js';
import { defineRoute } from './framework/defineRoute.js';

export const adminCityRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/cities',
    operationId: 'listManagedCities',
    summary: 'List all cities in one page, inactive ones included',
    access: 'admin',
    response: managedCitiesSchema,
    handle: ({ context }) => listManagedCities(context),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/cities',
    operationId: 'createCity',
    summary: 'Add a city',
    access: 'admin',
    body: newCitySchema,
    status: 201,
    response: citySchema,
    handle: ({ context, caller, body }) => createCity(context, caller, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/cities/:id',
    operationId: 'editCity',
    summary: 'Edit, activate or deactivate a city',
    access: 'admin',
    params: idParamsSchema,
    body: cityInputSchema,
    response: citySchema,
    handle: ({ context, caller, params, body }) => editCity(context, caller, params.id, body),
  }),
];

import { idParamsSchema } from '../schemas/common.js';
import { listingSchema } from '../schemas/listings.js';
import { getListing } from '../services/listings/listingDetail.js';
import { defineRoute } from './framework/defineRoute.js';

export const listingRoutes = [
  defineRoute({
    method: 'get',
    path: '/properties/:id',
    operationId: 'getListing',
    summary: 'Get a listing as the viewer may see it',
    access: 'optional',
    params: idParamsSchema,
    response: listingSchema,
    handle: ({ context, caller, params }) => getListing(context, caller, params.id),
  }),
];

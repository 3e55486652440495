import { adminActionSchema, adminSummarySchema, cityFilterSchema } from '../schemas/admin.js';
import { createPageSchema, instantPageQuerySchema } from '../schemas/paging.js';
import { listAdminActions } from '../services/admin/adminActions.js';
import { getAdminSummary } from '../services/admin/adminSummary.js';
import { defineRoute } from './framework/defineRoute.js';

export const adminRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/summary',
    operationId: 'getAdminSummary',
    summary: "Get the counts of the admin console's queues",
    access: 'admin',
    query: cityFilterSchema,
    response: adminSummarySchema,
    handle: ({ context, query }) => getAdminSummary(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/actions',
    operationId: 'listAdminActions',
    summary: 'List the actions of all admins, newest first',
    access: 'admin',
    query: instantPageQuerySchema,
    response: createPageSchema(adminActionSchema),
    handle: ({ context, query }) => listAdminActions(context, query),
  }),
];

import { healthSchema } from '../schemas/health.js';
import { checkHealth } from '../services/health.js';
import { defineRoute } from './framework/defineRoute.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    summary: 'Check that the server reaches its database',
    access: 'public',
    response: healthSchema,
    handle: ({ context }) => checkHealth(context),
  }),
];

import { idParamsSchema } from '../schemas/common.js';
import { createPageSchema } from '../schemas/paging.js';
import { slotScheduleSchema, slotTemplatesRequestSchema } from '../schemas/slotTemplates.js';
import {
  guideAssignmentSchema,
  guideCandidateSchema,
  visitPageSchema,
  visitQueueQuerySchema,
  visitSchema,
} from '../schemas/visits.js';
import { assignGuide, listGuideCandidates } from '../services/visits/assignment.js';
import { getSlotSchedule, saveSlotSchedule } from '../services/visits/slotSchedule.js';
import { listVisitQueue } from '../services/visits/visitQueries.js';
import { defineRoute } from './framework/defineRoute.js';

export const visitAdminRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/visits',
    operationId: 'listVisitQueue',
    summary: 'List the visits that need a guide, or that have one',
    access: 'admin',
    query: visitQueueQuerySchema,
    response: visitPageSchema,
    handle: ({ context, caller, query }) => listVisitQueue(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/visits/:id/guides',
    operationId: 'listGuideCandidates',
    summary: 'List guides for a visit in one page, free and least loaded first',
    access: 'admin',
    params: idParamsSchema,
    response: createPageSchema(guideCandidateSchema),
    handle: ({ context, params }) => listGuideCandidates(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/visits/:id/guide',
    operationId: 'assignGuide',
    summary: "Assign or replace a visit's guide",
    access: 'admin',
    params: idParamsSchema,
    body: guideAssignmentSchema,
    response: visitSchema,
    handle: ({ context, caller, params, body }) =>
      assignGuide(context, caller, params.id, body.guideId),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/cities/:id/slot-templates',
    operationId: 'getSlotSchedule',
    summary: "Get a city's weekly slot templates",
    access: 'admin',
    params: idParamsSchema,
    response: slotScheduleSchema,
    handle: ({ context, params }) => getSlotSchedule(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/cities/:id/slot-templates',
    operationId: 'saveSlotSchedule',
    summary: "Replace a city's weekly slot templates and update its slots",
    access: 'admin',
    params: idParamsSchema,
    body: slotTemplatesRequestSchema,
    response: slotScheduleSchema,
    handle: ({ context, caller, params, body }) =>
      saveSlotSchedule(context, caller, params.id, body.templates),
  }),
];

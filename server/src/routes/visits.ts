import { idParamsSchema } from '../schemas/common.js';
import {
  meetingPointRequestSchema,
  newVisitSchema,
  outcomeRequestSchema,
  rescheduleRequestSchema,
  visitAvailabilitySchema,
  visitListQuerySchema,
  visitPageSchema,
  visitSchema,
} from '../schemas/visits.js';
import { getVisitAvailability } from '../services/visits/availability.js';
import { cancelVisit } from '../services/visits/cancellation.js';
import { markVisitOutcome, setMeetingPoint } from '../services/visits/guideTasks.js';
import { createVisit, rescheduleVisit } from '../services/visits/scheduling.js';
import { getVisit, listVisits } from '../services/visits/visitQueries.js';
import { defineRoute } from './framework/defineRoute.js';

export const visitRoutes = [
  defineRoute({
    method: 'get',
    path: '/properties/:id/slots',
    operationId: 'getVisitAvailability',
    summary: "List a home's free visit slots for 14 days",
    access: 'user',
    params: idParamsSchema,
    response: visitAvailabilitySchema,
    handle: ({ context, caller, params }) => getVisitAvailability(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/visits',
    operationId: 'createVisit',
    summary: 'Request a visit',
    access: 'completeProfile',
    body: newVisitSchema,
    status: 201,
    response: visitSchema,
    handle: ({ context, caller, body }) => createVisit(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/visits',
    operationId: 'listVisits',
    summary: "List the caller's visits as tenant, owner or guide",
    access: 'user',
    query: visitListQuerySchema,
    response: visitPageSchema,
    handle: ({ context, caller, query }) => listVisits(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/visits/:id',
    operationId: 'getVisit',
    summary: 'Get a visit as the caller may see it',
    access: 'user',
    params: idParamsSchema,
    response: visitSchema,
    handle: ({ context, caller, params }) => getVisit(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/visits/:id/cancel',
    operationId: 'cancelVisit',
    summary: 'Cancel a visit as its tenant',
    access: 'user',
    params: idParamsSchema,
    response: visitSchema,
    handle: ({ context, caller, params }) => cancelVisit(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/visits/:id/reschedule',
    operationId: 'rescheduleVisit',
    summary: 'Move a visit to another slot as its tenant',
    access: 'user',
    params: idParamsSchema,
    body: rescheduleRequestSchema,
    response: visitSchema,
    handle: ({ context, caller, params, body }) =>
      rescheduleVisit(context, caller, params.id, body.slotId),
  }),
  defineRoute({
    method: 'put',
    path: '/visits/:id/meeting-point',
    operationId: 'setMeetingPoint',
    summary: "Set a visit's meeting point as its guide or an admin",
    access: 'user',
    params: idParamsSchema,
    body: meetingPointRequestSchema,
    response: visitSchema,
    handle: ({ context, caller, params, body }) =>
      setMeetingPoint(context, caller, params.id, body.meetingPoint),
  }),
  defineRoute({
    method: 'post',
    path: '/visits/:id/outcome',
    operationId: 'markVisitOutcome',
    summary: 'Mark a visit completed or no-show as its guide or an admin',
    access: 'user',
    params: idParamsSchema,
    body: outcomeRequestSchema,
    response: visitSchema,
    handle: ({ context, caller, params, body }) =>
      markVisitOutcome(context, caller, params.id, body.outcome),
  }),
];

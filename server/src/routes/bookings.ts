import { bookingPreviewQuerySchema, bookingPreviewSchema } from '../schemas/bookingPreviews.js';
import {
  bookingCancellationSchema,
  bookingListQuerySchema,
  bookingSchema,
  bookingSearchQuerySchema,
  bookingSummarySchema,
  newBookingSchema,
} from '../schemas/bookings.js';
import { idParamsSchema } from '../schemas/common.js';
import { nextStepQuerySchema, nextStepSchema } from '../schemas/nextSteps.js';
import { createPageSchema } from '../schemas/paging.js';
import { getBookingDetail } from '../services/bookings/bookingDetail.js';
import { listBookings, searchBookings } from '../services/bookings/bookingLists.js';
import { previewBooking } from '../services/bookings/bookingPreview.js';
import { cancelBooking } from '../services/bookings/cancelBooking.js';
import { createBooking } from '../services/bookings/createBooking.js';
import { listNextSteps } from '../services/nextSteps/nextSteps.js';
import { defineRoute } from './framework/defineRoute.js';

export const bookingRoutes = [
  defineRoute({
    method: 'get',
    path: '/properties/:id/booking-preview',
    operationId: 'previewBooking',
    summary: 'Get the amounts and terms of a booking before making it',
    access: 'user',
    params: idParamsSchema,
    query: bookingPreviewQuerySchema,
    response: bookingPreviewSchema,
    handle: ({ context, caller, params, query }) =>
      previewBooking(context, caller, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings',
    operationId: 'createBooking',
    summary: 'Hold a home for 30 minutes and create its token due',
    access: 'completeProfile',
    body: newBookingSchema,
    status: 201,
    response: bookingSchema,
    handle: ({ context, caller, body }) => createBooking(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/bookings',
    operationId: 'listBookings',
    summary: "List the caller's bookings as tenant or as owner, newest first",
    access: 'user',
    query: bookingListQuerySchema,
    response: createPageSchema(bookingSummarySchema),
    handle: ({ context, caller, query }) => listBookings(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/bookings/:id',
    operationId: 'getBooking',
    summary: 'Get a booking with its timeline, dues and allowed actions',
    access: 'user',
    params: idParamsSchema,
    response: bookingSchema,
    handle: ({ context, caller, params }) => getBookingDetail(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/cancel',
    operationId: 'cancelBooking',
    summary: 'Cancel and refund: a party before activation, an admin while the money is held',
    access: 'user',
    params: idParamsSchema,
    body: bookingCancellationSchema,
    response: bookingSchema,
    handle: ({ context, caller, params, body }) =>
      cancelBooking(context, caller, params.id, body.reason),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/bookings',
    operationId: 'searchBookings',
    summary: "List every user's bookings, or search them by tenant or owner, newest first",
    access: 'admin',
    query: bookingSearchQuerySchema,
    response: createPageSchema(bookingSummarySchema),
    handle: ({ context, query }) => searchBookings(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/next-steps',
    operationId: 'listNextSteps',
    summary: 'List what the caller has to do next, most urgent first',
    access: 'user',
    query: nextStepQuerySchema,
    response: createPageSchema(nextStepSchema),
    handle: ({ context, caller, query }) => listNextSteps(context, caller, query.role),
  }),
];

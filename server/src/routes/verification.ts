import { cityFilterSchema } from '../schemas/admin.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  approvalRequestSchema,
  listingReviewSchema,
  rejectionRequestSchema,
  reviewOutcomeSchema,
  verificationQueueQuerySchema,
  verificationQueueSchema,
} from '../schemas/verification.js';
import {
  approveListing,
  rejectListing,
  unpublishListing,
} from '../services/admin/listingDecisions.js';
import { getListingReview, listVerificationQueue } from '../services/admin/listingReviews.js';
import { defineRoute } from './framework/defineRoute.js';

export const verificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/verification-queue',
    operationId: 'listVerificationQueue',
    summary: 'List pending listings, oldest first',
    access: 'admin',
    query: verificationQueueQuerySchema,
    response: verificationQueueSchema,
    handle: ({ context, caller, query }) => listVerificationQueue(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/properties/:id',
    operationId: 'getListingReview',
    summary: 'Get a listing with its last approved content and its position in the queue',
    access: 'admin',
    params: idParamsSchema,
    query: cityFilterSchema,
    response: listingReviewSchema,
    handle: ({ context, caller, params, query }) =>
      getListingReview(context, caller, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/properties/:id/approve',
    operationId: 'approveListing',
    summary: 'Publish a pending listing',
    access: 'admin',
    params: idParamsSchema,
    query: cityFilterSchema,
    body: approvalRequestSchema,
    response: reviewOutcomeSchema,
    handle: ({ context, caller, params, query, body }) =>
      approveListing(context, caller, params.id, { ...query, ...body }),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/properties/:id/reject',
    operationId: 'rejectListing',
    summary: 'Return a pending listing to its owner with a reason',
    access: 'admin',
    params: idParamsSchema,
    query: cityFilterSchema,
    body: rejectionRequestSchema,
    response: reviewOutcomeSchema,
    handle: ({ context, caller, params, query, body }) =>
      rejectListing(context, caller, params.id, { ...query, ...body }),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/properties/:id/unpublish',
    operationId: 'unpublishListing',
    summary: 'Remove a verified listing from search with a reason',
    access: 'admin',
    params: idParamsSchema,
    body: rejectionRequestSchema,
    response: null,
    handle: ({ context, caller, params, body }) =>
      unpublishListing(context, caller, params.id, body),
  }),
];

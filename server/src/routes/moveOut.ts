import { bookingSchema } from '../schemas/bookings.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  depositReturnSchema,
  settlementAcceptanceSchema,
  settlementClosureSchema,
  settlementDisputeSchema,
  settlementProposalSchema,
  settlementSchema,
  settlementSummarySchema,
} from '../schemas/depositSettlements.js';
import { newNoticeSchema, noticePreviewSchema } from '../schemas/leaseNotices.js';
import { createPageSchema, datePageQuerySchema } from '../schemas/paging.js';
import { closeSettlement } from '../services/moveOut/closeSettlement.js';
import { giveNotice, previewNotice } from '../services/moveOut/notice.js';
import { proposeSettlement, recordDepositReturn } from '../services/moveOut/ownerActions.js';
import { getSettlement, listOpenSettlements } from '../services/moveOut/settlementViews.js';
import {
  acceptSettlement,
  confirmDepositReturn,
  disputeSettlement,
} from '../services/moveOut/tenantActions.js';
import { defineRoute } from './framework/defineRoute.js';

export const moveOutRoutes = [
  defineRoute({
    method: 'get',
    path: '/bookings/:id/notice-preview',
    operationId: 'previewNotice',
    summary: 'Get the effect of giving notice today',
    access: 'user',
    params: idParamsSchema,
    response: noticePreviewSchema,
    handle: ({ context, caller, params }) => previewNotice(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/notice',
    operationId: 'giveNotice',
    summary: "Give one month's notice, which voids the later dues",
    access: 'user',
    params: idParamsSchema,
    body: newNoticeSchema,
    response: bookingSchema,
    handle: ({ context, caller, params, body }) =>
      giveNotice(context, caller, params.id, body.endDate),
  }),
  defineRoute({
    method: 'get',
    path: '/bookings/:id/settlement',
    operationId: 'getSettlement',
    summary: 'Get the deposit settlement of an ended lease',
    access: 'user',
    params: idParamsSchema,
    response: settlementSchema,
    handle: ({ context, caller, params }) => getSettlement(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/settlement/propose',
    operationId: 'proposeSettlement',
    summary: 'Propose or revise the deductions, as the owner',
    access: 'user',
    params: idParamsSchema,
    body: settlementProposalSchema,
    response: settlementSchema,
    handle: ({ context, caller, params, body }) =>
      proposeSettlement(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/settlement/accept',
    operationId: 'acceptSettlement',
    summary: 'Accept the proposal, as the tenant',
    access: 'user',
    params: idParamsSchema,
    body: settlementAcceptanceSchema,
    response: settlementSchema,
    handle: ({ context, caller, params, body }) =>
      acceptSettlement(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/settlement/dispute',
    operationId: 'disputeSettlement',
    summary: 'Dispute the proposal and open a ticket, as the tenant',
    access: 'user',
    params: idParamsSchema,
    body: settlementDisputeSchema,
    response: settlementSchema,
    handle: ({ context, caller, params, body }) =>
      disputeSettlement(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/settlement/return',
    operationId: 'recordDepositReturn',
    summary: 'Record the UTR of the returned balance, as the owner',
    access: 'user',
    params: idParamsSchema,
    body: depositReturnSchema,
    response: settlementSchema,
    handle: ({ context, caller, params, body }) =>
      recordDepositReturn(context, caller, params.id, body.utr),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/settlement/confirm',
    operationId: 'confirmDepositReturn',
    summary: 'Confirm that the balance arrived, as the tenant',
    access: 'user',
    params: idParamsSchema,
    response: settlementSchema,
    handle: ({ context, caller, params }) => confirmDepositReturn(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/settlements/:id/close',
    operationId: 'closeSettlement',
    summary: 'Close the settlement of the booking with this id',
    access: 'admin',
    params: idParamsSchema,
    body: settlementClosureSchema,
    response: settlementSchema,
    handle: ({ context, caller, params, body }) =>
      closeSettlement(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/settlements',
    operationId: 'listOpenSettlements',
    summary: 'List the open settlements, earliest due date first',
    access: 'admin',
    query: datePageQuerySchema,
    response: createPageSchema(settlementSummarySchema),
    handle: ({ context, query }) => listOpenSettlements(context, query),
  }),
];

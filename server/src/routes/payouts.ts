import { idParamsSchema } from '../schemas/common.js';
import { createPageSchema, instantPageQuerySchema } from '../schemas/paging.js';
import { maskedPayoutAccountSchema, payoutAccountInputSchema } from '../schemas/payoutAccounts.js';
import {
  newPayoutSchema,
  payableOwnerSchema,
  payoutCompletionSchema,
  payoutDetailSchema,
  payoutListQuerySchema,
  payoutReversalSchema,
  payoutSchema,
  payoutSummarySchema,
  statementQuerySchema,
} from '../schemas/payouts.js';
import { saveDeletedOwnerAccount } from '../services/payouts/deletedOwners.js';
import { savePayoutAccount } from '../services/payouts/payoutAccounts.js';
import {
  getPayout,
  getPayoutSummary,
  listAllPayouts,
  listOwnPayouts,
  listPayableOwners,
} from '../services/payouts/payoutQueries.js';
import { getStatementCsv } from '../services/payouts/statements.js';
import { completePayout, reversePayout, startPayout } from '../services/payouts/transfers.js';
import { defineRoute } from './framework/defineRoute.js';

export const payoutRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/payout-account',
    operationId: 'savePayoutAccount',
    summary: "Add or replace the caller's bank account and PAN",
    access: 'completeProfile',
    body: payoutAccountInputSchema,
    response: maskedPayoutAccountSchema,
    handle: ({ context, caller, body }) => savePayoutAccount(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/payouts',
    operationId: 'listOwnPayouts',
    summary: "List the caller's payouts, newest first",
    access: 'user',
    query: instantPageQuerySchema,
    response: createPageSchema(payoutSchema),
    handle: ({ context, caller, query }) => listOwnPayouts(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/payouts/summary',
    operationId: 'getPayoutSummary',
    summary: "Get the caller's balances and masked payout details",
    access: 'user',
    response: payoutSummarySchema,
    handle: ({ context, caller }) => getPayoutSummary(context, caller),
  }),
  defineRoute({
    method: 'get',
    path: '/payouts/statement',
    operationId: 'getStatementCsv',
    summary: "Download the caller's ledger for a financial year",
    access: 'user',
    query: statementQuerySchema,
    response: { contentType: 'text/csv' },
    handle: ({ context, caller, query }) => getStatementCsv(context, caller, query.year),
  }),
  defineRoute({
    method: 'get',
    path: '/payouts/:id',
    operationId: 'getPayout',
    summary: 'Get a payout, as its owner or as an admin',
    access: 'user',
    params: idParamsSchema,
    response: payoutDetailSchema,
    handle: ({ context, caller, params }) => getPayout(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/payable-owners',
    operationId: 'listPayableOwners',
    summary: 'List the owners with a payable balance, longest wait first',
    access: 'admin',
    query: instantPageQuerySchema,
    response: createPageSchema(payableOwnerSchema),
    handle: ({ context, caller, query }) => listPayableOwners(context, caller, query),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/payable-owners/:id/payout-account',
    operationId: 'saveDeletedOwnerAccount',
    summary: 'Add or replace the payout details of a deleted owner who is still owed money',
    access: 'admin',
    params: idParamsSchema,
    body: payoutAccountInputSchema,
    response: maskedPayoutAccountSchema,
    handle: ({ context, caller, params, body }) =>
      saveDeletedOwnerAccount(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/payouts',
    operationId: 'listAllPayouts',
    summary: "List every owner's payouts, newest first",
    access: 'admin',
    query: payoutListQuerySchema,
    response: createPageSchema(payoutSchema),
    handle: ({ context, query }) => listAllPayouts(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/payouts',
    operationId: 'startPayout',
    summary: 'Start a payout, which fixes its amount and account',
    access: 'admin',
    body: newPayoutSchema,
    status: 201,
    response: payoutDetailSchema,
    handle: ({ context, caller, body }) => startPayout(context, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/payouts/:id/complete',
    operationId: 'completePayout',
    summary: "Record the UTR of a payout's bank transfer",
    access: 'admin',
    params: idParamsSchema,
    body: payoutCompletionSchema,
    response: payoutDetailSchema,
    handle: ({ context, caller, params, body }) =>
      completePayout(context, caller, params.id, body.utr),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/payouts/:id/reverse',
    operationId: 'reversePayout',
    summary: 'Mark a payout as failed or cancelled, which makes its amount payable again',
    access: 'admin',
    params: idParamsSchema,
    body: payoutReversalSchema,
    response: payoutDetailSchema,
    handle: ({ context, caller, params, body }) => reversePayout(context, caller, params.id, body),
  }),
];

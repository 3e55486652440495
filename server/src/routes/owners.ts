import { idParamsSchema } from '../schemas/common.js';
import {
  incomingPaymentSchema,
  monthlyIncomeSchema,
  monthParamsSchema,
  receivedPaymentQuerySchema,
  unpaidPaymentQuerySchema,
} from '../schemas/ownerIncome.js';
import {
  ownedListingPageSchema,
  ownedListingQuerySchema,
  ownerOverviewSchema,
  propertyDashboardSchema,
} from '../schemas/owners.js';
import { createPageSchema, datePageQuerySchema } from '../schemas/paging.js';
import { listOwnedListings } from '../services/owners/ownedListings.js';
import { getOwnerOverview, getPropertyDashboard } from '../services/owners/ownerDashboards.js';
import {
  getMonthlyIncome,
  listOverdueIncome,
  listReceivedIncome,
  listUnpaidIncome,
} from '../services/owners/ownerIncome.js';
import { defineRoute } from './framework/defineRoute.js';

export const ownerRoutes = [
  defineRoute({
    method: 'get',
    path: '/owner/overview',
    operationId: 'getOwnerOverview',
    summary: "Get the caller's recent rent, agreements to sign and overdue payments",
    access: 'user',
    response: ownerOverviewSchema,
    handle: ({ context, caller }) => getOwnerOverview(context, caller),
  }),
  defineRoute({
    method: 'get',
    path: '/owner/properties',
    operationId: 'listOwnedListings',
    summary: "List the caller's listings, newest first, with the count of each status",
    access: 'user',
    query: ownedListingQuerySchema,
    response: ownedListingPageSchema,
    handle: ({ context, caller, query }) => listOwnedListings(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/owner/properties/:id',
    operationId: 'getPropertyDashboard',
    summary: "Get the figures of one of the caller's listings",
    access: 'user',
    params: idParamsSchema,
    response: propertyDashboardSchema,
    handle: ({ context, caller, params }) => getPropertyDashboard(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/owner/income/:month',
    operationId: 'getMonthlyIncome',
    summary: "Get one month's received and unpaid totals",
    access: 'user',
    params: monthParamsSchema,
    response: monthlyIncomeSchema,
    handle: ({ context, caller, params }) => getMonthlyIncome(context, caller, params.month),
  }),
  defineRoute({
    method: 'get',
    path: '/owner/payments/received',
    operationId: 'listReceivedIncome',
    summary: "List what the caller's tenants have paid, newest first",
    access: 'user',
    query: receivedPaymentQuerySchema,
    response: createPageSchema(incomingPaymentSchema),
    handle: ({ context, caller, query }) => listReceivedIncome(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/owner/payments/unpaid',
    operationId: 'listUnpaidIncome',
    summary: "List one month's unpaid dues of the caller's tenants, by due date",
    access: 'user',
    query: unpaidPaymentQuerySchema,
    response: createPageSchema(incomingPaymentSchema),
    handle: ({ context, caller, query }) => listUnpaidIncome(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/owner/payments/overdue',
    operationId: 'listOverdueIncome',
    summary: "List all overdue dues of the caller's tenants, oldest first",
    access: 'user',
    query: datePageQuerySchema,
    response: createPageSchema(incomingPaymentSchema),
    handle: ({ context, caller, query }) => listOverdueIncome(context, caller, query),
  }),
];

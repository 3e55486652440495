import { idParamsSchema } from '../schemas/common.js';
import { unreadCountSchema } from '../schemas/notifications.js';
import { createPageSchema, instantPageQuerySchema } from '../schemas/paging.js';
import {
  newTicketReplySchema,
  newTicketSchema,
  ticketQueueQuerySchema,
  ticketSchema,
  ticketSummarySchema,
} from '../schemas/tickets.js';
import { createTicket } from '../services/tickets/openTicket.js';
import { closeTicket, markTicketRead, replyToTicket } from '../services/tickets/ticketThread.js';
import {
  getTicket,
  getUnreadReplyCount,
  listTicketQueue,
  listTickets,
} from '../services/tickets/ticketViews.js';
import { defineRoute } from './framework/defineRoute.js';

export const ticketRoutes = [
  defineRoute({
    method: 'post',
    path: '/tickets',
    operationId: 'createTicket',
    summary: 'Open a support ticket',
    access: 'user',
    body: newTicketSchema,
    status: 201,
    response: ticketSchema,
    handle: ({ context, caller, body }) => createTicket(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/tickets',
    operationId: 'listTickets',
    summary: "List the user's tickets, latest activity first",
    access: 'user',
    query: instantPageQuerySchema,
    response: createPageSchema(ticketSummarySchema),
    handle: ({ context, caller, query }) => listTickets(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/tickets/unread-count',
    operationId: 'getUnreadReplyCount',
    summary: "Count support's replies that the user has not seen",
    access: 'user',
    response: unreadCountSchema,
    handle: ({ context, caller }) => getUnreadReplyCount(context, caller),
  }),
  defineRoute({
    method: 'get',
    path: '/tickets/:id',
    operationId: 'getTicket',
    summary: 'Get a ticket with its replies',
    access: 'user',
    params: idParamsSchema,
    response: ticketSchema,
    handle: ({ context, caller, params }) => getTicket(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/tickets/:id/replies',
    operationId: 'replyToTicket',
    summary: "Reply as the ticket's user or as support",
    access: 'user',
    params: idParamsSchema,
    body: newTicketReplySchema,
    status: 201,
    response: ticketSchema,
    handle: ({ context, caller, params, body }) => replyToTicket(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/tickets/:id/close',
    operationId: 'closeTicket',
    summary: 'Close a ticket',
    access: 'user',
    params: idParamsSchema,
    response: ticketSchema,
    handle: ({ context, caller, params }) => closeTicket(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/tickets/:id/read',
    operationId: 'markTicketRead',
    summary: "Mark a ticket's replies and notifications read",
    access: 'user',
    params: idParamsSchema,
    response: null,
    handle: ({ context, caller, params }) => markTicketRead(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/tickets',
    operationId: 'listTicketQueue',
    summary: "List every user's tickets that have one status",
    access: 'admin',
    query: ticketQueueQuerySchema,
    response: createPageSchema(ticketSummarySchema),
    handle: ({ context, query }) => listTicketQueue(context, query),
  }),
];

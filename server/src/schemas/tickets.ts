import { z } from 'zod';
import {
  MAX_SUBJECT_LENGTH,
  MAX_TICKET_MESSAGE_LENGTH,
  TICKET_SIDES,
  TICKET_STATUSES,
} from '../domain/tickets.js';
import { idSchema, instantSchema } from './common.js';
import { instantPageQuerySchema } from './paging.js';
import { createLineSchema, createParagraphSchema } from './text.js';

const statusSchema = z.enum(TICKET_STATUSES).meta({ id: 'TicketStatus' });
const sideSchema = z.enum(TICKET_SIDES).meta({ id: 'TicketSide' });
const messageSchema = createParagraphSchema(MAX_TICKET_MESSAGE_LENGTH).min(1, 'Write a message.');

export const newTicketSchema = z
  .object({
    id: idSchema.optional(),
    subject: createLineSchema(MAX_SUBJECT_LENGTH).min(1, 'Enter a subject.'),
    message: messageSchema,
    bookingId: idSchema.nullish(),
  })
  .meta({ id: 'NewTicket' });
export type NewTicket = z.infer<typeof newTicketSchema>;

export const newTicketReplySchema = z
  .object({ id: idSchema.optional(), message: messageSchema })
  .meta({ id: 'NewTicketReply' });
export type NewTicketReply = z.infer<typeof newTicketReplySchema>;

export const ticketQueueQuerySchema = instantPageQuerySchema.extend({
  status: z.enum(TICKET_STATUSES).default('open'),
});
export type TicketQueueQuery = z.infer<typeof ticketQueueQuerySchema>;

const summaryShape = {
  id: idSchema,
  userId: idSchema,
  bookingId: idSchema.nullable(),
  subject: z.string(),
  status: statusSchema,
  userName: z.string(),
  preview: z.string().describe("The start of the thread's last message"),
  unreadReplyCount: z.int().describe("Support's replies that the ticket's user has not seen"),
  createdAt: instantSchema,
  updatedAt: instantSchema,
};

export const ticketSummarySchema = z.object(summaryShape).meta({ id: 'TicketSummary' });
export type TicketSummary = z.infer<typeof ticketSummarySchema>;

const ticketReplySchema = z
  .object({ id: idSchema, side: sideSchema, message: z.string(), createdAt: instantSchema })
  .meta({ id: 'TicketReply' });

export const ticketSchema = z
  .object({
    ...summaryShape,
    message: z.string(),
    openedBy: sideSchema,
    viewerSide: sideSchema,
    userPhone: z.string().nullable(),
    homeTitle: z.string().nullable(),
    replies: z.array(ticketReplySchema),
    canReply: z.boolean(),
    canClose: z.boolean(),
  })
  .meta({ id: 'Ticket' });
export type Ticket = z.infer<typeof ticketSchema>;

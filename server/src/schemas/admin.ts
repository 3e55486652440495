import { z } from 'zod';
import { citySchema } from './cities.js';
import { idSchema, instantSchema } from './common.js';
import { visitQueueSummarySchema } from './visits.js';

export const cityFilterSchema = z.object({
  cityId: idSchema.optional().describe('Without it, every city is included'),
});
export type CityFilter = z.infer<typeof cityFilterSchema>;

export const adminSummarySchema = z
  .object({
    ...visitQueueSummarySchema.shape,
    pendingListingCount: z.int(),
    openTicketCount: z.int().describe('In every city'),
    activeCollectionCount: z.int(),
    failedRefundCount: z.int(),
    openSettlementCount: z.int(),
    payableOwnerCount: z.int(),
    startedPayoutCount: z.int(),
    guideCount: z.int(),
    dailySlotCounts: z
      .array(z.int())
      .describe('The distinct numbers of slots on a weekday that has any, in ascending order'),
    activeCityCount: z.int(),
    cityWithoutSlots: citySchema.nullable().describe('The first active city with no slot template'),
    cityWithoutGuides: citySchema.nullable().describe('The first active city with no guide'),
  })
  .meta({ id: 'AdminSummary' });
export type AdminSummary = z.infer<typeof adminSummarySchema>;

export const adminActionSchema = z
  .object({
    id: idSchema,
    kind: z.string(),
    title: z.string(),
    detail: z.string().nullable(),
    targetId: idSchema,
    adminName: z.string().nullable().describe('Null for an action of a server command'),
    subjectName: z.string().nullable().describe('The user whom the action concerns'),
    createdAt: instantSchema,
  })
  .meta({ id: 'AdminAction' });
export type AdminAction = z.infer<typeof adminActionSchema>;

import { z } from 'zod';
import { ROLES } from '../domain/users.js';
import { VISIT_OUTCOMES, VISIT_STATUSES, VISIT_VIEWS } from '../domain/visits.js';
import { businessDateSchema, idSchema, instantSchema, paiseSchema } from './common.js';
import { createPageSchema, instantPageQuerySchema } from './paging.js';
import { imageSetSchema } from './photos.js';
import { createLineSchema } from './text.js';

const MAX_MEETING_POINT_LENGTH = 120;

const visitPropertySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    locality: z.string().nullable(),
    rentPaise: paiseSchema.nullable(),
    cover: imageSetSchema.nullable(),
    isAvailable: z.boolean(),
  })
  .meta({ id: 'VisitProperty' });
export type VisitProperty = z.infer<typeof visitPropertySchema>;

export const visitSchema = z
  .object({
    id: idSchema,
    status: z.enum(VISIT_STATUSES).meta({ id: 'VisitStatus' }),
    role: z.enum(ROLES).describe("The viewer's role in this visit"),
    propertyId: idSchema,
    tenantId: idSchema,
    guideId: idSchema.nullable(),
    slotId: idSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    property: visitPropertySchema,
    tenantName: z.string().describe('The first name only for the owner'),
    guide: z
      .object({ id: idSchema, firstName: z.string(), phone: z.string().nullable() })
      .nullable(),
    location: z
      .object({ address: z.string(), lat: z.number(), lng: z.number() })
      .nullable()
      .describe('For the owner, admins, and the guide while the visit is scheduled'),
    meetingPoint: z.string().nullable(),
    cancelReason: z.string().nullable(),
    isActive: z.boolean().describe('Requested or scheduled, and the slot has not ended'),
    isGuideOverdue: z.boolean().describe('Starts within 1 hour and has no guide'),
    canChange: z.boolean().describe('The viewer can cancel or reschedule'),
    canBookProperty: z.boolean(),
    canVisitAgain: z.boolean(),
    canAssignGuide: z.boolean(),
    canSetMeetingPoint: z.boolean(),
    canMarkOutcome: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Visit' });
export type Visit = z.infer<typeof visitSchema>;

export const visitPageSchema = createPageSchema(visitSchema)
  .extend({ totalCount: z.int() })
  .meta({ id: 'VisitPage' });
export type VisitPage = z.infer<typeof visitPageSchema>;

const visitViewSchema = z.enum(VISIT_VIEWS);

export const visitListQuerySchema = instantPageQuerySchema.extend({
  role: z.enum(ROLES).exclude(['admin']).default('tenant'),
  view: visitViewSchema.default('upcoming'),
  propertyId: idSchema.optional(),
});
export type VisitListQuery = z.infer<typeof visitListQuerySchema>;

export const visitQueueQuerySchema = instantPageQuerySchema.extend({
  view: visitViewSchema.extract(['unassigned', 'assigned']).default('unassigned'),
  cityId: idSchema.optional(),
});
export type VisitQueueQuery = z.infer<typeof visitQueueQuerySchema>;

export const visitQueueSummarySchema = z.object({
  unassignedVisitCount: z.int(),
  urgentVisit: z
    .object({ id: idSchema, startsAt: instantSchema })
    .nullable()
    .describe('The earliest visit that starts within 1 hour and has no guide'),
});
export type VisitQueueSummary = z.infer<typeof visitQueueSummarySchema>;

const slotSchema = z
  .object({
    id: idSchema,
    cityId: idSchema,
    date: businessDateSchema,
    startTime: z.string().describe('HH:mm in India time'),
    startsAt: instantSchema,
    capacity: z.int(),
    booked: z.int(),
  })
  .meta({ id: 'Slot' });
const slotDaySchema = z
  .object({ date: businessDateSchema, slots: z.array(slotSchema) })
  .meta({ id: 'SlotDay' });

export const visitAvailabilitySchema = z
  .object({
    property: visitPropertySchema,
    activeVisit: visitSchema.nullable().describe("The caller's active visit to this home"),
    refusal: z
      .object({ code: z.string(), message: z.string() })
      .nullable()
      .describe('The error that a new visit would get, whatever its slot'),
    days: z.array(slotDaySchema),
  })
  .meta({ id: 'VisitAvailability' });
export type VisitAvailability = z.infer<typeof visitAvailabilitySchema>;

export const newVisitSchema = z
  .object({ id: idSchema.optional(), propertyId: idSchema, slotId: idSchema })
  .meta({ id: 'NewVisit' });
export type NewVisit = z.infer<typeof newVisitSchema>;

export const rescheduleRequestSchema = z.object({ slotId: idSchema });

export const guideAssignmentSchema = z.object({ guideId: idSchema });

export const meetingPointRequestSchema = z.object({
  meetingPoint: createLineSchema(MAX_MEETING_POINT_LENGTH).describe('Empty text removes it'),
});

export const outcomeRequestSchema = z.object({
  outcome: z.enum(VISIT_OUTCOMES).meta({ id: 'VisitOutcome' }),
});

export const guideCandidateSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    cityName: z.string().nullable(),
    isFree: z.boolean().describe('Has no visit at this time'),
    isLocal: z.boolean().describe("Is in the visit's city, or has no city"),
    upcomingVisitCount: z.int(),
  })
  .meta({ id: 'GuideCandidate' });
export type GuideCandidate = z.infer<typeof guideCandidateSchema>;

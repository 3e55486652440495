import { z } from 'zod';
import {
  BOOKING_STAGES,
  TIMELINE_STEP_KINDS,
  TIMELINE_STEP_STATES,
} from '../domain/bookingTimeline.js';
import {
  BOOKING_PARTIES,
  BOOKING_ROLES,
  BOOKING_STATUSES,
  LEASE_MONTHS,
  MAX_CANCEL_REASON_LENGTH,
} from '../domain/bookings.js';
import { SETTLEMENT_STATUSES } from '../domain/depositSettlements.js';
import { userSearchTextSchema } from './adminUsers.js';
import { businessDateSchema, idSchema, instantSchema, paiseSchema } from './common.js';
import { instantPageQuerySchema } from './paging.js';
import { paymentSchema, refundSchema } from './payments.js';
import { imageSetSchema } from './photos.js';
import { createQueryListSchema } from './query.js';
import { createLineSchema } from './text.js';

export const bookingStatusSchema = z.enum(BOOKING_STATUSES).meta({ id: 'BookingStatus' });
export const bookingPartySchema = z.enum(BOOKING_PARTIES).meta({ id: 'BookingParty' });
export const bookingRoleSchema = z.enum(BOOKING_ROLES).meta({ id: 'BookingRole' });
export const clauseSchema = z
  .object({ title: z.string(), text: z.string() })
  .meta({ id: 'Clause' });

export const leaseMonthsSchema = z
  .literal(LEASE_MONTHS, 'Choose a lease of 6, 11 or 23 months.')
  .meta({ id: 'LeaseMonths' });

export const breakdownSchema = z
  .object({
    rentPaise: paiseSchema,
    depositPaise: paiseSchema,
    tokenPaise: paiseSchema,
    depositDuePaise: paiseSchema.describe('The deposit less the token'),
    firstRentDuePaise: paiseSchema.describe('The first rent less any token above the deposit'),
    totalPaise: paiseSchema.describe('The total before move-in, the token included'),
  })
  .meta({ id: 'Breakdown' });

export const newBookingSchema = z
  .object({
    id: idSchema.optional(),
    propertyId: idSchema,
    propertyVersion: z.int32(),
    leaseMonths: leaseMonthsSchema,
    moveIn: businessDateSchema,
  })
  .meta({ id: 'NewBooking' });
export type NewBooking = z.infer<typeof newBookingSchema>;

export const bookingCancellationSchema = z.object({
  reason: createLineSchema(MAX_CANCEL_REASON_LENGTH).optional(),
});

export const bookingListQuerySchema = instantPageQuerySchema.extend({
  role: bookingPartySchema.default('tenant'),
  propertyId: idSchema.optional(),
  status: createQueryListSchema(bookingStatusSchema).optional(),
});
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;

export const bookingSearchQuerySchema = instantPageQuerySchema.extend({ q: userSearchTextSchema });
export type BookingSearchQuery = z.infer<typeof bookingSearchQuerySchema>;

export const bookingSummarySchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    tenantId: idSchema,
    title: z.string(),
    locality: z.string(),
    cover: imageSetSchema.nullable(),
    status: bookingStatusSchema,
    stage: z.enum(BOOKING_STAGES).meta({ id: 'BookingStage' }),
    role: bookingRoleSchema,
    tenantName: z.string(),
    ownerName: z.string().describe('For the tenant, only the first name until the token is paid'),
    leaseMonths: leaseMonthsSchema,
    moveIn: businessDateSchema,
    endDate: businessDateSchema,
    rentPaise: paiseSchema,
    depositPaise: paiseSchema,
    tokenPaise: paiseSchema,
    paidPaise: paiseSchema.describe('Paid and not refunded'),
    outstandingPaise: paiseSchema.describe(
      'Before activation, the rest of the move-in total. Afterwards, all unpaid rent'
    ),
    overduePaise: paiseSchema,
    paidRentCount: z.int(),
    nextDue: paymentSchema
      .pick({
        id: true,
        type: true,
        label: true,
        installmentNumber: true,
        amountPaise: true,
        dueDate: true,
        status: true,
      })
      .nullable(),
    expiresAt: instantSchema.nullable().describe('The deadline of the current step'),
    createdAt: instantSchema,
    agreementId: idSchema.nullable(),
    tenantSignedAt: instantSchema.nullable(),
    canSign: z.boolean(),
  })
  .meta({ id: 'BookingSummary' });
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

const timelineStepSchema = z
  .object({
    kind: z.enum(TIMELINE_STEP_KINDS),
    state: z.enum(TIMELINE_STEP_STATES),
    completedAt: instantSchema.nullable(),
    amountPaise: paiseSchema.nullable(),
    dueDate: businessDateSchema.nullable(),
  })
  .meta({ id: 'TimelineStep' });

export const settlementProgressSchema = z
  .object({
    status: z.enum(SETTLEMENT_STATUSES).meta({ id: 'SettlementStatus' }),
    turn: bookingPartySchema.nullable().describe('Whose step is pending. Null once finished'),
    dueDate: businessDateSchema,
    isOverdue: z.boolean(),
  })
  .meta({ id: 'SettlementProgress' });

export const bookingSchema = z
  .object({
    ...bookingSummarySchema.shape,
    address: z.string().nullable(),
    tenantPhone: z.string().nullable(),
    ownerPhone: z.string().nullable(),
    breakdown: breakdownSchema,
    maintenancePaise: paiseSchema,
    timeline: z.array(timelineStepSchema),
    payments: z.array(paymentSchema),
    refunds: z.array(refundSchema),
    cancellation: z
      .object({
        cause: z.string(),
        message: z.string(),
        reason: z.string().nullable(),
        cancelledAt: instantSchema,
      })
      .nullable(),
    canPay: z.boolean().describe('True if the caller can pay nextDue now'),
    canCancel: z.boolean(),
    notice: z.object({ givenBy: bookingPartySchema, givenAt: instantSchema }).nullable(),
    canGiveNotice: z.boolean(),
    settlement: settlementProgressSchema.nullable(),
  })
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof bookingSchema>;

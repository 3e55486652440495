import { z } from 'zod';
import { breakdownSchema, clauseSchema, leaseMonthsSchema } from './bookings.js';
import { businessDateSchema, idSchema, paiseSchema } from './common.js';
import { imageSetSchema } from './photos.js';
import { createQueryNumberSchema } from './query.js';

const DEFAULT_LEASE_MONTHS = 11;

export const bookingPreviewQuerySchema = z.object({
  leaseMonths: createQueryNumberSchema(leaseMonthsSchema).default(DEFAULT_LEASE_MONTHS),
  moveIn: businessDateSchema
    .optional()
    .describe('The earliest date applies if this is absent or out of range'),
});
export type BookingPreviewQuery = z.infer<typeof bookingPreviewQuerySchema>;

export const bookingPreviewSchema = z
  .object({
    propertyId: idSchema,
    propertyVersion: z.int(),
    title: z.string(),
    locality: z.string(),
    cover: imageSetSchema.nullable(),
    leaseMonths: leaseMonthsSchema,
    leaseMonthOptions: z.array(leaseMonthsSchema),
    moveIn: businessDateSchema,
    moveInRange: z.object({ earliest: businessDateSchema, latest: businessDateSchema }),
    endDate: businessDateSchema,
    breakdown: breakdownSchema,
    maintenancePaise: paiseSchema,
    tokenWindowMinutes: z.int(),
    clauses: z.array(clauseSchema),
    refundPolicy: z.array(z.string()),
    legalNotice: z.string(),
    isRegistrationCompulsory: z.boolean(),
    tdsNotice: z.string().nullable().describe('Set if the rent gives the tenant TDS duties'),
    pendingBookingId: idSchema
      .nullable()
      .describe("The caller's pending_token booking, of any home"),
  })
  .meta({ id: 'BookingPreview' });
export type BookingPreview = z.infer<typeof bookingPreviewSchema>;

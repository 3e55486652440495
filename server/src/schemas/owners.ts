import { z } from 'zod';
import { idSchema, instantSchema, paiseSchema } from './common.js';
import { listingActionsSchema } from './listingEdits.js';
import { listingEntrySchema } from './listingEntries.js';
import { propertyStatusSchema } from './listings.js';
import { incomingPaymentSchema, monthlyIncomeSchema } from './ownerIncome.js';
import { createPageSchema, instantPageQuerySchema } from './paging.js';
import { imageSetSchema } from './photos.js';

export const ownedListingQuerySchema = instantPageQuerySchema.extend({
  status: propertyStatusSchema.optional(),
});
export type OwnedListingQuery = z.infer<typeof ownedListingQuerySchema>;

const listingCountsSchema = z
  .object({
    draft: z.int(),
    pending: z.int(),
    verified: z.int(),
    rejected: z.int(),
    rented: z.int(),
    archived: z.int(),
  })
  .meta({ id: 'ListingCounts' });
export type ListingCounts = z.infer<typeof listingCountsSchema>;

const ownedListingSchema = z
  .object({
    ...listingEntrySchema.shape,
    ...listingActionsSchema.shape,
    rejectReason: z.string().nullable(),
    nextStep: z.int().describe('The wizard step from which a draft continues'),
  })
  .meta({ id: 'OwnedListing' });
export type OwnedListing = z.infer<typeof ownedListingSchema>;

export const ownedListingPageSchema = createPageSchema(ownedListingSchema)
  .extend({ listingCounts: listingCountsSchema })
  .meta({ id: 'OwnedListingPage' });
export type OwnedListingPage = z.infer<typeof ownedListingPageSchema>;

const agreementToSignSchema = z
  .object({
    agreementId: idSchema,
    tenantFirstName: z.string(),
    tenantSignedAt: instantSchema.nullable(),
    homeTitle: z.string(),
    cover: imageSetSchema.nullable(),
    leaseMonths: z.int(),
  })
  .meta({ id: 'AgreementToSign' });
export type AgreementToSign = z.infer<typeof agreementToSignSchema>;

export const ownerOverviewSchema = z
  .object({
    firstName: z.string(),
    listingCounts: listingCountsSchema,
    months: z.array(monthlyIncomeSchema).describe('Oldest first, up to the current month'),
    agreementsToSign: z.array(agreementToSignSchema).describe('Nearest deadline first'),
    overdue: z.object({
      paymentCount: z.int(),
      totalPaise: paiseSchema,
      oldestPayments: z.array(incomingPaymentSchema),
    }),
  })
  .meta({ id: 'OwnerOverview' });
export type OwnerOverview = z.infer<typeof ownerOverviewSchema>;

export const propertyDashboardSchema = z
  .object({
    listing: ownedListingSchema,
    rentReceivedPaise: paiseSchema,
    visitCount: z.int(),
    bookingCount: z.int(),
    agreementToSign: agreementToSignSchema.nullable(),
  })
  .meta({ id: 'PropertyDashboard' });
export type PropertyDashboard = z.infer<typeof propertyDashboardSchema>;

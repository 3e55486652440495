import { z } from 'zod';
import { cityFilterSchema } from './admin.js';
import { idSchema, instantSchema } from './common.js';
import { listingEntrySchema } from './listingEntries.js';
import { listingSchema } from './listings.js';
import { createPageSchema, instantPageQuerySchema } from './paging.js';
import { createLineSchema } from './text.js';

const MAX_REASON_LENGTH = 500;

export const verificationQueueQuerySchema = instantPageQuerySchema.extend(cityFilterSchema.shape);
export type VerificationQueueQuery = z.infer<typeof verificationQueueQuerySchema>;

const queuedListingSchema = z
  .object({ ...listingEntrySchema.shape, submittedAt: instantSchema, isOwnListing: z.boolean() })
  .meta({ id: 'QueuedListing' });

export const verificationQueueSchema = createPageSchema(queuedListingSchema)
  .extend({ totalCount: z.int() })
  .meta({ id: 'VerificationQueue' });
export type VerificationQueue = z.infer<typeof verificationQueueSchema>;

/** Photos are kept by id alone, so a snapshot keeps no removed file in storage. */
export const approvedContentSchema = listingSchema
  .pick({
    type: true,
    bhk: true,
    title: true,
    description: true,
    areaSqft: true,
    bathroomCount: true,
    floor: true,
    pgOccupants: true,
    pgBedsPerRoom: true,
    cityName: true,
    address: true,
    locality: true,
    lat: true,
    lng: true,
    rentPaise: true,
    depositPaise: true,
    tokenPaise: true,
    maintenancePaise: true,
    furnishing: true,
    amenities: true,
    houseRules: true,
    availableFrom: true,
  })
  .extend({ photos: z.array(z.object({ id: idSchema })) })
  .meta({ id: 'ApprovedContent' });

export const listingReviewSchema = z
  .object({
    listing: listingSchema,
    ownerName: z.string(),
    rejectReason: z.string().nullable(),
    lastApproval: z
      .object({ approvedAt: instantSchema, content: approvedContentSchema })
      .nullable(),
    queue: z
      .object({ position: z.int(), length: z.int() })
      .nullable()
      .describe('Null unless the listing is pending'),
    canDecide: z.boolean(),
    canUnpublish: z.boolean(),
  })
  .meta({ id: 'ListingReview' });
export type ListingReview = z.infer<typeof listingReviewSchema>;

export const approvalRequestSchema = z.object({
  version: z.int32().positive().describe('The version that the admin reviewed'),
});
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export const rejectionRequestSchema = approvalRequestSchema
  .extend({ reason: createLineSchema(MAX_REASON_LENGTH).min(1, 'Tell the owner what to fix.') })
  .meta({ id: 'RejectionRequest' });
export type RejectionRequest = z.infer<typeof rejectionRequestSchema>;

export const reviewOutcomeSchema = z
  .object({
    nextPropertyId: idSchema
      .nullable()
      .describe('The oldest listing that the caller can still verify'),
  })
  .meta({ id: 'ReviewOutcome' });
export type ReviewOutcome = z.infer<typeof reviewOutcomeSchema>;

import { z } from 'zod';
import { REVERIFIED_PARTS } from '../domain/listingFields.js';
import { LISTING_LIMITS } from '../domain/listingLimits.js';
import { LISTING_STEPS } from '../domain/listingSteps.js';
import { MAX_PHOTO_COUNT } from '../domain/listings.js';
import { idSchema, instantSchema } from './common.js';
import { listingFieldsInputSchema, listingFieldsSchema } from './listingFields.js';
import { propertyStatusSchema } from './listings.js';
import { photoSchema } from './photos.js';

const versionSchema = z.int32('Send the version of the listing that you edited.').positive();

export const listingLimitsSchema = z
  .object(
    Object.fromEntries(
      Object.entries(LISTING_LIMITS).map(([name, limit]) => [name, z.literal(limit)])
    )
  )
  .meta({ id: 'ListingLimits' });

export const newListingSchema = z
  .object({
    id: idSchema.optional(),
    ...listingFieldsInputSchema.partial().shape,
    ...listingFieldsInputSchema.pick({ type: true, bhk: true, title: true }).shape,
  })
  .meta({ id: 'NewListing' });
export type NewListing = z.infer<typeof newListingSchema>;

export const listingChangesSchema = z
  .object({ version: versionSchema, ...listingFieldsInputSchema.partial().shape })
  .meta({ id: 'ListingChanges' });
export type ListingChanges = z.infer<typeof listingChangesSchema>;

export const listingSubmissionSchema = z.object({ version: versionSchema.optional() });

export const photoOrderSchema = z.object({
  photoIds: z
    .array(idSchema)
    .max(MAX_PHOTO_COUNT, `Maximum ${MAX_PHOTO_COUNT} photos`)
    .refine((ids) => new Set(ids).size === ids.length, 'List each photo once.'),
});

export const listingActionsSchema = z.object({
  canEdit: z.boolean(),
  canSubmit: z.boolean(),
  canArchive: z.boolean(),
  canRelist: z.boolean(),
  canDiscard: z.boolean(),
});

export const editableListingSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    createdAt: instantSchema,
    version: z.int(),
    status: propertyStatusSchema,
    rejectReason: z.string().nullable(),
    ...listingFieldsSchema.shape,
    photos: z.array(photoSchema),
    nextStep: z.literal(LISTING_STEPS).meta({ id: 'ListingStep' }),
    reverifiedParts: z
      .array(z.enum(REVERIFIED_PARTS).meta({ id: 'ReverifiedPart' }))
      .describe('An edit of one of these hides the listing until it is verified again'),
    ...listingActionsSchema.shape,
  })
  .meta({ id: 'EditableListing' });
export type EditableListing = z.infer<typeof editableListingSchema>;

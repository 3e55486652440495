import { z } from 'zod';
import { idSchema, paiseSchema } from './common.js';
import { propertyStatusSchema } from './listings.js';
import { imageSetSchema } from './photos.js';

/** A row of an owner's or an admin's list. Unlike a summary, it also fits an unfinished draft. */
export const listingEntrySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    locality: z.string().nullable(),
    rentPaise: paiseSchema.nullable(),
    status: propertyStatusSchema,
    cover: imageSetSchema.nullable(),
  })
  .meta({ id: 'ListingEntry' });
export type ListingEntry = z.infer<typeof listingEntrySchema>;

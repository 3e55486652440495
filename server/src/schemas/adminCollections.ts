import { z } from 'zod';
import { MAX_COLLECTION_SIZE, MAX_COLLECTIONS_PER_CITY } from '../domain/collections.js';
import { idSchema } from './common.js';
import { listingEntrySchema } from './listingEntries.js';
import { createLineSchema } from './text.js';

const MAX_TITLE_LENGTH = 60;

export const managedCollectionQuerySchema = z.object({ cityId: idSchema });

export const collectionInputSchema = z
  .object({
    title: createLineSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title.'),
    propertyIds: z
      .array(idSchema)
      .max(MAX_COLLECTION_SIZE, `Choose at most ${MAX_COLLECTION_SIZE} homes.`)
      .overwrite((ids) => [...new Set(ids)])
      .describe('In display order'),
    active: z.boolean(),
  })
  .meta({ id: 'CollectionInput' });
export type CollectionInput = z.infer<typeof collectionInputSchema>;

export const newCollectionSchema = collectionInputSchema.extend({
  id: idSchema.optional(),
  cityId: idSchema,
});
export type NewCollection = z.infer<typeof newCollectionSchema>;

export const collectionOrderSchema = z.object({
  collectionIds: z.array(idSchema).max(MAX_COLLECTIONS_PER_CITY),
});

export const managedCollectionSchema = z
  .object({
    id: idSchema,
    cityId: idSchema,
    title: z.string(),
    active: z.boolean(),
    position: z.int(),
    propertyIds: z.array(idSchema),
    homes: z.array(listingEntrySchema).describe('In display order, unavailable homes included'),
  })
  .meta({ id: 'ManagedCollection' });
export type ManagedCollection = z.infer<typeof managedCollectionSchema>;

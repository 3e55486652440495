import { z } from 'zod';
import { idSchema } from './common.js';
import { listingSummarySchema } from './listings.js';
import { createCursorSchema, createPageSchema, limitSchema } from './paging.js';
import { imageSetSchema } from './photos.js';

export const collectionSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    homeCount: z.int().describe('The number of its homes that are available'),
    cover: imageSetSchema,
  })
  .meta({ id: 'Collection' });
export type Collection = z.infer<typeof collectionSchema>;

export const collectionHomesPageSchema = createPageSchema(listingSummarySchema)
  .extend({ collection: collectionSchema })
  .meta({ id: 'CollectionHomesPage' });
export type CollectionHomesPage = z.infer<typeof collectionHomesPageSchema>;

export const positionPageQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema(z.int32()).optional(),
});

export const collectionsQuerySchema = positionPageQuerySchema.extend({ cityId: idSchema });
export type CollectionsQuery = z.infer<typeof collectionsQuerySchema>;

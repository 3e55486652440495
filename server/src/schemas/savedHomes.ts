import { z } from 'zod';
import { MAX_COMPARED_HOME_COUNT } from '../domain/savedHomes.js';
import { idSchema, paiseSchema } from './common.js';
import { listingSchema, listingSummarySchema } from './listings.js';
import { createQueryListSchema } from './query.js';

export const savedHomeSchema = z
  .object({
    id: idSchema.describe('The id of the property'),
    title: z.string(),
    locality: z.string(),
    listing: listingSummarySchema.nullable().describe('Null while the listing is not public'),
  })
  .meta({ id: 'SavedHome' });
export type SavedHome = z.infer<typeof savedHomeSchema>;

export const comparisonQuerySchema = z.object({
  propertyIds: createQueryListSchema(
    idSchema,
    MAX_COMPARED_HOME_COUNT,
    `Compare up to ${MAX_COMPARED_HOME_COUNT} homes at a time.`
  ),
});

export const comparedHomeSchema = z
  .object({
    ...listingSummarySchema.shape,
    ...listingSchema.pick({ areaSqft: true, bathroomCount: true, floor: true, amenities: true })
      .shape,
    moveInTotalPaise: paiseSchema.describe('Deposit plus first rent. It includes the token'),
  })
  .meta({ id: 'ComparedHome' });
export type ComparedHome = z.infer<typeof comparedHomeSchema>;

import { z } from 'zod';
import { idSchema } from './common.js';

export const citySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    formerNames: z.array(z.string()),
    state: z.string(),
    lat: z.number(),
    lng: z.number(),
    radiusKm: z.int(),
    active: z.boolean(),
  })
  .meta({ id: 'City' });
export type City = z.infer<typeof citySchema>;

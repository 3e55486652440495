import { z } from 'zod';
import {
  INDIA_BOUNDS,
  INDIAN_STATES,
  MAX_CITY_NAME_LENGTH,
  MAX_CITY_RADIUS_KM,
  MAX_FORMER_NAME_COUNT,
} from '../domain/cities.js';
import { citySchema } from './cities.js';
import { idSchema } from './common.js';
import { createPageSchema } from './paging.js';
import { createLineSchema } from './text.js';

const { south, north, west, east } = INDIA_BOUNDS;

export const cityInputSchema = z
  .object({
    name: createLineSchema(MAX_CITY_NAME_LENGTH).min(1, "Enter the city's name."),
    formerNames: z
      .array(createLineSchema(MAX_CITY_NAME_LENGTH).min(1, 'Remove the empty name.'))
      .max(MAX_FORMER_NAME_COUNT, `Enter at most ${MAX_FORMER_NAME_COUNT} names.`),
    state: createLineSchema(MAX_CITY_NAME_LENGTH).refine(
      (state) => INDIAN_STATES.includes(state),
      'Choose a state.'
    ),
    lat: z.number(`Enter a latitude in India, from ${south} to ${north}.`).min(south).max(north),
    lng: z.number(`Enter a longitude in India, from ${west} to ${east}.`).min(west).max(east),
    radiusKm: z
      .int(`Enter whole kilometres, from 1 to ${MAX_CITY_RADIUS_KM}.`)
      .min(1)
      .max(MAX_CITY_RADIUS_KM),
    active: z.boolean(),
  })
  .meta({ id: 'CityInput' });
export type CityInput = z.infer<typeof cityInputSchema>;

export const newCitySchema = cityInputSchema.extend({ id: idSchema.optional() });
export type NewCity = z.infer<typeof newCitySchema>;

export const managedCitiesSchema = createPageSchema(citySchema)
  .extend({ states: z.array(z.string()).describe("The values that a city's state can take") })
  .meta({ id: 'ManagedCities' });
export type ManagedCities = z.infer<typeof managedCitiesSchema>;

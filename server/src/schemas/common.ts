import { z } from 'zod';

/** Lowercased, so that an id from a request compares equal to the same id from the database. */
export const idSchema = z.uuid('This is not a valid id.').toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const clientIdSchema = z.object({ id: idSchema.optional() });

export const businessDateSchema = z.iso
  .date('Enter a date as YYYY-MM-DD.')
  .refine((date) => date >= '2000' && date < '2100', 'Enter a year from 2000 to 2099.');

/** A Date in a service's result, and an ISO 8601 string in the response. */
export const instantSchema = z.date().meta({ format: 'date-time' });

export const paiseSchema = z.int().nonnegative();

export const geoPointSchema = z
  .object({ lat: z.number(), lng: z.number() })
  .meta({ id: 'GeoPoint' });

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

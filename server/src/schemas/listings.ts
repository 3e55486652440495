import { z } from 'zod';
import {
  AMENITIES,
  FURNISHINGS,
  PG_OCCUPANTS,
  PROPERTY_STATUSES,
  PROPERTY_TYPES,
} from '../domain/listings.js';
import { businessDateSchema, idSchema, paiseSchema } from './common.js';
import { imageSetSchema, photoSchema } from './photos.js';

export const propertyTypeSchema = z.enum(PROPERTY_TYPES).meta({ id: 'PropertyType' });
export const propertyStatusSchema = z.enum(PROPERTY_STATUSES).meta({ id: 'PropertyStatus' });
export const furnishingSchema = z.enum(FURNISHINGS).meta({ id: 'Furnishing' });
export const amenitySchema = z.enum(AMENITIES).meta({ id: 'Amenity' });
export const pgOccupantsSchema = z.enum(PG_OCCUPANTS).meta({ id: 'PgOccupants' });

/** What a card shows. It is the same for every viewer, so `lat` and `lng` are approximate. */
export const listingSummarySchema = z
  .object({
    id: idSchema,
    cityId: idSchema,
    type: propertyTypeSchema,
    bhk: z.int(),
    title: z.string(),
    locality: z.string(),
    lat: z.number(),
    lng: z.number(),
    rentPaise: paiseSchema,
    depositPaise: paiseSchema,
    tokenPaise: paiseSchema,
    maintenancePaise: paiseSchema,
    furnishing: furnishingSchema,
    pgOccupants: pgOccupantsSchema.nullable(),
    pgBedsPerRoom: z.int().nullable(),
    availableFrom: businessDateSchema,
    status: propertyStatusSchema,
    cover: imageSetSchema,
  })
  .meta({ id: 'ListingSummary' });
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export const listingSchema = z
  .object({
    ...listingSummarySchema.shape,
    version: z.int(),
    cityName: z.string(),
    description: z.string(),
    areaSqft: z.int().nullable(),
    bathroomCount: z.int().nullable(),
    floor: z.int().nullable(),
    amenities: z.array(amenitySchema),
    houseRules: z.array(z.string()),
    photos: z.array(photoSchema),
    ownerFirstName: z.string(),
    ownerPhone: z.string().nullable(),
    address: z.string().nullable(),
    isLocationExact: z.boolean().describe('False when lat and lng are the approximate point'),
    isOwnListing: z.boolean(),
    bookingId: idSchema.nullable().describe("The viewer's non-terminal booking of this home"),
    canBook: z.boolean(),
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listingSchema>;

import { z } from 'zod';
import { LISTING_LIMITS as LIMITS } from '../domain/listingLimits.js';
import { AMENITIES, MAX_BHK } from '../domain/listings.js';
import { formatRupees, PAISE_PER_RUPEE } from '../domain/money.js';
import { containsPhoneNumber } from '../domain/phoneDetection.js';
import { businessDateSchema, idSchema } from './common.js';
import {
  amenitySchema,
  furnishingSchema,
  pgOccupantsSchema,
  propertyTypeSchema,
} from './listings.js';
import { createLineSchema, createParagraphSchema } from './text.js';

function createRequiredLineSchema(minLength: number, maxLength: number): z.ZodString {
  return createLineSchema(maxLength).min(minLength, `Use at least ${minLength} characters.`);
}

function forbidPhoneNumbers(schema: z.ZodString): z.ZodString {
  return schema.refine((text) => !containsPhoneNumber(text), {
    error: 'Remove the phone number. Tenants get it once they book.',
    // Text over its length limit is not scanned.
    when: ({ issues }) => issues.length === 0,
  });
}

function createIntegerSchema(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

function createAmountSchema(subject: string, minPaise: number, maxPaise: number): z.ZodInt {
  return z
    .int('Enter an amount.')
    .min(minPaise, `${subject} must be at least ${formatRupees(minPaise)}.`)
    .max(maxPaise, `${subject} can be at most ${formatRupees(maxPaise)}.`)
    .multipleOf(PAISE_PER_RUPEE, 'Use whole rupees.');
}

function createCoordinateSchema(maxDegrees: number): z.ZodNumber {
  const message = 'This pin is not on the map.';
  return z.number(message).min(-maxDegrees, message).max(maxDegrees, message);
}

const houseRuleSchema = forbidPhoneNumbers(
  createLineSchema(LIMITS.maxHouseRuleLength).min(1, 'Enter the rule, or remove it.')
);

/** The rules of each field alone. domain/listingValidation.ts has the rules between fields. */
export const listingFieldsInputSchema = z.object({
  type: propertyTypeSchema,
  bhk: createIntegerSchema(0, MAX_BHK),
  title: forbidPhoneNumbers(createRequiredLineSchema(LIMITS.minTitleLength, LIMITS.maxTitleLength)),
  description: forbidPhoneNumbers(createParagraphSchema(LIMITS.maxDescriptionLength)),
  areaSqft: createIntegerSchema(LIMITS.minAreaSqft, LIMITS.maxAreaSqft).nullable(),
  bathroomCount: createIntegerSchema(1, LIMITS.maxBathroomCount).nullable(),
  floor: createIntegerSchema(LIMITS.minFloor, LIMITS.maxFloor).nullable(),
  pgOccupants: pgOccupantsSchema.nullable(),
  pgBedsPerRoom: createIntegerSchema(1, LIMITS.maxPgBedsPerRoom).nullable(),
  cityId: idSchema.nullable(),
  address: createRequiredLineSchema(LIMITS.minAddressLength, LIMITS.maxAddressLength).nullable(),
  locality: forbidPhoneNumbers(
    createRequiredLineSchema(LIMITS.minLocalityLength, LIMITS.maxLocalityLength)
  ).nullable(),
  lat: createCoordinateSchema(90).nullable(),
  lng: createCoordinateSchema(180).nullable(),
  rentPaise: createAmountSchema('The rent', LIMITS.minRentPaise, LIMITS.maxRentPaise).nullable(),
  depositPaise: createAmountSchema(
    'The deposit',
    0,
    LIMITS.maxDepositMonths * LIMITS.maxRentPaise
  ).nullable(),
  tokenPaise: createAmountSchema('The token', LIMITS.minTokenPaise, LIMITS.maxRentPaise).nullable(),
  maintenancePaise: createAmountSchema('Maintenance', 0, LIMITS.maxMaintenancePaise),
  furnishing: furnishingSchema,
  amenities: z
    .array(amenitySchema)
    .max(AMENITIES.length, `Choose at most ${AMENITIES.length} amenities.`)
    .overwrite((amenities) => [...new Set(amenities)]),
  houseRules: z
    .array(houseRuleSchema)
    .max(LIMITS.maxHouseRuleCount, `Add at most ${LIMITS.maxHouseRuleCount} rules.`)
    .overwrite((rules) => [...new Set(rules)]),
  availableFrom: businessDateSchema.nullable(),
});

/** The same fields as they are stored. It has no limits, so a row from before a limit still loads. */
export const listingFieldsSchema = z.object({
  type: propertyTypeSchema,
  bhk: z.int(),
  title: z.string(),
  description: z.string(),
  areaSqft: z.int().nullable(),
  bathroomCount: z.int().nullable(),
  floor: z.int().nullable(),
  pgOccupants: pgOccupantsSchema.nullable(),
  pgBedsPerRoom: z.int().nullable(),
  cityId: idSchema.nullable(),
  address: z.string().nullable(),
  locality: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  rentPaise: z.int().nullable(),
  depositPaise: z.int().nullable(),
  tokenPaise: z.int().nullable(),
  maintenancePaise: z.int(),
  furnishing: furnishingSchema,
  amenities: z.array(amenitySchema),
  houseRules: z.array(z.string()),
  availableFrom: businessDateSchema.nullable(),
});

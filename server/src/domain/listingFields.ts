import { isDeepStrictEqual } from 'node:util';
import type { BusinessDate } from './dates.js';
import type { Amenity, Furnishing, PgOccupants, PropertyType } from './listings.js';

/** What an owner enters about a home. A draft has null for what is not entered yet. */
export interface ListingFields {
  type: PropertyType;
  bhk: number;
  title: string;
  description: string;
  areaSqft: number | null;
  bathroomCount: number | null;
  floor: number | null;
  pgOccupants: PgOccupants | null;
  pgBedsPerRoom: number | null;
  cityId: string | null;
  address: string | null;
  locality: string | null;
  lat: number | null;
  lng: number | null;
  rentPaise: number | null;
  depositPaise: number | null;
  tokenPaise: number | null;
  maintenancePaise: number;
  furnishing: Furnishing;
  amenities: Amenity[];
  houseRules: string[];
  availableFrom: BusinessDate | null;
}

export type ListingFieldName = keyof ListingFields;

/** Anything that an owner can edit. */
export type ListingPart = ListingFieldName | 'photos';

/** An edit of one of these returns a `verified` listing to `pending`. */
export const REVERIFIED_PARTS = [
  'type',
  'bhk',
  'cityId',
  'address',
  'locality',
  'lat',
  'lng',
  'photos',
  'rentPaise',
  'depositPaise',
  'tokenPaise',
  'maintenancePaise',
] as const satisfies ListingPart[];

export function requiresReverification(editedParts: ListingPart[]): boolean {
  return REVERIFIED_PARTS.some((part) => editedParts.includes(part));
}

export function getChangedFieldNames(
  current: ListingFields,
  changes: Partial<ListingFields>
): ListingFieldName[] {
  const fieldNames = Object.keys(changes) as ListingFieldName[];
  return fieldNames.filter((name) => !isDeepStrictEqual(current[name], changes[name]));
}

/** Returns `fields` with null PG fields, unless `type` is `pg`. */
export function clearUnusedPgFields<Fields extends Partial<ListingFields>>(
  fields: Fields,
  type: PropertyType
): Fields {
  return type === 'pg' ? fields : { ...fields, pgOccupants: null, pgBedsPerRoom: null };
}

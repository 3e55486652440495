import type { TransitionTable } from './transitions.js';

export const PROPERTY_TYPES = ['flat', 'house', 'pg'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

export const FURNISHINGS = ['unfurnished', 'semi', 'full'] as const;
export type Furnishing = (typeof FURNISHINGS)[number];

export const PG_OCCUPANTS = ['women', 'men', 'anyone'] as const;
export type PgOccupants = (typeof PG_OCCUPANTS)[number];

export const AMENITIES = [
  'lift',
  'parking',
  'power_backup',
  'wifi',
  'water_24x7',
  'gym',
  'security',
  'air_conditioning',
  'balcony',
  'geyser',
  'washing_machine',
  'fridge',
  'piped_gas',
  'swimming_pool',
  'play_area',
  'pet_friendly',
  'meals',
  'housekeeping',
] as const;
export type Amenity = (typeof AMENITIES)[number];

export const PROPERTY_STATUSES = [
  'draft',
  'pending',
  'verified',
  'rejected',
  'rented',
  'archived',
] as const;
export type PropertyStatus = (typeof PROPERTY_STATUSES)[number];

export const PROPERTY_TRANSITIONS: TransitionTable<PropertyStatus> = {
  draft: ['pending', 'archived'],
  pending: ['verified', 'rejected', 'archived'],
  verified: ['pending', 'rejected', 'rented', 'archived'],
  rejected: ['pending', 'archived'],
  rented: ['verified', 'draft'],
  archived: ['draft'],
};

/** A `bhk` of 0 is a studio or a single room. */
export const MAX_BHK = 5;
export const MAX_PHOTO_COUNT = 10;

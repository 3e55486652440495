import type { ListingLimits, ListingStep } from '../types/api';
import type { ListingFieldName, ListingPart } from '../types/listingDrafts';

/** Each member of `ListingLimits` is a literal type, so a value that differs from the server's fails to compile. */
export const LISTING_LIMITS: ListingLimits = {
  minTitleLength: 5,
  maxTitleLength: 100,
  maxDescriptionLength: 2000,
  minAddressLength: 5,
  maxAddressLength: 300,
  minLocalityLength: 2,
  maxLocalityLength: 80,
  minAreaSqft: 20,
  maxAreaSqft: 50_000,
  maxBathroomCount: 10,
  minFloor: -2,
  maxFloor: 150,
  maxPgBedsPerRoom: 12,
  maxPhotoCount: 10,
  minRentPaise: 1_000_00,
  maxRentPaise: 5_00_000_00,
  maxDepositMonths: 12,
  minTokenPaise: 500_00,
  maxMaintenancePaise: 1_00_000_00,
  maxHouseRuleCount: 15,
  maxHouseRuleLength: 150,
  maxAvailabilityDays: 365,
};

export const FIRST_STEP = 1;
export const PHOTOS_STEP = 3;
export const LAST_STEP = 6;
export const STEP_NUMBERS: ListingStep[] = [1, 2, 3, 4, 5, 6];

interface WizardStep {
  name: string;
  /** For the header, if `name` is too long for it. */
  shortName?: string;
  fields: ListingFieldName[];
}

export const WIZARD_STEPS: Record<ListingStep, WizardStep> = {
  1: {
    name: 'Basics',
    fields: [
      'type',
      'bhk',
      'pgOccupants',
      'pgBedsPerRoom',
      'title',
      'areaSqft',
      'bathroomCount',
      'floor',
      'description',
    ],
  },
  2: { name: 'Address', fields: ['cityId', 'locality', 'address', 'lat', 'lng'] },
  3: { name: 'Photos', fields: [] },
  4: {
    name: 'Rent and deposit',
    shortName: 'Rent',
    fields: ['rentPaise', 'depositPaise', 'tokenPaise', 'maintenancePaise'],
  },
  5: { name: 'Amenities', fields: ['furnishing', 'amenities', 'houseRules'] },
  6: { name: 'Review', fields: ['availableFrom'] },
};

export const LISTING_FIELD_NAMES = STEP_NUMBERS.flatMap((step) => WIZARD_STEPS[step].fields);

export const LISTING_PART_LABELS: Record<ListingPart, string> = {
  type: 'Property type',
  bhk: 'Size',
  pgOccupants: 'Who it is for',
  pgBedsPerRoom: 'Beds per room',
  title: 'Title',
  areaSqft: 'Area, sq ft',
  bathroomCount: 'Bathrooms',
  floor: 'Floor',
  description: 'Description',
  cityId: 'City',
  locality: 'Locality',
  address: 'Full address',
  lat: 'Map pin',
  lng: 'Map pin',
  photos: 'Photos',
  rentPaise: 'Monthly rent',
  depositPaise: 'Security deposit',
  tokenPaise: 'Booking token',
  maintenancePaise: 'Maintenance',
  furnishing: 'Furnishing',
  amenities: 'Amenities',
  houseRules: 'House rules',
  availableFrom: 'Available from',
};

export const SUGGESTED_HOUSE_RULES = [
  'No smoking indoors',
  'No pets',
  'Quiet after 10 PM',
  'No parties',
  'No drilling',
];

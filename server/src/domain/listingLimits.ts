import { MAX_PHOTO_COUNT } from './listings.js';

/** openapi.json publishes these as constants, so the app's copy fails its type check if it differs. */
export const LISTING_LIMITS = {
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
  maxPhotoCount: MAX_PHOTO_COUNT,
  minRentPaise: 1_000_00,
  maxRentPaise: 5_00_000_00,
  maxDepositMonths: 12,
  minTokenPaise: 500_00,
  maxMaintenancePaise: 1_00_000_00,
  maxHouseRuleCount: 15,
  maxHouseRuleLength: 150,
  maxAvailabilityDays: 365,
} as const;

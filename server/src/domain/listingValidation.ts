import { addDaysToDate, type BusinessDate } from './dates.js';
import type { FieldErrors } from './errors.js';
import { getDistanceKm, type GeoPoint } from './geo.js';
import type { ListingFields } from './listingFields.js';
import { LISTING_LIMITS } from './listingLimits.js';
import { formatRupees } from './money.js';

interface CityArea extends GeoPoint {
  name: string;
  radiusKm: number;
  active: boolean;
}

function getAmountErrors({
  rentPaise = null,
  depositPaise,
  tokenPaise,
}: Partial<ListingFields>): FieldErrors {
  if (rentPaise === null) return {};

  const errors: FieldErrors = {};
  const { maxDepositMonths } = LISTING_LIMITS;
  const maxDepositPaise = maxDepositMonths * rentPaise;
  if ((depositPaise ?? 0) > maxDepositPaise) {
    errors.depositPaise = `The deposit can be at most ${maxDepositMonths} months' rent, ${formatRupees(maxDepositPaise)}.`;
  }
  if ((tokenPaise ?? 0) > rentPaise) {
    errors.tokenPaise = `The token can be at most one month's rent, ${formatRupees(rentPaise)}.`;
  }
  return errors;
}

function getLocationErrors(
  { cityId = null, lat = null, lng = null }: Partial<ListingFields>,
  city: CityArea | undefined
): FieldErrors {
  if (cityId !== null && !city?.active) return { cityId: 'Chaabi is not available in this city.' };
  if (lat === null && lng === null) return {};
  if (lat === null || lng === null) return { lat: 'A pin needs a latitude and a longitude.' };
  if (!city) return { cityId: 'Choose the city before you place the pin.' };
  if (getDistanceKm(city, { lat, lng }) > city.radiusKm) {
    return { lat: `This pin is outside ${city.name}. Move it, or choose another city.` };
  }
  return {};
}

function getAvailabilityErrors(
  { availableFrom }: Partial<ListingFields>,
  today: BusinessDate
): FieldErrors {
  const lastDate = addDaysToDate(today, LISTING_LIMITS.maxAvailabilityDays);
  return availableFrom && availableFrom > lastDate
    ? { availableFrom: 'Choose a date within the next year.' }
    : {};
}

/**
 * Checks the rules that depend on more than one field. The request schema checks each field alone.
 * @param city The city of `fields.cityId`, if it exists.
 */
export function getListingErrors(
  fields: Partial<ListingFields>,
  city: CityArea | undefined,
  today: BusinessDate
): FieldErrors {
  return {
    ...getLocationErrors(fields, city),
    ...getAmountErrors(fields),
    ...getAvailabilityErrors(fields, today),
  };
}

import { AMENITIES, FURNISHINGS, PG_OCCUPANTS, PROPERTY_TYPES } from '../constants/listings';
import type { City } from '../types/api';
import type { ListingFieldName, ListingFormValues } from '../types/listingDrafts';
import { parseAmount } from './amounts';
import { formatDate } from './dates';
import { formatBhk } from './listings';
import { formatRupees } from './money';

function formatAmount(text: string): string {
  const amount = parseAmount(text);
  return amount.isValid ? formatRupees(amount.paise) : text;
}

/** One field of the wizard in the user's words. An unset field gives an empty string. */
export function formatListingField(
  name: ListingFieldName,
  values: ListingFormValues,
  cities: City[]
): string {
  switch (name) {
    case 'type':
      return PROPERTY_TYPES[values.type].label;
    case 'bhk':
      return formatBhk(values.bhk);
    case 'pgOccupants':
      return values.pgOccupants ? PG_OCCUPANTS[values.pgOccupants].label : '';
    case 'cityId':
      return cities.find(({ id }) => id === values.cityId)?.name ?? '';
    case 'lat':
    case 'lng':
      return values.lat === null ? '' : `${values.lat.toFixed(5)}, ${values.lng?.toFixed(5)}`;
    case 'rentPaise':
    case 'depositPaise':
    case 'tokenPaise':
    case 'maintenancePaise':
      return formatAmount(values[name]);
    case 'furnishing':
      return FURNISHINGS[values.furnishing].label;
    case 'amenities':
      return values.amenities.map((amenity) => AMENITIES[amenity].label).join(', ');
    case 'houseRules':
      return values.houseRules.filter(Boolean).join(', ');
    case 'availableFrom':
      return values.availableFrom ? formatDate(values.availableFrom) : '';
    default:
      return values[name];
  }
}

import type { ListingFieldName, ListingFields, ListingFormValues } from '../types/listingDrafts';
import { formatAmountInput, parseAmount } from './amounts';
import { normalizeNumericText } from './digits';

const GROUND_FLOOR_PATTERN = /^(?:g|gf|ground)(?: floor)?$/;
const INTEGER_PATTERN = /^(-?\d+(?:,\d{3})?) ?(?:st|nd|rd|th|sq\.? ?ft\.?|sft)?(?: floor)?$/;

export const EMPTY_FORM_VALUES: ListingFormValues = {
  type: 'flat',
  bhk: 2,
  pgOccupants: null,
  pgBedsPerRoom: '',
  title: '',
  areaSqft: '',
  bathroomCount: '',
  floor: '',
  description: '',
  cityId: null,
  locality: '',
  address: '',
  lat: null,
  lng: null,
  rentPaise: '',
  depositPaise: '',
  tokenPaise: '',
  maintenancePaise: '',
  furnishing: 'unfurnished',
  amenities: [],
  houseRules: [],
  availableFrom: null,
};

function parseLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function parseInteger(text: string): number | null {
  const numberText = normalizeNumericText(text);
  if (numberText === '') return null;
  return Number(INTEGER_PATTERN.exec(numberText)?.[1]?.replace(',', ''));
}

function parseFloor(text: string): number | null {
  return GROUND_FLOOR_PATTERN.test(normalizeNumericText(text)) ? 0 : parseInteger(text);
}

function parsePaise(text: string): number | null {
  if (text.trim() === '') return null;
  const amount = parseAmount(text);
  return amount.isValid ? amount.paise : NaN;
}

/** An empty field becomes null, and a number that cannot be read becomes NaN. */
export function parseFormValues(values: ListingFormValues): ListingFields {
  const isPg = values.type === 'pg';
  return {
    ...values,
    // The form keeps the chosen size, for an owner who switches back from PG.
    bhk: isPg ? 0 : values.bhk,
    pgOccupants: isPg ? values.pgOccupants : null,
    pgBedsPerRoom: isPg ? parseInteger(values.pgBedsPerRoom) : null,
    title: parseLine(values.title),
    areaSqft: parseInteger(values.areaSqft),
    bathroomCount: parseInteger(values.bathroomCount),
    floor: parseFloor(values.floor),
    description: values.description.trim(),
    locality: parseLine(values.locality) || null,
    address: parseLine(values.address) || null,
    rentPaise: parsePaise(values.rentPaise),
    depositPaise: parsePaise(values.depositPaise),
    tokenPaise: parsePaise(values.tokenPaise),
    maintenancePaise: parsePaise(values.maintenancePaise) ?? 0,
    houseRules: [...new Set(values.houseRules.map(parseLine).filter(Boolean))],
  };
}

function formatPaise(amountPaise: number | null): string {
  return amountPaise === null ? '' : formatAmountInput(amountPaise);
}

export function toFormValues(listing: ListingFields): ListingFormValues {
  return {
    ...pickFields(listing, ['type', 'bhk', 'pgOccupants', 'title', 'description', 'cityId']),
    ...pickFields(listing, [
      'lat',
      'lng',
      'furnishing',
      'amenities',
      'houseRules',
      'availableFrom',
    ]),
    pgBedsPerRoom: String(listing.pgBedsPerRoom ?? ''),
    areaSqft: String(listing.areaSqft ?? ''),
    bathroomCount: String(listing.bathroomCount ?? ''),
    floor: String(listing.floor ?? ''),
    locality: listing.locality ?? '',
    address: listing.address ?? '',
    rentPaise: formatPaise(listing.rentPaise),
    depositPaise: formatPaise(listing.depositPaise),
    tokenPaise: formatPaise(listing.tokenPaise),
    maintenancePaise: formatPaise(listing.maintenancePaise || null),
  };
}

export function pickFields<Source, Name extends keyof Source>(
  source: Source,
  names: Name[]
): Pick<Source, Name> {
  return Object.fromEntries(names.map((name) => [name, source[name]])) as Pick<Source, Name>;
}

export function isFieldEqual(
  name: ListingFieldName,
  first: Partial<ListingFields>,
  second: Partial<ListingFields>
): boolean {
  return Array.isArray(first[name])
    ? JSON.stringify(first[name]) === JSON.stringify(second[name])
    : first[name] === second[name];
}

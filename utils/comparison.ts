import {
  AMENITIES,
  FURNISHINGS,
  NOT_GIVEN,
  PG_OCCUPANTS,
  PROPERTY_TYPES,
} from '../constants/listings';
import type { ComparedHome } from '../types/api';
import { getKeys } from './arrays';
import { formatAvailability, formatFloor } from './listingFacts';
import { formatArea, formatBhk, formatSharing } from './listings';
import { formatRupees } from './money';

interface ComparisonCell {
  text: string;
  /** The lowest of differing costs, or an amenity that the home has. */
  isBest?: boolean;
}

export interface ComparisonRow {
  label: string;
  /** One for each home, in the order of the homes. */
  cells: ComparisonCell[];
}

const COST_FIELDS = [
  ['Monthly rent', 'rentPaise'],
  ['Monthly maintenance', 'maintenancePaise'],
  ['Deposit', 'depositPaise'],
  ['Cash before move-in', 'moveInTotalPaise'],
] as const;

export function listCostRows(homes: ComparedHome[]): ComparisonRow[] {
  return COST_FIELDS.map(([label, field]) => {
    const amounts = homes.map((home) => home[field]);
    const cells = amounts.map((amount) => ({
      text: formatRupees(amount),
      isBest: amount === Math.min(...amounts) && amount < Math.max(...amounts),
    }));
    return { label, cells };
  });
}

function describeLayout({ type, bhk, pgOccupants, pgBedsPerRoom }: ComparedHome): string {
  if (pgOccupants !== null && pgBedsPerRoom !== null) {
    return `PG ${PG_OCCUPANTS[pgOccupants].label.toLowerCase()}\n${formatSharing(pgBedsPerRoom)}`;
  }
  return `${formatBhk(bhk)} ${PROPERTY_TYPES[type].label}`;
}

export function listFactRows(homes: ComparedHome[], today: string): ComparisonRow[] {
  const createRow = (label: string, getText: (home: ComparedHome) => string): ComparisonRow => ({
    label,
    cells: homes.map((home) => ({ text: getText(home) })),
  });

  return [
    createRow('Type', describeLayout),
    createRow('Locality', (home) => home.locality),
    createRow('Furnishing', (home) => FURNISHINGS[home.furnishing].shortLabel),
    createRow('Area', ({ areaSqft }) => (areaSqft === null ? NOT_GIVEN : formatArea(areaSqft))),
    createRow('Bathrooms', (home) => String(home.bathroomCount ?? NOT_GIVEN)),
    createRow('Floor', ({ floor }) => (floor === null ? NOT_GIVEN : formatFloor(floor))),
    createRow('Available', (home) => formatAvailability(home, today)),
  ];
}

/** Has a row for each amenity that at least one home offers. */
export function listAmenityRows(homes: ComparedHome[]): ComparisonRow[] {
  return getKeys(AMENITIES).flatMap((amenity) => {
    const offers = homes.map((home) => home.amenities.includes(amenity));
    if (!offers.includes(true)) return [];

    const cells = offers.map((isOffered) => ({
      text: isOffered ? 'Yes' : 'No',
      isBest: isOffered,
    }));
    return { label: AMENITIES[amenity].label, cells };
  });
}

import { FURNISHINGS, PG_OCCUPANTS, PROPERTY_TYPES } from '../constants/listings';
import type { Listing, PgOccupants } from '../types/api';
import type { LabelledIcon } from '../types/display';
import { formatDate } from './dates';
import { formatBhk, formatSharing } from './listings';
import { formatCount } from './money';

export interface ListingFact extends LabelledIcon {
  value: string;
}

type KeyFactSource = Pick<
  Listing,
  'type' | 'bhk' | 'furnishing' | 'pgOccupants' | 'pgBedsPerRoom' | 'availableFrom' | 'status'
>;

const PG_RESIDENTS: Record<PgOccupants, string> = { women: 'Women', men: 'Men', anyone: 'Anyone' };
const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatFloor(floor: number): string {
  if (floor < 0) return 'Basement';
  if (floor === 0) return 'Ground';
  const isTeen = Math.floor(floor / 10) % 10 === 1;
  return `${floor}${isTeen ? 'th' : (ORDINAL_SUFFIXES[floor % 10] ?? 'th')}`;
}

export function formatAvailability(
  { status, availableFrom }: Pick<Listing, 'status' | 'availableFrom'>,
  today: string
): string {
  if (status === 'rented') return 'Rented';
  return availableFrom <= today ? 'Now' : formatDate(availableFrom, 'd MMM');
}

/** The facts that a card's data is enough for. */
export function listKeyFacts(listing: KeyFactSource, today: string): ListingFact[] {
  const { type, bhk, furnishing, pgOccupants, pgBedsPerRoom, status } = listing;
  const availability: ListingFact = {
    icon: 'calendar-clear-outline',
    value: formatAvailability(listing, today),
    label: status === 'rented' ? 'Status' : 'Available',
  };

  if (pgOccupants !== null && pgBedsPerRoom !== null) {
    return [
      { icon: 'bed-outline', value: formatSharing(pgBedsPerRoom), label: 'PG' },
      {
        icon: PG_OCCUPANTS[pgOccupants].icon,
        value: PG_RESIDENTS[pgOccupants],
        label: 'Residents',
      },
      availability,
    ];
  }
  return [
    { icon: 'bed-outline', value: formatBhk(bhk), label: PROPERTY_TYPES[type].label },
    getFurnishingFact(furnishing),
    availability,
  ];
}

function getFurnishingFact(furnishing: Listing['furnishing']): ListingFact {
  const value = furnishing === 'unfurnished' ? 'None' : FURNISHINGS[furnishing].shortLabel;
  return { icon: 'cube-outline', value, label: 'Furnishing' };
}

/** The facts that `listKeyFacts` omits, as far as the owner has given them. */
export function listOtherFacts({
  type,
  furnishing,
  areaSqft,
  bathroomCount,
  floor,
}: Pick<Listing, 'type' | 'furnishing' | 'areaSqft' | 'bathroomCount' | 'floor'>): ListingFact[] {
  const facts: ListingFact[] = type === 'pg' ? [getFurnishingFact(furnishing)] : [];
  if (areaSqft !== null) {
    facts.push({ icon: 'resize-outline', value: formatCount(areaSqft), label: 'sq ft' });
  }
  if (bathroomCount !== null) {
    const label = bathroomCount === 1 ? 'Bathroom' : 'Bathrooms';
    facts.push({ icon: 'water-outline', value: String(bathroomCount), label });
  }
  if (floor !== null) {
    facts.push({ icon: 'layers-outline', value: formatFloor(floor), label: 'Floor' });
  }
  return facts;
}

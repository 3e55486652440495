import { PROPERTY_STATUS_APPEARANCES } from '../constants/listings';
import type { ListingEntry, ListingSummary, PropertyStatus } from '../types/api';
import type { StatusAppearance } from '../types/display';
import { formatCount, formatMonthlyRent } from './money';

export function formatBhk(bhk: number): string {
  return bhk === 0 ? 'Studio' : `${bhk} BHK`;
}

export function formatSharing(bedsPerRoom: number): string {
  return bedsPerRoom === 1 ? 'Private room' : `${bedsPerRoom} sharing`;
}

export function formatArea(areaSqft: number): string {
  return `${formatCount(areaSqft)} sq ft`;
}

/** `HSR Layout · ₹20,000 /month`, without the parts that a draft does not have yet. */
export function formatLocalityAndRent({
  locality,
  rentPaise,
}: Pick<ListingEntry, 'locality' | 'rentPaise'>): string {
  const rent = rentPaise !== null && formatMonthlyRent(rentPaise);
  return [locality?.split(',')[0], rent].filter(Boolean).join(' · ');
}

/** Anyone can open the page of a listing with this status. */
export function isPublicStatus(status: PropertyStatus): boolean {
  return status === 'verified' || status === 'rented';
}

const UNAVAILABLE_APPEARANCE: StatusAppearance = {
  label: 'No longer available',
  tone: 'muted',
  icon: 'close-circle',
};

/** A tenant sees only whether a home is on offer, not the reason that it is not. */
export function getAvailabilityAppearance({ status }: ListingSummary): StatusAppearance {
  return status === 'verified' ? PROPERTY_STATUS_APPEARANCES.verified : UNAVAILABLE_APPEARANCE;
}

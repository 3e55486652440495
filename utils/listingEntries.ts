import type { ListingEntry } from '../types/api';
import { formatRupees } from './money';

/** `HSR Layout · ₹20,000 /month`, without the parts that a draft does not have yet. */
export function formatLocalityAndRent({
  locality,
  rentPaise,
}: Pick<ListingEntry, 'locality' | 'rentPaise'>): string {
  const rent = rentPaise !== null && `${formatRupees(rentPaise)}\u00A0/month`;
  return [locality?.split(',')[0], rent].filter(Boolean).join(' · ');
}

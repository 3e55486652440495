import type { ListingEntry } from '../types/api';
import { formatMonthlyRent } from './money';

/** `HSR Layout · ₹20,000 /month`, without the parts that a draft does not have yet. */
export function formatLocalityAndRent({
  locality,
  rentPaise,
}: Pick<ListingEntry, 'locality' | 'rentPaise'>): string {
  const rent = rentPaise !== null && formatMonthlyRent(rentPaise);
  return [locality?.split(',')[0], rent].filter(Boolean).join(' · ');
}

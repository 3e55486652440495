import type { PropertyRow } from '../../db/tables/properties.js';
import type { ListingEntry } from '../../schemas/listingEntries.js';
import { toCover } from '../photos/images.js';

export function toListingEntry(property: PropertyRow): ListingEntry {
  const { id, title, locality, rentPaise, status } = property;
  return { id, title, locality, rentPaise, status, cover: toCover(property) };
}

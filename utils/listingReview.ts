import {
  AMENITIES,
  FURNISHINGS,
  NOT_GIVEN,
  PG_OCCUPANTS,
  PROPERTY_TYPES,
} from '../constants/listings';
import type { ApprovedContent } from '../types/api';
import { formatDate } from './dates';
import { formatArea, formatBhk } from './listings';
import { formatRupees } from './money';
import { formatQuantity } from './text';

interface ListingChange {
  label: string;
  before: string;
  after: string;
}

/** Every field that an admin verifies, as text by label. An empty field is null. */
export function describeListingFields(content: ApprovedContent): Record<string, string | null> {
  const amenityLabels = content.amenities.map((amenity) => AMENITIES[amenity].label).sort();

  return {
    Title: content.title,
    Type: PROPERTY_TYPES[content.type].label,
    Size: formatBhk(content.bhk),
    Furnishing: FURNISHINGS[content.furnishing].label,
    Area: content.areaSqft === null ? null : formatArea(content.areaSqft),
    Bathrooms: content.bathroomCount?.toString() ?? null,
    Floor: content.floor?.toString() ?? null,
    Occupants: content.pgOccupants && PG_OCCUPANTS[content.pgOccupants].label,
    'Beds per room': content.pgBedsPerRoom?.toString() ?? null,
    City: content.cityName,
    Locality: content.locality,
    Address: content.address,
    'Map pin': `${content.lat.toFixed(5)}, ${content.lng.toFixed(5)}`,
    Rent: formatRupees(content.rentPaise),
    Deposit: formatRupees(content.depositPaise),
    Token: formatRupees(content.tokenPaise),
    Maintenance: formatRupees(content.maintenancePaise),
    'Available from': formatDate(content.availableFrom),
    Amenities: amenityLabels.join(', ') || null,
    'House rules': content.houseRules.join('\n') || null,
    Description: content.description || null,
  };
}

function findPhotoChange(
  approved: ApprovedContent,
  current: ApprovedContent
): ListingChange | null {
  const approvedIds = approved.photos.map(({ id }) => id);
  const currentIds = current.photos.map(({ id }) => id);
  if (approvedIds.join() === currentIds.join()) return null;

  const addedCount = currentIds.filter((id) => !approvedIds.includes(id)).length;
  const removedCount = approvedIds.filter((id) => !currentIds.includes(id)).length;
  const edits = [
    addedCount > 0 && `${addedCount} new`,
    removedCount > 0 && `${removedCount} removed`,
  ];

  return {
    label: 'Photos',
    before: formatQuantity(approvedIds.length, 'photo'),
    after: `${formatQuantity(currentIds.length, 'photo')} (${edits.filter(Boolean).join(', ') || 'reordered'})`,
  };
}

export function listListingChanges(
  approved: ApprovedContent,
  current: ApprovedContent
): ListingChange[] {
  const approvedFields = describeListingFields(approved);
  const fieldChanges = Object.entries(describeListingFields(current))
    .map(([label, value]) => ({
      label,
      before: approvedFields[label] ?? NOT_GIVEN,
      after: value ?? NOT_GIVEN,
    }))
    .filter(({ before, after }) => before !== after);
  const photoChange = findPhotoChange(approved, current);

  return photoChange ? [photoChange, ...fieldChanges] : fieldChanges;
}

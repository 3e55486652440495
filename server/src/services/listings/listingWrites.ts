import type { Transaction } from '../../db/client.js';
import type { PropertyRow } from '../../db/tables/properties.js';
import { toBusinessDate } from '../../domain/dates.js';
import { ValidationError, type FieldErrors } from '../../domain/errors.js';
import {
  requiresReverification,
  type ListingFields,
  type ListingPart,
} from '../../domain/listingFields.js';
import { getMissingFieldErrors } from '../../domain/listingSteps.js';
import { getListingErrors } from '../../domain/listingValidation.js';
import { findCity } from '../../repositories/cities.js';
import { updateProperty } from '../../repositories/properties.js';
import { notifyAdminsOfSubmission } from './submissionNotifications.js';

function assertNoErrors(errors: FieldErrors): void {
  if (Object.keys(errors).length > 0) throw new ValidationError(errors);
}

export async function assertValidFields(
  tx: Transaction,
  fields: Partial<ListingFields>,
  now: Date
): Promise<void> {
  const city = fields.cityId ? await findCity(tx, fields.cityId) : undefined;
  assertNoErrors(getListingErrors(fields, city, toBusinessDate(now)));
}

export function assertComplete(property: PropertyRow): void {
  assertNoErrors(getMissingFieldErrors(property));
}

/** Writes `changes` as the next version of the locked `property`. */
export async function saveNextVersion(
  tx: Transaction,
  property: PropertyRow,
  changes: Partial<PropertyRow>,
  now: Date
): Promise<PropertyRow> {
  if (changes.status === 'pending') await notifyAdminsOfSubmission(tx, property, now);
  return updateProperty(tx, property.id, {
    ...changes,
    ...(changes.status === 'pending' && { submittedAt: now }),
    version: property.version + 1,
    updatedAt: now,
  });
}

/** Writes an owner's edit, and returns a verified listing to `pending` if `editedParts` require it. */
export function saveEdit(
  tx: Transaction,
  property: PropertyRow,
  { changes, editedParts }: { changes: Partial<PropertyRow>; editedParts: ListingPart[] },
  now: Date
): Promise<PropertyRow> {
  const needsReview = property.status === 'verified' && requiresReverification(editedParts);
  return saveNextVersion(
    tx,
    property,
    needsReview ? { ...changes, status: 'pending' } : changes,
    now
  );
}

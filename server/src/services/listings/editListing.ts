import { clearUnusedPgFields, getChangedFieldNames } from '../../domain/listingFields.js';
import type { Caller } from '../../domain/users.js';
import type { EditableListing, ListingChanges } from '../../schemas/listingEdits.js';
import type { ServiceContext } from '../context.js';
import {
  assertCurrentVersion,
  assertListingEditable,
  loadEditableListing,
} from './editableListing.js';
import { assertComplete, assertValidFields, saveEdit, saveNextVersion } from './listingWrites.js';
import { lockOwnProperty } from './ownProperty.js';

export async function updateListing(
  { db, clock }: ServiceContext,
  owner: Caller,
  propertyId: string,
  { version, ...fields }: ListingChanges
): Promise<EditableListing> {
  return db.transaction(async (tx) => {
    const property = await lockOwnProperty(tx, owner, propertyId);
    await assertListingEditable(tx, property);

    const changes = clearUnusedPgFields(fields, fields.type ?? property.type);
    const editedParts = getChangedFieldNames(property, changes);
    // A retry after a lost response names the previous version, and changes nothing.
    if (editedParts.length === 0) return loadEditableListing(tx, property);
    assertCurrentVersion(property, version);

    const now = clock.now();
    const editedProperty = { ...property, ...changes };
    await assertValidFields(tx, editedProperty, now);
    if (property.status !== 'draft') assertComplete(editedProperty);

    return loadEditableListing(tx, await saveEdit(tx, property, { changes, editedParts }, now));
  });
}

export async function submitListing(
  { db, clock }: ServiceContext,
  owner: Caller,
  propertyId: string,
  version: number | undefined
): Promise<EditableListing> {
  return db.transaction(async (tx) => {
    const property = await lockOwnProperty(tx, owner, propertyId);
    const isSubmitted = property.status === 'pending' || property.status === 'verified';
    if (isSubmitted) return loadEditableListing(tx, property);

    const now = clock.now();
    await assertListingEditable(tx, property);
    if (version !== undefined) assertCurrentVersion(property, version);
    assertComplete(property);
    await assertValidFields(tx, property, now);

    const changes = { status: 'pending', rejectReason: null } as const;
    return loadEditableListing(tx, await saveNextVersion(tx, property, changes, now));
  });
}

import type { Queryable } from '../../db/client.js';
import type { PropertyRow } from '../../db/tables/properties.js';
import { ConflictError } from '../../domain/errors.js';
import { getListingActions, type ListingActions } from '../../domain/listingActions.js';
import { REVERIFIED_PARTS } from '../../domain/listingFields.js';
import { getNextIncompleteStep } from '../../domain/listingSteps.js';
import type { Caller } from '../../domain/users.js';
import { findNonTerminalBooking } from '../../repositories/bookings.js';
import { findPhotos } from '../../repositories/photos.js';
import type { EditableListing } from '../../schemas/listingEdits.js';
import type { ServiceContext } from '../context.js';
import { toPhoto } from '../photos/images.js';
import { getOwnProperty } from './ownProperty.js';

export async function loadListingActions(
  db: Queryable,
  property: PropertyRow
): Promise<ListingActions> {
  return getListingActions(property, (await findNonTerminalBooking(db, property.id)) !== undefined);
}

export async function assertListingEditable(db: Queryable, property: PropertyRow): Promise<void> {
  if ((await loadListingActions(db, property)).canEdit) return;
  throw property.status === 'archived'
    ? new ConflictError('listing_archived', 'This listing is archived. Relist it to edit it.')
    : new ConflictError('listing_booked', 'A home cannot be edited while it has a booking.');
}

export function assertCurrentVersion(property: PropertyRow, version: number): void {
  if (property.version !== version) {
    throw new ConflictError('version_conflict', 'This listing has changed since you opened it.');
  }
}

export async function loadEditableListing(
  db: Queryable,
  property: PropertyRow
): Promise<EditableListing> {
  return {
    ...property,
    ...(await loadListingActions(db, property)),
    photos: (await findPhotos(db, property.id)).map(toPhoto),
    nextStep: getNextIncompleteStep(property),
    reverifiedParts: property.status === 'verified' ? [...REVERIFIED_PARTS] : [],
  };
}

/** Reads from one snapshot, so that the photos belong to the returned `version`. */
export async function getEditableListing(
  { db }: ServiceContext,
  owner: Caller,
  propertyId: string
): Promise<EditableListing> {
  return db.transaction(
    async (tx) => loadEditableListing(tx, await getOwnProperty(tx, owner, propertyId)),
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  );
}

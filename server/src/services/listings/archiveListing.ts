import type { Transaction } from '../../db/client.js';
import type { PropertyRow } from '../../db/tables/properties.js';
import { ConflictError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import { lockUnarchivedProperties } from '../../repositories/ownedProperties.js';
import type { EditableListing } from '../../schemas/listingEdits.js';
import type { ServiceContext } from '../context.js';
import { cancelPropertyVisits } from '../visits/cancellation.js';
import { loadEditableListing, loadListingActions } from './editableListing.js';
import { saveNextVersion } from './listingWrites.js';
import { lockOwnProperty } from './ownProperty.js';

/** The caller has locked `property` and has checked that it has no non-terminal booking. */
async function archiveLockedListing(
  tx: Transaction,
  property: PropertyRow,
  now: Date
): Promise<PropertyRow> {
  if (property.status === 'archived') return property;
  await cancelPropertyVisits(tx, property.id, now);
  return saveNextVersion(tx, property, { status: 'archived', rejectReason: null }, now);
}

/** The caller has locked the owner and has cancelled the non-terminal bookings of their listings. */
export async function archiveOwnerListings(
  tx: Transaction,
  ownerId: string,
  now: Date
): Promise<void> {
  for (const property of await lockUnarchivedProperties(tx, ownerId)) {
    await archiveLockedListing(tx, property, now);
  }
}

export async function archiveListing(
  { db, clock }: ServiceContext,
  owner: Caller,
  propertyId: string
): Promise<EditableListing> {
  return db.transaction(async (tx) => {
    const property = await lockOwnProperty(tx, owner, propertyId);
    if (property.status !== 'archived' && !(await loadListingActions(tx, property)).canArchive) {
      throw new ConflictError(
        'listing_booked',
        'A home cannot be archived while it has a booking.'
      );
    }
    return loadEditableListing(tx, await archiveLockedListing(tx, property, clock.now()));
  });
}

/** Returns an archived listing to `draft`. The owner reviews it and submits it again. */
export async function relistListing(
  { db, clock }: ServiceContext,
  owner: Caller,
  propertyId: string
): Promise<EditableListing> {
  return db.transaction(async (tx) => {
    const property = await lockOwnProperty(tx, owner, propertyId);
    if (property.status === 'draft') return loadEditableListing(tx, property);
    if (!(await loadListingActions(tx, property)).canRelist) {
      throw new ConflictError('listing_not_archived', 'Only an archived listing can be relisted.');
    }
    const draft = await saveNextVersion(tx, property, { status: 'draft' }, clock.now());
    return loadEditableListing(tx, draft);
  });
}

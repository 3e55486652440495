import type { Transaction } from '../../db/client.js';
import { enqueueJob } from '../../db/jobQueue.js';
import type { PropertyRow } from '../../db/tables/properties.js';
import { ConflictError } from '../../domain/errors.js';
import { clearUnusedPgFields } from '../../domain/listingFields.js';
import type { Caller } from '../../domain/users.js';
import { countDrafts } from '../../repositories/ownedProperties.js';
import { findPhotos, insertPhotos } from '../../repositories/photos.js';
import {
  deletePropertyWithPhotos,
  findProperty,
  insertProperty,
  lockProperty,
} from '../../repositories/properties.js';
import type { EditableListing, NewListing } from '../../schemas/listingEdits.js';
import { listingFieldsSchema } from '../../schemas/listingFields.js';
import { lockCaller } from '../accounts/callerLock.js';
import type { ServiceContext } from '../context.js';
import { loadEditableListing, loadListingActions } from './editableListing.js';
import { assertValidFields } from './listingWrites.js';
import { lockOwnProperty, requireOwnProperty } from './ownProperty.js';

const MAX_DRAFT_COUNT = 100;

type DraftValues = NewListing & Partial<Pick<PropertyRow, 'coverFileKey' | 'coverBlurhash'>>;

/** Returns the listing that an earlier request with the same client `id` created. */
async function findCreatedProperty(
  tx: Transaction,
  owner: Caller,
  id: string | undefined
): Promise<PropertyRow | undefined> {
  const property = id === undefined ? undefined : await findProperty(tx, id);
  return property?.ownerId === owner.id ? property : undefined;
}

async function insertDraft(
  tx: Transaction,
  owner: Caller,
  values: DraftValues,
  now: Date
): Promise<PropertyRow> {
  if ((await countDrafts(tx, owner.id)) >= MAX_DRAFT_COUNT) {
    throw new ConflictError(
      'too_many_drafts',
      `You have ${MAX_DRAFT_COUNT} drafts. Submit or discard one first.`
    );
  }
  return insertProperty(tx, { ...values, ownerId: owner.id, createdAt: now, updatedAt: now });
}

export async function createListing(
  { db, clock }: ServiceContext,
  owner: Caller,
  newListing: NewListing
): Promise<EditableListing> {
  return db.transaction(async (tx) => {
    await lockCaller(tx, owner);
    const existingProperty = await findCreatedProperty(tx, owner, newListing.id);
    if (existingProperty) return loadEditableListing(tx, existingProperty);

    const now = clock.now();
    const values = clearUnusedPgFields(newListing, newListing.type);
    await assertValidFields(tx, values, now);
    return loadEditableListing(tx, await insertDraft(tx, owner, values, now));
  });
}

/**
 * The copy shares the source's image files. The source stays locked until the copy's photo rows are
 * committed, so a concurrent photo deletion cannot leave a file without a reference in between.
 */
export async function duplicateListing(
  { db, clock }: ServiceContext,
  owner: Caller,
  sourceId: string,
  copyId: string | undefined
): Promise<EditableListing> {
  return db.transaction(async (tx) => {
    await lockCaller(tx, owner);
    const existingCopy = await findCreatedProperty(tx, owner, copyId);
    if (existingCopy) return loadEditableListing(tx, existingCopy);

    const source = await lockOwnProperty(tx, owner, sourceId);
    const { coverFileKey, coverBlurhash } = source;
    const values = {
      ...listingFieldsSchema.parse(source),
      id: copyId,
      coverFileKey,
      coverBlurhash,
    };
    const copy = await insertDraft(tx, owner, values, clock.now());

    const sourcePhotos = await findPhotos(tx, source.id);
    await insertPhotos(
      tx,
      sourcePhotos.map((photo) => ({ ...photo, id: undefined, propertyId: copy.id }))
    );
    return loadEditableListing(tx, copy);
  });
}

export async function discardDraft(
  { db }: ServiceContext,
  owner: Caller,
  propertyId: string
): Promise<void> {
  await db.transaction(async (tx) => {
    const property = await lockProperty(tx, propertyId);
    // A repeated request finds no row.
    if (!property) return;
    requireOwnProperty(owner, property);
    if (!(await loadListingActions(tx, property)).canDiscard) {
      throw new ConflictError(
        'listing_submitted',
        'Only a new draft can be discarded. Archive this listing instead.'
      );
    }

    for (const { fileKey } of await findPhotos(tx, property.id)) {
      await enqueueJob(tx, 'deleteUnreferencedImage', { fileKey });
    }
    await deletePropertyWithPhotos(tx, property.id);
  });
}

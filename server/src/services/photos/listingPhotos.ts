import { randomUUID } from 'node:crypto';
import type { Queryable, Transaction } from '../../db/client.js';
import { enqueueJob } from '../../db/jobQueue.js';
import type { PhotoRow } from '../../db/tables/photos.js';
import type { PropertyRow } from '../../db/tables/properties.js';
import { ConflictError, ValidationError } from '../../domain/errors.js';
import { MAX_PHOTO_COUNT } from '../../domain/listings.js';
import type { Caller } from '../../domain/users.js';
import {
  deletePhoto,
  findPhotos,
  insertPhotos,
  updatePhotoPositions,
} from '../../repositories/photos.js';
import type { EditableListing } from '../../schemas/listingEdits.js';
import type { Photo } from '../../schemas/photos.js';
import type { ServiceContext } from '../context.js';
import { assertListingEditable, loadEditableListing } from '../listings/editableListing.js';
import { saveEdit } from '../listings/listingWrites.js';
import { getOwnProperty, lockOwnProperty } from '../listings/ownProperty.js';
import { storeAndAttachImage, toPhoto } from './images.js';

/** Records that the photos of the locked `property` have changed, and copies the cover to its row. */
async function savePhotoEdit(
  tx: Transaction,
  property: PropertyRow,
  now: Date
): Promise<PropertyRow> {
  const [cover] = await findPhotos(tx, property.id);
  const changes = { coverFileKey: cover?.fileKey ?? null, coverBlurhash: cover?.blurhash ?? null };
  return saveEdit(tx, property, { changes, editedParts: ['photos'] }, now);
}

/** Throws if `property` cannot take another photo, unless it already has the one with `photoId`. */
async function checkUpload(
  db: Queryable,
  property: PropertyRow,
  photoId: string
): Promise<{ existingPhoto?: PhotoRow; photoCount: number }> {
  const photos = await findPhotos(db, property.id);
  const existingPhoto = photos.find(({ id }) => id === photoId);
  if (!existingPhoto) {
    await assertListingEditable(db, property);
    if (photos.length >= MAX_PHOTO_COUNT) {
      throw new ValidationError({ photo: `Maximum ${MAX_PHOTO_COUNT} photos` });
    }
  }
  return { existingPhoto, photoCount: photos.length };
}

export async function addListingPhoto(
  context: ServiceContext,
  owner: Caller,
  propertyId: string,
  { id = randomUUID(), content }: { id?: string; content: Buffer }
): Promise<Photo> {
  const { db, clock } = context;
  // Encoding is too slow to run under the lock. This first check spares a refused upload that work.
  const firstCheck = await checkUpload(db, await getOwnProperty(db, owner, propertyId), id);
  if (firstCheck.existingPhoto) return toPhoto(firstCheck.existingPhoto);

  return storeAndAttachImage(context, content, async (tx, image) => {
    const property = await lockOwnProperty(tx, owner, propertyId);
    const { existingPhoto, photoCount } = await checkUpload(tx, property, id);
    if (existingPhoto) return toPhoto(existingPhoto);

    const photo = { id, propertyId, position: photoCount, ...image };
    await insertPhotos(tx, [photo]);
    await savePhotoEdit(tx, property, clock.now());
    return toPhoto(photo);
  });
}

export async function removeListingPhoto(
  { db, clock }: ServiceContext,
  owner: Caller,
  propertyId: string,
  photoId: string
): Promise<EditableListing> {
  return db.transaction(async (tx) => {
    const property = await lockOwnProperty(tx, owner, propertyId);
    const photos = await findPhotos(tx, propertyId);
    const photo = photos.find(({ id }) => id === photoId);
    if (!photo) return loadEditableListing(tx, property);

    await assertListingEditable(tx, property);
    if (photos.length === 1 && property.status !== 'draft') {
      throw new ValidationError({ photos: 'Add another photo before you remove the last one.' });
    }

    const remainingIds = photos.map(({ id }) => id).filter((id) => id !== photoId);
    await deletePhoto(tx, photoId);
    await updatePhotoPositions(tx, propertyId, remainingIds);
    await enqueueJob(tx, 'deleteUnreferencedImage', { fileKey: photo.fileKey });
    return loadEditableListing(tx, await savePhotoEdit(tx, property, clock.now()));
  });
}

export async function reorderListingPhotos(
  { db, clock }: ServiceContext,
  owner: Caller,
  propertyId: string,
  photoIds: string[]
): Promise<EditableListing> {
  return db.transaction(async (tx) => {
    const property = await lockOwnProperty(tx, owner, propertyId);
    await assertListingEditable(tx, property);

    const photos = await findPhotos(tx, propertyId);
    if (photos.length !== photoIds.length || photos.some(({ id }) => !photoIds.includes(id))) {
      throw new ConflictError('version_conflict', 'The photos have changed since you opened them.');
    }
    if (photos.every(({ id }, index) => id === photoIds[index])) {
      return loadEditableListing(tx, property);
    }

    await updatePhotoPositions(tx, propertyId, photoIds);
    return loadEditableListing(tx, await savePhotoEdit(tx, property, clock.now()));
  });
}

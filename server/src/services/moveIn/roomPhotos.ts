import { randomUUID } from 'node:crypto';
import type { Queryable, Transaction } from '../../db/client.js';
import type { MoveInPhotoRow } from '../../db/tables/moveIn.js';
import { NotFoundError, ValidationError } from '../../domain/errors.js';
import type { FileContent } from '../../domain/files.js';
import { MAX_ROOM_PHOTO_COUNT } from '../../domain/moveIn.js';
import type { PhotoVariant } from '../../domain/photos.js';
import type { Caller } from '../../domain/users.js';
import {
  deleteRoomPhoto,
  findRecordPhotos,
  insertRoomPhoto,
} from '../../repositories/moveInRooms.js';
import type { MoveInRecord } from '../../schemas/moveIn.js';
import type { ServiceContext } from '../context.js';
import { readImage, storeAndAttachImage } from '../photos/images.js';
import {
  assertRecordEditable,
  assertRoomsExist,
  canSeeContent,
  getVisibleRecord,
  lockVisibleRecord,
} from './recordAccess.js';
import { getMoveInRecord } from './recordDetail.js';
import { editRecord } from './recordEdits.js';
import { enqueueFileDeletions } from './recordErasure.js';

async function findPhoto(
  db: Queryable,
  bookingId: string,
  photoId: string
): Promise<MoveInPhotoRow | undefined> {
  return (await findRecordPhotos(db, bookingId)).find(({ id }) => id === photoId);
}

async function appendPhoto(
  tx: Transaction,
  bookingId: string,
  photo: Omit<MoveInPhotoRow, 'position'>
): Promise<void> {
  await assertRoomsExist(tx, bookingId, [photo.roomId]);
  const roomPhotos = (await findRecordPhotos(tx, bookingId)).filter(
    ({ roomId }) => roomId === photo.roomId
  );
  if (roomPhotos.some(({ id }) => id === photo.id)) return;
  if (roomPhotos.length >= MAX_ROOM_PHOTO_COUNT) {
    throw new ValidationError({ photo: `Maximum ${MAX_ROOM_PHOTO_COUNT} photos` });
  }
  await insertRoomPhoto(tx, { ...photo, position: (roomPhotos.at(-1)?.position ?? -1) + 1 });
}

export async function addRoomPhoto(
  context: ServiceContext,
  tenant: Caller,
  bookingId: string,
  roomId: string,
  { id = randomUUID(), content }: { id?: string; content: Buffer }
): Promise<MoveInRecord> {
  const { db, clock } = context;
  // Encoding is too slow to run under the lock. This first check spares a refused upload that work.
  assertRecordEditable(await getVisibleRecord(db, tenant, bookingId), clock.now());

  await storeAndAttachImage(
    context,
    content,
    async (tx, image) => {
      assertRecordEditable(await lockVisibleRecord(tx, tenant, bookingId), clock.now());
      await appendPhoto(tx, bookingId, { id, roomId, ...image });
    },
    'move-in-photos'
  );
  return getMoveInRecord(context, tenant, bookingId);
}

export function removeRoomPhoto(
  context: ServiceContext,
  tenant: Caller,
  bookingId: string,
  photoId: string
): Promise<MoveInRecord> {
  return editRecord(context, tenant, bookingId, async (tx) => {
    const photo = await findPhoto(tx, bookingId, photoId);
    if (!photo) return;
    await deleteRoomPhoto(tx, photoId);
    await enqueueFileDeletions(tx, [photo]);
  });
}

export async function readRoomPhoto(
  context: ServiceContext,
  caller: Caller,
  bookingId: string,
  photoId: string,
  variant: PhotoVariant
): Promise<FileContent> {
  const row = await getVisibleRecord(context.db, caller, bookingId);
  const photo = await findPhoto(context.db, bookingId, photoId);
  if (!photo || !canSeeContent(row)) throw new NotFoundError('photo');
  return readImage(context, photo.fileKey, variant, 'move-in-photos');
}

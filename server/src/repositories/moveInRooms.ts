import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import {
  moveInPhotos,
  moveInRecords,
  moveInRooms,
  type MoveInPhotoRow,
  type MoveInRoomRow,
} from '../db/tables/moveIn.js';
import { SUBMITTED_STATUSES } from '../domain/moveIn.js';

export function findRooms(db: Queryable, bookingId: string): Promise<MoveInRoomRow[]> {
  return db
    .select()
    .from(moveInRooms)
    .where(eq(moveInRooms.bookingId, bookingId))
    .orderBy(moveInRooms.position);
}

/** Returns no rooms unless the record has been submitted. */
export function findSubmittedRooms(db: Queryable, bookingId: string): Promise<MoveInRoomRow[]> {
  return db
    .select(getTableColumns(moveInRooms))
    .from(moveInRooms)
    .innerJoin(moveInRecords, eq(moveInRecords.bookingId, moveInRooms.bookingId))
    .where(
      and(eq(moveInRooms.bookingId, bookingId), inArray(moveInRecords.status, SUBMITTED_STATUSES))
    )
    .orderBy(moveInRooms.position);
}

export async function insertRooms(
  db: Queryable,
  values: (typeof moveInRooms.$inferInsert)[]
): Promise<void> {
  await db.insert(moveInRooms).values(values);
}

export async function updateRoom(
  db: Queryable,
  roomId: string,
  changes: Partial<MoveInRoomRow>
): Promise<void> {
  await db.update(moveInRooms).set(changes).where(eq(moveInRooms.id, roomId));
}

/** Returns the room's photos, which are deleted with it. */
export async function deleteRoom(db: Queryable, roomId: string): Promise<MoveInPhotoRow[]> {
  const photos = await db.delete(moveInPhotos).where(eq(moveInPhotos.roomId, roomId)).returning();
  await db.delete(moveInRooms).where(eq(moveInRooms.id, roomId));
  return photos;
}

/** Returns the photos of all rooms of the booking's record. */
export function findRecordPhotos(db: Queryable, bookingId: string): Promise<MoveInPhotoRow[]> {
  return db
    .select(getTableColumns(moveInPhotos))
    .from(moveInPhotos)
    .innerJoin(moveInRooms, eq(moveInRooms.id, moveInPhotos.roomId))
    .where(eq(moveInRooms.bookingId, bookingId))
    .orderBy(moveInPhotos.position);
}

export async function insertRoomPhoto(db: Queryable, photo: MoveInPhotoRow): Promise<void> {
  await db.insert(moveInPhotos).values(photo);
}

export async function deleteRoomPhoto(db: Queryable, photoId: string): Promise<void> {
  await db.delete(moveInPhotos).where(eq(moveInPhotos.id, photoId));
}

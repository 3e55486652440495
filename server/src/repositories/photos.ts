import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { moveInPhotos } from '../db/tables/moveIn.js';
import { photos, type PhotoRow } from '../db/tables/photos.js';

export async function findPhotos(db: Queryable, propertyId: string): Promise<PhotoRow[]> {
  return db.select().from(photos).where(eq(photos.propertyId, propertyId)).orderBy(photos.position);
}

export async function isImageReferenced(db: Queryable, fileKey: string): Promise<boolean> {
  for (const table of [photos, moveInPhotos]) {
    if ((await db.$count(table, eq(table.fileKey, fileKey))) > 0) return true;
  }
  return false;
}

export async function insertPhotos(
  db: Queryable,
  values: (typeof photos.$inferInsert)[]
): Promise<void> {
  if (values.length > 0) await db.insert(photos).values(values);
}

export async function deletePhoto(db: Queryable, photoId: string): Promise<void> {
  await db.delete(photos).where(eq(photos.id, photoId));
}

/**
 * One statement moves every row, because `photos_position_key` is checked after each statement.
 * @param photoIds All photos of the property, in their new order.
 */
export async function updatePhotoPositions(
  db: Queryable,
  propertyId: string,
  photoIds: string[]
): Promise<void> {
  await db
    .update(photos)
    .set({ position: sql`array_position(${sql.param(photoIds)}::uuid[], ${photos.id}) - 1` })
    .where(eq(photos.propertyId, propertyId));
}

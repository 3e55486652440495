import { eq } from 'drizzle-orm';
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

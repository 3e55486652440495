import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { photos, type PhotoRow } from '../db/tables/photos.js';

export async function findPhotos(db: Queryable, propertyId: string): Promise<PhotoRow[]> {
  return db.select().from(photos).where(eq(photos.propertyId, propertyId)).orderBy(photos.position);
}

export async function isImageReferenced(db: Queryable, fileKey: string): Promise<boolean> {
  return (await db.$count(photos, eq(photos.fileKey, fileKey))) > 0;
}

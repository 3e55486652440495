import { and, eq, ne, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { photos } from '../db/tables/photos.js';
import { properties, type PropertyRow } from '../db/tables/properties.js';

export async function insertProperty(
  db: Queryable,
  values: typeof properties.$inferInsert
): Promise<PropertyRow> {
  return getOnlyRow(await db.insert(properties).values(values).returning());
}

export async function deletePropertyWithPhotos(tx: Transaction, propertyId: string): Promise<void> {
  await tx.delete(photos).where(eq(photos.propertyId, propertyId));
  await tx.delete(properties).where(eq(properties.id, propertyId));
}

export async function countDrafts(db: Queryable, ownerId: string): Promise<number> {
  return db.$count(
    properties,
    and(eq(properties.ownerId, ownerId), eq(properties.status, 'draft'))
  );
}

export async function lockUnarchivedProperties(
  tx: Transaction,
  ownerId: string
): Promise<PropertyRow[]> {
  return tx
    .select()
    .from(properties)
    .where(and(eq(properties.ownerId, ownerId), ne(properties.status, 'archived')))
    .orderBy(properties.id)
    .for('no key update');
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

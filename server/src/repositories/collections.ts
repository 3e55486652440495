import { and, eq } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { collections, type CollectionRow } from '../db/tables/collections.js';

export async function findCityCollections(db: Queryable, cityId: string): Promise<CollectionRow[]> {
  return db
    .select()
    .from(collections)
    .where(eq(collections.cityId, cityId))
    .orderBy(collections.position, collections.id);
}

export async function countActiveCollections(
  db: Queryable,
  cityId: string | undefined
): Promise<number> {
  return db.$count(
    collections,
    and(eq(collections.active, true), cityId ? eq(collections.cityId, cityId) : undefined)
  );
}

export async function lockCollection(
  tx: Transaction,
  collectionId: string
): Promise<CollectionRow | undefined> {
  const [collection] = await tx
    .select()
    .from(collections)
    .where(eq(collections.id, collectionId))
    .for('update');
  return collection;
}

export async function insertCollection(
  db: Queryable,
  values: typeof collections.$inferInsert
): Promise<CollectionRow> {
  return getOnlyRow(await db.insert(collections).values(values).returning());
}

export async function updateCollection(
  db: Queryable,
  collectionId: string,
  changes: Partial<CollectionRow>
): Promise<void> {
  await db.update(collections).set(changes).where(eq(collections.id, collectionId));
}

export async function deleteCollection(
  db: Queryable,
  collectionId: string
): Promise<CollectionRow | undefined> {
  const [collection] = await db
    .delete(collections)
    .where(eq(collections.id, collectionId))
    .returning();
  return collection;
}

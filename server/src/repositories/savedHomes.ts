import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { cities } from '../db/tables/cities.js';
import { properties, type PropertyRow } from '../db/tables/properties.js';
import { savedHomes, type SavedHomeRow } from '../db/tables/savedHomes.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import { buildKeyset } from './keyset.js';

export interface SavedHomeRecord {
  savedHome: SavedHomeRow;
  property: PropertyRow;
  /** Null for a draft that has no city. */
  isCityActive: boolean | null;
}

export async function findSavedPropertyIds(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db
    .select({ propertyId: savedHomes.propertyId })
    .from(savedHomes)
    .where(eq(savedHomes.userId, userId))
    .orderBy(savedHomes.createdAt, savedHomes.propertyId);
  return rows.map(({ propertyId }) => propertyId);
}

export async function findSavedHomePage(
  db: Queryable,
  userId: string,
  { limit, cursor }: PageRequest
): Promise<Page<SavedHomeRecord>> {
  const keyset = buildKeyset([savedHomes.createdAt, savedHomes.propertyId], 'desc', cursor);
  const records = await db
    .select({ savedHome: savedHomes, property: properties, isCityActive: cities.active })
    .from(savedHomes)
    .innerJoin(properties, eq(properties.id, savedHomes.propertyId))
    .leftJoin(cities, eq(cities.id, properties.cityId))
    .where(and(eq(savedHomes.userId, userId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(records, limit, ({ savedHome }) => [savedHome.createdAt, savedHome.propertyId]);
}

export async function insertSavedHome(db: Queryable, savedHome: SavedHomeRow): Promise<void> {
  await db.insert(savedHomes).values(savedHome);
}

export async function deleteSavedHome(
  db: Queryable,
  userId: string,
  propertyId: string
): Promise<void> {
  await db
    .delete(savedHomes)
    .where(and(eq(savedHomes.userId, userId), eq(savedHomes.propertyId, propertyId)));
}

export async function deleteSavedHomesOfUser(db: Queryable, userId: string): Promise<void> {
  await db.delete(savedHomes).where(eq(savedHomes.userId, userId));
}

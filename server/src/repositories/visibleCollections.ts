import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { cities } from '../db/tables/cities.js';
import { collections } from '../db/tables/collections.js';
import { properties, type CompletePropertyRow } from '../db/tables/properties.js';
import { mapPage, toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { StoredImage } from '../domain/photos.js';
import { buildKeyset } from './keyset.js';

/** An active collection that has an available home. The image is its first such home's cover. */
export interface VisibleCollection extends StoredImage {
  id: string;
  title: string;
  position: number;
  homeCount: number;
}

const isAvailable = and(
  eq(properties.status, 'verified'),
  // An owner can move a listing to another city after it was added.
  eq(properties.cityId, collections.cityId)
);

/** `IS TRUE` rules out the search indexes, from which PostgreSQL would read the whole city. */
const isAvailableMember = sql`${properties.id} = ANY(${collections.propertyIds}) AND ${isAvailable} IS TRUE`;

const memberPosition = sql<number>`array_position(${collections.propertyIds}, ${properties.id})`;

async function selectVisibleCollections(
  db: Queryable,
  condition: SQL,
  { limit, cursor }: PageRequest
): Promise<Page<VisibleCollection>> {
  const keyset = buildKeyset([collections.position, collections.id], 'asc', cursor);
  const rows = await db
    .select({
      id: collections.id,
      title: collections.title,
      position: collections.position,
      homeCount: sql<number>`count(*)::int`,
      fileKey: sql<string>`(array_agg(${properties.coverFileKey} ORDER BY ${memberPosition}))[1]`,
      blurhash: sql<string>`(array_agg(${properties.coverBlurhash} ORDER BY ${memberPosition}))[1]`,
    })
    .from(collections)
    .innerJoin(cities, eq(cities.id, collections.cityId))
    .innerJoin(properties, isAvailableMember)
    .where(and(condition, eq(collections.active, true), eq(cities.active, true), keyset.condition))
    .groupBy(collections.id)
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.position, row.id]);
}

export function findVisibleCollectionPage(
  db: Queryable,
  cityId: string,
  pageRequest: PageRequest
): Promise<Page<VisibleCollection>> {
  return selectVisibleCollections(db, eq(collections.cityId, cityId), pageRequest);
}

export async function findVisibleCollection(
  db: Queryable,
  collectionId: string
): Promise<VisibleCollection | undefined> {
  const page = await selectVisibleCollections(db, eq(collections.id, collectionId), { limit: 1 });
  return page.items[0];
}

export async function findCollectionHomePage(
  db: Queryable,
  collectionId: string,
  { limit, cursor }: PageRequest
): Promise<Page<CompletePropertyRow>> {
  const keyset = buildKeyset([memberPosition, properties.id], 'asc', cursor);
  const members = await db
    .select({ property: properties, position: memberPosition })
    .from(collections)
    .innerJoin(properties, isAvailableMember)
    .where(and(eq(collections.id, collectionId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  const page = toPage(members, limit, ({ position, property }) => [position, property.id]);
  // `properties_complete_check` holds for every verified row.
  return mapPage(page, ({ property }) => property as CompletePropertyRow);
}

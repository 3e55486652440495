import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { bookings } from '../db/tables/bookings.js';
import { cities } from '../db/tables/cities.js';
import { photos } from '../db/tables/photos.js';
import { properties, type PropertyRow } from '../db/tables/properties.js';
import { visits } from '../db/tables/visits.js';
import type { GeoPoint } from '../domain/geo.js';

export async function findProperty(
  db: Queryable,
  propertyId: string
): Promise<PropertyRow | undefined> {
  const [property] = await db.select().from(properties).where(eq(properties.id, propertyId));
  return property;
}

export async function findPropertiesInActiveCities(
  db: Queryable,
  propertyIds: string[]
): Promise<PropertyRow[]> {
  return db
    .select(getTableColumns(properties))
    .from(properties)
    .innerJoin(cities, eq(cities.id, properties.cityId))
    .where(and(inArray(properties.id, propertyIds), eq(cities.active, true)));
}

/** Omits an id that names no listing of the city. */
export async function findCityProperties(
  db: Queryable,
  cityId: string,
  propertyIds: string[]
): Promise<Map<string, PropertyRow>> {
  const rows = await db
    .select()
    .from(properties)
    .where(and(eq(properties.cityId, cityId), inArray(properties.id, propertyIds)));
  return new Map(rows.map((row) => [row.id, row]));
}

export async function lockProperty(
  tx: Transaction,
  propertyId: string
): Promise<PropertyRow | undefined> {
  const [property] = await tx
    .select()
    .from(properties)
    .where(eq(properties.id, propertyId))
    .for('no key update');
  return property;
}

/** Locks each home that the user owns, has booked or visits. Id order keeps two callers from deadlocking. */
export async function lockUserProperties(tx: Transaction, userId: string): Promise<void> {
  const propertyIds = union(
    tx.select({ id: properties.id }).from(properties).where(eq(properties.ownerId, userId)),
    tx.select({ id: bookings.propertyId }).from(bookings).where(eq(bookings.tenantId, userId)),
    tx.select({ id: visits.propertyId }).from(visits).where(eq(visits.tenantId, userId))
  );
  await tx
    .select({ id: properties.id })
    .from(properties)
    .where(inArray(properties.id, propertyIds))
    .orderBy(properties.id)
    .for('no key update');
}

export async function insertProperty(
  db: Queryable,
  values: typeof properties.$inferInsert
): Promise<PropertyRow> {
  return getOnlyRow(await db.insert(properties).values(values).returning());
}

export async function updateProperty(
  db: Queryable,
  propertyId: string,
  changes: Partial<typeof properties.$inferInsert>
): Promise<PropertyRow> {
  return getOnlyRow(
    await db.update(properties).set(changes).where(eq(properties.id, propertyId)).returning()
  );
}

export async function deletePropertyWithPhotos(tx: Transaction, propertyId: string): Promise<void> {
  await tx.delete(photos).where(eq(photos.propertyId, propertyId));
  await tx.delete(properties).where(eq(properties.id, propertyId));
}

/** The exact pins of the city's pending, verified and rented listings. */
export async function findSubmittedPins(db: Queryable, cityId: string): Promise<GeoPoint[]> {
  return db
    .select({ lat: sql<number>`${properties.lat}`, lng: sql<number>`${properties.lng}` })
    .from(properties)
    .where(
      and(
        eq(properties.cityId, cityId),
        inArray(properties.status, ['pending', 'verified', 'rented'])
      )
    );
}

import { and, eq, inArray, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { cities, type CityRow } from '../db/tables/cities.js';
import { properties } from '../db/tables/properties.js';
import type { GeoPoint } from '../domain/geo.js';

export async function findAllCities(db: Queryable): Promise<CityRow[]> {
  return db.select().from(cities).orderBy(cities.name);
}

export async function countActiveCities(db: Queryable): Promise<number> {
  return db.$count(cities, eq(cities.active, true));
}

export async function lockCity(tx: Transaction, cityId: string): Promise<CityRow | undefined> {
  const [city] = await tx.select().from(cities).where(eq(cities.id, cityId)).for('no key update');
  return city;
}

export async function insertCity(
  db: Queryable,
  values: typeof cities.$inferInsert
): Promise<CityRow> {
  return getOnlyRow(await db.insert(cities).values(values).returning());
}

export async function updateCity(
  db: Queryable,
  cityId: string,
  changes: Partial<CityRow>
): Promise<CityRow> {
  return getOnlyRow(await db.update(cities).set(changes).where(eq(cities.id, cityId)).returning());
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

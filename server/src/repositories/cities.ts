import { eq } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { cities, type CityRow } from '../db/tables/cities.js';

export async function findCity(db: Queryable, cityId: string): Promise<CityRow | undefined> {
  const [city] = await db.select().from(cities).where(eq(cities.id, cityId));
  return city;
}

export async function findActiveCities(db: Queryable): Promise<CityRow[]> {
  return db.select().from(cities).where(eq(cities.active, true)).orderBy(cities.name);
}

export async function getCity(db: Queryable, cityId: string): Promise<CityRow> {
  return getOnlyRow(await db.select().from(cities).where(eq(cities.id, cityId)));
}

export async function isCityActive(db: Queryable, cityId: string | null): Promise<boolean> {
  return cityId !== null && (await findCity(db, cityId))?.active === true;
}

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

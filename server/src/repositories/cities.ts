import { eq } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/client.js';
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

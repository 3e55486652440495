import { and, eq, notExists, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { cities, type CityRow } from '../db/tables/cities.js';
import { users } from '../db/tables/users.js';
import { slotTemplates } from '../db/tables/visits.js';
import { matchGuides } from './guides.js';

/** @param subquery Is correlated on `cities.id`. */
async function findActiveCityWithout(
  db: Queryable,
  subquery: SQLWrapper,
  cityId: string | undefined
): Promise<CityRow | null> {
  const [city] = await db
    .select()
    .from(cities)
    .where(
      and(eq(cities.active, true), cityId ? eq(cities.id, cityId) : undefined, notExists(subquery))
    )
    .orderBy(cities.name)
    .limit(1);
  return city ?? null;
}

export function findCityWithoutSlots(
  db: Queryable,
  cityId: string | undefined
): Promise<CityRow | null> {
  const templates = db.select().from(slotTemplates).where(eq(slotTemplates.cityId, cities.id));
  return findActiveCityWithout(db, templates, cityId);
}

export function findCityWithoutGuides(
  db: Queryable,
  cityId: string | undefined
): Promise<CityRow | null> {
  const guides = db.select({ id: users.id }).from(users).where(matchGuides(cities.id));
  return findActiveCityWithout(db, guides, cityId);
}

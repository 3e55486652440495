import { and, arrayContains, count, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { cities } from '../db/tables/cities.js';
import { properties } from '../db/tables/properties.js';
import { users } from '../db/tables/users.js';
import type { Role } from '../domain/users.js';

/** An undefined `cityId` counts in every city. */
export async function countPendingListings(db: Queryable, cityId?: string): Promise<number> {
  return db.$count(
    properties,
    and(eq(properties.status, 'pending'), cityId ? eq(properties.cityId, cityId) : undefined)
  );
}

export async function countUsersWithRole(db: Queryable, role: Role): Promise<number> {
  return db.$count(users, and(arrayContains(users.roles, [role]), isNull(users.deletedAt)));
}

export async function countActiveCities(db: Queryable): Promise<number> {
  return db.$count(cities, eq(cities.active, true));
}

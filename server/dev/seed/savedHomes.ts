import { subDays } from 'date-fns/subDays';
import { and, desc, eq, getTableColumns, ne } from 'drizzle-orm';
import { bookings } from '../../src/db/tables/bookings.js';
import { properties, type PropertyRow } from '../../src/db/tables/properties.js';
import { updateProperty } from '../../src/repositories/properties.js';
import { saveHome } from '../../src/services/savedHomes/savedHomes.js';
import { toCaller } from './accounts.js';
import { seedListing } from './listings.js';
import { getContextAt, type Seed } from './seed.js';

function findNewestFlats({ context: { db }, cities }: Seed): Promise<PropertyRow[]> {
  return db
    .select()
    .from(properties)
    .where(
      and(
        eq(properties.cityId, cities.Bengaluru.id),
        eq(properties.status, 'verified'),
        eq(properties.bhk, 2)
      )
    )
    .orderBy(desc(properties.createdAt))
    .limit(3);
}

function findHomesRentedByOthers({ context: { db }, accounts }: Seed): Promise<PropertyRow[]> {
  return db
    .select(getTableColumns(properties))
    .from(properties)
    .innerJoin(bookings, eq(bookings.propertyId, properties.id))
    .where(and(eq(properties.status, 'rented'), ne(bookings.tenantId, accounts.activeTenant.id)))
    .orderBy(properties.title)
    .limit(1);
}

/** Gives the `activeTenant` account available, rented and unlisted saved homes. */
export async function seedSavedHomes(seed: Seed): Promise<void> {
  const { context, accounts } = seed;
  const withdrawnHome = await seedListing(seed, { title: 'Top-floor 2 BHK with a terrace' });
  const homes = [
    ...(await findNewestFlats(seed)),
    ...(await findHomesRentedByOthers(seed)),
    withdrawnHome,
  ];

  for (const [index, home] of homes.entries()) {
    const savedAt = subDays(context.clock.now(), index);
    await saveHome(getContextAt(seed, savedAt), toCaller(accounts.activeTenant), home.id);
  }
  await updateProperty(context.db, withdrawnHome.id, { status: 'archived' });
}

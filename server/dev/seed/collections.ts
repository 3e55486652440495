import { desc, eq } from 'drizzle-orm';
import { collections } from '../../src/db/tables/collections.js';
import { properties, type PropertyRow } from '../../src/db/tables/properties.js';
import type { Seed } from './seed.js';

const MIN_COLLECTION_SIZE = 2;

const THEMES: [title: string, matches: (home: PropertyRow) => boolean][] = [
  ['Near the metro', (home) => home.description.includes('metro station')],
  ['Family homes', (home) => home.bhk >= 3],
  ['Ready to move in', (home) => home.type !== 'pg' && home.furnishing === 'full'],
  ['PGs with meals', (home) => home.amenities.includes('meals')],
  ['Pet friendly', (home) => home.amenities.includes('pet_friendly')],
  ['Just for one', (home) => home.type !== 'pg' && home.bhk <= 1],
];

function removeRepeatedCovers(homes: PropertyRow[]): PropertyRow[] {
  return homes.filter((home, index) => home.coverFileKey !== homes[index - 1]?.coverFileKey);
}

function buildCollections(
  cityId: string,
  homes: PropertyRow[]
): (typeof collections.$inferInsert)[] {
  const usedCovers = new Set<string | null>();

  return THEMES.flatMap(([title, matches], position) => {
    const members = homes.filter(matches);
    // The first home gives the collection its cover, which no other collection should have.
    const firstHome = members.findLast((home) => !usedCovers.has(home.coverFileKey));
    if (!firstHome || members.length < MIN_COLLECTION_SIZE) return [];
    usedCovers.add(firstHome.coverFileKey);

    const orderedHomes = removeRepeatedCovers([...new Set([firstHome, ...members])]);
    return { cityId, title, position, propertyIds: orderedHomes.map((home) => home.id) };
  });
}

export async function seedCollections({ context: { db }, cities }: Seed): Promise<void> {
  const homes = await db
    .select()
    .from(properties)
    .where(eq(properties.status, 'verified'))
    .orderBy(desc(properties.createdAt));

  await db.insert(collections).values(
    Object.values(cities).flatMap((city) =>
      buildCollections(
        city.id,
        homes.filter((home) => home.cityId === city.id)
      )
    )
  );
}

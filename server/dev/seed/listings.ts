import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { getOnlyRow } from '../../src/db/client.js';
import { photos } from '../../src/db/tables/photos.js';
import { properties, type CompletePropertyRow } from '../../src/db/tables/properties.js';
import { toBusinessDate } from '../../src/domain/dates.js';
import { selectPhotos } from './listingPhotos.js';
import type { PhotoName } from './photoFiles.js';
import type { Seed } from './seed.js';

export type ListingValues = typeof properties.$inferInsert & {
  /** The first one is the cover. */
  photoNames: PhotoName[];
};

/** Inserts the listings and their photo rows in two statements. */
export async function insertListings(
  { context, images }: Seed,
  listings: ListingValues[]
): Promise<CompletePropertyRow[]> {
  const records = listings.map(({ id = randomUUID(), photoNames, ...values }) => {
    const photoRows = photoNames.map((name, position) => ({
      ...images[name],
      propertyId: id,
      position,
    }));
    const [cover] = photoRows;
    const submittedAt = values.status === 'draft' ? null : values.createdAt;
    return {
      property: {
        submittedAt,
        ...values,
        id,
        coverFileKey: cover?.fileKey,
        coverBlurhash: cover?.blurhash,
      },
      photoRows,
    };
  });

  const rows = await context.db
    .insert(properties)
    .values(records.map(({ property }) => property))
    .returning();
  const photoRows = records.flatMap((record) => record.photoRows);
  if (photoRows.length > 0) await context.db.insert(photos).values(photoRows);
  return rows as CompletePropertyRow[];
}

/** Unless `fields` says otherwise, a verified 2 BHK flat of the `owner` account in Bengaluru. */
export async function seedListing(
  seed: Seed,
  fields: Partial<ListingValues> = {}
): Promise<CompletePropertyRow> {
  const { db, clock } = seed.context;
  const createdAt = subDays(clock.now(), 45);
  const values = {
    ownerId: seed.accounts.owner.id,
    cityId: seed.cities.Bengaluru.id,
    type: 'flat',
    bhk: 2,
    furnishing: 'semi',
    title: 'Quiet 2 BHK by the park',
    description:
      'A well-kept home on a tree-lined street, with good light and cross ventilation. Shops, a pharmacy and the bus stop are a short walk away.',
    areaSqft: 1100,
    bathroomCount: 2,
    floor: 2,
    address: '204, Gulmohar Enclave, 8th Main',
    locality: 'Koramangala, 4th Block',
    lat: 12.9332,
    lng: 77.6291,
    rentPaise: 24_500_00,
    depositPaise: 75_000_00,
    tokenPaise: 5_000_00,
    maintenancePaise: 2_000_00,
    amenities: ['lift', 'parking', 'power_backup', 'water_24x7', 'security'],
    houseRules: ['No smoking indoors', 'Quiet hours after 10 PM'],
    availableFrom: toBusinessDate(createdAt),
    status: 'verified',
    createdAt,
    ...fields,
  } satisfies Partial<ListingValues>;

  const photoNames = fields.photoNames ?? selectPhotos(values, await db.$count(properties));
  return getOnlyRow(await insertListings(seed, [{ ...values, photoNames }]));
}

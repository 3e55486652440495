import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../../src/db/client.js';
import { photos } from '../../../src/db/tables/photos.js';
import { properties, type CompletePropertyRow } from '../../../src/db/tables/properties.js';
import { testServer } from '../testServer.js';
import { createCity } from './cities.js';
import { createOwner, type TestUser } from './users.js';

const BLURHASH = 'LEHV6nWB2yk8pyo0adR*.7kCMdnj';

export type PropertyFields = Partial<typeof properties.$inferInsert>;

/** A verified flat with one photo: rent ₹20,000, deposit ₹60,000, token ₹5,000. */
export async function createProperty(fields: PropertyFields = {}) {
  const { db, clock } = testServer.context;
  const fileKey = randomUUID();
  const property = getOnlyRow(
    await db
      .insert(properties)
      .values({
        ownerId: fields.ownerId ?? (await createOwner()).id,
        cityId: fields.cityId ?? (await createCity()).id,
        type: 'flat',
        bhk: 2,
        title: 'Sunlit 2 BHK with balcony',
        address: '302, Kaveri Residency, 24th Main',
        locality: 'HSR Layout, Sector 2',
        lat: 12.9116,
        lng: 77.6474,
        rentPaise: 20_000_00,
        depositPaise: 60_000_00,
        tokenPaise: 5_000_00,
        maintenancePaise: 1_500_00,
        availableFrom: '2027-01-01',
        coverFileKey: fileKey,
        coverBlurhash: BLURHASH,
        status: 'verified',
        createdAt: clock.now(),
        ...fields,
      })
      .returning()
  );
  await db
    .insert(photos)
    .values({ propertyId: property.id, fileKey, blurhash: BLURHASH, position: 0 });
  return property as CompletePropertyRow;
}

export async function readPropertyStatus(owner: TestUser, propertyId: string): Promise<string> {
  return (await owner.api.get(`/properties/${propertyId}`).expect(200)).body.status;
}

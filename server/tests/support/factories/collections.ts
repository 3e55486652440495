import { getOnlyRow } from '../../../src/db/client.js';
import { collections, type CollectionRow } from '../../../src/db/tables/collections.js';
import { testServer } from '../testServer.js';
import { createCity } from './cities.js';
import { createProperty } from './properties.js';

/** An active collection in Bengaluru with one verified home. */
export async function createCollection(fields: Partial<CollectionRow> = {}) {
  const cityId = fields.cityId ?? (await createCity()).id;
  const propertyIds = fields.propertyIds ?? [(await createProperty({ cityId })).id];
  return getOnlyRow(
    await testServer.context.db
      .insert(collections)
      .values({ cityId, propertyIds, title: 'Near the metro', position: 0, ...fields })
      .returning()
  );
}

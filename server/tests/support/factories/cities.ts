import { getOnlyRow } from '../../../src/db/client.js';
import { cities, type CityRow } from '../../../src/db/tables/cities.js';
import { testServer } from '../testServer.js';

/** With no `fields`, every call in a test returns the same city: Bengaluru. */
export async function createCity(fields: Partial<CityRow> = {}) {
  const values = {
    name: 'Bengaluru',
    state: 'Karnataka',
    lat: 12.9716,
    lng: 77.5946,
    radiusKm: 35,
    ...fields,
  };
  return getOnlyRow(
    await testServer.context.db
      .insert(cities)
      .values(values)
      .onConflictDoUpdate({ target: [cities.name, cities.state], set: { name: values.name } })
      .returning()
  );
}

import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { insertRows } from '../../bench/support/bulkLoad.js';
import { properties } from '../../src/db/tables/properties.js';
import { createProperty } from '../support/factories/properties.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { searchIds } from './support.js';

setUpTestServer();

it('finds the nearest home on the edge of a viewport that holds more than 20,000', async () => {
  const viewport = { south: 12.9, west: 77.6, north: 13, east: 77.7 };
  await createProperty({ lat: 12.895, lng: 77.6 });
  const edgeHome = await createProperty({ lat: 12.9, lng: 77.6 });
  const storedFields = Object.entries(edgeHome).filter(([field]) => !properties[field].generated);
  await insertRows(testServer.context.db, properties, 20_000, () => ({
    ...Object.fromEntries(storedFields),
    id: randomUUID(),
    lat: 12.95,
  }));

  const ids = await searchIds({ ...viewport, sort: 'distance', lat: 12.89, lng: 77.6, limit: 1 });

  expect(ids).toEqual([edgeHome.id]);
});

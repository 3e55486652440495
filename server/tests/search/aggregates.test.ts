import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { createProperties, requestSearch, searchIds } from './support.js';

setUpTestServer();

const STREET_VIEWPORT = { south: 12.9, west: 77.636, north: 12.92, east: 77.654 };
const CITY_VIEWPORT = { south: 12.8, west: 77.45, north: 13.15, east: 77.75 };
const NEIGHBOURING_HOMES = [
  { lat: 12.91, lng: 77.64 },
  { lat: 12.91, lng: 77.645 },
];

describe('clusters', () => {
  it('gives the homes of one approximate point one marker with the lowest rent', async () => {
    await createProperties([
      { lat: 12.9116, lng: 77.6474, rentPaise: 20_000_00 },
      { lat: 12.9091, lng: 77.6439, rentPaise: 18_000_00 },
    ]);

    const response = await requestSearch('/search/clusters', STREET_VIEWPORT);

    expect(response.body.items).toEqual([
      {
        center: { lat: 12.91, lng: 77.645 },
        homeCount: 2,
        minRentPaise: 18_000_00,
        bounds: { south: 12.91, west: 77.645, north: 12.91, east: 77.645 },
      },
    ]);
  });

  it('separates neighbouring points in a close view', async () => {
    await createProperties(NEIGHBOURING_HOMES);

    const response = await requestSearch('/search/clusters', STREET_VIEWPORT);

    expect(response.body.items).toMatchObject([{ homeCount: 1 }, { homeCount: 1 }]);
  });

  it('combines neighbouring points in a view of the city', async () => {
    await createProperties(NEIGHBOURING_HOMES);

    const response = await requestSearch('/search/clusters', CITY_VIEWPORT);

    expect(response.body.items).toMatchObject([
      { homeCount: 2, bounds: { west: 77.64, east: 77.645 } },
    ]);
  });

  it("lists the homes of a marker by the marker's bounds", async () => {
    await createProperties([...NEIGHBOURING_HOMES, { lat: 12.9116, lng: 77.6474 }]);
    const { body } = await requestSearch('/search/clusters', STREET_VIEWPORT);

    expect(await searchIds(body.items[0].bounds)).toHaveLength(2);
  });

  it('requires a viewport', async () => {
    const response = await requestSearch('/search/clusters');

    expect(response.status).toBe(422);
  });
});

describe('rent histogram', () => {
  it('counts a rent that equals a stop from that stop', async () => {
    await createProperties(
      [9_999_00, 10_000_00, 19_999_00, 90_000_00].map((rentPaise) => ({ rentPaise }))
    );

    const response = await requestSearch('/search/rent-histogram', {
      stops: [0, 10_000_00, 20_000_00, 30_000_00],
    });

    expect(response.body.homeCounts).toEqual([1, 2, 0, 1]);
  });

  it('applies every filter except the rent range', async () => {
    await createProperties([{ bhk: 1 }, { bhk: 2 }]);

    const response = await requestSearch('/search/rent-histogram', {
      stops: [0],
      bhk: 2,
      rentMax: 1,
    });

    expect(response.body.homeCounts).toEqual([1]);
  });

  it('rejects stops that do not ascend', async () => {
    const response = await requestSearch('/search/rent-histogram', { stops: [5, 5] });

    expect(response.body.fieldErrors).toEqual({ stops: 'Pass the stops in ascending order.' });
  });
});

describe('suggestions', () => {
  async function suggestFrom(localities: string[], text: string) {
    await createProperties(localities.map((locality) => ({ locality })));
    return (await requestSearch('/search/suggestions', { text })).body;
  }

  it('reads the text as filters', async () => {
    const { filters } = await suggestFrom(['HSR Layout, Sector 2'], '2bhk hsr under 30k');

    expect(filters).toEqual({ bhk: [2], localities: ['HSR Layout'], rentMax: 30_000_00 });
  });

  it('lists a locality before its parts, each with its number of homes', async () => {
    const { localities } = await suggestFrom(
      ['HSR Layout, Sector 1', 'HSR Layout, Sector 2', 'HSR Layout, Sector 2', 'Hebbal'],
      'hs'
    );

    expect(localities).toEqual([
      { name: 'HSR Layout', homeCount: 3 },
      { name: 'HSR Layout, Sector 2', homeCount: 2 },
      { name: 'HSR Layout, Sector 1', homeCount: 1 },
    ]);
  });

  it.each([
    ['KORA', 'Koramangala'],
    ['korman', 'Koramangala'],
    ['2bhk in kormangala under 30k', 'Koramangala'],
    ['j.p. na', 'JP Nagar'],
    ['btm lay', 'BTM Layout'],
    ['indiran', 'Indiranagar'],
    ['city', 'Electronic City'],
  ])('suggests for %j the locality %j', async (text, name) => {
    const { localities } = await suggestFrom([name, 'Hebbal'], text);

    expect(localities).toEqual([{ name, homeCount: 1 }]);
  });

  it('suggests no other sector number', async () => {
    const { localities } = await suggestFrom(['Sector 56', 'Sector 57'], 'sector 58');

    expect(localities).toEqual([]);
  });

  it('counts two spellings as one locality', async () => {
    const { localities } = await suggestFrom(['Indira Nagar', 'Indiranagar'], 'indira');

    expect(localities).toEqual([{ name: 'Indiranagar', homeCount: 2 }]);
  });

  it('lists the largest localities for an empty text', async () => {
    const { localities } = await suggestFrom(
      ['Hebbal', 'HSR Layout, Sector 1', 'HSR Layout, Sector 2'],
      ''
    );

    expect(localities).toEqual([
      { name: 'HSR Layout', homeCount: 2 },
      { name: 'Hebbal', homeCount: 1 },
    ]);
  });

  it('omits the locality of a listing that is not verified', async () => {
    await createProperties([{ locality: 'Hebbal', status: 'pending' }]);

    const response = await requestSearch('/search/suggestions', { text: 'hebbal' });

    expect(response.body.localities).toEqual([]);
  });
});

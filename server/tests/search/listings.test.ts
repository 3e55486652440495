import { describe, expect, it } from 'vitest';
import { createCity } from '../support/factories/cities.js';
import { createProperty } from '../support/factories/properties.js';
import { setUpTestServer } from '../support/testServer.js';
import { createProperties, requestSearch, searchIds } from './support.js';

setUpTestServer();

function createHomes(count: number) {
  return createProperties(Array.from({ length: count }, () => ({})));
}

describe('visibility', () => {
  it.each(['draft', 'pending', 'rejected', 'rented', 'archived'] as const)(
    'omits a %s listing',
    async (status) => {
      await createProperty({ status });

      expect(await searchIds()).toEqual([]);
    }
  );

  it("omits another city's listing", async () => {
    const pune = await createCity({ name: 'Pune' });
    await createProperty({ cityId: pune.id });

    expect(await searchIds()).toEqual([]);
  });
});

describe('privacy', () => {
  it('returns the approximate point', async () => {
    await createProperty({ lat: 12.9116, lng: 77.6474 });

    const response = await requestSearch('/properties');

    expect(response.body.items).toMatchObject([{ lat: 12.91, lng: 77.645 }]);
  });

  it('never matches the address', async () => {
    await createProperty({ address: '302, Kaveri Residency' });

    expect(await searchIds({ q: 'kaveri' })).toEqual([]);
  });

  it('finds nothing in a viewport that holds only the exact point', async () => {
    await createProperty({ lat: 12.9116, lng: 77.6474 });

    expect(await searchIds({ south: 12.911, west: 77.647, north: 12.912, east: 77.648 })).toEqual(
      []
    );
  });

  it('measures distance to the approximate point', async () => {
    const exactlyNearer = await createProperty({ lat: 12.9076, lng: 77.6 });
    const approximatelyNearer = await createProperty({ lat: 12.903, lng: 77.6 });

    const ids = await searchIds({ sort: 'distance', lat: 12.907, lng: 77.6 });

    expect(ids).toEqual([approximatelyNearer.id, exactlyNearer.id]);
  });
});

describe('filters', () => {
  it('includes both ends of the rent range', async () => {
    const [, lowest, highest] = await createProperties(
      [14_999_00, 15_000_00, 25_000_00, 25_001_00].map((rentPaise) => ({ rentPaise }))
    );

    const ids = await searchIds({ rentMin: 15_000_00, rentMax: 25_000_00, sort: 'rent_asc' });

    expect(ids).toEqual([lowest?.id, highest?.id]);
  });

  it('reads an empty bhk as no filter', async () => {
    const flat = await createProperty({ bhk: 2 });

    expect(await searchIds({ bhk: '' })).toEqual([flat.id]);
  });

  it('sorts from the city centre when no position is given', async () => {
    const outer = await createProperty({ lat: 12.85, lng: 77.66 });
    const central = await createProperty({ lat: 12.97, lng: 77.6 });

    expect(await searchIds({ sort: 'distance' })).toEqual([central.id, outer.id]);
  });
});

describe('text', () => {
  it.each([
    'SUNLIT',
    'balcony sunlit',
    'h.s.r',
    'hsr, sector-2',
    'sector2',
    '2bhk',
    'su',
    'सुंदर',
    '100%',
  ])('finds a home by %j', async (q) => {
    const home = await createProperty({ title: 'Sunlit 2 BHK with balcony, सुंदर, 100% vastu' });

    expect(await searchIds({ q })).toEqual([home.id]);
  });

  it.each(['%', '%%%', 's_nlit', 'sun\\', "'; --x"])('reads %j as plain text', async (q) => {
    await createProperty();

    expect(await searchIds({ q })).toEqual([]);
  });

  it.each(['Sector 21', 'Sector 12', 'Sector 1'])(
    'does not find a 2 BHK in %s by "sector 2"',
    async (locality) => {
      await createProperty({ title: 'Quiet 2 BHK', locality });

      expect(await searchIds({ q: 'sector 2' })).toEqual([]);
    }
  );
});

describe('localities', () => {
  it.each([
    ['HSR Layout', 'H.S.R. Layout, Sector 2'],
    ['HSR Layout Sector 2', 'Sector 2, HSR Layout'],
    ['Indiranagar', 'Indira Nagar'],
    ['JP Nagar', 'J P Nagar 7th Phase'],
  ])('finds by %j a home in %j', async (name, locality) => {
    const home = await createProperty({ locality });

    expect(await searchIds({ localities: name })).toEqual([home.id]);
  });

  it.each([
    ['Jayanagar', 'Vijayanagar'],
    ['Khar', 'Kharghar'],
    ['Andheri East', 'Andheri West'],
    ['Sector 5', 'Sector 56'],
    ['Sector 3', 'DLF Phase 3'],
  ])('does not find by %j a home in %j', async (name, locality) => {
    await createProperty({ locality });

    expect(await searchIds({ localities: name })).toEqual([]);
  });
});

describe('count', () => {
  it.each([
    { homeCount: 3, totalCount: 3, isCountCapped: false },
    { homeCount: 1000, totalCount: 1000, isCountCapped: false },
    { homeCount: 1001, totalCount: 1000, isCountCapped: true },
  ])('reports $homeCount matches as $totalCount', async ({ homeCount, ...expected }) => {
    await createHomes(homeCount);

    const response = await requestSearch('/properties');

    expect(response.body).toMatchObject(expected);
  });

  it('is absent after the first page', async () => {
    await createHomes(2);
    const firstPage = await requestSearch('/properties', { limit: 1 });

    const response = await requestSearch('/properties', { cursor: firstPage.body.nextCursor });

    expect(response.body.totalCount).toBeNull();
  });
});

describe('validation', () => {
  it.each([
    [{ cityId: 'bengaluru' }, 'cityId'],
    [{ bhk: 6 }, 'bhk.0'],
    [{ amenities: 'helipad' }, 'amenities.0'],
    [{ rentMin: 2, rentMax: 1 }, 'rentMax'],
    [{ rentMax: '9'.repeat(30) }, 'rentMax'],
    [{ q: 'a'.repeat(101) }, 'q'],
    [{ q: 'a\0' }, 'q'],
    [{ localities: [...'abcdefghijk'] }, 'localities'],
    [{ limit: 51 }, 'limit'],
    [{ lat: 12.9 }, 'lat'],
    [{ south: 12 }, 'south'],
    [{ south: 13, west: 77, north: 12, east: 78 }, 'south'],
    [{ cursor: 'page-2' }, 'cursor'],
  ])('rejects %j', async (query, field) => {
    const response = await requestSearch('/properties', query);

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it.each([
    { q: 'a'.repeat(100) },
    { localities: [...'abcdefghij'] },
    { limit: 50 },
    { south: -90, west: -180, north: 90, east: 180 },
  ])('accepts %j', async (query) => {
    const response = await requestSearch('/properties', query);

    expect(response.status).toBe(200);
  });

  it('rejects the cursor of another sort', async () => {
    await createHomes(2);
    const { body } = await requestSearch('/properties', { limit: 1 });

    const response = await requestSearch('/properties', {
      sort: 'rent_asc',
      cursor: body.nextCursor,
    });

    expect(response.status).toBe(422);
  });
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { CompletePropertyRow } from '../../src/db/tables/properties.js';
import { getDistanceKm } from '../../src/domain/geo.js';
import { AMENITIES, FURNISHINGS, PG_OCCUPANTS, PROPERTY_TYPES } from '../../src/domain/listings.js';
import { SEARCH_SORTS, type SearchSort } from '../../src/domain/search/filters.js';
import type { MapCluster } from '../../src/schemas/search.js';
import { setUpTestServer } from '../support/testServer.js';
import { createProperties, requestSearch, searchAllIds } from './support.js';

setUpTestServer();

const SEED = 20270108;
const HOME_COUNT = 300;
const RUN_OPTIONS = { seed: SEED, numRuns: 40 };
const TIMEOUT_MS = 120_000;

const AREAS = ['HSR Layout', 'Jayanagar', 'Vijayanagar', 'Whitefield'];
const TITLE_WORDS = ['Sunlit', 'Quiet', 'Airy', 'Corner', 'Garden', 'Metro'];

// Few distinct rents, times and points make many ties, which is where paging goes wrong.
const rentArbitrary = fc.integer({ min: 2, max: 9 }).map((step) => step * 5_000_00);
const dateArbitrary = fc.constantFrom('2027-01-01', '2027-01-15', '2027-02-01');
const latArbitrary = fc.integer({ min: 12_900, max: 12_940 }).map((value) => value / 1000);
const lngArbitrary = fc.integer({ min: 77_600, max: 77_640 }).map((value) => value / 1000);

const homeArbitrary = fc.record({
  id: fc.noBias(fc.uuid({ version: 4 })),
  status: fc.constantFrom('verified', 'verified', 'verified', 'pending', 'rented'),
  type: fc.constantFrom(...PROPERTY_TYPES),
  bhk: fc.integer({ min: 0, max: 5 }),
  title: fc.subarray(TITLE_WORDS, { minLength: 1 }).map((words) => words.join(' ')),
  locality: fc.constantFrom(...AREAS, 'HSR Layout, Sector 2'),
  lat: latArbitrary,
  lng: lngArbitrary,
  rentPaise: rentArbitrary,
  furnishing: fc.constantFrom(...FURNISHINGS),
  amenities: fc.subarray([...AMENITIES]),
  availableFrom: dateArbitrary,
  pgOccupants: fc.option(fc.constantFrom(...PG_OCCUPANTS)),
  pgBedsPerRoom: fc.option(fc.integer({ min: 1, max: 3 })),
  createdAt: fc
    .integer({ min: 0, max: 30 })
    .map((offsetMs) => new Date(Date.UTC(2027, 0) + offsetMs)),
});

const viewportArbitrary = fc
  .tuple(latArbitrary, latArbitrary, lngArbitrary, lngArbitrary)
  .map(([firstLat, secondLat, firstLng, secondLng]) => ({
    south: Math.min(firstLat, secondLat),
    west: Math.min(firstLng, secondLng),
    north: Math.max(firstLat, secondLat),
    east: Math.max(firstLng, secondLng),
  }));

/** Sets a filter in one query of five, so that most queries still match some homes. */
function createOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, { arbitrary, weight: 1 });
}

function createOptionalList<Value>(values: readonly Value[]) {
  return createOptional(fc.subarray([...values], { minLength: 1, maxLength: 2 }));
}

const filtersArbitrary = fc.record({
  type: createOptionalList(PROPERTY_TYPES),
  bhk: createOptionalList([0, 1, 2, 3, 4, 5]),
  rentMin: createOptional(rentArbitrary.filter((rent) => rent <= 25_000_00)),
  rentMax: createOptional(rentArbitrary.filter((rent) => rent >= 25_000_00)),
  amenities: createOptionalList(AMENITIES),
  furnishing: createOptionalList(FURNISHINGS),
  availableFrom: createOptional(dateArbitrary),
  pgOccupants: createOptionalList(PG_OCCUPANTS),
  pgBedsPerRoom: createOptionalList([1, 2, 3]),
  localities: createOptionalList(AREAS),
  q: createOptionalList([...TITLE_WORDS, 'nagar', 'ai']).map((words) => words?.join(' ')),
});

/** Off the grid, so that no two approximate points are equally far from it. */
const originArbitrary = fc.record({
  lat: latArbitrary.map((lat) => lat + 0.000_37),
  lng: lngArbitrary.map((lng) => lng + 0.000_13),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Filters = ValueOf<typeof filtersArbitrary>;
type Viewport = ValueOf<typeof viewportArbitrary>;

function isAllowed(values: unknown[] | undefined, value: unknown) {
  return values?.includes(value) ?? true;
}

function matchesFilters(home: CompletePropertyRow, filters: Filters) {
  const {
    rentMin = 0,
    rentMax = Infinity,
    amenities = [],
    availableFrom = '2099',
    q = '',
  } = filters;
  const text = `${home.title} ${home.locality}`.toLowerCase();
  return (
    home.status === 'verified' &&
    isAllowed(filters.type, home.type) &&
    isAllowed(filters.bhk, home.bhk) &&
    isAllowed(filters.furnishing, home.furnishing) &&
    isAllowed(filters.pgOccupants, home.pgOccupants) &&
    isAllowed(filters.pgBedsPerRoom, home.pgBedsPerRoom) &&
    isAllowed(filters.localities, home.locality.split(',')[0]) &&
    home.rentPaise >= rentMin &&
    home.rentPaise <= rentMax &&
    home.availableFrom <= availableFrom &&
    amenities.every((amenity) => home.amenities.includes(amenity)) &&
    q.split(' ').every((word) => text.includes(word.toLowerCase()))
  );
}

function isInViewport(
  { approximateLat: lat, approximateLng: lng }: CompletePropertyRow,
  viewport?: Viewport
) {
  if (!viewport) return true;
  return (
    lat >= viewport.south && lat <= viewport.north && lng >= viewport.west && lng <= viewport.east
  );
}

function sortIds(
  homes: CompletePropertyRow[],
  sort: SearchSort,
  origin: ValueOf<typeof originArbitrary>
) {
  const getValue = (home: CompletePropertyRow) =>
    ({
      newest: home.createdAt.getTime(),
      rent_asc: home.rentPaise,
      rent_desc: home.rentPaise,
      distance: getDistanceKm(origin, { lat: home.approximateLat, lng: home.approximateLng }),
    })[sort];
  const ids = homes
    .toSorted(
      (first, second) => getValue(first) - getValue(second) || (first.id < second.id ? -1 : 1)
    )
    .map(({ id }) => id);
  return sort === 'newest' || sort === 'rent_desc' ? ids.reverse() : ids;
}

function createRandomHomes() {
  return createProperties(fc.sample(homeArbitrary, { seed: SEED, numRuns: HOME_COUNT }));
}

it.each(SEARCH_SORTS)(
  'returns the reference results across pages when sorted by %s',
  { timeout: TIMEOUT_MS },
  async (sort) => {
    const homes = await createRandomHomes();
    const queryArbitrary = fc.record({
      filters: filtersArbitrary,
      viewport: createOptional(viewportArbitrary),
      origin: originArbitrary,
      limit: fc.integer({ min: 5, max: 30 }),
    });

    const property = fc.asyncProperty(
      queryArbitrary,
      async ({ filters, viewport, origin, limit }) => {
        const matches = homes.filter(
          (home) => matchesFilters(home, filters) && isInViewport(home, viewport)
        );

        const ids = await searchAllIds({ ...filters, ...viewport, ...origin, sort, limit });

        expect(ids).toEqual(sortIds(matches, sort, origin));
      }
    );

    await fc.assert(property, RUN_OPTIONS);
  }
);

it.each(SEARCH_SORTS)('pages through more than 1,000 matches when sorted by %s', async (sort) => {
  const fieldSets = fc.sample(homeArbitrary, { seed: SEED, numRuns: 1250 });
  const homes = await createProperties(fieldSets.map((home) => ({ ...home, status: 'verified' })));
  const origin = { lat: 12.920_37, lng: 77.620_13 };

  const ids = await searchAllIds({ ...origin, sort, limit: 50 });

  expect(ids).toEqual(sortIds(homes, sort, origin));
});

it('counts every matching home of a viewport in one cluster', { timeout: TIMEOUT_MS }, async () => {
  const homes = await createRandomHomes();

  const property = fc.asyncProperty(
    filtersArbitrary,
    viewportArbitrary,
    async (filters, viewport) => {
      const matches = homes.filter(
        (home) => matchesFilters(home, filters) && isInViewport(home, viewport)
      );

      const response = await requestSearch('/search/clusters', { ...filters, ...viewport });

      const clusters: MapCluster[] = response.body.items;
      expect(clusters.reduce((sum, { homeCount }) => sum + homeCount, 0)).toBe(matches.length);
    }
  );

  await fc.assert(property, RUN_OPTIONS);
});

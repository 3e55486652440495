import { createCity } from '../../../support/factories/cities.js';
import { createCollection } from '../../../support/factories/collections.js';
import { createProperty } from '../../../support/factories/properties.js';
import type { Callers } from '../callers.js';
import {
  createEmptyRequest,
  withBody,
  withRecords,
  type RequestFactories,
} from './requestFactory.js';

const CITY_FIELDS = {
  name: 'Bengaluru',
  formerNames: ['Bangalore'],
  state: 'Karnataka',
  lat: 12.9716,
  lng: 77.5946,
  radiusKm: 40,
  active: true,
};
const COLLECTION_FIELDS = { title: 'Pet friendly', propertyIds: [], active: true };
const VIEWPORT = { south: 12.8, west: 77.5, north: 13.1, east: 77.8 };

/** The city has one collection with one home. */
async function createCityQuery(query: object = {}) {
  return { query: { cityId: (await createCollection()).cityId, ...query } };
}

async function createCollectionRequest() {
  return { params: { id: (await createCollection()).id } };
}

async function createSavedHomeRequest({ owner, tenant }: Callers) {
  const { id } = await createProperty({ ownerId: owner.id });
  await tenant.api.put(`/saved-homes/${id}`).expect(204);
  return { params: { id } };
}

export const BROWSING_REQUESTS: RequestFactories = {
  searchListings: () => createCityQuery(),
  listMapClusters: () => createCityQuery(VIEWPORT),
  getRentHistogram: () => createCityQuery({ stops: [0, 25_000_00] }),
  getSearchSuggestions: () => createCityQuery({ text: 'hsr' }),

  listCities: withRecords(() => createCity()),
  listManagedCities: withRecords(() => createCity()),
  createCity: withBody(createEmptyRequest, CITY_FIELDS),
  editCity: async () => ({ params: { id: (await createCity()).id }, body: CITY_FIELDS }),

  listCollections: () => createCityQuery(),
  listCollectionHomes: createCollectionRequest,
  listManagedCollections: () => createCityQuery(),
  createCollection: async () => ({
    body: { ...COLLECTION_FIELDS, cityId: (await createCity()).id },
  }),
  editCollection: withBody(createCollectionRequest, COLLECTION_FIELDS),
  removeCollection: createCollectionRequest,
  reorderCollections: async () => {
    const { id, cityId } = await createCollection();
    return { params: { id: cityId }, body: { collectionIds: [id] } };
  },

  listSavedHomes: withRecords(createSavedHomeRequest),
  listSavedHomeIds: withRecords(createSavedHomeRequest),
  saveHome: async ({ owner }) => ({
    params: { id: (await createProperty({ ownerId: owner.id })).id },
  }),
  removeSavedHome: createSavedHomeRequest,
  compareHomes: async () => ({ query: { propertyIds: [(await createProperty()).id] } }),
};

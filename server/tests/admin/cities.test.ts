import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { guest, listItems } from '../support/apiClient.js';
import { createCity } from '../support/factories/cities.js';
import { createProperty } from '../support/factories/properties.js';
import { createAdmin, type TestUser } from '../support/factories/users.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const KOCHI = {
  name: 'Kochi',
  formerNames: ['Cochin'],
  state: 'Kerala',
  lat: 9.9312,
  lng: 76.2673,
  radiusKm: 25,
  active: true,
};

let admin: TestUser;

beforeEach(async () => {
  admin = await createAdmin();
});

it('serves the console on a database with no city', async () => {
  const { body } = await admin.api.get('/admin/summary');

  expect(body).toMatchObject({
    activeCityCount: 0,
    pendingListingCount: 0,
    activeCollectionCount: 0,
  });
});

it('offers a new active city to guests', async () => {
  await admin.api.post('/admin/cities', KOCHI);

  expect(await listItems(guest, '/cities')).toMatchObject([KOCHI]);
});

it('creates one city when the request is sent twice', async () => {
  const request = { ...KOCHI, id: randomUUID() };

  await Promise.all([
    admin.api.post('/admin/cities', request).expect(201),
    admin.api.post('/admin/cities', request).expect(201),
  ]);

  expect(await listItems(admin, '/admin/actions')).toMatchObject([
    { kind: 'city_created', targetId: request.id },
  ]);
});

it('refuses a name that the state already has in another letter case', async () => {
  await createCity(KOCHI);

  const response = await admin.api.post('/admin/cities', { ...KOCHI, name: ' kochi ' });

  expect(response.body.fieldErrors).toEqual({ name: 'Kerala already has a city with this name.' });
});

it.each([
  ['name', ' ', "Enter the city's name."],
  ['state', 'Keral', 'Choose a state.'],
  ['lat', null, 'Enter a latitude in India, from 6 to 38.'],
  ['lat', 76.2673, 'Enter a latitude in India, from 6 to 38.'],
  ['lng', 9.9312, 'Enter a longitude in India, from 68 to 98.'],
  ['radiusKm', 0, 'Enter whole kilometres, from 1 to 100.'],
  ['radiusKm', 2.5, 'Enter whole kilometres, from 1 to 100.'],
  ['radiusKm', 101, 'Enter whole kilometres, from 1 to 100.'],
])('refuses %s %j', async (field, value, message) => {
  const response = await admin.api.post('/admin/cities', { ...KOCHI, [field]: value });

  expect(response.body.fieldErrors).toEqual({ [field]: message });
});

it.each([1, 100])('accepts a radius of %i km', async (radiusKm) => {
  const response = await admin.api.post('/admin/cities', { ...KOCHI, radiusKm });

  expect(response.status).toBe(201);
});

it('lists a deactivated city for admins only', async () => {
  const city = await createCity(KOCHI);

  await admin.api.put(`/admin/cities/${city.id}`, { ...KOCHI, active: false });

  expect(await listItems(guest, '/cities')).toEqual([]);
  expect(await listItems(admin, '/admin/cities')).toMatchObject([{ name: 'Kochi', active: false }]);
});

it('logs an edit once when it is repeated', async () => {
  const city = await createCity(KOCHI);
  await admin.api.put(`/admin/cities/${city.id}`, { ...KOCHI, radiusKm: 30 });

  await admin.api.put(`/admin/cities/${city.id}`, { ...KOCHI, radiusKm: 30 }).expect(200);

  expect(await listItems(admin, '/admin/actions')).toMatchObject([
    { kind: 'city_updated', detail: 'Kochi · 30 km · active' },
  ]);
});

it('refuses a radius that leaves a listed home outside the city', async () => {
  const city = await createCity();
  await createProperty();

  const response = await admin.api.put(`/admin/cities/${city.id}`, { ...city, radiusKm: 8 });

  expect(response.body.fieldErrors).toEqual({
    radiusKm: 'Use at least 9 km, so that every listed home stays inside the city.',
  });
});

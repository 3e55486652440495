import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { guest, listItems } from '../support/apiClient.js';
import { createConfirmedBooking } from '../support/factories/bookings.js';
import { createCity } from '../support/factories/cities.js';
import { createProperty } from '../support/factories/properties.js';
import { createAdmin, type TestUser } from '../support/factories/users.js';
import { advanceClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin: TestUser;
let cityId: string;

beforeEach(async () => {
  admin = await createAdmin();
  cityId = (await createCity()).id;
});

function postCollection(fields: object = {}) {
  return admin.api.post('/admin/collections', {
    cityId,
    title: 'Near the metro',
    propertyIds: [],
    active: true,
    ...fields,
  });
}

function putCollection(id: string, fields: object) {
  return admin.api.put(`/admin/collections/${id}`, {
    title: 'Near the metro',
    active: true,
    ...fields,
  });
}

function listCollections() {
  return listItems(admin, '/admin/collections', { cityId });
}

it('keeps homes in the chosen order, each once', async () => {
  const [first, second] = [await createProperty(), await createProperty()];

  await postCollection({ propertyIds: [second.id, first.id, second.id] });

  expect(await listCollections()).toMatchObject([{ homes: [{ id: second.id }, { id: first.id }] }]);
});

it('shows a collection to guests once it is activated', async () => {
  const propertyIds = [(await createProperty()).id];
  const { body } = await postCollection({ propertyIds, active: false });

  await putCollection(body.id, { propertyIds, active: true });

  expect(await listItems(guest, '/collections', { cityId })).toMatchObject([
    { title: 'Near the metro' },
  ]);
});

it('creates one collection when the request is sent twice', async () => {
  const id = randomUUID();

  await Promise.all([postCollection({ id }).expect(201), postCollection({ id }).expect(201)]);

  expect(await listCollections()).toHaveLength(1);
});

it('refuses a home that is not verified', async () => {
  const home = await createProperty({ status: 'pending', title: 'Garden house' });

  const response = await postCollection({ propertyIds: [home.id] });

  expect(response.body.fieldErrors).toEqual({
    propertyIds: 'Remove “Garden house”, which is no longer available.',
  });
});

it('refuses a home of another city', async () => {
  const home = await createProperty({ cityId: (await createCity({ name: 'Pune' })).id });

  const response = await postCollection({ propertyIds: [home.id] });

  expect(response.body.fieldErrors).toEqual({ propertyIds: 'Choose only homes in this city.' });
});

it('lets an edit keep a home that has been rented since it was chosen', async () => {
  const property = await createProperty();
  const { body } = await postCollection({ propertyIds: [property.id] });
  await createConfirmedBooking({ property });

  const response = await putCollection(body.id, {
    title: 'Quiet streets',
    propertyIds: [property.id],
  });

  expect(response.body).toMatchObject({ title: 'Quiet streets', homes: [{ status: 'rented' }] });
});

it('refuses 101 homes', async () => {
  const response = await postCollection({
    propertyIds: Array.from({ length: 101 }, () => randomUUID()),
  });

  expect(response.body.fieldErrors).toEqual({ propertyIds: 'Choose at most 100 homes.' });
});

it('stops at 20 collections in a city under concurrent requests', async () => {
  await Promise.all(Array.from({ length: 21 }, () => postCollection()));

  expect(await listCollections()).toHaveLength(20);
});

it("stores a new order of a city's collections", async () => {
  const first = await postCollection({ title: 'First' });
  const second = await postCollection({ title: 'Second' });

  await admin.api.put(`/admin/cities/${cityId}/collection-order`, {
    collectionIds: [second.body.id, first.body.id],
  });

  expect(await listCollections()).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});

it('refuses an order that omits a collection', async () => {
  await postCollection();
  const { body } = await postCollection();

  const response = await admin.api.put(`/admin/cities/${cityId}/collection-order`, {
    collectionIds: [body.id],
  });

  expect(response.status).toBe(409);
});

it('deletes a collection', async () => {
  const { body } = await postCollection();

  await admin.api.delete(`/admin/collections/${body.id}`);

  expect(await listCollections()).toEqual([]);
});

it('logs each change of a collection, newest first', async () => {
  const { body } = await postCollection();
  advanceClock({ minutes: 1 });
  await putCollection(body.id, { title: 'Quiet streets', propertyIds: [] });
  advanceClock({ minutes: 1 });
  await admin.api.delete(`/admin/collections/${body.id}`);

  const response = await admin.api.get('/admin/actions');

  expect(response.body.items).toMatchObject([
    { kind: 'collection_deleted' },
    { kind: 'collection_updated' },
    { kind: 'collection_created' },
  ]);
});

import { describe, expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import { createCity } from '../support/factories/cities.js';
import { createCollection } from '../support/factories/collections.js';
import { createProperty } from '../support/factories/properties.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const UNAVAILABLE_STATUSES = ['draft', 'pending', 'rejected', 'rented', 'archived'] as const;

async function listCollections(query: object = {}) {
  const city = await createCity();
  return (await guest.api.get('/collections', { cityId: city.id, ...query }).expect(200)).body;
}

describe('GET /collections', () => {
  it('pages through collections in the order of their positions', async () => {
    await createCollection({ title: 'Third', position: 2 });
    await createCollection({ title: 'First', position: 0 });
    await createCollection({ title: 'Second', position: 1 });

    const firstPage = await listCollections({ limit: 2 });
    const secondPage = await listCollections({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
    expect(secondPage).toMatchObject({ items: [{ title: 'Third' }], nextCursor: null });
  });

  it.each(UNAVAILABLE_STATUSES)('does not count a %s home', async (status) => {
    const homes = [await createProperty({ status }), await createProperty()];
    await createCollection({ propertyIds: homes.map((home) => home.id) });

    expect((await listCollections()).items).toMatchObject([{ homeCount: 1 }]);
  });

  it('takes the cover from the first available home', async () => {
    const last = await createProperty({ coverFileKey: 'last' });
    const first = await createProperty({ coverFileKey: 'first' });
    const pending = await createProperty({ coverFileKey: 'unapproved', status: 'pending' });
    await createCollection({ propertyIds: [pending.id, first.id, last.id] });

    expect((await listCollections()).items[0].cover.url).toBe('/photos/first/full.webp');
  });

  it('omits a collection that has no available home', async () => {
    const rented = await createProperty({ status: 'rented' });
    await createCollection({ propertyIds: [rented.id] });

    expect((await listCollections()).items).toEqual([]);
  });

  it('omits an inactive collection', async () => {
    await createCollection({ active: false });

    expect((await listCollections()).items).toEqual([]);
  });

  it("omits another city's collection", async () => {
    await createCollection({ cityId: (await createCity({ name: 'Mysuru' })).id });

    expect((await listCollections()).items).toEqual([]);
  });

  it('lists nothing for an inactive city', async () => {
    const city = await createCity({ name: 'Mysuru', active: false });
    await createCollection({ cityId: city.id });

    expect((await listCollections({ cityId: city.id })).items).toEqual([]);
  });

  it('requires cityId', async () => {
    expect((await guest.api.get('/collections')).status).toBe(422);
  });
});

describe('GET /collections/:id/homes', () => {
  it('pages through the homes in their curated order', async () => {
    const second = await createProperty({ title: 'Second' });
    const third = await createProperty({ title: 'Third' });
    const first = await createProperty({ title: 'First' });
    const collection = await createCollection({ propertyIds: [first.id, second.id, third.id] });
    const path = `/collections/${collection.id}/homes`;

    const firstPage = (await guest.api.get(path, { limit: 2 })).body;
    const secondPage = (await guest.api.get(path, { limit: 2, cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
    expect(secondPage).toMatchObject({ items: [{ title: 'Third' }], nextCursor: null });
  });

  it('describes the collection beside its homes', async () => {
    const collection = await createCollection({ title: 'Family homes' });

    const { body } = await guest.api.get(`/collections/${collection.id}/homes`);

    expect(body.collection).toMatchObject({ title: 'Family homes', homeCount: 1 });
  });

  it.each(UNAVAILABLE_STATUSES)('omits a %s home', async (status) => {
    const available = await createProperty();
    const unavailable = await createProperty({ status });
    const collection = await createCollection({ propertyIds: [unavailable.id, available.id] });

    const { body } = await guest.api.get(`/collections/${collection.id}/homes`);

    expect(body.items).toMatchObject([{ id: available.id }]);
  });

  it('omits a home that is now in another city', async () => {
    const local = await createProperty();
    const moved = await createProperty({ cityId: (await createCity({ name: 'Mysuru' })).id });
    const collection = await createCollection({ propertyIds: [moved.id, local.id] });

    const { body } = await guest.api.get(`/collections/${collection.id}/homes`);

    expect(body.items).toMatchObject([{ id: local.id }]);
  });

  it('answers 404 for an inactive collection', async () => {
    const collection = await createCollection({ active: false });

    expect((await guest.api.get(`/collections/${collection.id}/homes`)).status).toBe(404);
  });
});

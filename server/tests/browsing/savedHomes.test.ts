import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { updateProperty } from '../../src/repositories/properties.js';
import { insertSavedHome } from '../../src/repositories/savedHomes.js';
import { guest, listItems } from '../support/apiClient.js';
import { createCity } from '../support/factories/cities.js';
import { createProperty, type PropertyFields } from '../support/factories/properties.js';
import { createOwner, createUser, type TestUser } from '../support/factories/users.js';
import { advanceClock } from '../support/testClock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const PRIVATE_STATUSES = ['draft', 'pending', 'rejected', 'archived'] as const;

async function saveNewHome(user: TestUser, fields: PropertyFields = {}) {
  const property = await createProperty(fields);
  await user.api.put(`/saved-homes/${property.id}`).expect(204);
  return property;
}

async function createUserWithSavedHomes(count: number) {
  const { db, clock } = testServer.context;
  const user = await createUser();
  const fields = { ownerId: (await createOwner()).id, cityId: (await createCity()).id };
  await Promise.all(
    Array.from({ length: count }, async () => {
      const { id: propertyId, title, locality } = await createProperty(fields);
      await insertSavedHome(db, {
        userId: user.id,
        propertyId,
        title,
        locality,
        createdAt: clock.now(),
      });
    })
  );
  return user;
}

function listSavedIds(user: TestUser) {
  return listItems(user, '/saved-homes/ids');
}

describe('saving a home', () => {
  it('stores the home once when the request is sent concurrently', async () => {
    const user = await createUser();
    const property = await createProperty();

    await Promise.all([1, 2, 3].map(() => user.api.put(`/saved-homes/${property.id}`).expect(204)));

    expect(await listSavedIds(user)).toEqual([property.id]);
  });

  it('works before the user has entered a phone number', async () => {
    const user = await createUser({ phone: null });

    const property = await saveNewHome(user);

    expect(await listSavedIds(user)).toEqual([property.id]);
  });

  it('requires a session', async () => {
    const property = await createProperty();

    expect((await guest.api.put(`/saved-homes/${property.id}`)).status).toBe(401);
  });

  it.each(PRIVATE_STATUSES)('answers 404 for a %s listing', async (status) => {
    const user = await createUser();
    const property = await createProperty({ status });

    expect((await user.api.put(`/saved-homes/${property.id}`)).status).toBe(404);
  });

  it('answers 404 for an unknown id', async () => {
    const user = await createUser();

    expect((await user.api.put(`/saved-homes/${randomUUID()}`)).status).toBe(404);
  });

  it('accepts the 200th home and refuses a concurrent 201st', async () => {
    const user = await createUserWithSavedHomes(199);
    const homes = [await createProperty(), await createProperty()];

    const responses = await Promise.all(homes.map(({ id }) => user.api.put(`/saved-homes/${id}`)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});

describe('removing a saved home', () => {
  it('succeeds when it is repeated', async () => {
    const user = await createUser();
    const property = await saveNewHome(user);

    await user.api.delete(`/saved-homes/${property.id}`).expect(204);
    await user.api.delete(`/saved-homes/${property.id}`).expect(204);

    expect(await listSavedIds(user)).toEqual([]);
  });

  it("leaves another user's saved home", async () => {
    const [user, otherUser] = [await createUser(), await createUser()];
    const property = await saveNewHome(otherUser);

    await user.api.delete(`/saved-homes/${property.id}`).expect(204);

    expect(await listSavedIds(otherUser)).toEqual([property.id]);
  });
});

describe('GET /saved-homes', () => {
  it('pages from the most recently saved home', async () => {
    const user = await createUser();
    await saveNewHome(user, { title: 'Older' });
    advanceClock({ minutes: 1 });
    await saveNewHome(user, { title: 'Newer' });

    const firstPage = (await user.api.get('/saved-homes', { limit: 1 })).body;
    const secondPage = (await user.api.get('/saved-homes', { cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toMatchObject([{ title: 'Newer' }]);
    expect(secondPage).toMatchObject({ items: [{ title: 'Older' }], nextCursor: null });
  });

  it.each(['/saved-homes', '/saved-homes/ids'])(
    "omits another user's homes at %s",
    async (path) => {
      const user = await createUser();
      await saveNewHome(await createUser());

      expect(await listItems(user, path)).toEqual([]);
    }
  );

  it('marks a home that has been rented', async () => {
    const user = await createUser();
    const property = await saveNewHome(user);
    await updateProperty(testServer.context.db, property.id, { status: 'rented' });

    const { body } = await user.api.get('/saved-homes');

    expect(body.items).toMatchObject([{ listing: { status: 'rented' } }]);
  });

  it.each(PRIVATE_STATUSES)('shows no edit of a listing that is now %s', async (status) => {
    const user = await createUser();
    const { id } = await saveNewHome(user, { title: 'Approved title', locality: 'Hebbal' });
    await updateProperty(testServer.context.db, id, {
      status,
      title: 'Edited',
      locality: 'Edited',
    });

    const { body } = await user.api.get('/saved-homes');

    expect(body.items).toEqual([
      { id, title: 'Approved title', locality: 'Hebbal', listing: null },
    ]);
  });
});

import { describe, expect, it } from 'vitest';
import { findProperty } from '../../src/repositories/properties.js';
import { guest } from '../support/apiClient.js';
import { createConfirmedBooking, createPendingBooking } from '../support/factories/bookings.js';
import { createCity } from '../support/factories/cities.js';
import { createOwnedListing } from '../support/factories/ownedListings.js';
import { createUser } from '../support/factories/users.js';
import { uploadPhoto } from '../support/images.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

describe('re-verification', () => {
  it.each([
    { rentPaise: 21_000_00 },
    { depositPaise: 50_000_00 },
    { tokenPaise: 4_000_00 },
    { maintenancePaise: 2_000_00 },
    { type: 'house' },
    { bhk: 3 },
    { address: '303, Kaveri Residency' },
    { locality: 'Koramangala' },
    { lat: 12.92 },
    { lng: 77.65 },
  ])('returns a verified listing to pending after %j', async (changes) => {
    const { editListing } = await createOwnedListing();

    const response = await editListing(changes);

    expect(response.body).toMatchObject({ ...changes, status: 'pending', version: 2 });
  });

  it('returns a verified listing to pending after a change of city', async () => {
    const { editListing } = await createOwnedListing();
    const overlappingCity = await createCity({ name: 'Hosur', lat: 12.74, lng: 77.82 });

    const response = await editListing({ cityId: overlappingCity.id });

    expect(response.body.status).toBe('pending');
  });

  it.each([
    { title: 'Airy 2 BHK with balcony' },
    { description: 'Faces the park.' },
    { areaSqft: 1100 },
    { furnishing: 'semi' },
    { amenities: ['lift'] },
    { houseRules: ['No smoking'] },
    { availableFrom: '2027-03-01' },
    { title: 'Sent with the same rent', rentPaise: 20_000_00 },
  ])('keeps a listing verified after %j', async (changes) => {
    const { editListing } = await createOwnedListing();

    const response = await editListing(changes);

    expect(response.body).toMatchObject({ ...changes, status: 'verified', version: 2 });
  });

  it('hides the edited listing from tenants', async () => {
    const { editListing, path } = await createOwnedListing();

    await editListing({ rentPaise: 21_000_00 });

    expect((await guest.api.get(path)).status).toBe(404);
  });

  it('queues the listing by the time of the edit', async () => {
    const { editListing, id } = await createOwnedListing();
    setClock('2027-01-09T06:00:00Z');

    await editListing({ rentPaise: 21_000_00 });

    const property = await findProperty(testServer.context.db, id);
    expect(property?.submittedAt).toEqual(new Date('2027-01-09T06:00:00Z'));
  });

  it('keeps an edited listing rejected until it is submitted again', async () => {
    const { editListing } = await createOwnedListing({
      status: 'rejected',
      rejectReason: 'Blurry',
    });

    const response = await editListing({ rentPaise: 21_000_00 });

    expect(response.body).toMatchObject({ status: 'rejected', rejectReason: 'Blurry' });
  });
});

describe('versions', () => {
  it('rejects an edit of an older version', async () => {
    const { editListing, readListing } = await createOwnedListing();
    await editListing({ title: 'From the tablet' });

    const response = await editListing({ title: 'From the phone' });

    expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
    expect((await readListing()).title).toBe('From the tablet');
  });

  it('answers a retried edit with the saved listing', async () => {
    const { editListing } = await createOwnedListing();
    await editListing({ title: ' Sent  twice ', amenities: ['gym'] });

    const response = await editListing({ title: ' Sent  twice ', amenities: ['gym'] });

    expect(response).toMatchObject({ status: 200, body: { title: 'Sent twice', version: 2 } });
  });

  it('accepts one of two concurrent edits', async () => {
    const { editListing } = await createOwnedListing();

    const responses = await Promise.all([editListing({ bhk: 1 }), editListing({ bhk: 3 })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe.each([
  ['an unpaid', createPendingBooking],
  ['a confirmed', createConfirmedBooking],
])('a listing with %s booking', (_description, createBooking) => {
  const conflict = { status: 409, body: { code: 'listing_booked' } };

  it('cannot be edited', async () => {
    const { owner, property } = await createBooking();

    const response = await owner.api.patch(`/properties/${property.id}`, { version: 1, bhk: 3 });

    expect(response).toMatchObject(conflict);
  });

  it('takes no photo', async () => {
    const { owner, property } = await createBooking();

    expect(await uploadPhoto(owner, property.id)).toMatchObject(conflict);
  });

  it('cannot be archived', async () => {
    const { owner, property } = await createBooking();

    expect(await owner.api.post(`/properties/${property.id}/archive`)).toMatchObject(conflict);
  });
});

describe.each([
  ['get', '/editable'],
  ['patch', ''],
  ['delete', ''],
  ['post', '/submit'],
  ['post', '/archive'],
  ['post', '/relist'],
  ['post', '/duplicate'],
  ['put', '/photos/order'],
  ['delete', '/photos/7d444840-9dc0-41d1-b245-5ffdce74fad2'],
] as const)('%s /properties/:id%s', (method, suffix) => {
  const body = { version: 1, photoIds: [] };

  it('answers 404 to another user', async () => {
    const { path } = await createOwnedListing();
    const otherUser = await createUser();

    expect((await otherUser.api[method](path + suffix, body)).status).toBe(404);
  });

  it('answers 401 to a guest', async () => {
    const { path } = await createOwnedListing();

    expect((await guest.api[method](path + suffix, body)).status).toBe(401);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { createCity } from '../support/factories/cities.js';
import { createProperty, type PropertyFields } from '../support/factories/properties.js';
import { createAdmin, createOwner, type TestUser } from '../support/factories/users.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin: TestUser;

beforeEach(async () => {
  admin = await createAdmin();
});

function createPendingListing(submittedOn: string, fields: PropertyFields = {}) {
  return createProperty({ status: 'pending', submittedAt: new Date(submittedOn), ...fields });
}

describe('the queue', () => {
  it('lists pending listings only, oldest submission first', async () => {
    const newer = await createPendingListing('2027-01-07');
    const older = await createPendingListing('2027-01-05');
    await createProperty({ status: 'verified' });

    const { body } = await admin.api.get('/admin/verification-queue');

    expect(body).toMatchObject({ totalCount: 2, items: [{ id: older.id }, { id: newer.id }] });
  });

  it('can be limited to one city', async () => {
    const pune = await createCity({ name: 'Pune' });
    const listing = await createPendingListing('2027-01-07', { cityId: pune.id });
    await createPendingListing('2027-01-05');

    const { body } = await admin.api.get('/admin/verification-queue', { cityId: pune.id });

    expect(body).toMatchObject({ totalCount: 1, items: [{ id: listing.id }] });
  });

  it('continues from a cursor', async () => {
    await createPendingListing('2027-01-05');
    const newer = await createPendingListing('2027-01-07');
    const firstPage = await admin.api.get('/admin/verification-queue', { limit: 1 });

    const { body } = await admin.api.get('/admin/verification-queue', {
      cursor: firstPage.body.nextCursor,
    });

    expect(body).toMatchObject({ items: [{ id: newer.id }], nextCursor: null });
  });

  it("is counted by city in the console's summary", async () => {
    const pune = await createCity({ name: 'Pune' });
    await createPendingListing('2027-01-07', { cityId: pune.id });
    await createPendingListing('2027-01-05');

    const { body } = await admin.api.get('/admin/summary', { cityId: pune.id });

    expect(body).toMatchObject({ pendingListingCount: 1, activeCityCount: 2 });
  });
});

describe('a review', () => {
  it("has the exact pin, the address and the owner's phone", async () => {
    const listing = await createPendingListing('2027-01-05');

    const { body } = await admin.api.get(`/admin/properties/${listing.id}`);

    expect(body).toMatchObject({
      ownerName: 'Meera Iyer',
      lastApproval: null,
      canDecide: true,
      listing: {
        lat: 12.9116,
        lng: 77.6474,
        address: '302, Kaveri Residency, 24th Main',
        ownerPhone: '+919876543210',
      },
    });
  });

  it('has the position in the queue', async () => {
    await createPendingListing('2027-01-05');
    const listing = await createPendingListing('2027-01-06');
    await createPendingListing('2027-01-07');

    const { body } = await admin.api.get(`/admin/properties/${listing.id}`);

    expect(body.queue).toEqual({ position: 2, length: 3 });
  });

  it('has the content of the latest approval after a resubmission', async () => {
    const owner = await createOwner();
    const { id } = await createPendingListing('2027-01-05', { ownerId: owner.id });
    await admin.api.post(`/admin/properties/${id}/approve`, { version: 1 }).expect(200);
    await owner.api.patch(`/properties/${id}`, { version: 1, rentPaise: 21_000_00 }).expect(200);
    await admin.api.post(`/admin/properties/${id}/approve`, { version: 2 }).expect(200);
    await owner.api.patch(`/properties/${id}`, { version: 2, rentPaise: 22_000_00 }).expect(200);

    const { body } = await admin.api.get(`/admin/properties/${id}`);

    expect(body).toMatchObject({
      listing: { status: 'pending', rentPaise: 22_000_00 },
      lastApproval: { content: { rentPaise: 21_000_00 } },
    });
  });

  it("offers no decision on the admin's own listing", async () => {
    const listing = await createPendingListing('2027-01-05', { ownerId: admin.id });

    const { body } = await admin.api.get(`/admin/properties/${listing.id}`);

    expect(body.canDecide).toBe(false);
  });
});

it("names as next the city's oldest listing that the admin does not own", async () => {
  const pune = await createCity({ name: 'Pune' });
  await createPendingListing('2027-01-01', { cityId: pune.id });
  await createPendingListing('2027-01-02', { ownerId: admin.id });
  const expected = await createPendingListing('2027-01-03');
  await createPendingListing('2027-01-04');
  const { id, cityId } = await createPendingListing('2027-01-05');

  const { body } = await admin.api.post(`/admin/properties/${id}/approve?cityId=${cityId}`, {
    version: 1,
  });

  expect(body).toEqual({ nextPropertyId: expected.id });
});

import { beforeEach, describe, expect, it } from 'vitest';
import {
  createActiveBooking,
  createConfirmedBooking,
  createPendingBooking,
  createSignedBooking,
  createTenantSignedBooking,
} from '../support/factories/bookings.js';
import { createProperty } from '../support/factories/properties.js';
import { createOwner, type TestUser } from '../support/factories/users.js';
import { advanceClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let owner: TestUser;

beforeEach(async () => {
  owner = await createOwner();
});

describe('my listings', () => {
  it("has only the caller's listings, newest first", async () => {
    await createProperty({ ownerId: owner.id, title: 'Older', createdAt: new Date('2027-01-01') });
    await createProperty({ ownerId: owner.id, title: 'Newer' });
    await createProperty();

    const { body } = await owner.api.get('/owner/properties');

    expect(body.items).toMatchObject([{ title: 'Newer' }, { title: 'Older' }]);
  });

  it('filters the items by status and still counts every status', async () => {
    await createProperty({ ownerId: owner.id, status: 'rejected', rejectReason: 'Wrong pin.' });
    await createProperty({ ownerId: owner.id });

    const { body } = await owner.api.get('/owner/properties', { status: 'rejected' });

    expect(body).toMatchObject({
      items: [{ rejectReason: 'Wrong pin.' }],
      listingCounts: { rejected: 1, verified: 1, draft: 0 },
    });
  });

  it('names the step from which a draft continues', async () => {
    await createProperty({
      ownerId: owner.id,
      status: 'draft',
      coverFileKey: null,
      coverBlurhash: null,
    });

    const { body } = await owner.api.get('/owner/properties');

    expect(body.items).toMatchObject([{ nextStep: 3, cover: null }]);
  });

  it('offers no edit or archive for a listing with an unpaid booking', async () => {
    await createPendingBooking({ owner });

    const { body } = await owner.api.get('/owner/properties');

    expect(body.items).toMatchObject([{ canEdit: false, canArchive: false }]);
  });

  it('pages through listings that were created at the same instant', async () => {
    const listings = [
      await createProperty({ ownerId: owner.id }),
      await createProperty({ ownerId: owner.id }),
    ];
    const firstPage = await owner.api.get('/owner/properties', { limit: 1 });

    const secondPage = await owner.api.get('/owner/properties', {
      cursor: firstPage.body.nextCursor,
    });

    const pagedIds = [...firstPage.body.items, ...secondPage.body.items].map(({ id }) => id);
    expect(pagedIds.sort()).toEqual(listings.map(({ id }) => id).sort());
  });
});

describe('the property dashboard', () => {
  it('counts the rent of that listing only, without its token and deposit', async () => {
    const { property } = await createActiveBooking({ owner });
    await createActiveBooking({ owner });

    const { body } = await owner.api.get(`/owner/properties/${property.id}`);

    expect(body).toMatchObject({ rentReceivedPaise: 20_000_00, bookingCount: 1 });
  });

  it('has the agreement that waits for the owner', async () => {
    const { property, booking } = await createTenantSignedBooking({ owner });

    const { body } = await owner.api.get(`/owner/properties/${property.id}`);

    expect(body.agreementToSign).toMatchObject({
      agreementId: booking.agreementId,
      tenantFirstName: 'Ananya',
    });
  });

  it("is not found for someone else's listing", async () => {
    const property = await createProperty();

    const response = await owner.api.get(`/owner/properties/${property.id}`);

    expect(response.status).toBe(404);
  });
});

describe('agreements to sign', () => {
  it('are those that only the tenant has signed', async () => {
    await createConfirmedBooking({ owner });
    await createSignedBooking({ owner });
    const { booking } = await createTenantSignedBooking({ owner });

    const { body } = await owner.api.get('/owner/overview');

    expect(body.agreementsToSign).toMatchObject([{ agreementId: booking.agreementId }]);
  });

  it('exclude one whose deadline has passed', async () => {
    await createTenantSignedBooking({ owner });
    advanceClock({ hours: 72 });

    const { body } = await owner.api.get('/owner/overview');

    expect(body.agreementsToSign).toEqual([]);
  });
});

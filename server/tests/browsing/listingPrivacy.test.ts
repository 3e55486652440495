import { describe, expect, it } from 'vitest';
import { guest, type ApiClient } from '../support/apiClient.js';
import {
  cancelBooking,
  createActiveBooking,
  createConfirmedBooking,
  createPendingBooking,
  createSignedBooking,
} from '../support/factories/bookings.js';
import { createProperty } from '../support/factories/properties.js';
import { createAdmin, createOwner, createUser } from '../support/factories/users.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const PUBLIC_VIEW = {
  address: null,
  lat: 12.91,
  lng: 77.645,
  isLocationExact: false,
  ownerPhone: null,
};
const EXACT_LOCATION = {
  address: '302, Kaveri Residency, 24th Main',
  lat: 12.9116,
  lng: 77.6474,
  isLocationExact: true,
};
const FULL_VIEW = { ...EXACT_LOCATION, ownerPhone: '+919876543210' };

async function readListing(viewer: { api: ApiClient }, property: { id: string }) {
  return (await viewer.api.get(`/properties/${property.id}`).expect(200)).body;
}

describe("the address, the pin and the owner's phone", () => {
  it('are hidden from a guest', async () => {
    expect(await readListing(guest, await createProperty())).toMatchObject(PUBLIC_VIEW);
  });

  it('appear in no other field of the response', async () => {
    const listing = await readListing(guest, await createProperty());

    expect(JSON.stringify(listing)).not.toMatch(
      /Kaveri|12\.9116|77\.6474|9876543210|Iyer|@example/
    );
  });

  it('are hidden from a tenant who has not paid the token', async () => {
    const { tenant, property } = await createPendingBooking();

    expect(await readListing(tenant, property)).toMatchObject(PUBLIC_VIEW);
  });

  it.each([
    ['confirmed', createConfirmedBooking],
    ['agreement_signed', createSignedBooking],
    ['active', createActiveBooking],
  ])('are shown to the tenant of a booking that is %s', async (_status, createBooking) => {
    const { tenant, property } = await createBooking();

    expect(await readListing(tenant, property)).toMatchObject(FULL_VIEW);
  });

  it('are hidden from other users while the home is booked', async () => {
    const { property } = await createConfirmedBooking();

    expect(await readListing(await createUser(), property)).toMatchObject(PUBLIC_VIEW);
  });

  it('are hidden again after the booking is cancelled', async () => {
    const { tenant, property, booking } = await createConfirmedBooking();

    await cancelBooking(tenant, booking.id).expect(200);

    expect(await readListing(tenant, property)).toMatchObject(PUBLIC_VIEW);
  });

  it('are shown to an admin', async () => {
    expect(await readListing(await createAdmin(), await createProperty())).toMatchObject(FULL_VIEW);
  });
});

describe.each(['draft', 'pending', 'rejected', 'archived'] as const)('a %s listing', (status) => {
  it('is a 404 for another user', async () => {
    const user = await createUser();
    const property = await createProperty({ status });

    expect((await user.api.get(`/properties/${property.id}`)).status).toBe(404);
  });

  it('is shown to its owner with the exact location', async () => {
    const owner = await createOwner();
    const property = await createProperty({ status, ownerId: owner.id });

    expect(await readListing(owner, property)).toMatchObject(EXACT_LOCATION);
  });
});

describe("the viewer's actions", () => {
  it('let a guest book a verified home', async () => {
    expect(await readListing(guest, await createProperty())).toMatchObject({
      canBook: true,
      isOwnListing: false,
      bookingId: null,
    });
  });

  it('do not let an owner book their own home', async () => {
    const owner = await createOwner();
    const property = await createProperty({ ownerId: owner.id });

    expect(await readListing(owner, property)).toMatchObject({
      canBook: false,
      isOwnListing: true,
    });
  });

  it("name the viewer's own booking", async () => {
    const { tenant, property, booking } = await createPendingBooking();

    expect((await readListing(tenant, property)).bookingId).toBe(booking.id);
  });

  it('do not let a guest book a home that another tenant holds', async () => {
    const { property } = await createPendingBooking();

    expect(await readListing(guest, property)).toMatchObject({ canBook: false, bookingId: null });
  });
});

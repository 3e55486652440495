import { describe, expect, it } from 'vitest';
import { updateProperty } from '../../src/repositories/properties.js';
import {
  cancelBooking,
  createActiveBooking,
  createConfirmedBooking,
  createPendingBooking,
  readBooking,
} from '../support/factories/bookings.js';
import { createAdmin, createUser, type TestUser } from '../support/factories/users.js';
import { advanceClock, setClock } from '../support/testClock.js';
import { runJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const HIDDEN_CONTACT = { address: null, ownerPhone: null };

describe('privacy', () => {
  it("hides the address and the owner's phone and surname until the token is paid", async () => {
    const { booking } = await createPendingBooking();

    expect(booking).toMatchObject({ ...HIDDEN_CONTACT, ownerName: 'Meera' });
  });

  it('shows them to the tenant of a confirmed booking', async () => {
    const { booking } = await createConfirmedBooking();

    expect(booking).toMatchObject({
      address: '302, Kaveri Residency, 24th Main, HSR Layout, Sector 2, Bengaluru',
      ownerPhone: '+919876543210',
      ownerName: 'Meera Iyer',
    });
  });

  it('hides the address and phone again after a cancellation', async () => {
    const { booking, tenant } = await createConfirmedBooking();

    const response = await cancelBooking(tenant, booking.id);

    expect(response.body).toMatchObject({ ...HIDDEN_CONTACT, agreementId: null });
  });

  it('hides the address and phone after the lease has ended', async () => {
    const { booking, tenant } = await createActiveBooking({ leaseMonths: 6 });
    setClock('2027-08-01T00:00:00+05:30');

    await runJobs();

    expect(await readBooking(tenant, booking.id)).toMatchObject(HIDDEN_CONTACT);
  });

  it("hides the tenant's phone from the owner until the token is paid", async () => {
    const { booking, owner } = await createPendingBooking();

    expect((await readBooking(owner, booking.id)).tenantPhone).toBeNull();
  });

  it('answers another user with 404', async () => {
    const { booking } = await createPendingBooking();
    const otherUser = await createUser();

    const response = await otherUser.api.get(`/bookings/${booking.id}`);

    expect(response.status).toBe(404);
  });

  it('gives an admin the booking with cancellation as its only action', async () => {
    const { booking } = await createPendingBooking();

    expect(await readBooking(await createAdmin(), booking.id)).toMatchObject({
      role: 'admin',
      canPay: false,
      canSign: false,
      canCancel: true,
    });
  });
});

it('keeps the terms that the listing had at the time of booking', async () => {
  const { booking, tenant, property } = await createPendingBooking();

  await updateProperty(testServer.context.db, property.id, {
    title: 'New title',
    rentPaise: 30_000_00,
  });

  expect(await readBooking(tenant, booking.id)).toMatchObject({
    title: 'Sunlit 2 BHK with balcony',
    rentPaise: 20_000_00,
  });
});

describe('list', () => {
  async function createTwoBookings() {
    const older = await createConfirmedBooking();
    advanceClock({ minutes: 1 });
    const newer = await createPendingBooking({ owner: older.owner });
    return { owner: older.owner, older, newer };
  }

  async function listBookingIds(user: TestUser, query: object = {}): Promise<string[]> {
    const response = await user.api.get('/bookings', query).expect(200);
    return response.body.items.map((item: { id: string }) => item.id);
  }

  it("has only the tenant's own bookings", async () => {
    const { older } = await createTwoBookings();

    expect(await listBookingIds(older.tenant)).toEqual([older.booking.id]);
  });

  it("has an owner's bookings newest first", async () => {
    const { owner, older, newer } = await createTwoBookings();

    expect(await listBookingIds(owner, { role: 'owner' })).toEqual([
      newer.booking.id,
      older.booking.id,
    ]);
  });

  it('filters by property', async () => {
    const { owner, older } = await createTwoBookings();

    expect(await listBookingIds(owner, { role: 'owner', propertyId: older.property.id })).toEqual([
      older.booking.id,
    ]);
  });

  it('filters by status', async () => {
    const { owner, older } = await createTwoBookings();

    expect(await listBookingIds(owner, { role: 'owner', status: 'confirmed,active' })).toEqual([
      older.booking.id,
    ]);
  });

  it("is empty for another owner's property", async () => {
    const { property } = await createPendingBooking();

    expect(
      await listBookingIds(await createUser(), { role: 'owner', propertyId: property.id })
    ).toEqual([]);
  });

  it('continues from a cursor', async () => {
    const { owner, older } = await createTwoBookings();
    const { body } = await owner.api.get('/bookings', { role: 'owner', limit: 1 });

    expect(await listBookingIds(owner, { role: 'owner', cursor: body.nextCursor })).toEqual([
      older.booking.id,
    ]);
  });
});

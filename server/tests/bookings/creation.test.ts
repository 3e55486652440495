import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createConfirmedBooking,
  createPendingBooking,
  requestBooking,
} from '../support/factories/bookings.js';
import { createProperty } from '../support/factories/properties.js';
import { createOwner, createUser, type TestUser } from '../support/factories/users.js';
import { advanceClock, setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it('holds the home for 30 minutes with the token as its only due', async () => {
  const { booking } = await createPendingBooking();

  expect(booking).toMatchObject({
    status: 'pending_token',
    expiresAt: '2027-01-08T05:00:00.000Z',
    payments: [{ type: 'token', amountPaise: 5_000_00, status: 'due' }],
  });
});

it.each([
  [{ moveIn: '2027-01-07' }, 422],
  [{ moveIn: '2027-01-08' }, 201],
  [{ moveIn: '2027-03-09' }, 201],
  [{ moveIn: '2027-03-10' }, 422],
  [{ moveIn: '2027-02-30' }, 422],
  [{ leaseMonths: 6 }, 201],
  [{ leaseMonths: 23 }, 201],
  [{ leaseMonths: 12 }, 422],
])('answers %j with %i', async (fields, expectedStatus) => {
  const response = await requestBooking(await createUser(), await createProperty(), fields);

  expect(response.status).toBe(expectedStatus);
});

it('refuses a listing that changed since the preview', async () => {
  const property = await createProperty({ version: 2 });

  const response = await requestBooking(await createUser(), property, { propertyVersion: 1 });

  expect([response.status, response.body.code]).toEqual([409, 'listing_changed']);
});

it.each(['draft', 'pending', 'rejected', 'rented', 'archived'] as const)(
  'refuses a %s listing',
  async (status) => {
    const response = await requestBooking(await createUser(), await createProperty({ status }));

    expect([response.status, response.body.code]).toEqual([409, 'property_unavailable']);
  }
);

it("refuses the caller's own listing", async () => {
  const owner = await createOwner();

  const response = await requestBooking(owner, await createProperty({ ownerId: owner.id }));

  expect([response.status, response.body.code]).toEqual([403, 'own_listing']);
});

it('refuses a tenant who has no phone number', async () => {
  const response = await requestBooking(await createUser({ phone: null }), await createProperty());

  expect(response.body.code).toBe('profile_incomplete');
});

it('gives one booking when 50 tenants book one home at once', async () => {
  const property = await createProperty();
  const tenants = await Promise.all(Array.from({ length: 50 }, () => createUser()));

  const responses = await Promise.all(tenants.map((tenant) => requestBooking(tenant, property)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(409)]);
});

it('allows a tenant one pending booking, also for simultaneous requests', async () => {
  const tenant = await createUser();
  const properties = [await createProperty(), await createProperty()];

  const responses = await Promise.all(
    properties.map((property) => requestBooking(tenant, property))
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('tells a tenant who asks for other terms that their own booking holds the home', async () => {
  const { tenant, property } = await createPendingBooking();

  const response = await requestBooking(tenant, property, { leaseMonths: 6 });

  expect(response.body.code).toBe('booking_pending');
});

describe('repeats', () => {
  it('returns one booking for simultaneous requests with the same id', async () => {
    const tenant = await createUser();
    const property = await createProperty();
    const id = randomUUID();

    const responses = await Promise.all([
      requestBooking(tenant, property, { id }),
      requestBooking(tenant, property, { id }),
    ]);

    expect(responses.map(({ body }) => body.id)).toEqual([id, id]);
  });

  it('does not extend the 30 minutes', async () => {
    const { booking, tenant, property } = await createPendingBooking();
    advanceClock({ minutes: 20 });

    const response = await requestBooking(tenant, property);

    expect(response.body).toMatchObject({ id: booking.id, expiresAt: '2027-01-08T05:00:00.000Z' });
  });

  it("does not return another tenant's booking for its id", async () => {
    const { booking } = await createPendingBooking();

    const response = await requestBooking(await createUser(), await createProperty(), {
      id: booking.id,
    });

    expect(response.body.code).toBe('id_in_use');
  });
});

describe('daily limit', () => {
  async function abandonBookings(tenant: TestUser, bookingCount: number) {
    for (let index = 0; index < bookingCount; index++) {
      const { booking } = await createPendingBooking({ tenant });
      await cancelBooking(tenant, booking.id).expect(200);
    }
  }

  it('refuses a sixth unpaid booking in a day', async () => {
    const tenant = await createUser();
    await abandonBookings(tenant, 5);

    const response = await requestBooking(tenant, await createProperty());

    expect(response.body.code).toBe('booking_limit_reached');
  });

  it('does not count a booking whose token was paid', async () => {
    const { tenant } = await createConfirmedBooking();
    await abandonBookings(tenant, 4);

    const response = await requestBooking(tenant, await createProperty());

    expect(response.status).toBe(201);
  });

  it('resets at midnight in India', async () => {
    const tenant = await createUser();
    await abandonBookings(tenant, 5);
    setClock('2027-01-09T00:00:00+05:30');

    const response = await requestBooking(tenant, await createProperty());

    expect(response.status).toBe(201);
  });
});

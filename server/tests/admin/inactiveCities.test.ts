import { describe, expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import { createPendingBooking, payNextDue, requestBooking } from '../support/factories/bookings.js';
import { createCity } from '../support/factories/cities.js';
import { createProperty } from '../support/factories/properties.js';
import { createAdmin, createUser } from '../support/factories/users.js';
import { createScheduledVisit, SLOT_END } from '../support/factories/visits.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function deactivateCity() {
  const city = await createCity();
  const admin = await createAdmin();
  await admin.api.put(`/admin/cities/${city.id}`, { ...city, active: false }).expect(200);
}

describe('a home in an inactive city', () => {
  it('cannot be booked', async () => {
    const property = await createProperty();
    await deactivateCity();

    const response = await requestBooking(await createUser(), property);

    expect(response).toMatchObject({ status: 409, body: { code: 'property_unavailable' } });
  });

  it('has no booking preview', async () => {
    const tenant = await createUser();
    const property = await createProperty();
    await deactivateCity();

    const response = await tenant.api.get(`/properties/${property.id}/booking-preview`);

    expect(response.body.code).toBe('property_unavailable');
  });

  it('is a 404 for a guest', async () => {
    const property = await createProperty();
    await deactivateCity();

    const response = await guest.api.get(`/properties/${property.id}`);

    expect(response.status).toBe(404);
  });

  it.each(['tenant', 'owner'] as const)('stays visible to its %s', async (party) => {
    const lease = await createPendingBooking();
    await deactivateCity();

    const response = await lease[party].api.get(`/properties/${lease.property.id}`);

    expect(response.status).toBe(200);
  });

  it('is absent from search', async () => {
    const { cityId } = await createProperty();
    await deactivateCity();

    const response = await guest.api.get('/properties', { cityId });

    expect(response.body).toMatchObject({ items: [], totalCount: 0 });
  });

  it('cannot be saved', async () => {
    const user = await createUser();
    const { id } = await createProperty();
    await deactivateCity();

    const response = await user.api.put(`/saved-homes/${id}`);

    expect(response.status).toBe(404);
  });

  it('is unlisted among saved homes', async () => {
    const user = await createUser();
    const { id } = await createProperty();
    await user.api.put(`/saved-homes/${id}`).expect(204);
    await deactivateCity();

    const response = await user.api.get('/saved-homes');

    expect(response.body.items).toMatchObject([{ id, listing: null }]);
  });

  it('is left out of a comparison', async () => {
    const { id } = await createProperty();
    await deactivateCity();

    const response = await guest.api.get('/comparison', { propertyIds: id });

    expect(response.body.items).toEqual([]);
  });

  it('is not offered again after a visit', async () => {
    const { tenant, visitId } = await createScheduledVisit();
    await deactivateCity();
    setClock(SLOT_END);

    const response = await tenant.api.get(`/visits/${visitId}`);

    expect(response.body).toMatchObject({
      property: { isAvailable: false },
      canBookProperty: false,
      canVisitAgain: false,
    });
  });
});

it('confirms a booking that was made before its city became inactive', async () => {
  const { tenant, booking } = await createPendingBooking();
  await deactivateCity();

  const { status } = await payNextDue(tenant, booking);

  expect(status).toBe('confirmed');
});

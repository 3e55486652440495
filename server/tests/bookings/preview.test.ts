import { expect, it } from 'vitest';
import { createPendingBooking } from '../support/factories/bookings.js';
import { createCity } from '../support/factories/cities.js';
import { createProperty, type PropertyFields } from '../support/factories/properties.js';
import { createUser } from '../support/factories/users.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function requestPreview(query: object = {}, propertyFields: PropertyFields = {}) {
  const property = await createProperty(propertyFields);
  const tenant = await createUser();
  return tenant.api.get(`/properties/${property.id}/booking-preview`, query);
}

it('check 8: gives deposit due ₹55,000 and a total of ₹80,000, with no other line', async () => {
  const { body } = await requestPreview();

  expect(body.breakdown).toEqual({
    rentPaise: 20_000_00,
    depositPaise: 60_000_00,
    tokenPaise: 5_000_00,
    depositDuePaise: 55_000_00,
    firstRentDuePaise: 20_000_00,
    totalPaise: 80_000_00,
  });
});

it('computes the end date from the chosen lease', async () => {
  const { body } = await requestPreview({ leaseMonths: 6, moveIn: '2027-02-01' });

  expect(body.endDate).toBe('2027-07-31');
});

it('starts the move-in range on the date in India, not in UTC', async () => {
  setClock('2027-01-08T19:00:00Z');

  const { body } = await requestPreview();

  expect(body.moveInRange).toEqual({ earliest: '2027-01-09', latest: '2027-03-10' });
});

it('replaces a move-in date that has passed with the earliest one', async () => {
  const { body } = await requestPreview({ moveIn: '2027-01-07' });

  expect(body.moveIn).toBe('2027-01-08');
});

it.each(['• No smoking', 'refunded in full', 'Stamp duty'])(
  'shows %j before payment',
  async (expected) => {
    const response = await requestPreview({}, { houseRules: ['No smoking'] });

    expect(response.text).toContain(expected);
  }
);

it("reveals neither the address nor the owner's surname or phone", async () => {
  const response = await requestPreview();

  expect(response.status).toBe(200);
  expect(response.text).not.toMatch(/Kaveri|Iyer|9876543210/);
});

it('says that a short lease in Maharashtra needs registration', async () => {
  const city = await createCity({ name: 'Pune', state: 'Maharashtra' });

  const { body } = await requestPreview({ leaseMonths: 6 }, { cityId: city.id });

  expect(body.legalNotice).toContain('so this lease needs it');
});

it('refuses a listing that is not verified', async () => {
  const response = await requestPreview({}, { status: 'pending' });

  expect(response.body.code).toBe('property_unavailable');
});

it("names the caller's pending booking of another home", async () => {
  const { booking, tenant } = await createPendingBooking();
  const property = await createProperty();

  const { body } = await tenant.api.get(`/properties/${property.id}/booking-preview`);

  expect(body.pendingBookingId).toBe(booking.id);
});

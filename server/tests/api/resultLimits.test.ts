import { expect, it } from 'vitest';
import { createProperties, requestSearch, searchIds } from '../search/support.js';
import {
  createActiveBooking,
  createSignedBooking,
  createTenantSignedBooking,
  getNextDueId,
} from '../support/factories/bookings.js';
import { createAdmin, createGuide, createOwner } from '../support/factories/users.js';
import { createRequestedVisit } from '../support/factories/visits.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function createOwnerWithAgreementsToSign(agreementCount: number) {
  const owner = await createOwner();
  await Promise.all(
    Array.from({ length: agreementCount }, () => createTenantSignedBooking({ owner }))
  );
  return owner;
}

it('returns 20 of 21 rows in a page by default', async () => {
  await createProperties(Array(21).fill({}));

  expect(await searchIds()).toHaveLength(20);
});

it('suggests 6 of 7 localities', async () => {
  const localities = ['Domlur', 'Hebbal', 'Jayanagar', 'Kengeri', 'Ulsoor', 'Varthur', 'Yelahanka'];
  await createProperties(localities.map((locality) => ({ locality })));

  const response = await requestSearch('/search/suggestions');

  expect(response.body.localities).toHaveLength(6);
});

it('counts 2,000 of 2,001 homes in the rent histogram', async () => {
  await Promise.all([1000, 1001].map((count) => createProperties(Array(count).fill({}))));

  const response = await requestSearch('/search/rent-histogram', { stops: [0] });

  expect(response.body.homeCounts).toEqual([2000]);
});

it('offers 100 of 101 guides for a visit', async () => {
  const { visitId } = await createRequestedVisit();
  await Promise.all(Array.from({ length: 101 }, () => createGuide()));
  const admin = await createAdmin();

  const response = await admin.api.get(`/admin/visits/${visitId}/guides`);

  expect(response.body.items).toHaveLength(100);
});

it('returns 10 of 11 next steps', async () => {
  const owner = await createOwnerWithAgreementsToSign(11);

  const response = await owner.api.get('/me/next-steps');

  expect(response.body.items).toHaveLength(10);
});

it("shows 50 of 51 agreements to sign on the owner's overview", async () => {
  const owner = await createOwnerWithAgreementsToSign(51);

  const response = await owner.api.get('/owner/overview');

  expect(response.body.agreementsToSign).toHaveLength(50);
});

it("shows 3 of 4 overdue dues on the owner's overview", async () => {
  const { owner } = await createActiveBooking();
  setClock('2027-06-02T10:00:00+05:30');

  const response = await owner.api.get('/owner/overview');

  expect(response.body.overdue).toMatchObject({
    paymentCount: 4,
    oldestPayments: [
      { dueDate: '2027-03-01' },
      { dueDate: '2027-04-01' },
      { dueDate: '2027-05-01' },
    ],
  });
});

it("keeps Checkout open for 30 minutes when the booking's deadline is later", async () => {
  const { tenant, booking } = await createSignedBooking();

  const response = await tenant.api.post(`/payments/${getNextDueId(booking)}/order`);

  expect(response.body.timeoutSeconds).toBe(1800);
});

import { expect, it } from 'vitest';
import {
  cancelBooking,
  createActiveBooking,
  createConfirmedBooking,
  createPendingBooking,
  payNextDue,
} from '../support/factories/bookings.js';
import { createOwner } from '../support/factories/users.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

// An active booking has paid, on 8 January: token ₹5,000, deposit ₹55,000 and February's rent ₹20,000.

it('charts the six months up to the current one', async () => {
  const { owner } = await createActiveBooking();

  const { body } = await owner.api.get('/owner/overview');

  expect(body.months).toMatchObject([
    { month: '2026-08', rentReceivedPaise: 0 },
    { month: '2026-09', rentReceivedPaise: 0 },
    { month: '2026-10', rentReceivedPaise: 0 },
    { month: '2026-11', rentReceivedPaise: 0 },
    { month: '2026-12', rentReceivedPaise: 0 },
    { month: '2027-01', rentReceivedPaise: 20_000_00, depositsReceivedPaise: 60_000_00 },
  ]);
});

it.each([
  ['2027-02-28T23:59:00+05:30', '2027-02'],
  ['2027-03-01T00:00:00+05:30', '2027-03'],
])('counts rent that is paid at %s in %s', async (paidAt, month) => {
  const { owner, tenant, booking } = await createActiveBooking();
  setClock(paidAt);
  await payNextDue(tenant, booking);

  const { body } = await owner.api.get(`/owner/income/${month}`);

  expect(body).toMatchObject({
    rentReceivedPaise: 20_000_00,
    paidRentCount: 1,
    unpaidRentCount: 0,
  });
});

it('counts unpaid rent in the month of its due date', async () => {
  const { owner } = await createActiveBooking();

  const { body } = await owner.api.get('/owner/income/2027-03');

  expect(body).toMatchObject({ unpaidPaise: 20_000_00, unpaidRentCount: 1 });
});

it("lists one month's unpaid dues with the tenant's name", async () => {
  const { owner } = await createActiveBooking();

  const { body } = await owner.api.get('/owner/payments/unpaid', { month: '2027-03' });

  expect(body.items).toMatchObject([
    { label: 'March rent', tenantName: 'Ananya Rao', isOverdue: false },
  ]);
});

it('does not count an unpaid token as due', async () => {
  const { owner } = await createPendingBooking();

  const { body } = await owner.api.get('/owner/income/2027-01');

  expect(body.unpaidPaise).toBe(0);
});

it('does not count a refunded token as received', async () => {
  const { owner, tenant, booking } = await createConfirmedBooking();
  await cancelBooking(tenant, booking.id).expect(200);

  const { body } = await owner.api.get('/owner/income/2027-01');

  expect(body.depositsReceivedPaise).toBe(0);
});

it.each([
  ['2027-03-01T23:59:00+05:30', { paymentCount: 0, totalPaise: 0, oldestPayments: [] }],
  [
    '2027-03-02T00:00:00+05:30',
    { paymentCount: 1, totalPaise: 20_000_00, oldestPayments: [{ isOverdue: true }] },
  ],
])('totals the overdue rent at %s', async (now, expected) => {
  const { owner } = await createActiveBooking();
  setClock(now);

  const { body } = await owner.api.get('/owner/overview');

  expect(body.overdue).toMatchObject(expected);
});

it('lists overdue rent oldest first', async () => {
  const { owner } = await createActiveBooking();
  setClock('2027-04-10T10:00:00+05:30');

  const { body } = await owner.api.get('/owner/payments/overdue');

  expect(body.items).toMatchObject([{ label: 'March rent' }, { label: 'April rent' }]);
});

it('lists the received payments of one listing', async () => {
  const { owner, property } = await createConfirmedBooking();
  await createActiveBooking({ owner });

  const { body } = await owner.api.get('/owner/payments/received', { propertyId: property.id });

  expect(body.items).toMatchObject([{ label: 'Booking token', amountPaise: 5_000_00 }]);
});

it("lists no payment of someone else's listing", async () => {
  const { tenant, property } = await createConfirmedBooking();

  const { body } = await tenant.api.get('/owner/payments/received', { propertyId: property.id });

  expect(body.items).toEqual([]);
});

it.each(['2027-13', '2027-1', '0000-01'])('refuses the month %s', async (month) => {
  const owner = await createOwner();

  const response = await owner.api.get(`/owner/income/${month}`);

  expect(response.status).toBe(422);
});

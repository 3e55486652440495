import { describe, expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import {
  cancelBooking,
  createActiveBooking,
  createSignedBooking,
} from '../support/factories/bookings.js';
import { createUser } from '../support/factories/users.js';
import { attemptPayment, deliverWebhook, payDue } from '../support/payments.js';
import { advanceClock } from '../support/testClock.js';
import { runJobsAt, setUpTestServer } from '../support/testServer.js';
import { createRentDue, createTokenOrder, listPayments, readNextDueId } from './support.js';

setUpTestServer();

describe('GET /payments', () => {
  it('check 12: lists 6 rent dues for a 6-month lease, the first as paid', async () => {
    const { tenant, booking } = await createActiveBooking({ leaseMonths: 6 });

    const dues = await listPayments(tenant, { bookingId: booking.id, type: 'rent' });

    expect(dues.map(({ dueDate, status }) => `${dueDate} ${status}`)).toEqual([
      '2027-02-01 paid',
      '2027-03-01 due',
      '2027-04-01 due',
      '2027-05-01 due',
      '2027-06-01 due',
      '2027-07-01 due',
    ]);
  });

  it('lists the deposit before the first rent of the same date', async () => {
    const { tenant } = await createSignedBooking();

    const dues = await listPayments(tenant, { view: 'upcoming', limit: 2 });

    expect(dues.map(({ label }) => label)).toEqual(['Security deposit', 'February rent']);
  });

  it('pages upcoming dues by due date', async () => {
    const { tenant } = await createRentDue();
    const firstPage = await tenant.api.get('/payments', { view: 'upcoming', limit: 3 });

    const dues = await listPayments(tenant, {
      view: 'upcoming',
      cursor: firstPage.body.nextCursor,
    });

    expect(dues.map(({ label }) => label)).toEqual(['June rent', 'July rent']);
  });

  it('pages the history with the latest payment first', async () => {
    const { tenant } = await createSignedBooking();
    advanceClock({ hours: 1 });
    await payDue(tenant, await readNextDueId(tenant));

    const firstPage = (await tenant.api.get('/payments', { view: 'history', limit: 1 })).body;
    const remainder = await listPayments(tenant, { view: 'history', cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...remainder]).toMatchObject([
      { type: 'deposit' },
      { type: 'token' },
    ]);
  });

  it('shows a late payment in the history with its refund', async () => {
    const { tenant, booking, orderId } = await createTokenOrder();
    await cancelBooking(tenant, booking.id).expect(200);

    await deliverWebhook(await attemptPayment(orderId));

    expect(await listPayments(tenant, { view: 'history' })).toMatchObject([
      { hasReceipt: false, refunds: [{ amountPaise: 5_000_00 }] },
    ]);
  });

  it('omits voided dues from the upcoming view', async () => {
    const { tenant, booking } = await createSignedBooking();

    await cancelBooking(tenant, booking.id).expect(200);

    expect(await listPayments(tenant, { view: 'upcoming' })).toEqual([]);
  });

  it('settles a deposit that the token covers, and credits the excess to the first rent', async () => {
    const { tenant } = await createSignedBooking({ propertyFields: { depositPaise: 2_000_00 } });

    const [, deposit, firstRent] = await listPayments(tenant);

    expect(deposit).toMatchObject({ amountPaise: 0, creditPaise: 2_000_00, status: 'paid' });
    expect(firstRent).toMatchObject({ amountPaise: 17_000_00, creditPaise: 3_000_00 });
  });

  it('keeps arrears payable after the lease has ended', async () => {
    const { tenant } = await createRentDue();

    await runJobsAt('2027-08-02T10:00:00+05:30');

    expect(await listPayments(tenant, { view: 'upcoming' })).toMatchObject(
      Array(5).fill({ status: 'overdue', canPay: true })
    );
  });

  it("shows a booking's dues to its owner as not payable", async () => {
    const { owner, booking } = await createTokenOrder();

    expect(await listPayments(owner, { bookingId: booking.id })).toMatchObject([{ canPay: false }]);
  });

  it("leaves tenants' dues out of an owner's own list", async () => {
    const { owner } = await createTokenOrder();

    expect(await listPayments(owner)).toEqual([]);
  });

  it("hides a booking's dues from an unrelated user", async () => {
    const { booking } = await createTokenOrder();

    expect(await listPayments(await createUser(), { bookingId: booking.id })).toEqual([]);
  });

  it('needs a session', async () => {
    expect((await guest.api.get('/payments')).status).toBe(401);
  });
});

describe('GET /payments/summary', () => {
  it('gives the next due, the counts and the progress of each lease', async () => {
    const { tenant, booking } = await createActiveBooking({ leaseMonths: 11 });

    const response = await tenant.api.get('/payments/summary');

    expect(response.body).toMatchObject({
      nextDue: { label: 'March rent', amountPaise: 20_000_00 },
      upcomingCount: 10,
      historyCount: 3,
      leases: [{ bookingId: booking.id, paidCount: 1, rentCount: 11 }],
    });
  });

  it('filters the lists by type', async () => {
    const { tenant } = await createRentDue();

    const response = await tenant.api.get('/payments/summary', { type: 'deposit' });

    expect(response.body).toMatchObject({
      upcoming: [],
      upcomingCount: 0,
      history: [{ amountPaise: 55_000_00 }],
      historyCount: 1,
    });
  });
});

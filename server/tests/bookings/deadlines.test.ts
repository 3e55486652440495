import { describe, expect, it } from 'vitest';
import { expireBookings } from '../../src/services/bookings/deadlines.js';
import {
  createActiveBooking,
  createConfirmedBooking,
  createPendingBooking,
  createSignedBooking,
  getNextDueId,
  payNextDue,
  readBooking,
  signAgreement,
} from '../support/factories/bookings.js';
import { readPropertyStatus } from '../support/factories/properties.js';
import { listNotificationBodies } from '../support/notifications.js';
import { attemptPayment, failGateway, openOrder } from '../support/payments.js';
import { setClock } from '../support/testClock.js';
import { runJobs, runJobsAt, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

describe.each([
  ['token_timeout', createPendingBooking, '2027-01-08T10:29:59+05:30', '2027-01-08T10:30:00+05:30'],
  [
    'signing_timeout',
    createConfirmedBooking,
    '2027-01-11T09:59:59+05:30',
    '2027-01-11T10:00:00+05:30',
  ],
  [
    'activation_timeout',
    createSignedBooking,
    '2027-02-08T23:59:00+05:30',
    '2027-02-09T00:00:00+05:30',
  ],
])('%s', (cause, createBooking, lastOpenTime, expiryTime) => {
  it('keeps the booking before the deadline', async () => {
    const { booking, tenant } = await createBooking();

    await runJobsAt(lastOpenTime);

    expect((await readBooking(tenant, booking.id)).status).toBe(booking.status);
  });

  it('cancels the booking at the deadline', async () => {
    const { booking, tenant } = await createBooking();

    await runJobsAt(expiryTime);

    expect(await readBooking(tenant, booking.id)).toMatchObject({
      status: 'cancelled',
      cancellation: { cause },
    });
  });

  it('notifies once when the job runs twice', async () => {
    const { tenant } = await createBooking();

    await runJobsAt(expiryTime);
    await runJobs();

    expect(await listNotificationBodies(tenant, 'booking_cancelled')).toHaveLength(1);
  });
});

it.each([
  ['2027-01-13T09:59:59+05:30', 'confirmed'],
  ['2027-01-13T10:00:00+05:30', 'cancelled'],
])(
  "counts the owner's 72 hours from the tenant's signature: at %s it is %s",
  async (time, expectedStatus) => {
    const { booking, tenant } = await createConfirmedBooking();
    setClock('2027-01-10T10:00:00+05:30');
    await signAgreement(tenant, booking.agreementId);

    await runJobsAt(time);

    expect((await readBooking(tenant, booking.id)).status).toBe(expectedStatus);
  }
);

describe('reconciliation before expiry', () => {
  it('confirms a booking whose capture was never reported', async () => {
    const { booking, tenant } = await createPendingBooking();
    await attemptPayment(await openOrder(tenant, getNextDueId(booking)));
    setClock('2027-01-08T10:31:00+05:30');

    await expireBookings(testServer.context);

    expect((await readBooking(tenant, booking.id)).status).toBe('confirmed');
  });

  it('postpones only the bookings with an order while the gateway is down', async () => {
    const withOrder = await createPendingBooking();
    const withoutOrder = await createPendingBooking();
    await openOrder(withOrder.tenant, getNextDueId(withOrder.booking));
    await failGateway();
    setClock('2027-01-08T10:31:00+05:30');

    await expireBookings(testServer.context);

    expect((await readBooking(withOrder.tenant, withOrder.booking.id)).status).toBe(
      'pending_token'
    );
    expect((await readBooking(withoutOrder.tenant, withoutOrder.booking.id)).status).toBe(
      'cancelled'
    );
  });
});

describe('end of the term', () => {
  it.each([
    ['2027-07-31T23:59:59+05:30', 'active'],
    ['2027-08-01T00:00:00+05:30', 'ended'],
  ])('at %s a 6-month lease from 1 February is %s', async (time, expectedStatus) => {
    const { booking, tenant } = await createActiveBooking({ leaseMonths: 6 });

    await runJobsAt(time);

    expect((await readBooking(tenant, booking.id)).status).toBe(expectedStatus);
  });

  it('makes the listing a draft', async () => {
    const { owner, property } = await createActiveBooking({ leaseMonths: 6 });

    await runJobsAt('2027-08-01T00:00:00+05:30');

    expect(await readPropertyStatus(owner, property.id)).toBe('draft');
  });

  it('keeps arrears payable', async () => {
    const { booking, tenant } = await createActiveBooking({ leaseMonths: 6 });
    await runJobsAt('2027-08-01T00:00:00+05:30');

    const updatedBooking = await payNextDue(tenant, booking);

    expect(updatedBooking).toMatchObject({
      status: 'ended',
      overduePaise: 80_000_00,
      canPay: true,
    });
  });

  it('notifies each party once when the job runs twice', async () => {
    const { tenant, owner } = await createActiveBooking({ leaseMonths: 6 });

    await runJobsAt('2027-08-01T00:00:00+05:30');
    await runJobs();

    expect(await listNotificationBodies(tenant, 'lease_ended')).toHaveLength(1);
    expect(await listNotificationBodies(owner, 'lease_ended')).toHaveLength(1);
  });
});

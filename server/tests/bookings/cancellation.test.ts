import { expect, it } from 'vitest';
import {
  cancelBooking,
  createActiveBooking,
  createConfirmedBooking,
  createPendingBooking,
  createSignedBooking,
  getNextDueId,
  payNextDue,
  readBooking,
  requestBooking,
} from '../support/factories/bookings.js';
import { readPropertyStatus } from '../support/factories/properties.js';
import { createAdmin, createUser } from '../support/factories/users.js';
import { listNotificationBodies } from '../support/notifications.js';
import { attemptPayment, deliverWebhook, openOrder } from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it.each(['tenant', 'owner'] as const)('lets the %s cancel with a reason', async (party) => {
  const lease = await createSignedBooking();

  const response = await cancelBooking(lease[party], lease.booking.id, ' Plans  changed ');

  expect(response.body).toMatchObject({
    status: 'cancelled',
    canCancel: false,
    cancellation: { cause: `${party}_request`, reason: 'Plans changed' },
  });
});

it('refunds the token and the deposit in full', async () => {
  const { booking, tenant } = await createSignedBooking();
  await payNextDue(tenant, booking);

  const response = await cancelBooking(tenant, booking.id);

  expect(response.body.refunds).toMatchObject([
    { amountPaise: 5_000_00 },
    { amountPaise: 55_000_00 },
  ]);
});

it('leaves nothing to pay', async () => {
  const { booking, tenant } = await createSignedBooking();

  const response = await cancelBooking(tenant, booking.id);

  expect(response.body).toMatchObject({ nextDue: null, outstandingPaise: 0, canPay: false });
});

it('returns the listing to verified', async () => {
  const { booking, tenant, owner, property } = await createConfirmedBooking();

  await cancelBooking(tenant, booking.id);

  expect(await readPropertyStatus(owner, property.id)).toBe('verified');
});

it('lets another tenant book the home', async () => {
  const { booking, tenant, property } = await createConfirmedBooking();
  await cancelBooking(tenant, booking.id);

  const response = await requestBooking(await createUser(), property);

  expect(response.status).toBe(201);
});

it('tells both parties about the refund', async () => {
  const { booking, tenant, owner } = await createConfirmedBooking();

  await cancelBooking(owner, booking.id);

  expect(await listNotificationBodies(tenant, 'booking_cancelled')).toEqual([
    'Sunlit 2 BHK with balcony: The owner cancelled the booking. ₹5,000 is being refunded to you.',
  ]);
  expect(await listNotificationBodies(owner, 'booking_cancelled')).toHaveLength(1);
});

it('takes effect once when both parties cancel at the same time', async () => {
  const { booking, tenant, owner } = await createConfirmedBooking();

  await Promise.all([
    cancelBooking(tenant, booking.id).expect(200),
    cancelBooking(owner, booking.id).expect(200),
  ]);

  expect((await readBooking(tenant, booking.id)).refunds).toHaveLength(1);
  expect(await listNotificationBodies(tenant, 'booking_cancelled')).toHaveLength(1);
});

it('does not release the home from its next tenant when it is repeated', async () => {
  const { booking, tenant, owner, property } = await createConfirmedBooking();
  await cancelBooking(tenant, booking.id);
  await createConfirmedBooking({ owner, property });

  await cancelBooking(tenant, booking.id).expect(200);

  expect(await readPropertyStatus(owner, property.id)).toBe('rented');
});

it('refunds a token that is captured during the cancellation', async () => {
  const { booking, tenant, owner } = await createPendingBooking();
  const capture = await attemptPayment(await openOrder(tenant, getNextDueId(booking)));

  await Promise.all([cancelBooking(owner, booking.id), deliverWebhook(capture)]);

  expect(await readBooking(tenant, booking.id)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountPaise: 5_000_00 }],
  });
});

it('refuses an active booking', async () => {
  const { booking, tenant } = await createActiveBooking();

  const response = await cancelBooking(tenant, booking.id);

  expect([response.status, response.body.code]).toEqual([409, 'booking_not_cancellable']);
});

it.each([
  ['another user', 404, createUser],
  ['an admin who gives no reason', 422, createAdmin],
])('refuses %s with %i', async (_description, expectedStatus, createCaller) => {
  const { booking } = await createPendingBooking();

  const response = await cancelBooking(await createCaller(), booking.id);

  expect(response.status).toBe(expectedStatus);
});

it.each([
  [300, 200],
  [301, 422],
])('answers a reason of %i characters with %i', async (length, expectedStatus) => {
  const { booking, tenant } = await createPendingBooking();

  const response = await cancelBooking(tenant, booking.id, 'a'.repeat(length));

  expect(response.status).toBe(expectedStatus);
});

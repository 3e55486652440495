import { createHmac } from 'node:crypto';
import { expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import { cancelBooking, readBooking } from '../support/factories/bookings.js';
import { listNotificationTitles } from '../support/notifications.js';
import {
  attemptPayment,
  confirmAttempt,
  deliverWebhook,
  listGatewayRefunds,
  payDue,
  readPayment,
} from '../support/payments.js';
import { advanceClock } from '../support/testClock.js';
import { runJobs, setUpTestServer, testServer } from '../support/testServer.js';
import { createTokenOrder } from './support.js';

setUpTestServer();

function postWebhook(body: string, secret = testServer.config.razorpay.webhookSecret) {
  return guest.api
    .post('/webhooks/razorpay')
    .type('json')
    .set('X-Razorpay-Signature', createHmac('sha256', secret).update(body).digest('hex'))
    .send(body);
}

it.each(['payment.captured', 'order.paid'])('settles a due on %s', async (event) => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  const payload = { payment: { entity: await attemptPayment(orderId) } };

  // The indentation shows that the signature is checked against the raw body.
  await postWebhook(JSON.stringify({ event, payload }, null, 2)).expect(204);

  expect((await readPayment(tenant, dueId)).status).toBe('paid');
});

it('refuses an event that is signed with the API secret', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  const payload = { payment: { entity: await attemptPayment(orderId) } };
  const body = JSON.stringify({ event: 'payment.captured', payload });

  await postWebhook(body, testServer.config.razorpay.keySecret).expect(401);

  expect((await readPayment(tenant, dueId)).status).toBe('due');
});

it('refuses a request with no signature and no body', async () => {
  expect((await guest.api.post('/webhooks/razorpay')).status).toBe(401);
});

it.each(['{"event":"settlement.processed","payload":{}}', 'not JSON'])(
  'acknowledges the signed body %s',
  async (body) => {
    expect((await postWebhook(body)).status).toBe(204);
  }
);

it('acknowledges a capture for an order that is not stored', async () => {
  const capture = await attemptPayment((await createTokenOrder()).orderId);

  expect(await deliverWebhook({ ...capture, order_id: 'order_other' })).toBe(204);
});

it('credits a capture once when its webhooks and its confirmation arrive together', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  const capture = await attemptPayment(orderId);

  const [, ...statuses] = await Promise.all([
    confirmAttempt(tenant, dueId, capture).expect(200),
    ...Array.from({ length: 20 }, () => deliverWebhook(capture)),
  ]);

  expect(new Set(statuses)).toEqual(new Set([204]));
  expect(await readPayment(tenant, dueId)).toMatchObject({ status: 'paid', refunds: [] });
  expect(await listNotificationTitles(tenant, 'payment_%')).toEqual(['Booking token paid']);
});

it('leaves a due payable after a failure', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();

  await deliverWebhook(await attemptPayment(orderId, 'failed'));

  expect(await readPayment(tenant, dueId)).toMatchObject({
    status: 'failed',
    canPay: true,
    failureReason: 'Your bank declined the payment.',
  });
});

it('reports a repeated failure event once', async () => {
  const { tenant, orderId } = await createTokenOrder();
  const failure = await attemptPayment(orderId, 'failed');

  await deliverWebhook(failure);
  await deliverWebhook(failure);

  expect(await listNotificationTitles(tenant, 'payment_%')).toEqual([
    'Booking token payment failed',
  ]);
});

it('credits a capture that follows a failure with the same id', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  await deliverWebhook(await attemptPayment(orderId, 'failed', 'pay_late'));

  await deliverWebhook(await attemptPayment(orderId, 'captured', 'pay_late'));

  expect(await readPayment(tenant, dueId)).toMatchObject({ status: 'paid', failureReason: null });
});

it('keeps a due paid when the failure of its capture arrives between two repeats', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  const failure = await attemptPayment(orderId, 'failed', 'pay_late');
  const capture = await attemptPayment(orderId, 'captured', 'pay_late');

  for (const attempt of [capture, failure, capture]) await deliverWebhook(attempt);

  expect(await readPayment(tenant, dueId)).toMatchObject({ status: 'paid', refunds: [] });
});

it('keeps a due paid when the failure of an earlier attempt arrives late', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  const failure = await attemptPayment(orderId, 'failed');
  await payDue(tenant, dueId);

  await deliverWebhook(failure);

  expect(await readPayment(tenant, dueId)).toMatchObject({ status: 'paid', failureReason: null });
});

it('keeps a due processing when the failure of an earlier attempt arrives late', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  const failure = await attemptPayment(orderId, 'failed');
  await confirmAttempt(tenant, dueId, await attemptPayment(orderId, 'authorized'));

  await deliverWebhook(failure);

  expect((await readPayment(tenant, dueId)).status).toBe('processing');
});

it('does not settle on payment.authorized', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();

  await deliverWebhook(await attemptPayment(orderId, 'authorized'));

  expect((await readPayment(tenant, dueId)).status).toBe('due');
});

it.each([{ amount: 4_999_00 }, { currency: 'USD' }])(
  'refunds a capture with %o',
  async (fields) => {
    const { tenant, dueId, orderId } = await createTokenOrder();

    await deliverWebhook({ ...(await attemptPayment(orderId)), ...fields });

    expect(await readPayment(tenant, dueId)).toMatchObject({
      status: 'due',
      refunds: [{ reason: 'amount_mismatch' }],
    });
  }
);

it('refunds a second capture once, and keeps the first', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  const firstCapture = await payDue(tenant, dueId);
  const secondCapture = await attemptPayment(orderId);

  await deliverWebhook(secondCapture);
  await deliverWebhook(secondCapture);
  await runJobs();

  expect(await readPayment(tenant, dueId)).toMatchObject({
    gatewayPaymentId: firstCapture.id,
    refunds: [{ reason: 'duplicate_payment' }],
  });
  expect(await listGatewayRefunds()).toMatchObject([
    { payment_id: secondCapture.id, amount: 5_000_00 },
  ]);
});

it('refunds once a capture that arrives after the booking has expired', async () => {
  const { tenant, booking, dueId, orderId } = await createTokenOrder();
  advanceClock({ minutes: 30 });
  await runJobs();
  const capture = await attemptPayment(orderId);

  await deliverWebhook(capture);
  await confirmAttempt(tenant, dueId, capture);
  await runJobs();

  expect((await readBooking(tenant, booking.id)).status).toBe('cancelled');
  expect(await readPayment(tenant, dueId)).toMatchObject({
    paidAt: null,
    refunds: [{ reason: 'late_payment', status: 'pending' }],
  });
  expect(await listGatewayRefunds()).toMatchObject([{ amount: 5_000_00 }]);
});

it('starts no second refund when a credited capture is repeated after cancellation', async () => {
  const { tenant, booking, dueId } = await createTokenOrder();
  const capture = await payDue(tenant, dueId);
  await cancelBooking(tenant, booking.id).expect(200);

  await deliverWebhook(capture);

  expect((await readPayment(tenant, dueId)).refunds).toMatchObject([
    { reason: 'booking_cancelled' },
  ]);
});

it('refunds once when a capture and a cancellation arrive together', async () => {
  const { tenant, booking, dueId, orderId } = await createTokenOrder();
  const capture = await attemptPayment(orderId);

  await Promise.all([deliverWebhook(capture), cancelBooking(tenant, booking.id)]);

  expect((await readPayment(tenant, dueId)).refunds).toMatchObject([{ amountPaise: 5_000_00 }]);
});

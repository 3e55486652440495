import { describe, expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import { cancelBooking, createPendingBooking, readBooking } from '../support/factories/bookings.js';
import { createUser } from '../support/factories/users.js';
import { listNotificationTitles } from '../support/notifications.js';
import {
  attemptPayment,
  confirmAttempt,
  failGateway,
  openOrder,
  payDue,
  readPayment,
} from '../support/payments.js';
import { advanceClock } from '../support/testClock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { createTokenOrder, readNextDueId } from './support.js';

setUpTestServer();

describe('POST /payments/:id/order', () => {
  it('returns the amount, the public key and the time left on the booking', async () => {
    const { tenant } = await createPendingBooking();
    advanceClock({ minutes: 10 });

    const response = await tenant.api.post(`/payments/${await readNextDueId(tenant)}/order`);

    expect(response.body).toEqual({
      orderId: expect.stringMatching(/^order_/),
      keyId: 'rzp_test_development',
      amountPaise: 5_000_00,
      currency: 'INR',
      description: 'Booking token',
      timeoutSeconds: 1200,
    });
  });

  it('sends the gateway no note but the id of the due', async () => {
    const { dueId } = await createTokenOrder();

    const [order] = await testServer.standIns.razorpay.listEntities('order');

    expect(order?.notes).toEqual({ paymentId: dueId });
  });

  it('reuses the stored order', async () => {
    const { tenant, dueId, orderId } = await createTokenOrder();

    expect(await openOrder(tenant, dueId)).toBe(orderId);
  });

  it('gives concurrent requests the same order', async () => {
    const { tenant } = await createPendingBooking();
    const dueId = await readNextDueId(tenant);

    const orderIds = await Promise.all(Array.from({ length: 8 }, () => openOrder(tenant, dueId)));

    expect(new Set(orderIds).size).toBe(1);
  });

  it('refuses a paid due', async () => {
    const { tenant, dueId } = await createTokenOrder();
    await payDue(tenant, dueId);

    const response = await tenant.api.post(`/payments/${dueId}/order`);

    expect(response).toMatchObject({ status: 409, body: { code: 'payment_paid' } });
  });

  it('refuses a processing due', async () => {
    const { tenant, dueId, orderId } = await createTokenOrder();
    await confirmAttempt(tenant, dueId, await attemptPayment(orderId, 'authorized'));

    const response = await tenant.api.post(`/payments/${dueId}/order`);

    expect(response).toMatchObject({ status: 409, body: { code: 'payment_processing' } });
  });

  it('refuses a voided due', async () => {
    const { tenant, booking, dueId } = await createTokenOrder();
    await cancelBooking(tenant, booking.id).expect(200);

    const response = await tenant.api.post(`/payments/${dueId}/order`);

    expect(response).toMatchObject({ status: 409, body: { code: 'payment_voided' } });
  });

  it('refuses a token after 30 minutes, before any job has run', async () => {
    const { tenant, dueId } = await createTokenOrder();
    advanceClock({ minutes: 30 });

    const response = await tenant.api.post(`/payments/${dueId}/order`);

    expect(response).toMatchObject({ status: 409, body: { code: 'payment_expired' } });
  });

  it('answers 503 while the gateway is down', async () => {
    const { tenant } = await createPendingBooking();
    await failGateway();

    const response = await tenant.api.post(`/payments/${await readNextDueId(tenant)}/order`);

    expect(response).toMatchObject({ status: 503, body: { code: 'gateway_unavailable' } });
  });
});

describe('POST /payments/:id/confirm', () => {
  it('settles a captured payment without a webhook', async () => {
    const { tenant, booking, dueId, orderId } = await createTokenOrder();
    const capture = await attemptPayment(orderId);

    const response = await confirmAttempt(tenant, dueId, capture);

    expect(response.body).toMatchObject({
      status: 'paid',
      gatewayPaymentId: capture.id,
      methodLabel: 'UPI',
      hasReceipt: true,
    });
    expect((await readBooking(tenant, booking.id)).status).toBe('confirmed');
  });

  it('notifies each party once when it is repeated', async () => {
    const { tenant, owner, dueId } = await createTokenOrder();
    const capture = await payDue(tenant, dueId);

    await confirmAttempt(tenant, dueId, capture).expect(200);

    expect(await listNotificationTitles(tenant, 'payment_%')).toEqual(['Booking token paid']);
    expect(await listNotificationTitles(owner, 'payment_%')).toEqual(['Booking token received']);
  });

  it('only marks the due processing when the signature is wrong', async () => {
    const { tenant, dueId, orderId } = await createTokenOrder();
    const result = testServer.standIns.razorpay.toCheckoutResult(await attemptPayment(orderId));

    const response = await tenant.api.post(`/payments/${dueId}/confirm`, {
      ...result,
      razorpay_signature: '0'.repeat(64),
    });

    expect(response.body.status).toBe('processing');
  });

  it('does not settle a due with the signed result of another order', async () => {
    const { tenant, dueId } = await createTokenOrder();
    const otherCapture = await attemptPayment((await createTokenOrder()).orderId);

    const response = await confirmAttempt(tenant, dueId, otherCapture);

    expect(response.body.status).toBe('processing');
  });

  it('does not settle a payment that is only authorized', async () => {
    const { tenant, dueId, orderId } = await createTokenOrder();

    const response = await confirmAttempt(
      tenant,
      dueId,
      await attemptPayment(orderId, 'authorized')
    );

    expect(response.body).toMatchObject({ status: 'processing', canPay: false });
  });

  it('leaves the due processing while the gateway is down', async () => {
    const { tenant, dueId, orderId } = await createTokenOrder();
    const capture = await attemptPayment(orderId);
    await failGateway();

    const response = await confirmAttempt(tenant, dueId, capture);

    expect(response).toMatchObject({ status: 200, body: { status: 'processing' } });
  });

  it('refuses a due that has no order', async () => {
    const { tenant } = await createPendingBooking();
    const otherCapture = await attemptPayment((await createTokenOrder()).orderId);

    const response = await confirmAttempt(tenant, await readNextDueId(tenant), otherCapture);

    expect(response).toMatchObject({ status: 409, body: { code: 'payment_not_started' } });
  });
});

describe.each(['order', 'confirm', 'reconcile'])('access to POST /payments/:id/%s', (action) => {
  const body = { razorpay_payment_id: 'a', razorpay_order_id: 'b', razorpay_signature: 'c' };

  it('is 403 for the owner', async () => {
    const { owner, dueId } = await createTokenOrder();

    expect((await owner.api.post(`/payments/${dueId}/${action}`, body)).status).toBe(403);
  });

  it('is 404 for an unrelated user', async () => {
    const { dueId } = await createTokenOrder();
    const user = await createUser();

    expect((await user.api.post(`/payments/${dueId}/${action}`, body)).status).toBe(404);
  });
});

describe('POST /dev/payments', () => {
  it('delivers the webhook and returns the checkout result', async () => {
    const { tenant, dueId, orderId } = await createTokenOrder();

    const response = await guest.api.post('/dev/payments', { orderId, outcome: 'captured' });

    expect(await readPayment(tenant, dueId)).toMatchObject({
      status: 'paid',
      gatewayPaymentId: response.body.razorpay_payment_id,
    });
  });

  it('answers 404 for an unknown order', async () => {
    const response = await guest.api.post('/dev/payments', { orderId: 'x', outcome: 'captured' });

    expect(response.status).toBe(404);
  });
});

import { describe, expect, it } from 'vitest';
import { cancelBooking, readBooking } from '../support/factories/bookings.js';
import { listNotificationTitles } from '../support/notifications.js';
import {
  attemptPayment,
  confirmAttempt,
  deliverWebhook,
  failGateway,
  listGatewayRefunds,
  openOrder,
  payDue,
  readPayment,
  restoreGateway,
} from '../support/payments.js';
import { runBeforeNextTransaction } from '../support/races.js';
import { advanceClock } from '../support/testClock.js';
import { runJobs, runJobsAt, setUpTestServer, testServer } from '../support/testServer.js';
import { createRentDue, createTokenOrder } from './support.js';

setUpTestServer();

it('settles a capture that no webhook or confirmation has reported', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  await attemptPayment(orderId);
  advanceClock({ minutes: 1 });

  await runJobs();
  await runJobs();

  expect(await readPayment(tenant, dueId)).toMatchObject({ status: 'paid', refunds: [] });
});

it('settles a capture when the app asks after a rejected checkout', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  await attemptPayment(orderId);

  const response = await tenant.api.post(`/payments/${dueId}/reconcile`);

  expect(response.body.status).toBe('paid');
});

it('leaves a due payable when the checkout was closed without an attempt', async () => {
  const { tenant, dueId } = await createTokenOrder();

  const response = await tenant.api.post(`/payments/${dueId}/reconcile`);

  expect(response.body).toMatchObject({ status: 'due', canPay: true });
});

it('marks a due processing when the bank has authorized a rejected checkout', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  await attemptPayment(orderId, 'authorized');

  const response = await tenant.api.post(`/payments/${dueId}/reconcile`);

  expect(response.body).toMatchObject({ status: 'processing', canPay: false });
});

it('does not report a failure that a later attempt has replaced', async () => {
  const { tenant, dueId, orderId } = await createTokenOrder();
  await attemptPayment(orderId, 'failed');
  await attemptPayment(orderId);

  await tenant.api.post(`/payments/${dueId}/reconcile`);

  expect(await listNotificationTitles(tenant, 'payment_%')).toEqual(['Booking token paid']);
});

it('confirms a paid booking whose deadline passed during a gateway outage', async () => {
  const { tenant, booking, orderId } = await createTokenOrder();
  await attemptPayment(orderId);
  await failGateway();
  advanceClock({ minutes: 31 });
  await runJobs();

  await restoreGateway();
  await runJobs();

  expect((await readBooking(tenant, booking.id)).status).toBe('confirmed');
});

it.each([
  { seconds: 899, status: 'processing', canPay: false },
  { seconds: 900, status: 'due', canPay: true },
])(
  'has a due $status $seconds s after a confirmation with no capture',
  async ({ seconds, ...expected }) => {
    const { tenant, dueId, orderId } = await createTokenOrder();
    await confirmAttempt(tenant, dueId, await attemptPayment(orderId, 'authorized'));
    advanceClock({ seconds: 600 });
    await runJobs();

    advanceClock({ seconds: seconds - 600 });
    await runJobs();

    expect(await readPayment(tenant, dueId)).toMatchObject(expected);
  }
);

it('returns a late due to overdue when processing times out', async () => {
  const { tenant, dueId } = await createRentDue();
  await runJobsAt('2027-03-05T10:00:00+05:30');
  const attempt = await attemptPayment(await openOrder(tenant, dueId), 'authorized');
  await confirmAttempt(tenant, dueId, attempt);

  await runJobsAt('2027-03-05T10:15:00+05:30');

  expect((await readPayment(tenant, dueId)).status).toBe('overdue');
});

it('refunds an unreported capture made two days after cancellation', async () => {
  const { tenant, booking, dueId, orderId } = await createTokenOrder();
  await cancelBooking(tenant, booking.id).expect(200);
  await runJobsAt('2027-01-10T10:00:00+05:30');
  await attemptPayment(orderId);

  await runJobsAt('2027-01-11T11:00:00+05:30');

  expect((await readPayment(tenant, dueId)).refunds).toMatchObject([{ reason: 'late_payment' }]);
});

it('refunds an unreported second capture at the last check of a paid order', async () => {
  const { tenant, dueId } = await createRentDue();
  await attemptPayment((await payDue(tenant, dueId)).order_id);

  await runJobsAt('2027-01-11T11:00:00+05:30');

  expect((await readPayment(tenant, dueId)).refunds).toMatchObject([
    { reason: 'duplicate_payment' },
  ]);
});

it('refunds an unreported second capture if the first is reported after 73 hours of downtime', async () => {
  const { tenant, dueId } = await createRentDue();
  const capture = await attemptPayment(await openOrder(tenant, dueId));
  await attemptPayment(capture.order_id);
  advanceClock({ hours: 73 });
  await deliverWebhook(capture);

  await runJobs();

  expect((await readPayment(tenant, dueId)).refunds).toMatchObject([
    { reason: 'duplicate_payment' },
  ]);
});

it('checks an order again if its 73 hours end during a reconciliation', async () => {
  const { tenant, dueId } = await createRentDue();
  const orderId = await openOrder(tenant, dueId);
  runBeforeNextTransaction(async () => {
    await attemptPayment(orderId);
    advanceClock({ hours: 73 });
  });
  await tenant.api.post(`/payments/${dueId}/reconcile`).expect(200);

  await runJobs();

  expect((await readPayment(tenant, dueId)).status).toBe('paid');
});

describe('a capture that is refunded in the dashboard before it is reported', () => {
  async function reconcileRefundedCapture() {
    const { tenant, dueId, orderId } = await createTokenOrder();
    const capture = await attemptPayment(orderId);
    const refund = await testServer.standIns.razorpay.refundFromDashboard(capture.id);
    await tenant.api.post(`/payments/${dueId}/reconcile`).expect(200);
    return { tenant, dueId, capture, refund };
  }

  it('is not credited by its late webhook', async () => {
    const { tenant, dueId, capture } = await reconcileRefundedCapture();

    await deliverWebhook(capture);

    expect(await readPayment(tenant, dueId)).toMatchObject({
      status: 'due',
      refunds: [{ amountPaise: 5_000_00, reason: 'refunded_unconfirmed' }],
    });
  });

  it('is refunded again if that refund fails', async () => {
    const { refund } = await reconcileRefundedCapture();
    await testServer.standIns.razorpay.finishRefund(refund, 'failed');

    await runJobs();

    expect(await listGatewayRefunds()).toContainEqual(
      expect.objectContaining({ amount: 5_000_00, status: 'pending' })
    );
  });
});

import { describe, expect, it, vi } from 'vitest';
import { getOnlyRow } from '../../src/db/client.js';
import { GatewayError } from '../../src/integrations/razorpay/transport.js';
import type { Refund } from '../../src/schemas/payments.js';
import { syncPendingRefunds } from '../../src/services/refunds/refundSync.js';
import { listItems } from '../support/apiClient.js';
import { cancelBooking, readBooking } from '../support/factories/bookings.js';
import { createAdmin, createUser, type TestUser } from '../support/factories/users.js';
import { listNotificationTitles } from '../support/notifications.js';
import {
  deliverWebhook,
  failGateway,
  listGatewayRefunds,
  payDue,
  readPayment,
  restoreGateway,
} from '../support/payments.js';
import { advanceClock } from '../support/testClock.js';
import { runJobs, runQueuedJobs, setUpTestServer, testServer } from '../support/testServer.js';
import { createTokenOrder } from './support.js';

setUpTestServer();

/** A paid token whose booking is cancelled. No job has run yet. */
async function createRefund() {
  const { tenant, booking, dueId } = await createTokenOrder();
  const capture = await payDue(tenant, dueId);
  await cancelBooking(tenant, booking.id).expect(200);
  const getRefund = async () => (await readPayment(tenant, dueId)).refunds[0];
  return { tenant, dueId, capture, getRefund };
}

async function finishGatewayRefund(status: 'processed' | 'failed') {
  const pendingRefunds = (await listGatewayRefunds()).filter(
    (refund) => refund.status === 'pending'
  );
  return testServer.standIns.razorpay.finishRefund(getOnlyRow(pendingRefunds), status);
}

async function failSubmissions(submissionCount: number) {
  for (let index = 0; index < submissionCount; index += 1) {
    await syncPendingRefunds(testServer.context);
    await deliverWebhook(await finishGatewayRefund('failed'));
    advanceClock({ hours: 6 });
  }
}

async function syncDuringOutage(syncCount: number) {
  const outage = new GatewayError(503, 'Service unavailable');
  vi.spyOn(testServer.context.paymentGateway, 'createRefund').mockRejectedValue(outage);
  vi.spyOn(testServer.context.paymentGateway, 'fetchRefund').mockRejectedValue(outage);
  for (let index = 0; index < syncCount; index += 1) {
    advanceClock({ hours: 6 });
    await syncPendingRefunds(testServer.context);
  }
}

function listFailedRefunds(admin: TestUser) {
  return listItems(admin, '/admin/refunds');
}

describe('a refund', () => {
  it('is submitted in full by its job', async () => {
    const { capture } = await createRefund();

    await runQueuedJobs();

    expect(await listGatewayRefunds()).toMatchObject([
      { payment_id: capture.id, amount: 5_000_00 },
    ]);
  });

  it('is submitted once by concurrent runs', async () => {
    await createRefund();

    await Promise.all(Array.from({ length: 4 }, () => syncPendingRefunds(testServer.context)));

    expect(await listGatewayRefunds()).toHaveLength(1);
  });

  it('is announced once when refund.processed is repeated', async () => {
    const { tenant } = await createRefund();
    await runQueuedJobs();
    const gatewayRefund = await finishGatewayRefund('processed');

    await deliverWebhook(gatewayRefund);
    await deliverWebhook(gatewayRefund);

    expect(await listNotificationTitles(tenant, 'refund_processed')).toEqual(['₹5,000 refunded']);
  });

  it('is processed by polling when its webhook is lost', async () => {
    const { getRefund } = await createRefund();
    await runQueuedJobs();
    await finishGatewayRefund('processed');

    advanceClock({ hours: 6 });
    await runJobs();

    expect(await getRefund()).toMatchObject({
      status: 'processed',
      processedAt: '2027-01-08T10:30:00.000Z',
    });
  });

  it('is submitted a minute after a gateway outage', async () => {
    await createRefund();
    await failGateway();
    await runQueuedJobs();
    await restoreGateway();

    advanceClock({ minutes: 1 });
    await runJobs();

    expect(await listGatewayRefunds()).toHaveLength(1);
  });

  it('stays pending after submission, however often its polling fails', async () => {
    const { getRefund } = await createRefund();
    await runQueuedJobs();

    await syncDuringOutage(5);

    expect((await getRefund()).status).toBe('pending');
  });

  it('fails when five submissions get no answer', async () => {
    const { getRefund } = await createRefund();

    await syncDuringOutage(5);

    expect((await getRefund()).status).toBe('failed');
  });

  it('ignores a repeated failure event of an earlier submission', async () => {
    const { getRefund } = await createRefund();
    await runQueuedJobs();
    const failure = await finishGatewayRefund('failed');
    await deliverWebhook(failure);
    advanceClock({ minutes: 1 });
    await runJobs();

    await deliverWebhook(failure);

    const pendingRefund = (await listGatewayRefunds()).find(({ status }) => status === 'pending');
    expect((await getRefund()).gatewayRefundId).toBe(pendingRefund?.id);
  });

  it('is processed when the gateway has already refunded the capture', async () => {
    const { capture, getRefund } = await createRefund();
    await testServer.standIns.razorpay.refundFromDashboard(capture.id);
    await finishGatewayRefund('processed');

    await runQueuedJobs();

    expect((await getRefund()).status).toBe('processed');
    expect(await listGatewayRefunds()).toHaveLength(1);
  });

  it('is submitted after a dashboard refund of the capture fails', async () => {
    const { capture, getRefund } = await createRefund();
    await testServer.standIns.razorpay.refundFromDashboard(capture.id);
    await runQueuedJobs();
    await finishGatewayRefund('failed');

    advanceClock({ hours: 6 });
    await runJobs();

    expect(await getRefund()).toMatchObject({
      status: 'pending',
      gatewayRefundId: expect.stringMatching(/^rfnd_/),
    });
  });
});

describe('a refund that keeps failing', () => {
  it('is not listed for admins after four failures', async () => {
    await createRefund();

    await failSubmissions(4);

    expect(await listFailedRefunds(await createAdmin())).toEqual([]);
  });

  it('is listed for admins after five failures', async () => {
    await createRefund();

    await failSubmissions(5);

    expect(await listFailedRefunds(await createAdmin())).toMatchObject([
      { tenantName: 'Ananya Rao', amountPaise: 5_000_00, failureCount: 5 },
    ]);
  });

  it('notifies the tenant and the admins', async () => {
    const admin = await createAdmin();
    const { tenant } = await createRefund();

    await failSubmissions(5);

    expect(await listNotificationTitles(tenant, 'refund_delayed')).toEqual([
      'Your refund of ₹5,000 is delayed',
    ]);
    expect(await listNotificationTitles(admin, 'refund_%')).toEqual([
      'A refund of ₹5,000 keeps failing',
    ]);
  });

  it('is submitted once more when an admin retries it twice', async () => {
    const admin = await createAdmin();
    const { getRefund } = await createRefund();
    await failSubmissions(5);
    const retryPath = `/admin/refunds/${(await getRefund()).id}/retry`;

    await admin.api.post(retryPath).expect(200);
    await admin.api.post(retryPath).expect(200);
    await runQueuedJobs();

    expect(await listFailedRefunds(admin)).toEqual([]);
    expect(await listGatewayRefunds()).toHaveLength(6);
  });

  it('cannot be retried by the id of a dashboard refund of its capture', async () => {
    const admin = await createAdmin();
    const { tenant, dueId, capture } = await createRefund();
    await testServer.standIns.razorpay.refundFromDashboard(capture.id, 1_000_00);
    await deliverWebhook(await finishGatewayRefund('processed'));
    await failSubmissions(5);
    const { refunds } = await readPayment(tenant, dueId);
    const { id } = refunds.find((refund: Refund) => refund.reason === 'external');

    const response = await admin.api.post(`/admin/refunds/${id}/retry`);

    expect(response.status).toBe(404);
  });

  it('cannot be listed by a user who is not an admin', async () => {
    const user = await createUser();

    expect((await user.api.get('/admin/refunds')).status).toBe(403);
  });

  it('cannot be retried by its tenant', async () => {
    const { tenant, getRefund } = await createRefund();

    const response = await tenant.api.post(`/admin/refunds/${(await getRefund()).id}/retry`);

    expect(response.status).toBe(403);
  });
});

it("subtracts a dashboard refund from the booking's paid total", async () => {
  const { tenant, booking, dueId } = await createTokenOrder();
  const capture = await payDue(tenant, dueId);
  await testServer.standIns.razorpay.refundFromDashboard(capture.id, 1_000_00);

  await deliverWebhook(await finishGatewayRefund('processed'));

  expect((await readBooking(tenant, booking.id)).paidPaise).toBe(4_000_00);
});

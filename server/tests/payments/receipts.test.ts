import { describe, expect, it } from 'vitest';
import { buildReceiptBlocks, type Receipt } from '../../src/documents/receiptDocument.js';
import { getPaymentDetail } from '../../src/services/payments/paymentDetail.js';
import { cancelBooking } from '../support/factories/bookings.js';
import { createAdmin, createUser, type TestUser } from '../support/factories/users.js';
import { attemptPayment, deliverWebhook, payDue, readPayment } from '../support/payments.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { createRentDue, createTokenOrder } from './support.js';

setUpTestServer();

async function createPaidToken() {
  const lease = await createTokenOrder();
  await payDue(lease.tenant, lease.dueId);
  return lease;
}

async function getReceiptRows(tenant: TestUser, dueId: string) {
  const receipt = (await getPaymentDetail(testServer.context, tenant, dueId)) as Receipt;
  const rows = buildReceiptBlocks(receipt).flatMap((block) => ('rows' in block ? block.rows : []));
  return Object.fromEntries(rows.map(({ label, value }) => [label, value]));
}

describe.each(['', '/receipt'])('GET /payments/:id%s', (suffix) => {
  it.each(['tenant', 'owner', 'admin'] as const)('is open to the %s', async (role) => {
    const { tenant, owner, dueId } = await createPaidToken();
    const users = { tenant, owner, admin: await createAdmin() };

    expect((await users[role].api.get(`/payments/${dueId}${suffix}`)).status).toBe(200);
  });

  it('is 404 for an unrelated user', async () => {
    const { dueId } = await createPaidToken();
    const user = await createUser();

    expect((await user.api.get(`/payments/${dueId}${suffix}`)).status).toBe(404);
  });
});

it("hides the reason for a tenant's failed payment from the owner", async () => {
  const { owner, dueId, orderId } = await createTokenOrder();

  await deliverWebhook(await attemptPayment(orderId, 'failed'));

  expect((await readPayment(owner, dueId)).failureReason).toBeNull();
});

it("hides the owner's surname from the tenant until the token is paid", async () => {
  const { tenant, dueId } = await createTokenOrder();

  expect((await readPayment(tenant, dueId)).ownerName).toBe('Meera');
});

it('serves the receipt as a PDF named after its number', async () => {
  const { tenant, dueId } = await createPaidToken();

  const response = await tenant.api.get(`/payments/${dueId}/receipt`);

  expect(response.headers['content-disposition']).toMatch(/chaabi-receipt-CH-\d{6}\.pdf/);
  expect(response.body.subarray(0, 5).toString()).toBe('%PDF-');
});

it('has no receipt for an unpaid due', async () => {
  const { tenant, dueId } = await createTokenOrder();

  expect((await tenant.api.get(`/payments/${dueId}/receipt`)).status).toBe(409);
});

it('prints the parties, the period and the reference on a rent receipt', async () => {
  const { tenant, dueId } = await createRentDue();
  const capture = await payDue(tenant, dueId);

  expect(await getReceiptRows(tenant, dueId)).toEqual({
    'Paid by (tenant)': 'Ananya Rao',
    'Paid to (owner)': 'Meera Iyer',
    Home: 'Sunlit 2 BHK with balcony, HSR Layout, Sector 2',
    'Rent period': '1 Mar 2027 to 31 Mar 2027',
    'Paid with': 'UPI',
    'Razorpay reference': capture.id,
  });
});

it('keeps the name on a receipt when its user changes theirs', async () => {
  const { tenant, dueId } = await createPaidToken();

  await tenant.api.patch('/me', { name: 'Someone Else' }).expect(200);

  expect((await readPayment(tenant, dueId)).tenantName).toBe('Ananya Rao');
});

it('prints the refund on the receipt of a cancelled booking', async () => {
  const { tenant, booking, dueId } = await createPaidToken();

  await cancelBooking(tenant, booking.id).expect(200);

  expect((await getReceiptRows(tenant, dueId)).Refund).toBe('₹5,000 is being refunded');
});

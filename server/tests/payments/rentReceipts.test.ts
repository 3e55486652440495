import { describe, expect, it } from 'vitest';
import { buildRentReceiptBlocks } from '../../src/documents/rentReceiptsDocument.js';
import { updateBooking } from '../../src/repositories/bookings.js';
import { prepareRentReceipts } from '../../src/services/receipts/rentReceipts.js';
import { listItems } from '../support/apiClient.js';
import {
  cancelBooking,
  createActiveBooking,
  createSignedBooking,
  type BookingOptions,
} from '../support/factories/bookings.js';
import { savePayoutAccount } from '../support/factories/payouts.js';
import { createProperty } from '../support/factories/properties.js';
import { createOwner, createUser, type TestUser } from '../support/factories/users.js';
import { listNotificationTitles } from '../support/notifications.js';
import {
  attemptPayment,
  confirmAttempt,
  openOrder,
  payDue,
  readPayment,
} from '../support/payments.js';
import { runJobsAt, setUpTestServer, testServer } from '../support/testServer.js';
import { createRentDue, listPayments } from './support.js';

setUpTestServer();

const PAN_LABEL = 'Owner’s PAN';

/** Returns the printed rows of each receipt, by label. */
async function readReceipts(tenant: TestUser, year = 2026) {
  const receiptSet = await prepareRentReceipts(testServer.context, tenant.id, year);
  return buildRentReceiptBlocks(receiptSet)
    .filter((block) => block.type === 'table')
    .map(({ rows }) => Object.fromEntries(rows.map(({ label, value }) => [label, value])));
}

async function payNextRents(tenant: TestUser, limit: number) {
  const rents = await listPayments(tenant, { type: 'rent', view: 'upcoming', limit });
  for (const { id } of rents) await payDue(tenant, id);
}

/** A lease from 1 February 2027 whose first rent alone requires the PAN. */
function createHighRentLease(options: BookingOptions = {}) {
  const propertyFields = {
    rentPaise: 1_00_001_00,
    address: '7B, Gulmohar Towers',
    locality: 'Hebbal',
  };
  return createActiveBooking({ propertyFields, ...options });
}

async function listStepKinds(owner: TestUser) {
  const steps = await listItems(owner, '/me/next-steps');
  return steps.map((step: { kind: string }) => step.kind);
}

describe('a receipt', () => {
  it('has every detail that an employer asks for', async () => {
    const tenant = await createUser({ name: 'Ananya Rao' });
    const owner = await createOwner({ name: 'Meera Iyer' });
    await savePayoutAccount(owner);
    const { booking } = await createHighRentLease({ tenant, owner });
    await payNextRents(tenant, 1);
    const payment = await readPayment(tenant, String(booking.nextDue?.id));

    const [, receipt] = await readReceipts(tenant);

    expect(receipt).toEqual({
      'Serial number': payment.receiptNumber,
      'Paid by (tenant)': 'Ananya Rao',
      'Paid to (owner)': 'Meera Iyer',
      [PAN_LABEL]: 'ABCPI1234F',
      Address: '7B, Gulmohar Towers, Hebbal, Bengaluru, Karnataka',
      'Rent period': '1 Mar 2027 to 31 Mar 2027',
      Amount: '₹1,00,001 (Rupees One Lakh One Only)',
      'Paid on': '8 Jan 2027',
      Mode: 'UPI',
      'Razorpay reference': payment.gatewayPaymentId,
    });
  });

  it.each([
    [{ depositPaise: 2_000_00 }, 'UPI (₹3,000 of the booking token) and UPI'],
    [{ depositPaise: 0, tokenPaise: 20_000_00 }, 'UPI (₹20,000 of the booking token)'],
  ])('counts the token that paid the first rent of %o', async (propertyFields, expectedMode) => {
    const { tenant } = await createActiveBooking({ propertyFields });

    expect(await readReceipts(tenant)).toMatchObject([
      { Amount: '₹20,000 (Rupees Twenty Thousand Only)', Mode: expectedMode },
    ]);
  });

  it('is unchanged after more rent is paid', async () => {
    const { tenant } = await createActiveBooking();
    const [firstReceipt] = await readReceipts(tenant);

    await payNextRents(tenant, 1);

    expect((await readReceipts(tenant))[0]).toEqual(firstReceipt);
  });

  it('keeps the name and the address after the owner has deleted their account', async () => {
    const owner = await createOwner({ name: 'Meera Iyer' });
    const { tenant, booking } = await createHighRentLease({ owner });
    await updateBooking(testServer.context.db, booking.id, { endDate: '2027-02-28' });
    await runJobsAt('2027-03-01T10:00:00+05:30');

    await owner.api.delete('/me').expect(204);

    expect(await readReceipts(tenant)).toMatchObject([
      {
        'Paid to (owner)': 'Meera Iyer',
        Address: '7B, Gulmohar Towers, Hebbal, Bengaluru, Karnataka',
        [PAN_LABEL]: 'Not available. The owner has left Chaabi, so ask them directly.',
      },
    ]);
    expect(await listNotificationTitles(owner, 'pan_requested')).toEqual([]);
  });
});

describe("a year's receipts", () => {
  it('end with the period that starts in March', async () => {
    const { tenant } = await createActiveBooking();

    await payNextRents(tenant, 2);

    expect(await readReceipts(tenant, 2026)).toHaveLength(2);
    expect(await readReceipts(tenant, 2027)).toMatchObject([
      { 'Rent period': '1 Apr 2027 to 30 Apr 2027' },
    ]);
  });

  it('are listed in the payment summary, latest first', async () => {
    const { tenant } = await createActiveBooking();

    await payNextRents(tenant, 2);

    expect((await tenant.api.get('/payments/summary')).body.receiptYears).toEqual([
      { year: 2027, label: '2027-28', receiptCount: 1, totalPaise: 20_000_00 },
      { year: 2026, label: '2026-27', receiptCount: 2, totalPaise: 40_000_00 },
    ]);
  });

  it('omit a payment that is not verified', async () => {
    const { tenant, dueId } = await createRentDue();
    const attempt = await attemptPayment(await openOrder(tenant, dueId), 'authorized');

    await confirmAttempt(tenant, dueId, attempt).expect(200);

    expect(await readReceipts(tenant)).toHaveLength(1);
  });

  it('omit refunded rent', async () => {
    const { tenant, booking } = await createSignedBooking();
    await payNextRents(tenant, 1);

    await cancelBooking(tenant, booking.id).expect(200);

    expect(await readReceipts(tenant)).toEqual([]);
  });

  it('omit rent that was paid for a period after an early end', async () => {
    const { tenant, booking } = await createActiveBooking();
    await payNextRents(tenant, 1);

    await updateBooking(testServer.context.db, booking.id, { endDate: '2027-02-28' });

    expect(await readReceipts(tenant)).toHaveLength(1);
  });

  it('download as one PDF named after the year', async () => {
    const { tenant } = await createActiveBooking();

    const { headers, body } = await tenant.api.get('/rent-receipts/2026').expect(200);

    expect(headers['content-disposition']).toContain('chaabi-rent-receipts-2026-27.pdf');
    expect(body.subarray(0, 5).toString()).toBe('%PDF-');
  });

  it('are refused to a user who paid no rent, such as the owner', async () => {
    const { owner } = await createActiveBooking();

    expect((await owner.api.get('/rent-receipts/2026')).body.code).toBe('receipt_unavailable');
  });
});

describe("the owner's PAN", () => {
  it.each([
    [1_00_000_00, undefined],
    [1_00_001_00, 'ABCPI1234F'],
  ])("for a year's rent of %i paise is %s", async (rentPaise, expectedPan) => {
    const { tenant, owner } = await createActiveBooking({ propertyFields: { rentPaise } });
    await savePayoutAccount(owner);

    expect((await readReceipts(tenant)).map((receipt) => receipt[PAN_LABEL])).toEqual([
      expectedPan,
    ]);
  });

  it('is required of each owner when two homes pass the limit together', async () => {
    const options = { tenant: await createUser(), propertyFields: { rentPaise: 60_000_00 } };
    await savePayoutAccount((await createActiveBooking(options)).owner);
    await createActiveBooking(options);

    expect((await readReceipts(options.tenant)).map((receipt) => receipt[PAN_LABEL])).toEqual([
      'ABCPI1234F',
      'Not provided yet. Chaabi has asked the owner for it.',
    ]);
  });

  it('is requested once for several downloads', async () => {
    const { tenant, owner } = await createHighRentLease();

    await Promise.all([1, 2].map(() => tenant.api.get('/rent-receipts/2026').expect(200)));

    expect(await listNotificationTitles(owner, 'pan_requested')).toEqual([
      'Your tenant needs your PAN',
    ]);
  });

  it('is not requested below the limit', async () => {
    const { tenant, owner } = await createActiveBooking();

    await readReceipts(tenant);

    expect(await listNotificationTitles(owner, 'pan_requested')).toEqual([]);
  });

  it("is the owner's next step after a download", async () => {
    const { tenant, owner } = await createHighRentLease();

    await readReceipts(tenant);

    expect(await listStepKinds(owner)).toContain('add_pan');
  });

  it('is no longer a next step once it is added', async () => {
    const { tenant, owner } = await createHighRentLease();
    await readReceipts(tenant);

    await savePayoutAccount(owner);

    expect(await listStepKinds(owner)).not.toContain('add_pan');
  });
});

it.each([
  [50_000_00, null],
  [50_001_00, expect.stringContaining('TDS duties')],
])('previews the TDS duties of a rent of %i paise', async (rentPaise, expectedNotice) => {
  const tenant = await createUser();
  const { id } = await createProperty({ rentPaise });

  const response = await tenant.api.get(`/properties/${id}/booking-preview`);

  expect(response.body.tdsNotice).toEqual(expectedNotice);
});

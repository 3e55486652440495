import { afterEach, describe, expect, it } from 'vitest';
import { listItems } from '../support/apiClient.js';
import {
  cancelBooking,
  createSignedBooking,
  getNextDueId,
  payNextDue,
  readBooking,
} from '../support/factories/bookings.js';
import { createUser, type TestUser } from '../support/factories/users.js';
import { expectMoneyConserved } from '../support/moneyConservation.js';
import { listNotificationTitles } from '../support/notifications.js';
import {
  attemptPayment,
  confirmAttempt,
  deliverWebhook,
  failGateway,
  openOrder,
  payDue,
  readPayment,
  restoreGateway,
} from '../support/payments.js';
import { setClock } from '../support/testClock.js';
import { runJobsAt, setUpTestServer } from '../support/testServer.js';
import { listPayments } from './support.js';

setUpTestServer();

afterEach(async () => {
  await restoreGateway();
  await expectMoneyConserved();
});

/** The token is ₹5,000, so by default ₹2,40,000 is due on 1 February 2027. */
async function createDepositDue(depositPaise = 2_45_000_00) {
  const lease = await createSignedBooking({
    propertyFields: { rentPaise: 40_000_00, depositPaise },
  });
  return { ...lease, depositId: getNextDueId(lease.booking) };
}

function requestSplit(user: TestUser, paymentId: string | undefined) {
  return user.api.post(`/payments/${paymentId}/split`);
}

async function createSplitDeposit() {
  const lease = await createDepositDue();
  await requestSplit(lease.tenant, lease.depositId).expect(200);
  return { ...lease, booking: await readBooking(lease.tenant, lease.booking.id) };
}

function listOpenDeposits(tenant: TestUser) {
  return listPayments(tenant, { type: 'deposit', view: 'upcoming' });
}

describe('splitting', () => {
  it('replaces the deposit with one installment a day', async () => {
    const { tenant } = await createSplitDeposit();

    expect(await listOpenDeposits(tenant)).toMatchObject([
      { label: 'Deposit installment 1 of 3', amountPaise: 80_000_00, dueDate: '2027-02-01' },
      { label: 'Deposit installment 2 of 3', amountPaise: 80_000_00, dueDate: '2027-02-02' },
      { label: 'Deposit installment 3 of 3', amountPaise: 80_000_00, dueDate: '2027-02-03' },
    ]);
  });

  it.each([
    [1_05_000_00, 0, 409],
    [1_05_001_00, 2, 200],
  ])(
    'offers a deposit of %i paise in %i installments and answers %i',
    async (depositPaise, count, status) => {
      const { tenant, depositId } = await createDepositDue(depositPaise);

      expect((await readPayment(tenant, depositId)).installmentOffer).toHaveLength(count);
      expect((await requestSplit(tenant, depositId)).status).toBe(status);
    }
  );

  it('refuses a rent above the UPI limit', async () => {
    const { tenant } = await createSignedBooking({ propertyFields: { rentPaise: 1_50_000_00 } });
    const [rent] = await listPayments(tenant, { type: 'rent' });

    expect((await requestSplit(tenant, rent?.id)).body.code).toBe('payment_not_splittable');
  });

  it('is reached from the next step, which opens the booking instead of the checkout', async () => {
    const { tenant } = await createDepositDue();

    const steps = await listItems(tenant, '/me/next-steps');

    expect(steps).toMatchObject([{ kind: 'pay_deposit', targetType: 'booking', paymentId: null }]);
  });

  it('is 403 for the owner', async () => {
    const { owner, depositId } = await createDepositDue();

    expect((await requestSplit(owner, depositId)).status).toBe(403);
  });

  it('is 404 for an unrelated user', async () => {
    const { depositId } = await createDepositDue();

    expect((await requestSplit(await createUser(), depositId)).status).toBe(404);
  });

  it('takes effect once for concurrent requests', async () => {
    const { tenant, owner, depositId } = await createDepositDue();

    await Promise.all([1, 2, 3].map(() => requestSplit(tenant, depositId).expect(200)));

    expect(await listOpenDeposits(tenant)).toHaveLength(3);
    expect(await listNotificationTitles(owner, 'deposit_split')).toEqual([
      'Deposit split into 3 installments',
    ]);
  });

  it('does not revive a booking whose deadline has passed', async () => {
    const { tenant, depositId } = await createDepositDue();
    setClock('2027-02-09T00:00:00+05:30');

    expect((await requestSplit(tenant, depositId)).body.code).toBe('payment_expired');
  });
});

describe('a deposit with an order', () => {
  it('is credited instead of split if its capture was not reported', async () => {
    const { tenant, depositId } = await createDepositDue();
    await attemptPayment(await openOrder(tenant, depositId));

    expect((await requestSplit(tenant, depositId)).body.code).toBe('payment_paid');
  });

  it('is not split while it is processing', async () => {
    const { tenant, depositId } = await createDepositDue();
    const attempt = await attemptPayment(await openOrder(tenant, depositId), 'authorized');
    await confirmAttempt(tenant, depositId, attempt);

    expect((await requestSplit(tenant, depositId)).body.code).toBe('payment_processing');
  });

  it('is not split while the gateway is unreachable', async () => {
    const { tenant, depositId } = await createDepositDue();
    await openOrder(tenant, depositId);
    await failGateway();

    expect((await requestSplit(tenant, depositId)).status).toBe(503);
  });

  it('refunds a capture that arrives after the split', async () => {
    const { tenant, depositId } = await createDepositDue();
    const orderId = await openOrder(tenant, depositId);
    await requestSplit(tenant, depositId).expect(200);

    await deliverWebhook(await attemptPayment(orderId));

    expect((await readPayment(tenant, depositId)).refunds).toMatchObject([
      { amountPaise: 2_40_000_00, reason: 'late_payment' },
    ]);
  });

  it('refunds a late capture whose webhook is lost', async () => {
    const { tenant, depositId } = await createDepositDue();
    const orderId = await openOrder(tenant, depositId);
    await requestSplit(tenant, depositId).expect(200);
    await attemptPayment(orderId);

    await runJobsAt('2027-01-08T10:05:00+05:30');

    expect((await readPayment(tenant, depositId)).refunds).toHaveLength(1);
  });

  it('is either paid or split and refunded when a capture races the split', async () => {
    const { tenant, depositId } = await createDepositDue();
    const orderId = await openOrder(tenant, depositId);

    await Promise.all([
      requestSplit(tenant, depositId),
      attemptPayment(orderId).then(deliverWebhook),
    ]);

    const { status, isSplit, refunds } = await readPayment(tenant, depositId);
    expect({ status, isSplit, refundCount: refunds.length }).toBeOneOf([
      { status: 'paid', isSplit: false, refundCount: 0 },
      { status: 'due', isSplit: true, refundCount: 1 },
    ]);
  });
});

describe('a booking with installments', () => {
  it.each([
    [2, 'agreement_signed'],
    [3, 'active'],
  ])('with the first rent and %i of 3 paid is %s', async (paidCount, status) => {
    const { tenant, booking } = await createSplitDeposit();
    const firstRents = await listPayments(tenant, { type: 'rent', limit: 1 });
    const installments = (await listOpenDeposits(tenant)).slice(0, paidCount);

    for (const { id } of [...firstRents, ...installments]) await payDue(tenant, id);

    expect((await readBooking(tenant, booking.id)).status).toBe(status);
  });

  it.each([
    ['2027-02-11T23:59:00+05:30', 'agreement_signed'],
    ['2027-02-12T00:00:00+05:30', 'cancelled'],
  ])('has 3 more days, so at %s it is %s', async (instant, status) => {
    const { tenant, booking } = await createSplitDeposit();

    await runJobsAt(instant);

    expect((await readBooking(tenant, booking.id)).status).toBe(status);
  });

  it.each([
    [1, { state: 'current', dueDate: '2027-02-02' }],
    [3, { state: 'done', amountPaise: 2_40_000_00 }],
  ])('with %i paid has the timeline step %o', async (paidCount, expectedStep) => {
    const { tenant, booking } = await createSplitDeposit();
    const installments = (await listOpenDeposits(tenant)).slice(0, paidCount);

    for (const { id } of installments) await payDue(tenant, id);

    const { timeline } = await readBooking(tenant, booking.id);
    expect(timeline.find(({ kind }) => kind === 'deposit')).toMatchObject(expectedStep);
  });

  it('refunds the token and a paid installment on cancellation', async () => {
    const { tenant, booking } = await createSplitDeposit();
    await payNextDue(tenant, booking);

    const { body } = await cancelBooking(tenant, booking.id).expect(200);

    expect(body.refunds).toMatchObject([{ amountPaise: 5_000_00 }, { amountPaise: 80_000_00 }]);
  });

  it('reminds of the installment and not of the replaced deposit', async () => {
    const { tenant } = await createSplitDeposit();

    await runJobsAt('2027-01-29T09:00:00+05:30');

    expect(await listNotificationTitles(tenant, 'payment_upcoming')).toEqual([
      'Deposit installment 1 of 3 is due in 3 days',
      'February rent is due in 3 days',
    ]);
  });

  it('names the installment in the next step', async () => {
    const { tenant, booking } = await createSplitDeposit();

    await payNextDue(tenant, booking);

    const steps = await listItems(tenant, '/me/next-steps');
    expect(steps).toMatchObject([{ title: 'Installment 2 of 3 due in 25 days' }]);
  });
});

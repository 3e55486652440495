import { expect, it } from 'vitest';
import { releaseHeldPayments } from '../../src/services/payouts/credits.js';
import {
  cancelBooking,
  createActiveBooking,
  createConfirmedBooking,
  createPendingBooking,
  createSignedBooking,
  getNextDueId,
  payNextDue,
} from '../support/factories/bookings.js';
import {
  completePayout,
  createPayableLease,
  createStartedPayout,
  endHold,
  HOLD_END_TIME,
  reversePayout,
} from '../support/factories/payouts.js';
import { expectMoneyConserved } from '../support/moneyConservation.js';
import {
  attemptPayment,
  deliverWebhook,
  failGateway,
  openOrder,
  payDue,
} from '../support/payments.js';
import { advanceClock, setClock } from '../support/testClock.js';
import { runJobs, runJobsAt, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

/** Each total that `expectedTotals` omits must be zero. */
async function expectTotals(expectedTotals: Record<string, number>) {
  expect(await expectMoneyConserved()).toEqual({
    capturedPaise: 0,
    heldPaise: 0,
    payablePaise: 0,
    paidOutPaise: 0,
    refundedPaise: 0,
    ...expectedTotals,
  });
}

it('counts nothing for a failed attempt', async () => {
  const { tenant, booking } = await createPendingBooking();
  const orderId = await openOrder(tenant, getNextDueId(booking));

  await deliverWebhook(await attemptPayment(orderId, 'failed'));

  await expectTotals({});
});

it('holds a token once, however often its webhook arrives', async () => {
  const { tenant, booking } = await createPendingBooking();
  const capture = await payDue(tenant, getNextDueId(booking));

  await Promise.all([deliverWebhook(capture), deliverWebhook(capture)]);

  await expectTotals({ capturedPaise: 5_000_00, heldPaise: 5_000_00 });
});

it('holds a capture that only reconciliation finds', async () => {
  const { tenant, booking } = await createPendingBooking();
  await attemptPayment(await openOrder(tenant, getNextDueId(booking)));

  advanceClock({ minutes: 5 });
  await runJobs();

  await expectTotals({ capturedPaise: 5_000_00, heldPaise: 5_000_00 });
});

it.each([
  ['2027-02-02T23:59:59+05:30', 'heldPaise'],
  ['2027-02-03T00:00:00+05:30', 'payablePaise'],
])('at %s counts the money of a move-in on 1 February in %s', async (time, totalName) => {
  await createActiveBooking();

  await runJobsAt(time);

  await expectTotals({ capturedPaise: 80_000_00, [totalName]: 80_000_00 });
});

it('holds the money of a booking that is not active, even after move-in', async () => {
  const { tenant, booking } = await createSignedBooking();
  await payNextDue(tenant, booking);

  await endHold();

  await expectTotals({ capturedPaise: 60_000_00, heldPaise: 60_000_00 });
});

it('credits each payment once when two sweeps run together', async () => {
  await createActiveBooking();
  setClock(HOLD_END_TIME);

  await Promise.all([
    releaseHeldPayments(testServer.context),
    releaseHeldPayments(testServer.context),
  ]);

  await expectTotals({ capturedPaise: 80_000_00, payablePaise: 80_000_00 });
});

it('credits nothing for a deposit that the token covered', async () => {
  await createPayableLease({ propertyFields: { depositPaise: 2_000_00 } });

  await expectTotals({ capturedPaise: 22_000_00, payablePaise: 22_000_00 });
});

it('credits rent at once after the hold', async () => {
  const { tenant, booking } = await createPayableLease();

  await payNextDue(tenant, booking);

  await expectTotals({ capturedPaise: 1_00_000_00, payablePaise: 1_00_000_00 });
});

it('credits arrears that are paid after the lease has ended', async () => {
  const { tenant, booking } = await createPayableLease({ leaseMonths: 6 });
  await runJobsAt('2027-08-05T10:00:00+05:30');

  const { status } = await payNextDue(tenant, booking);

  expect(status).toBe('ended');
  await expectTotals({ capturedPaise: 1_00_000_00, payablePaise: 1_00_000_00 });
});

it('refunds a second capture of a rent, and credits the first', async () => {
  const { tenant, booking } = await createPayableLease();
  const capture = await payDue(tenant, getNextDueId(booking));

  await deliverWebhook(await attemptPayment(capture.order_id));

  await expectTotals({
    capturedPaise: 1_20_000_00,
    payablePaise: 1_00_000_00,
    refundedPaise: 20_000_00,
  });
});

it('refunds a token that is captured after the booking expired', async () => {
  const { tenant, booking } = await createPendingBooking();
  const orderId = await openOrder(tenant, getNextDueId(booking));
  advanceClock({ minutes: 31 });
  await runJobs();

  await deliverWebhook(await attemptPayment(orderId));

  await expectTotals({ capturedPaise: 5_000_00, refundedPaise: 5_000_00 });
});

it('refunds the held money of a booking that is never activated', async () => {
  const { tenant, booking } = await createSignedBooking();
  await payNextDue(tenant, booking);

  await runJobsAt('2027-02-15T10:00:00+05:30');

  await expectTotals({ capturedPaise: 60_000_00, refundedPaise: 60_000_00 });
});

it('counts the refund of a cancelled booking while the gateway refuses it', async () => {
  const { tenant, booking } = await createConfirmedBooking();
  await cancelBooking(tenant, booking.id).expect(200);

  await failGateway();
  await runJobs();

  await expectTotals({ capturedPaise: 5_000_00, refundedPaise: 5_000_00 });
});

it('counts a started payout as paid out', async () => {
  await createStartedPayout();

  await expectTotals({ capturedPaise: 80_000_00, paidOutPaise: 80_000_00 });
});

it('counts a payout once after its UTR is recorded', async () => {
  const { admin, payout } = await createStartedPayout();

  await completePayout(admin, payout.id).expect(200);

  await expectTotals({ capturedPaise: 80_000_00, paidOutPaise: 80_000_00 });
});

it.each(['failed', 'cancelled'] as const)(
  'makes a %s payout payable again, once',
  async (status) => {
    const { admin, payout } = await createStartedPayout();

    await reversePayout(admin, payout.id, status).expect(200);
    await reversePayout(admin, payout.id, status).expect(200);

    await expectTotals({ capturedPaise: 80_000_00, payablePaise: 80_000_00 });
  }
);

it('makes a transfer that the bank returned payable again', async () => {
  const { admin, payout } = await createStartedPayout();
  await completePayout(admin, payout.id).expect(200);

  await reversePayout(admin, payout.id, 'failed').expect(200);

  await expectTotals({ capturedPaise: 80_000_00, payablePaise: 80_000_00 });
});

it.each([
  'UPDATE ledger_entries SET amount_paise = 1',
  'DELETE FROM ledger_entries',
  'TRUNCATE ledger_entries',
])('rejects "%s"', async (statement) => {
  await createPayableLease();

  await expect(testServer.context.db.$client.query(statement)).rejects.toThrow('append-only');
});

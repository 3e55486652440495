import { describe, expect, it } from 'vitest';
import { getOnlyRow } from '../../src/db/client.js';
import { prepareRentReceipts } from '../../src/services/receipts/rentReceipts.js';
import {
  cancelBooking,
  createActiveBooking,
  createConfirmedBooking,
  payNextDue,
} from '../support/factories/bookings.js';
import {
  createPayableLease,
  createStartedPayout,
  endHold,
  readPayoutSummary,
  requestPayout,
} from '../support/factories/payouts.js';
import {
  acceptSettlement,
  createEndedLease,
  PAINTING,
  proposeSettlement,
  readSettlement,
} from '../support/factories/settlements.js';
import { expectMoneyConserved } from '../support/moneyConservation.js';
import { listNotificationBodies } from '../support/notifications.js';
import { deliverWebhook, listGatewayRefunds } from '../support/payments.js';
import { advanceClock } from '../support/testClock.js';
import { runJobs, runJobsAt, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

/** The amounts of the default booking's captures. */
const CAPTURED_PAISE = { token: 5_000_00, deposit: 55_000_00, rent: 20_000_00 };

type CaptureType = keyof typeof CAPTURED_PAISE;

async function refundWithoutWebhook(type: CaptureType, refundPaise: number) {
  const { razorpay } = testServer.standIns;
  const captures = await razorpay.listEntities('payment');
  const capture = getOnlyRow(captures.filter(({ amount }) => amount === CAPTURED_PAISE[type]));
  return razorpay.finishRefund(
    await razorpay.refundFromDashboard(capture.id, refundPaise),
    'processed'
  );
}

async function refundInDashboard(type: CaptureType, refundPaise: number) {
  await deliverWebhook(await refundWithoutWebhook(type, refundPaise));
}

async function listGatewayRefundAmounts() {
  return (await listGatewayRefunds())
    .map(({ amount }) => amount)
    .sort((first, second) => first - second);
}

describe('held money', () => {
  it('is lowered by the refund', async () => {
    await createActiveBooking();

    await refundInDashboard('rent', 1_500_50);

    expect(await expectMoneyConserved()).toMatchObject({ heldPaise: 78_499_50 });
  });

  it('is credited without the refund when the hold ends', async () => {
    await createActiveBooking();
    await refundInDashboard('rent', 20_000_00);

    await endHold();

    expect(await expectMoneyConserved()).toMatchObject({ heldPaise: 0, payablePaise: 60_000_00 });
  });
});

describe('a cancellation', () => {
  it('refunds only the rest', async () => {
    const { tenant, booking } = await createConfirmedBooking();
    await refundInDashboard('token', 4_000_00);

    await cancelBooking(tenant, booking.id).expect(200);
    await runJobs();

    expect(await listGatewayRefundAmounts()).toEqual([1_000_00, 4_000_00]);
    await expectMoneyConserved();
  });

  it('refunds only the rest if it happens before the refund is reported', async () => {
    const { tenant, booking } = await createConfirmedBooking();
    const refund = await refundWithoutWebhook('token', 2_500_00);
    await cancelBooking(tenant, booking.id).expect(200);

    await Promise.all([deliverWebhook(refund), deliverWebhook(refund)]);
    await runJobs();

    expect(await listGatewayRefundAmounts()).toEqual([2_500_00, 2_500_00]);
    await expectMoneyConserved();
  });
});

describe('credited money', () => {
  it('cannot be paid out after its refund', async () => {
    const { admin, owner } = await createPayableLease();
    await refundInDashboard('rent', 20_000_00);

    const response = await requestPayout(admin, owner, { amountPaise: 60_000_01 });

    expect(response.body.code).toBe('payout_exceeds_balance');
  });

  it('is lowered once, however often the webhook arrives', async () => {
    await createPayableLease();
    const refund = await refundWithoutWebhook('rent', 3_000_00);

    await Promise.all([deliverWebhook(refund), deliverWebhook(refund)]);

    expect(await expectMoneyConserved()).toMatchObject({ payablePaise: 77_000_00 });
  });

  it('is lowered by each of two refunds', async () => {
    await createPayableLease();

    await refundInDashboard('rent', 3_000_00);
    await refundInDashboard('rent', 3_000_00);

    expect(await expectMoneyConserved()).toMatchObject({ payablePaise: 74_000_00 });
  });

  it('is lowered once by the job if no webhook arrives', async () => {
    await createPayableLease();
    await refundWithoutWebhook('rent', 3_000_00);

    await runJobs();
    await runJobs();

    expect(await expectMoneyConserved()).toMatchObject({ payablePaise: 77_000_00 });
  });

  it.each([
    [{ days: 14 }, 77_000_00],
    [{ days: 14, seconds: 1 }, 80_000_00],
  ])('with a refund that the job first sees after %j is %i', async (downtime, payablePaise) => {
    const { owner } = await createPayableLease();
    await refundWithoutWebhook('rent', 3_000_00);
    advanceClock(downtime);

    await runJobs();

    expect(await readPayoutSummary(owner)).toMatchObject({ payablePaise });
  });
});

describe('money that was paid out', () => {
  it('is shown to the owner as overpaid', async () => {
    const { owner } = await createStartedPayout();

    await refundInDashboard('deposit', 25_000_00);

    expect(await readPayoutSummary(owner)).toMatchObject({
      payablePaise: 0,
      overpaidPaise: 25_000_00,
    });
  });

  it('leaves a negative balance that a spreadsheet reads as a number', async () => {
    const { owner } = await createStartedPayout();
    await refundInDashboard('deposit', 25_000_00);

    const { text } = await owner.api.get('/payouts/statement?year=2026');

    expect(text).toContain(',Closing balance,,,,,,,,-25000.00');
  });

  it('is recovered from the next rent', async () => {
    const { tenant, booking } = await createStartedPayout();
    await refundInDashboard('deposit', 5_000_00);

    await payNextDue(tenant, booking);

    expect(await expectMoneyConserved()).toMatchObject({ payablePaise: 15_000_00 });
  });
});

describe('the refund', () => {
  it.each([
    ['owner', 'Chaabi support refunded this amount, so it is deducted from your payouts.'],
    [
      'admin',
      'refunded in Razorpay’s dashboard, and deducted from the owner’s balance. The booking is not cancelled.',
    ],
  ] as const)('is reported to the %s', async (role, expectedText) => {
    const lease = await createPayableLease();

    await refundInDashboard('rent', 3_000_00);

    expect(await listNotificationBodies(lease[role], 'refund_deducted')).toEqual([
      `February rent: ${expectedText}`,
    ]);
  });

  it('has a line in the statement', async () => {
    const { owner } = await createPayableLease();
    await refundInDashboard('rent', 3_000_00);

    const { text } = await owner.api.get('/payouts/statement?year=2026');

    expect(text).toMatch(/Refund,February rent,.*3000\.00,77000\.00/);
  });

  it('lowers the rent on the HRA receipts', async () => {
    const { tenant } = await createPayableLease();
    await refundInDashboard('rent', 3_000_00);

    const { totalPaise } = await prepareRentReceipts(testServer.context, tenant.id, 2026);

    expect(totalPaise).toBe(17_000_00);
  });
});

describe('the deposit settlement', () => {
  it('opens without the refunded part', async () => {
    const lease = await createPayableLease({ leaseMonths: 6 });
    await refundInDashboard('deposit', 10_000_00);

    await runJobsAt('2027-08-01T10:00:00+05:30');

    expect(await readSettlement(lease.tenant, lease)).toMatchObject({
      amounts: { depositPaise: 50_000_00 },
    });
  });

  it('cannot be accepted with the amounts from before the refund', async () => {
    const lease = await createEndedLease({ paidRentCount: 6 });
    await proposeSettlement(lease, [PAINTING]).expect(200);
    await refundInDashboard('deposit', 10_000_00);

    const response = await acceptSettlement(lease);

    expect(response.body.code).toBe('settlement_changed');
  });

  it('needs a new proposal if the deductions exceed what is left', async () => {
    const lease = await createEndedLease({ paidRentCount: 6 });
    await proposeSettlement(lease, [{ ...PAINTING, amountPaise: 5_001_00 }]).expect(200);

    await refundInDashboard('deposit', 55_000_00);

    expect(await readSettlement(lease.owner, lease)).toMatchObject({
      status: 'awaiting_proposal',
      amounts: { balancePaise: 5_000_00 },
    });
  });
});

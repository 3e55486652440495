import { describe, expect, it } from 'vitest';
import { getNextDueId, payNextDue, readBooking } from '../support/factories/bookings.js';
import {
  acceptSettlement,
  confirmReturn,
  createAcceptedSettlement,
  createEndedLease,
  createProposedSettlement,
  createReturnedSettlement,
  listPayableDues,
  PAINTING,
  proposeSettlement,
  readSettlement,
  recordReturn,
} from '../support/factories/settlements.js';
import { listNotificationBodies } from '../support/notifications.js';
import { attemptPayment, deliverWebhook, openOrder, readPayment } from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** May, June and July are unpaid: ₹60,000 of arrears against a deposit of ₹25,000. */
const UNDERCOVERED_LEASE = {
  paidRentCount: 3,
  propertyFields: { depositPaise: 25_000_00 },
  deductions: [],
};

describe('accepting', () => {
  it('tells the owner once what to send', async () => {
    const lease = await createProposedSettlement();

    await acceptSettlement(lease).expect(200);
    await acceptSettlement(lease).expect(200);

    expect(await listNotificationBodies(lease.owner, 'settlement_accepted')).toEqual([
      expect.stringContaining('Send ₹56,000'),
    ]);
  });

  it('shows the owner the normalized UPI ID', async () => {
    const lease = await createProposedSettlement();

    await acceptSettlement(lease, { upiId: ' Ananya.Rao @OKHDFC ' }).expect(200);

    expect((await readSettlement(lease.owner, lease)).upiId).toBe('ananya.rao@okhdfc');
  });

  it('refuses an email address as the UPI ID', async () => {
    const lease = await createProposedSettlement();

    const response = await acceptSettlement(lease, { upiId: 'ananya@example.com' });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['upiId']);
  });

  it('settles at once if there is no balance', async () => {
    const lease = await createProposedSettlement({
      deductions: [{ ...PAINTING, amountPaise: 60_000_00 }],
    });

    const response = await acceptSettlement(lease);

    expect(response.body.status).toBe('settled');
  });

  it('is refused to the owner', async () => {
    const lease = await createProposedSettlement();

    const response = await acceptSettlement({ ...lease, tenant: lease.owner });

    expect(response.status).toBe(403);
  });

  it('voids no arrears before there is a proposal', async () => {
    const lease = await createEndedLease({ paidRentCount: 5 });

    await acceptSettlement(lease, { version: 0, arrearsPaise: 20_000_00 }).expect(409);

    expect(await listPayableDues(lease)).toHaveLength(1);
  });

  it('is refused for a proposal that has been revised', async () => {
    const lease = await createProposedSettlement();
    await proposeSettlement(lease, [PAINTING, PAINTING], 1).expect(200);

    const response = await acceptSettlement(lease, { version: 1 });

    expect(response.body.code).toBe('settlement_changed');
  });
});

describe('arrears', () => {
  it('are no longer payable once the deposit covers them', async () => {
    const lease = await createProposedSettlement({ paidRentCount: 4 });

    const response = await acceptSettlement(lease, { arrearsPaise: 40_000_00 });

    expect(response.body.amounts).toMatchObject({
      coveredArrearsPaise: 40_000_00,
      balancePaise: 16_000_00,
    });
    expect(await listPayableDues(lease)).toEqual([]);
  });

  it('stay payable beyond the deposit, which covers the oldest first', async () => {
    const lease = await createProposedSettlement(UNDERCOVERED_LEASE);

    await acceptSettlement(lease, { arrearsPaise: 60_000_00 }).expect(200);

    expect(await listPayableDues(lease)).toMatchObject([
      { periodMonth: '2027-06-01', amountPaise: 15_000_00 },
      { periodMonth: '2027-07-01', amountPaise: 20_000_00 },
    ]);
  });

  it('do not change the accepted amounts when their rest is paid', async () => {
    const lease = await createProposedSettlement(UNDERCOVERED_LEASE);
    await acceptSettlement(lease, { arrearsPaise: 60_000_00 }).expect(200);

    const booking = await payNextDue(
      lease.tenant,
      await readBooking(lease.tenant, lease.booking.id)
    );

    const { amounts } = await readSettlement(lease.tenant, lease);
    expect(booking.outstandingPaise).toBe(20_000_00);
    expect(amounts).toMatchObject({ coveredArrearsPaise: 25_000_00, balancePaise: 0 });
  });

  it('that are paid after the proposal raise the balance', async () => {
    const lease = await createProposedSettlement({ paidRentCount: 5 });

    await payNextDue(lease.tenant, lease.booking);

    expect((await readSettlement(lease.tenant, lease)).amounts.balancePaise).toBe(56_000_00);
  });

  it('that are paid after the proposal make the earlier amounts stale', async () => {
    const lease = await createProposedSettlement({ paidRentCount: 5 });
    await payNextDue(lease.tenant, lease.booking);

    const response = await acceptSettlement(lease, { arrearsPaise: 20_000_00 });

    expect(response.body.code).toBe('settlement_changed');
  });

  it.each([
    { coverage: 'in full', depositPaise: 60_000_00 },
    { coverage: 'in part', depositPaise: 10_000_00 },
  ])(
    'are refunded if captured after the deposit covered them $coverage',
    async ({ depositPaise }) => {
      const lease = await createProposedSettlement({
        paidRentCount: 5,
        propertyFields: { depositPaise },
        deductions: [],
      });
      const julyRentId = getNextDueId(lease.booking);
      const capture = await attemptPayment(await openOrder(lease.tenant, julyRentId));
      await acceptSettlement(lease, { arrearsPaise: 20_000_00 }).expect(200);

      await deliverWebhook(capture);

      expect((await readPayment(lease.tenant, julyRentId)).refunds).toMatchObject([
        { amountPaise: 20_000_00 },
      ]);
    }
  );

  it('are paid once when a capture and the acceptance arrive together', async () => {
    const lease = await createProposedSettlement({ paidRentCount: 5 });
    const julyRentId = getNextDueId(lease.booking);
    const capture = await attemptPayment(await openOrder(lease.tenant, julyRentId));

    await Promise.all([
      deliverWebhook(capture),
      acceptSettlement(lease, { arrearsPaise: 20_000_00 }),
    ]);

    const { amounts } = await readSettlement(lease.tenant, lease);
    const { refunds } = await readPayment(lease.tenant, julyRentId);
    expect([
      { balancePaise: 56_000_00, refundCount: 0 },
      { balancePaise: 36_000_00, refundCount: 1 },
    ]).toContainEqual({ balancePaise: amounts.balancePaise, refundCount: refunds.length });
  });
});

describe('returning the balance', () => {
  it('is refused before the tenant accepts', async () => {
    const response = await recordReturn(await createProposedSettlement());

    expect(response.status).toBe(409);
  });

  it('is refused without a valid UTR', async () => {
    const response = await recordReturn(await createAcceptedSettlement(), 'sent');

    expect(Object.keys(response.body.fieldErrors)).toEqual(['utr']);
  });

  it('notifies the tenant once', async () => {
    const lease = await createReturnedSettlement();

    await recordReturn(lease).expect(200);

    expect(await listNotificationBodies(lease.tenant, 'deposit_returned')).toEqual([
      expect.stringContaining('a transfer of ₹56,000'),
    ]);
  });

  it('lets the owner correct the UTR', async () => {
    const lease = await createReturnedSettlement();

    await recordReturn(lease, '4999 9999 9999').expect(200);

    expect((await readSettlement(lease.tenant, lease)).utr).toBe('499999999999');
  });

  it('cannot be confirmed before it is recorded', async () => {
    const response = await confirmReturn(await createAcceptedSettlement());

    expect(response.status).toBe(409);
  });

  it('settles the deposit once when the tenant confirms', async () => {
    const lease = await createReturnedSettlement();

    await confirmReturn(lease).expect(200);
    const response = await confirmReturn(lease);

    expect(response.body).toMatchObject({ status: 'settled', turn: null, upiId: null });
    expect(await listNotificationBodies(lease.owner, 'settlement_finished')).toHaveLength(1);
  });
});

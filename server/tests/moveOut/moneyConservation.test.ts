import { expect, it } from 'vitest';
import { getNextDueId, payNextDue, readBooking } from '../support/factories/bookings.js';
import {
  acceptSettlement,
  closeSettlement,
  createAcceptedSettlement,
  createDisputedSettlement,
  createEndedLease,
  createLease,
  createProposedSettlement,
  createReturnedSettlement,
  createSettledLease,
  giveNotice,
} from '../support/factories/settlements.js';
import { createAdmin } from '../support/factories/users.js';
import { expectMoneyConserved } from '../support/moneyConservation.js';
import { attemptPayment, deliverWebhook, openOrder } from '../support/payments.js';
import { runJobs, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it.each([
  { step: 'the end of the lease', reachStep: createEndedLease },
  { step: 'a proposal', reachStep: createProposedSettlement },
  { step: 'a dispute', reachStep: createDisputedSettlement },
  { step: 'the acceptance', reachStep: createAcceptedSettlement },
  { step: 'the return', reachStep: createReturnedSettlement },
  { step: 'the confirmation', reachStep: createSettledLease },
])('owes the owner the deposit and all rent after $step', async ({ reachStep }) => {
  await reachStep();

  await runJobs();

  expect(await expectMoneyConserved()).toMatchObject({
    capturedPaise: 1_80_000_00,
    payablePaise: 1_80_000_00,
  });
});

it('conserves money after a notice with rent that is paid ahead and being paid', async () => {
  const lease = await createLease({ paidRentCount: 2 });
  const capture = await attemptPayment(await openOrder(lease.tenant, getNextDueId(lease.booking)));

  await giveNotice(lease.owner, lease, '2027-02-28').expect(200);
  await deliverWebhook(capture);

  expect(await expectMoneyConserved()).toMatchObject({
    heldPaise: 1_00_000_00,
    refundedPaise: 20_000_00,
  });
});

it('conserves money when a partly covered rent is captured late and its rest is paid', async () => {
  const lease = await createProposedSettlement({
    paidRentCount: 5,
    propertyFields: { depositPaise: 12_000_00 },
    deductions: [],
  });
  const capture = await attemptPayment(await openOrder(lease.tenant, getNextDueId(lease.booking)));
  await acceptSettlement(lease, { arrearsPaise: 20_000_00 }).expect(200);

  await deliverWebhook(capture);
  await payNextDue(lease.tenant, await readBooking(lease.tenant, lease.booking.id));
  await runJobs();

  expect(await expectMoneyConserved()).toMatchObject({
    payablePaise: 1_20_000_00,
    refundedPaise: 20_000_00,
  });
});

it('conserves money after an admin closes a settlement with arrears', async () => {
  const lease = await createProposedSettlement({ paidRentCount: 5 });

  await closeSettlement(await createAdmin(), lease, { arrearsPaise: 20_000_00 }).expect(200);
  await runJobs();

  expect(await expectMoneyConserved()).toMatchObject({ payablePaise: 1_60_000_00 });
});

it.each(['tenant', 'owner'] as const)(
  'conserves money after the %s deletes their account mid-settlement',
  async (party) => {
    const lease = await createProposedSettlement();

    await lease[party].api.delete('/me').expect(204);
    await runJobs();

    expect(await expectMoneyConserved()).toMatchObject({ payablePaise: 1_80_000_00 });
  }
);

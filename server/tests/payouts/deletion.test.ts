import { ne } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { payments } from '../../src/db/tables/payments.js';
import { payoutAccounts } from '../../src/db/tables/payouts.js';
import { payNextDue } from '../support/factories/bookings.js';
import {
  completePayout,
  createPayableLease,
  requestPayout,
  savePayoutAccount,
} from '../support/factories/payouts.js';
import { createOwner } from '../support/factories/users.js';
import { expectMoneyConserved } from '../support/moneyConservation.js';
import { runJobs, runJobsAt, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

function countPayoutAccounts() {
  return testServer.context.db.$count(payoutAccounts);
}

/** Nothing has been paid out. The deposit is ₹60,000, and each of the 6 rents is ₹20,000. */
async function createEndedLease(paidRentCount: number) {
  const lease = await createPayableLease({ leaseMonths: 6 });
  let { booking } = lease;
  while (booking.paidRentCount < paidRentCount) booking = await payNextDue(lease.tenant, booking);
  await runJobsAt('2027-08-01T10:00:00+05:30');
  return lease;
}

it('erases the payout details at once if nothing is owed', async () => {
  const owner = await createOwner();
  await savePayoutAccount(owner).expect(200);

  await owner.api.delete('/me').expect(204);

  expect(await countPayoutAccounts()).toBe(0);
});

it('tells the owner what is still to be paid out', async () => {
  const { owner } = await createEndedLease(6);

  const { body } = await owner.api.get('/me/deletion');

  expect(body).toMatchObject({
    blockedReason: null,
    payoutDuePaise: 1_80_000_00,
    hasPayoutAccount: true,
  });
});

it("keeps a deleted owner's details while the last payout has no UTR", async () => {
  const { admin, owner } = await createEndedLease(6);
  await owner.api.delete('/me').expect(204);
  await requestPayout(admin, owner, { amountPaise: 1_80_000_00 }).expect(201);

  await runJobs();

  expect(await countPayoutAccounts()).toBe(1);
});

it("erases a deleted owner's details with the last payout", async () => {
  const { admin, owner } = await createEndedLease(6);
  await owner.api.delete('/me').expect(204);
  const payout = await requestPayout(admin, owner, { amountPaise: 1_80_000_00 });

  const response = await completePayout(admin, payout.body.id);

  expect(response.body).toMatchObject({ status: 'paid', maskedAccountNumber: null });
  expect(await countPayoutAccounts()).toBe(0);
  await expectMoneyConserved();
});

it("keeps a deleted owner's details while the tenant can still pay arrears", async () => {
  const { admin, owner } = await createEndedLease(5);
  await owner.api.delete('/me').expect(204);
  const payout = await requestPayout(admin, owner, { amountPaise: 1_60_000_00 });

  await completePayout(admin, payout.body.id).expect(200);

  expect(await countPayoutAccounts()).toBe(1);
});

it("erases a deleted owner's details once the tenant in arrears is deleted too", async () => {
  const { admin, owner, tenant } = await createEndedLease(5);
  await owner.api.delete('/me').expect(204);
  const payout = await requestPayout(admin, owner, { amountPaise: 1_60_000_00 });
  await tenant.api.delete('/me').expect(204);

  await completePayout(admin, payout.body.id).expect(200);

  expect(await countPayoutAccounts()).toBe(0);
});

it("erases a deleted owner's details once the arrears are voided", async () => {
  const { admin, owner } = await createEndedLease(5);
  await owner.api.delete('/me').expect(204);
  const payout = await requestPayout(admin, owner, { amountPaise: 1_60_000_00 });
  await completePayout(admin, payout.body.id).expect(200);
  const { db, clock } = testServer.context;
  await db.update(payments).set({ voidedAt: clock.now() }).where(ne(payments.status, 'paid'));

  await runJobs();

  expect(await countPayoutAccounts()).toBe(0);
});

import { describe, expect, it } from 'vitest';
import { payoutAccounts } from '../../src/db/tables/payouts.js';
import { payNextDue, readBooking } from '../support/factories/bookings.js';
import {
  buildPayoutAccountInput,
  completePayout,
  createDeletedOwnerLease,
  createPayableLease,
  requestPayout,
  reversePayout,
} from '../support/factories/payouts.js';
import { createAdmin, createOwner, type TestUser } from '../support/factories/users.js';
import { expectMoneyConserved } from '../support/moneyConservation.js';
import { listNotificationBodies } from '../support/notifications.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

function enterAccount(admin: TestUser, owner: TestUser) {
  return admin.api.put(
    `/admin/payable-owners/${owner.id}/payout-account`,
    buildPayoutAccountInput()
  );
}

/** Returns the id of the paid payout. */
async function payDeletedOwner(admin: TestUser, owner: TestUser): Promise<string> {
  await enterAccount(await createAdmin(), owner).expect(200);
  const { body } = await requestPayout(admin, owner, { amountPaise: 1_80_000_00 }).expect(201);
  await completePayout(admin, body.id).expect(200);
  return body.id;
}

describe('admins are notified', () => {
  it('when an owner with a balance leaves without a bank account', async () => {
    const { admin } = await createDeletedOwnerLease();

    expect(await listNotificationBodies(admin, 'payout_account_needed')).toEqual([
      'The owner has left Chaabi, and we have no bank account for them. Enter their account under Payouts.',
    ]);
  });

  it('again when arrears are paid to that owner', async () => {
    const { admin, tenant, booking } = await createDeletedOwnerLease(5);

    await payNextDue(tenant, await readBooking(tenant, booking.id));

    expect(await listNotificationBodies(admin, 'payout_account_needed')).toHaveLength(2);
  });

  it('when the bank returns the last transfer', async () => {
    const { admin, owner } = await createDeletedOwnerLease();
    const payoutId = await payDeletedOwner(admin, owner);

    await reversePayout(admin, payoutId, 'failed').expect(200);

    expect(await listNotificationBodies(admin, 'payout_account_needed')).toContain(
      'The owner has left Chaabi, and a transfer to their bank account failed. Enter their account under Payouts.'
    );
  });
});

it("lists a deleted owner with the agreement's name and booking", async () => {
  const { admin, booking } = await createDeletedOwnerLease();

  const { body } = await admin.api.get('/admin/payable-owners');

  expect(body.items).toMatchObject([
    { ownerName: 'Meera Iyer', isDeleted: true, latestBookingId: booking.id },
  ]);
});

describe('an account that an admin enters', () => {
  it('lets a returned transfer be paid again', async () => {
    const { admin, owner } = await createDeletedOwnerLease();
    await reversePayout(admin, await payDeletedOwner(admin, owner), 'failed').expect(200);

    await payDeletedOwner(admin, owner);

    expect(await expectMoneyConserved()).toMatchObject({
      payablePaise: 0,
      paidOutPaise: 1_80_000_00,
    });
  });

  it('is erased with the last payout', async () => {
    const { admin, owner } = await createDeletedOwnerLease();

    await payDeletedOwner(admin, owner);

    expect(await testServer.context.db.$count(payoutAccounts)).toBe(0);
  });

  it('cannot be paid to by the same admin', async () => {
    const { admin, owner } = await createDeletedOwnerLease();
    await enterAccount(admin, owner).expect(200);

    const response = await requestPayout(admin, owner);

    expect(response.body.code).toBe('payout_account_self_entered');
  });

  it('is refused for an owner who can still sign in', async () => {
    const { admin, owner } = await createPayableLease();

    const response = await enterAccount(admin, owner);

    expect(response.body.code).toBe('owner_not_deleted');
  });

  it('is refused for a deleted user who is owed nothing', async () => {
    const owner = await createOwner();
    await owner.api.delete('/me').expect(204);

    const response = await enterAccount(await createAdmin(), owner);

    expect(response.body.code).toBe('nothing_payable');
  });
});

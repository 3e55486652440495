import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listItems } from '../support/apiClient.js';
import { createActiveBooking, payNextDue } from '../support/factories/bookings.js';
import {
  completePayout,
  createPayableLease,
  createStartedPayout,
  endHold,
  readPayoutSummary,
  requestPayout,
  reversePayout,
  savePayoutAccount,
} from '../support/factories/payouts.js';
import { createAdmin, type TestUser } from '../support/factories/users.js';
import { listNotificationBodies } from '../support/notifications.js';
import { advanceClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function readPayout(user: TestUser, payoutId: string) {
  return (await user.api.get(`/payouts/${payoutId}`).expect(200)).body;
}

it('queues an owner who has a payable balance', async () => {
  const { admin, owner } = await createPayableLease();

  expect(await listItems(admin, '/admin/payable-owners')).toMatchObject([
    { id: owner.id, ownerName: 'Meera Iyer', payablePaise: 80_000_00, blockedReason: null },
  ]);
});

it('moves the owner from the queue to the started payouts', async () => {
  const { admin, payout } = await createStartedPayout();

  expect(await listItems(admin, '/admin/payable-owners')).toEqual([]);
  expect(await listItems(admin, '/admin/payouts', { status: 'started' })).toMatchObject([
    { id: payout.id },
  ]);
});

it('shows the owner a started payout as in transit', async () => {
  const { owner } = await createStartedPayout();

  expect(await readPayoutSummary(owner)).toMatchObject({
    heldPaise: 0,
    payablePaise: 0,
    paidOutPaise: 80_000_00,
    inTransitPaise: 80_000_00,
  });
});

it('lets only one of two admins pay the same credit', async () => {
  const { admin, owner } = await createPayableLease();
  const otherAdmin = await createAdmin();

  const responses = await Promise.all([
    requestPayout(admin, owner),
    requestPayout(otherAdmin, owner),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('refuses one paisa more than the payable balance', async () => {
  const { admin, owner } = await createPayableLease();

  const response = await requestPayout(admin, owner, { amountPaise: 80_000_01 });

  expect(response.body.code).toBe('payout_exceeds_balance');
});

it('starts one payout for a repeated request', async () => {
  const { admin, owner } = await createPayableLease();
  const fields = { id: randomUUID(), amountPaise: 10_000_00 };

  await requestPayout(admin, owner, fields).expect(201);
  await requestPayout(admin, owner, fields).expect(201);

  expect(await listItems(owner, '/payouts')).toMatchObject([fields]);
});

it('refuses a payout to an owner who has no account', async () => {
  const { owner } = await createActiveBooking();
  await endHold();

  const response = await requestPayout(await createAdmin(), owner);

  expect(response.body.code).toBe('payout_account_missing');
});

it('does not let an admin start their own payout', async () => {
  const { owner } = await createPayableLease({ owner: await createAdmin() });

  expect((await requestPayout(owner, owner)).body.code).toBe('own_payout');
});

it('does not let an admin complete or reverse their own payout', async () => {
  const { owner, payout } = await createStartedPayout({ owner: await createAdmin() });

  expect((await completePayout(owner, payout.id)).body.code).toBe('own_payout');
  expect((await reversePayout(owner, payout.id, 'failed')).body.code).toBe('own_payout');
});

it('keeps the amount and the account that the payout started with', async () => {
  const { admin, owner, tenant, booking, payout } = await createStartedPayout();

  await savePayoutAccount(owner, { accountNumber: '000111222333' }).expect(200);
  await payNextDue(tenant, booking);

  expect(await readPayout(admin, payout.id)).toMatchObject({
    amountPaise: 80_000_00,
    bankAccount: {
      holderName: 'Meera S Iyer',
      accountNumber: '50100123456789',
      ifsc: 'HDFC0001234',
    },
  });
});

it('hides the account from the owner and from other admins', async () => {
  const { owner, payout } = await createStartedPayout();

  expect((await readPayout(owner, payout.id)).bankAccount).toBeNull();
  expect((await readPayout(await createAdmin(), payout.id)).bankAccount).toBeNull();
});

it('hides the account once the payout is paid', async () => {
  const { admin, payout } = await createStartedPayout();

  const response = await completePayout(admin, payout.id);

  expect(response.body).toMatchObject({ bankAccount: null, maskedAccountNumber: '•••• 6789' });
});

it('hides a payout from other users', async () => {
  const { tenant, payout } = await createStartedPayout();

  expect((await tenant.api.get(`/payouts/${payout.id}`)).status).toBe(404);
});

it("omits a payout from other users' lists", async () => {
  const { tenant } = await createStartedPayout();

  expect(await listItems(tenant, '/payouts')).toEqual([]);
});

it.each([
  ['7034 1234 5678', '703412345678'],
  ['UTR No: hdfcn27034123456', 'HDFCN27034123456'],
  ['HDFCR52027020312345678', 'HDFCR52027020312345678'],
])('records the UTR "%s" as %s', async (typedText, utr) => {
  const { admin, owner, payout } = await createStartedPayout();

  await completePayout(admin, payout.id, typedText).expect(200);

  expect(await listItems(owner, '/payouts')).toMatchObject([{ status: 'paid', utr }]);
});

it.each(['70341234567', '7'.repeat(23), 'sent by net banking'])(
  'refuses the UTR "%s"',
  async (utr) => {
    const response = await completePayout(await createAdmin(), randomUUID(), utr);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['utr']);
  }
);

it('notifies the owner once when a UTR is recorded twice', async () => {
  const { admin, owner, payout } = await createStartedPayout();

  await completePayout(admin, payout.id).expect(200);
  await completePayout(admin, payout.id).expect(200);

  expect(await listNotificationBodies(owner, 'payout_paid')).toEqual([
    '₹80,000 has been sent to your bank account.',
  ]);
});

it("refuses another payout's UTR", async () => {
  const { admin, owner } = await createPayableLease();
  const first = await requestPayout(admin, owner, { amountPaise: 40_000_00 });
  const second = await requestPayout(admin, owner, { amountPaise: 40_000_00 });
  await completePayout(admin, first.body.id).expect(200);

  expect((await completePayout(admin, second.body.id)).body.code).toBe('utr_in_use');
});

it('refuses a UTR for a cancelled payout', async () => {
  const { admin, payout } = await createStartedPayout();
  await reversePayout(admin, payout.id, 'cancelled').expect(200);

  expect((await completePayout(admin, payout.id)).body.code).toBe('payout_closed');
});

it('refuses to cancel a paid payout', async () => {
  const { admin, payout } = await createStartedPayout();
  await completePayout(admin, payout.id).expect(200);

  expect((await reversePayout(admin, payout.id, 'cancelled')).body.code).toBe('payout_closed');
});

it('logs each admin step', async () => {
  const { admin, payout } = await createStartedPayout();
  advanceClock({ minutes: 1 });

  await reversePayout(admin, payout.id, 'failed').expect(200);

  expect(await listItems(admin, '/admin/actions')).toMatchObject([
    { kind: 'payout_failed', detail: '₹80,000', subjectName: 'Meera Iyer' },
    { kind: 'payout_started', detail: '₹80,000', subjectName: 'Meera Iyer' },
  ]);
});

import { expect, it } from 'vitest';
import { listItems } from '../support/apiClient.js';
import {
  cancelBooking,
  createActiveBooking,
  createConfirmedBooking,
  createPendingBooking,
  createSignedBooking,
  createTenantSignedBooking,
  getNextDueId,
} from '../support/factories/bookings.js';
import { savePayoutAccount } from '../support/factories/payouts.js';
import type { TestUser } from '../support/factories/users.js';
import { advanceClock, setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

function listNextSteps(user: TestUser, query: object = {}) {
  return listItems(user, '/me/next-steps', query);
}

it('asks for the token with its deadline', async () => {
  const { booking, tenant } = await createPendingBooking();

  expect(await listNextSteps(tenant)).toMatchObject([
    {
      kind: 'pay_token',
      subtitle: '₹5,000 · By 10:30 AM',
      targetId: booking.id,
      paymentId: getNextDueId(booking),
    },
  ]);
});

it('drops the token once its deadline has passed', async () => {
  const { tenant } = await createPendingBooking();

  advanceClock({ minutes: 30 });

  expect(await listNextSteps(tenant)).toEqual([]);
});

it('asks only the tenant for the first signature', async () => {
  const { booking, tenant, owner } = await createConfirmedBooking();
  await savePayoutAccount(owner).expect(200);

  expect(await listNextSteps(tenant)).toMatchObject([
    { kind: 'sign_agreement', targetId: booking.agreementId },
  ]);
  expect(await listNextSteps(owner)).toEqual([]);
});

it('asks only the owner for the second signature', async () => {
  const { tenant, owner } = await createTenantSignedBooking();
  await savePayoutAccount(owner).expect(200);

  expect(await listNextSteps(owner)).toMatchObject([{ kind: 'sign_agreement' }]);
  expect(await listNextSteps(tenant)).toEqual([]);
});

it('filters by role', async () => {
  const { owner } = await createTenantSignedBooking();

  expect(await listNextSteps(owner, { role: 'tenant' })).toEqual([]);
});

it('asks for the deposit as soon as the agreement is signed', async () => {
  const { tenant } = await createSignedBooking();

  expect(await listNextSteps(tenant)).toMatchObject([
    { title: 'Deposit due in 24 days', subtitle: '₹55,000 · Mon, 1 Feb' },
  ]);
});

it.each([
  ['2027-02-21', []],
  ['2027-02-22', [{ title: 'Rent due in 7 days' }]],
  ['2027-02-28', [{ title: 'Rent due tomorrow' }]],
  ['2027-03-01', [{ title: 'Rent due today', isOverdue: false }]],
  ['2027-03-02', [{ title: 'Rent is overdue', isOverdue: true }]],
])('on %s the steps for rent due on 1 March are %j', async (date, expected) => {
  const { tenant } = await createActiveBooking();

  setClock(`${date}T00:00:00+05:30`);

  expect(await listNextSteps(tenant)).toMatchObject(expected);
});

it('puts the earliest deadline first', async () => {
  const { tenant } = await createSignedBooking();
  await createConfirmedBooking({ tenant });
  await createPendingBooking({ tenant });

  expect(await listNextSteps(tenant)).toMatchObject([
    { kind: 'pay_token' },
    { kind: 'sign_agreement' },
    { kind: 'pay_deposit' },
  ]);
});

it('has no step for a cancelled booking', async () => {
  const { booking, tenant } = await createPendingBooking();

  await cancelBooking(tenant, booking.id);

  expect(await listNextSteps(tenant)).toEqual([]);
});

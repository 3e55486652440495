import { expect, it } from 'vitest';
import { users } from '../../src/db/tables/users.js';
import { releaseHeldPayments } from '../../src/services/payouts/credits.js';
import { listItems } from '../support/apiClient.js';
import {
  cancelBooking,
  createActiveBooking,
  createPendingBooking,
  readBooking,
} from '../support/factories/bookings.js';
import { createPayableLease, HOLD_END_TIME } from '../support/factories/payouts.js';
import { createAdmin, createOwner, createUser } from '../support/factories/users.js';
import { expectMoneyConserved } from '../support/moneyConservation.js';
import { listNotificationBodies } from '../support/notifications.js';
import { setClock } from '../support/testClock.js';
import { runJobsAt, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const REASON = 'The keys were refused.';

it('refunds everything when an admin cancels an active booking during the hold', async () => {
  const { booking } = await createActiveBooking();
  setClock('2027-02-02T23:59:59+05:30');

  await cancelBooking(await createAdmin(), booking.id, REASON).expect(200);
  await runJobsAt(HOLD_END_TIME);

  expect(await expectMoneyConserved()).toMatchObject({
    capturedPaise: 80_000_00,
    refundedPaise: 80_000_00,
  });
});

it('tells the tenant that support cancelled the booking', async () => {
  const { booking, tenant } = await createActiveBooking({ propertyFields: { title: 'Lake flat' } });

  await cancelBooking(await createAdmin(), booking.id, REASON).expect(200);

  expect(await listNotificationBodies(tenant, 'booking_cancelled')).toEqual([
    'Lake flat: Chaabi support cancelled the booking. ₹80,000 is being refunded to you.',
  ]);
});

it('logs a repeated cancellation once', async () => {
  const { booking } = await createActiveBooking();
  const admin = await createAdmin();

  await cancelBooking(admin, booking.id, REASON).expect(200);
  await cancelBooking(admin, booking.id, REASON).expect(200);

  expect(await listItems(admin, '/admin/actions')).toMatchObject([
    { kind: 'booking_cancelled', targetId: booking.id },
  ]);
});

it('offers the cancellation of an active booking to an admin only', async () => {
  const { booking, tenant } = await createActiveBooking();

  expect((await readBooking(await createAdmin(), booking.id)).canCancel).toBe(true);
  expect((await readBooking(tenant, booking.id)).canCancel).toBe(false);
});

it('refuses the cancellation once the owner has been credited', async () => {
  const { admin, booking } = await createPayableLease();

  expect((await cancelBooking(admin, booking.id, REASON)).body.code).toBe(
    'booking_not_cancellable'
  );
});

it('does not let an admin refund their own active booking', async () => {
  const { booking, tenant } = await createActiveBooking({ tenant: await createAdmin() });

  expect((await cancelBooking(tenant, booking.id, REASON)).body.code).toBe(
    'booking_not_cancellable'
  );
});

it('either refunds or credits everything when a cancellation races the end of the hold', async () => {
  const { booking } = await createActiveBooking();
  const admin = await createAdmin();
  setClock(HOLD_END_TIME);

  await Promise.all([
    cancelBooking(admin, booking.id, REASON),
    releaseHeldPayments(testServer.context),
  ]);

  const { payablePaise, refundedPaise } = await expectMoneyConserved();
  expect([payablePaise, refundedPaise].sort()).toEqual([0, 80_000_00]);
});

it.each([
  ['kavya', ['Kavya Reddy']],
  ['farah@', ['Kavya Reddy']],
  ['098450 11111', ['Kavya Reddy']],
  ['%', []],
  ['', ['Ananya Rao', 'Kavya Reddy']],
])('finds for "%s" the bookings of %j', async (searchText, expectedTenantNames) => {
  await createPendingBooking();
  await createPendingBooking({
    tenant: await createUser({ name: 'Kavya Reddy', phone: '+919845011111' }),
    owner: await createOwner({ email: 'farah@example.com' }),
  });

  const { body } = await (await createAdmin()).api.get('/admin/bookings', { q: searchText });

  const tenantNames = body.items.map((booking: { tenantName: string }) => booking.tenantName);
  expect(tenantNames.sort()).toEqual(expectedTenantNames);
});

it.each(['tenant', 'owner'])(
  'finds a booking whose %s shares a name with 500 users',
  async (party) => {
    const namesake = { name: 'Kavya Reddy', email: '', roles: [], createdAt: new Date(0) };
    await testServer.context.db.insert(users).values(Array(500).fill(namesake));
    await createPendingBooking();
    await createPendingBooking({ [party]: await createUser({ name: 'Kavya Reddy' }) });

    const { body } = await (await createAdmin()).api.get('/admin/bookings', { q: 'kavya' });

    expect(body.items).toMatchObject([{ [`${party}Name`]: 'Kavya Reddy' }]);
  }
);

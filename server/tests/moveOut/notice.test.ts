import { describe, expect, it } from 'vitest';
import { createSignedBooking, getNextDueId, readBooking } from '../support/factories/bookings.js';
import { readPropertyStatus } from '../support/factories/properties.js';
import {
  createLease,
  giveNotice,
  listPayableDues,
  readSettlement,
  type Lease,
} from '../support/factories/settlements.js';
import { createAdmin, createUser } from '../support/factories/users.js';
import { listNotificationBodies } from '../support/notifications.js';
import { attemptPayment, confirmAttempt, openOrder } from '../support/payments.js';
import { setClock } from '../support/testClock.js';
import { runJobs, runJobsAt, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** Notice on this day ends the default lease on 31 March. */
const NOTICE_TIME = '2027-02-15T10:00:00+05:30';

function previewNotice({ tenant, booking }: Lease) {
  return tenant.api.get(`/bookings/${booking.id}/notice-preview`);
}

describe('the preview', () => {
  it.each([
    { moveIn: '2027-02-01', now: '2027-01-10T10:00', endDate: '2027-02-28' },
    { moveIn: '2027-02-01', now: '2027-02-28T23:59', endDate: '2027-03-31' },
    { moveIn: '2027-02-01', now: '2027-03-01T00:00', endDate: '2027-04-30' },
    { moveIn: '2027-02-01', now: '2027-05-31T10:00', endDate: '2027-06-30' },
    { moveIn: '2027-01-15', now: '2027-02-14T10:00', endDate: '2027-03-14' },
    { moveIn: '2027-01-15', now: '2027-02-15T10:00', endDate: '2027-04-14' },
    { moveIn: '2027-01-31', now: '2027-02-28T10:00', endDate: '2027-03-30' },
  ])(
    'ends a lease from $moveIn on $endDate for notice at $now',
    async ({ moveIn, now, endDate }) => {
      const lease = await createLease({ moveIn });
      setClock(`${now}:00+05:30`);

      const response = await previewNotice(lease);

      expect(response.body.endDate).toBe(endDate);
    }
  );

  it('separates the rent that stays from the rent that is voided', async () => {
    const lease = await createLease();
    setClock(NOTICE_TIME);

    const response = await previewNotice(lease);

    expect(response.body).toEqual({
      endDate: '2027-03-31',
      termEndDate: '2027-07-31',
      remainingRentCount: 1,
      remainingRentPaise: 20_000_00,
      voidedRentCount: 4,
      voidedRentPaise: 80_000_00,
      prepaidRentPaise: 0,
      depositPaise: 60_000_00,
      settlementDueDate: '2027-04-30',
    });
  });

  it('refuses a notice that would not shorten the lease', async () => {
    const lease = await createLease();
    setClock('2027-06-01T00:00:00+05:30');

    const response = await previewNotice(lease).expect(409);

    expect(response.body.message).toBe(
      'This lease ends on 31 Jul 2027, and notice would not end it sooner.'
    );
  });

  it('is not offered once notice would not shorten the lease', async () => {
    const lease = await createLease();
    setClock('2027-06-01T00:00:00+05:30');

    expect((await readBooking(lease.tenant, lease.booking.id)).canGiveNotice).toBe(false);
  });
});

describe('giving notice', () => {
  it.each(['tenant', 'owner'] as const)('by the %s voids the later dues', async (party) => {
    const lease = await createLease();
    setClock(NOTICE_TIME);

    const response = await giveNotice(lease[party], lease, '2027-03-31');

    expect(response.body).toMatchObject({
      endDate: '2027-03-31',
      notice: { givenBy: party },
      canGiveNotice: false,
    });
    expect(await listPayableDues(lease)).toMatchObject([{ periodMonth: '2027-03-01' }]);
  });

  it('notifies each party once when both give notice at the same time', async () => {
    const lease = await createLease();
    setClock(NOTICE_TIME);

    await Promise.all([
      giveNotice(lease.tenant, lease, '2027-03-31').expect(200),
      giveNotice(lease.owner, lease, '2027-03-31').expect(200),
    ]);

    const expectedBodies = [expect.stringContaining('now ends on 31 Mar 2027')];
    expect(await listNotificationBodies(lease.tenant, 'notice_given')).toEqual(expectedBodies);
    expect(await listNotificationBodies(lease.owner, 'notice_given')).toEqual(expectedBodies);
  });

  it('is refused if the last day has moved since the preview', async () => {
    const lease = await createLease();
    setClock('2027-03-01T00:00:00+05:30');

    const response = await giveNotice(lease.tenant, lease, '2027-03-31').expect(409);

    expect(response.body.code).toBe('notice_changed');
    expect(await listPayableDues(lease)).toHaveLength(5);
  });

  it('is refused before the lease is active', async () => {
    const lease = await createSignedBooking();

    const response = await giveNotice(lease.tenant, lease, '2027-02-28');

    expect(response.body.code).toBe('notice_not_allowed');
  });

  it.each([
    { caller: 'an unrelated user', createCaller: createUser, status: 404 },
    { caller: 'an admin', createCaller: createAdmin, status: 403 },
  ])('is refused to $caller', async ({ createCaller, status }) => {
    const lease = await createLease();

    const response = await giveNotice(await createCaller(), lease, '2027-02-28');

    expect(response.status).toBe(status);
  });

  it('refunds a later rent that is being paid at that moment', async () => {
    const lease = await createLease({ paidRentCount: 2 });
    setClock(NOTICE_TIME);
    const aprilRentId = getNextDueId(lease.booking);
    const capture = await attemptPayment(await openOrder(lease.tenant, aprilRentId));

    await giveNotice(lease.owner, lease, '2027-03-31').expect(200);
    const response = await confirmAttempt(lease.tenant, aprilRentId, capture);

    expect(response.body.refunds).toMatchObject([
      { amountPaise: 20_000_00, reason: 'late_payment' },
    ]);
  });

  it('adds a later rent that is already paid to the settlement', async () => {
    const lease = await createLease({ paidRentCount: 3 });
    setClock(NOTICE_TIME);
    await giveNotice(lease.tenant, lease, '2027-03-31').expect(200);

    await runJobsAt('2027-04-01T00:00:00+05:30');

    const { amounts } = await readSettlement(lease.tenant, lease);
    expect(amounts).toMatchObject({ prepaidRentPaise: 20_000_00, balancePaise: 80_000_00 });
  });

  it.each([
    { now: '2027-03-31T23:59:00+05:30', status: 'rented' },
    { now: '2027-04-01T00:00:00+05:30', status: 'draft' },
  ])('leaves the listing $status at $now', async ({ now, status }) => {
    const lease = await createLease();
    setClock(NOTICE_TIME);
    await giveNotice(lease.tenant, lease, '2027-03-31').expect(200);

    await runJobsAt(now);

    expect(await readPropertyStatus(lease.owner, lease.property.id)).toBe(status);
  });
});

describe('the reminder 30 days before the end', () => {
  it.each([
    { now: '2027-06-30T23:59', reminderCount: 0 },
    { now: '2027-07-01T08:59', reminderCount: 0 },
    { now: '2027-07-01T09:00', reminderCount: 1 },
    { now: '2027-07-20T12:00', reminderCount: 1 },
  ])(
    'reaches each party $reminderCount times after two runs at $now',
    async ({ now, reminderCount }) => {
      const { tenant, owner } = await createLease();
      setClock(`${now}:00+05:30`);

      await runJobs();
      await runJobs();

      expect(await listNotificationBodies(tenant, 'lease_ending')).toHaveLength(reminderCount);
      expect(await listNotificationBodies(owner, 'lease_ending')).toHaveLength(reminderCount);
    }
  );
});

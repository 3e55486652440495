import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { insertPayments } from '../../src/repositories/payments.js';
import { sendPaymentReminders } from '../../src/services/payments/reminders.js';
import {
  cancelBooking,
  createActiveBooking,
  createSignedBooking,
} from '../support/factories/bookings.js';
import type { TestUser } from '../support/factories/users.js';
import { listNotificationTitles } from '../support/notifications.js';
import {
  attemptPayment,
  deliverWebhook,
  openOrder,
  payDue,
  readPayment,
} from '../support/payments.js';
import { setClock, testClock } from '../support/testClock.js';
import { runJobsAt, setUpTestServer, testServer } from '../support/testServer.js';
import { createRentDue, createTokenOrder } from './support.js';

setUpTestServer();

async function listReminders(user: TestUser) {
  const kinds = ['payment_upcoming', 'payment_due_today', 'payment_overdue'];
  return (await Promise.all(kinds.map((kind) => listNotificationTitles(user, kind)))).flat();
}

async function createDuesToRemind(dueCount: number) {
  const { tenant, owner, booking } = await createRentDue();
  const due = {
    bookingId: booking.id,
    payerId: tenant.id,
    payeeId: owner.id,
    type: 'deposit',
    amountPaise: 100,
    dueDate: '2027-01-11',
    remindAt: testClock.now(),
    createdAt: testClock.now(),
  };
  await insertPayments(testServer.context.db, Array(dueCount).fill(due));
  return { tenant };
}

/** A row's `xmin` is the id of the transaction that wrote it. */
async function countReminderTransactions() {
  const { rowCount } = await testServer.context.db.execute(
    sql`SELECT DISTINCT xmin::text FROM notifications WHERE kind = 'payment_upcoming'`
  );
  return rowCount;
}

describe('overdue', () => {
  it.each([
    ['2027-03-01T23:59:59+05:30', 'due'],
    ['2027-03-02T00:00:00+05:30', 'overdue'],
  ])('at %s the rent of 1 March is %s', async (instant, status) => {
    const { tenant, dueId } = await createRentDue();

    await runJobsAt(instant);

    expect(await readPayment(tenant, dueId)).toMatchObject({ status, canPay: true });
  });

  it('follows a failed attempt', async () => {
    const { tenant, dueId } = await createRentDue();
    await deliverWebhook(await attemptPayment(await openOrder(tenant, dueId), 'failed'));

    await runJobsAt('2027-03-02T00:00:00+05:30');

    expect((await readPayment(tenant, dueId)).status).toBe('overdue');
  });

  it('remains after a failed attempt', async () => {
    const { tenant, dueId } = await createRentDue();
    await runJobsAt('2027-03-02T00:00:00+05:30');

    await deliverWebhook(await attemptPayment(await openOrder(tenant, dueId), 'failed'));

    expect((await readPayment(tenant, dueId)).status).toBe('overdue');
  });

  it('does not apply to a token whose 30 minutes span midnight', async () => {
    setClock('2027-01-08T23:50:00+05:30');
    const { tenant, dueId } = await createTokenOrder();

    await runJobsAt('2027-01-09T00:05:00+05:30');

    expect((await readPayment(tenant, dueId)).status).toBe('due');
  });
});

describe('reminders', () => {
  it.each([
    ['2027-02-26T08:59:59+05:30', []],
    ['2027-02-26T09:00:00+05:30', ['March rent is due in 3 days']],
    ['2027-02-28T15:00:00+05:30', ['March rent is due tomorrow']],
    ['2027-03-01T09:00:00+05:30', ['March rent is due today']],
    ['2027-03-02T03:00:00+05:30', []],
    ['2027-03-10T09:00:00+05:30', ['March rent is overdue']],
  ])('a first run at %s sends %j', async (instant, expected) => {
    const { tenant } = await createRentDue();

    await runJobsAt(instant);

    expect(await listReminders(tenant)).toEqual(expected);
  });

  it('are sent once per kind when the job runs every day', async () => {
    const { tenant } = await createRentDue();

    for (const day of ['02-26', '02-26', '02-27', '03-01', '03-01', '03-02', '03-03']) {
      await runJobsAt(`2027-${day}T09:00:00+05:30`);
    }

    expect(await listReminders(tenant)).toEqual([
      'March rent is due in 3 days',
      'March rent is due today',
      'March rent is overdue',
    ]);
  });

  it('reach the owner only when the rent is overdue', async () => {
    const { owner } = await createRentDue();

    for (const day of ['02-26', '03-01', '03-02']) await runJobsAt(`2027-${day}T09:00:00+05:30`);

    expect(await listReminders(owner)).toEqual(['March rent is overdue']);
  });

  it('are not sent for a paid due', async () => {
    const { tenant, dueId } = await createRentDue();
    await payDue(tenant, dueId);

    await runJobsAt('2027-02-26T09:00:00+05:30');

    expect(await listReminders(tenant)).toEqual([]);
  });

  it('are not sent for a voided due', async () => {
    const { tenant, booking } = await createSignedBooking();
    await cancelBooking(tenant, booking.id).expect(200);

    await runJobsAt('2027-01-29T09:00:00+05:30');

    expect(await listReminders(tenant)).toEqual([]);
  });

  it('cover an unpaid deposit and first rent', async () => {
    const { tenant } = await createSignedBooking();

    await runJobsAt('2027-01-29T09:00:00+05:30');

    expect(await listReminders(tenant)).toEqual([
      'February rent is due in 3 days',
      'Security deposit is due in 3 days',
    ]);
  });

  it('check 12: announce the lease 3 days before a first rent that is paid', async () => {
    const { tenant } = await createActiveBooking({ leaseMonths: 6 });

    for (const day of ['01-29', '02-01', '02-02']) await runJobsAt(`2027-${day}T09:00:00+05:30`);

    expect(await listReminders(tenant)).toEqual(['Your lease starts in 3 days']);
  });

  it.each([
    [1000, 1],
    [1001, 2],
  ])('for %i dues are committed in %i transactions', async (dueCount, transactionCount) => {
    await createDuesToRemind(dueCount);

    await sendPaymentReminders(testServer.context);

    expect(await countReminderTransactions()).toBe(transactionCount);
  });

  it('cover more dues than one batch, once each, from two concurrent runs', async () => {
    const { tenant } = await createDuesToRemind(2001);
    const { context } = testServer;

    await Promise.all([sendPaymentReminders(context), sendPaymentReminders(context)]);

    expect(await listReminders(tenant)).toHaveLength(2001);
  });
});

import { and, eq, like } from 'drizzle-orm';
import { notifications } from '../../src/db/tables/notifications.js';
import type { Payment } from '../../src/schemas/payments.js';
import {
  createActiveBooking,
  createPendingBooking,
  type BookingOptions,
} from '../support/factories/bookings.js';
import type { TestUser } from '../support/factories/users.js';
import { openOrder } from '../support/payments.js';
import { setClock } from '../support/testClock.js';
import { runJobs, testServer } from '../support/testServer.js';

export async function listPayments(user: TestUser, query: object = {}): Promise<Payment[]> {
  return (await user.api.get('/payments', { limit: 50, ...query }).expect(200)).body.items;
}

export async function getNextDueId(tenant: TestUser): Promise<string> {
  return (await tenant.api.get('/payments/summary').expect(200)).body.nextDue.id;
}

/** A pending booking whose token of ₹5,000 has a gateway order. */
export async function createTokenOrder(options?: BookingOptions) {
  const lease = await createPendingBooking(options);
  const dueId = await getNextDueId(lease.tenant);
  return { ...lease, dueId, orderId: await openOrder(lease.tenant, dueId) };
}

/** An active lease whose next due is the rent of 1 March 2027. */
export async function createRentDue() {
  const lease = await createActiveBooking({ leaseMonths: 6 });
  return { ...lease, dueId: await getNextDueId(lease.tenant) };
}

export function cancelBooking(tenant: TestUser, bookingId: string) {
  return tenant.api.post(`/bookings/${bookingId}/cancel`).expect(200);
}

export async function runJobsAt(isoInstant: string) {
  setClock(isoInstant);
  await runJobs();
}

/** @param kindPattern An SQL `LIKE` pattern. */
export async function listNotificationTitles(user: TestUser, kindPattern: string) {
  const rows = await testServer.context.db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, user.id), like(notifications.kind, kindPattern)))
    .orderBy(notifications.createdAt, notifications.title);
  return rows.map(({ title }) => title);
}

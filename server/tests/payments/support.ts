import type { Payment } from '../../src/schemas/payments.js';
import { listItems } from '../support/apiClient.js';
import {
  createActiveBooking,
  createPendingBooking,
  type BookingOptions,
} from '../support/factories/bookings.js';
import type { TestUser } from '../support/factories/users.js';
import { openOrder } from '../support/payments.js';

export async function listPayments(user: TestUser, query: object = {}): Promise<Payment[]> {
  return listItems(user, '/payments', { limit: 50, ...query });
}

export async function readNextDueId(tenant: TestUser): Promise<string> {
  return (await tenant.api.get('/payments/summary').expect(200)).body.nextDue.id;
}

/** A pending booking whose token of ₹5,000 has a gateway order. */
export async function createTokenOrder(options?: BookingOptions) {
  const lease = await createPendingBooking(options);
  const dueId = await readNextDueId(lease.tenant);
  return { ...lease, dueId, orderId: await openOrder(lease.tenant, dueId) };
}

/** An active lease whose next due is the rent of 1 March 2027. */
export async function createRentDue() {
  const lease = await createActiveBooking({ leaseMonths: 6 });
  return { ...lease, dueId: await readNextDueId(lease.tenant) };
}

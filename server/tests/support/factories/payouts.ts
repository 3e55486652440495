import type { PayoutDetail, PayoutSummary } from '../../../src/schemas/payouts.js';
import { releaseHeldPayments } from '../../../src/services/payouts/credits.js';
import { setClock } from '../testClock.js';
import { testServer } from '../testServer.js';
import { createActiveBooking, type BookingOptions } from './bookings.js';
import { createEndedLease } from './settlements.js';
import { createAdmin, type TestUser } from './users.js';

/** The end of the hold for the default move-in date, 1 February 2027. */
export const HOLD_END_TIME = '2027-02-03T00:00:00+05:30';

export function buildPayoutAccountInput(fields: Record<string, string> = {}) {
  const { accountNumber = '50100123456789' } = fields;
  return {
    holderName: 'Meera S Iyer',
    accountNumber,
    accountNumberConfirmation: accountNumber,
    ifsc: 'HDFC0001234',
    pan: 'ABCPI1234F',
    ...fields,
  };
}

export function savePayoutAccount(owner: TestUser, fields?: Record<string, string>) {
  return owner.api.put('/me/payout-account', buildPayoutAccountInput(fields));
}

export async function readPayoutSummary(owner: TestUser): Promise<PayoutSummary> {
  return (await owner.api.get('/payouts/summary').expect(200)).body;
}

export async function endHold() {
  setClock(HOLD_END_TIME);
  await releaseHeldPayments(testServer.context);
}

/** Asks for ₹80,000, which is the default booking's deposit and first rent. */
export function requestPayout(admin: TestUser, owner: TestUser, fields: object = {}) {
  return admin.api.post('/admin/payouts', { ownerId: owner.id, amountPaise: 80_000_00, ...fields });
}

export function completePayout(admin: TestUser, payoutId: string, utr = '703412345678') {
  return admin.api.post(`/admin/payouts/${payoutId}/complete`, { utr });
}

export function reversePayout(admin: TestUser, payoutId: string, status: 'failed' | 'cancelled') {
  const reason = 'The account is closed.';
  return admin.api.post(`/admin/payouts/${payoutId}/reverse`, { status, reason });
}

/** An active lease whose hold is over, and whose owner has a payout account. It moves the clock. */
export async function createPayableLease(options: BookingOptions = {}) {
  const lease = await createActiveBooking(options);
  await savePayoutAccount(lease.owner).expect(200);
  await endHold();
  return { ...lease, admin: await createAdmin() };
}

export async function createStartedPayout(options: BookingOptions = {}) {
  const lease = await createPayableLease(options);
  const payout: PayoutDetail = (await requestPayout(lease.admin, lease.owner).expect(201)).body;
  return { ...lease, payout };
}

/** An ended lease whose owner left no payout account. With the default of 6 rents, ₹1,80,000 is payable. */
export async function createDeletedOwnerLease(paidRentCount = 6) {
  const lease = await createEndedLease({ paidRentCount });
  await releaseHeldPayments(testServer.context);
  const admin = await createAdmin();
  await lease.owner.api.delete('/me').expect(204);
  return { ...lease, admin };
}

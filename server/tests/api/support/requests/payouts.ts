import {
  createConfirmedBooking,
  createSignedBooking,
} from '../../../support/factories/bookings.js';
import {
  buildPayoutAccountInput,
  createDeletedOwnerLease,
  createPayableLease,
  requestPayout,
} from '../../../support/factories/payouts.js';
import { setClock } from '../../../support/testClock.js';
import type { Callers } from '../callers.js';
import {
  createEmptyRequest,
  withBody,
  withRecords,
  type RequestFactories,
} from './requestFactory.js';

async function createPayoutRequest(callers: Callers) {
  await createPayableLease(callers);
  const { body } = await requestPayout(callers.admin, callers.owner).expect(201);
  return { params: { id: body.id } };
}

async function createOverdueDues(callers: Callers) {
  await createSignedBooking(callers);
  setClock('2027-02-02T10:00:00+05:30');
}

export const PAYOUT_REQUESTS: RequestFactories = {
  getOwnerOverview: withRecords(createSignedBooking),
  getMonthlyIncome: withRecords(createConfirmedBooking, { params: { month: '2027-01' } }),
  listReceivedIncome: withRecords(createConfirmedBooking),
  listUnpaidIncome: withRecords(createSignedBooking, { query: { month: '2027-02' } }),
  listOverdueIncome: withRecords(createOverdueDues),

  // Not the IFSC of the owner's account, since the response repeats it to each caller.
  savePayoutAccount: withBody(createEmptyRequest, buildPayoutAccountInput({ ifsc: 'ICIC0004321' })),
  listOwnPayouts: withRecords(createPayoutRequest),
  getPayoutSummary: withRecords(createPayoutRequest),
  getStatementCsv: withRecords(createPayoutRequest, { query: { year: 2026 } }),
  getPayout: createPayoutRequest,

  listPayableOwners: withRecords(createPayableLease),
  saveDeletedOwnerAccount: async () => ({
    params: { id: (await createDeletedOwnerLease()).owner.id },
    body: buildPayoutAccountInput(),
  }),
  listAllPayouts: withRecords(createPayoutRequest),
  startPayout: async (callers) => {
    const { owner } = await createPayableLease(callers);
    return { body: { ownerId: owner.id, amountPaise: 80_000_00 } };
  },
  completePayout: withBody(createPayoutRequest, { utr: '703412345678' }),
  reversePayout: withBody(createPayoutRequest, { status: 'failed', reason: 'Account closed.' }),
};

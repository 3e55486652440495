import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createConfirmedBooking,
  createPendingBooking,
} from '../support/factories/bookings.js';
import { createStartedPayout } from '../support/factories/payouts.js';
import { createAcceptedSettlement, type Lease } from '../support/factories/settlements.js';
import { createTicket } from '../support/factories/tickets.js';
import { createScheduledVisit, SLOT_END } from '../support/factories/visits.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCallers, type CallerName, type Callers } from './support/callers.js';
import { OPERATIONS, type Operation } from './support/operations.js';
import { findLeakedFields, findPrivateFields } from './support/privateData.js';
import { sendRequest } from './support/sendRequest.js';

/** Record ids, by the path segment that precedes `{id}`. */
type RecordIds = Record<string, string | null | undefined>;

function getLeaseIds({ booking, property }: Lease): RecordIds {
  return {
    cities: property.cityId,
    properties: property.id,
    bookings: booking.id,
    agreements: booking.agreementId,
    payments: booking.payments[0].id,
  };
}

async function createVisitIds(callers: Callers): Promise<RecordIds> {
  const { property, visitId } = await createScheduledVisit(callers);
  return { cities: property.cityId, properties: property.id, visits: visitId };
}

async function createCompletedVisitIds(callers: Callers) {
  const ids = await createVisitIds(callers);
  setClock(SLOT_END);
  await callers.guide.api
    .post(`/visits/${ids.visits}/outcome`, { outcome: 'completed' })
    .expect(200);
  return ids;
}

async function createCancelledBookingIds(callers: Callers) {
  const lease = await createConfirmedBooking(callers);
  const ticket = await createTicket(callers.tenant, { bookingId: lease.booking.id });
  await cancelBooking(callers.tenant, lease.booking.id).expect(200);
  return { ...getLeaseIds(lease), tickets: ticket.id };
}

async function createPayoutIds(callers: Callers): Promise<RecordIds> {
  const lease = await createStartedPayout(callers);
  const ticket = await createTicket(callers.tenant, { bookingId: lease.booking.id });
  return { ...getLeaseIds(lease), payouts: lease.payout.id, tickets: ticket.id };
}

/** Omits the signed agreement, which names the premises and stays with its parties. */
async function createEndedLeaseIds(callers: Callers) {
  return { ...getLeaseIds(await createAcceptedSettlement(callers)), agreements: null };
}

const STAGES: [string, (callers: Callers) => Promise<RecordIds>, CallerName[]][] = [
  ['a scheduled visit', createVisitIds, ['tenant', 'owner', 'guide']],
  ['a completed visit', createCompletedVisitIds, ['tenant', 'guide']],
  [
    'an unpaid booking',
    (callers) => createPendingBooking(callers).then(getLeaseIds),
    ['tenant', 'owner'],
  ],
  ['a cancelled booking', createCancelledBookingIds, ['tenant', 'owner']],
  ['an active lease with a payout', createPayoutIds, ['unrelated', 'tenant', 'owner']],
  ['an ended lease', createEndedLeaseIds, ['tenant', 'owner']],
];

const USER_READS = OPERATIONS.filter(
  ({ method, path }) => method === 'get' && !path.startsWith('/admin/')
);

function getPathId({ path }: Operation, ids: RecordIds) {
  return ids[path.match(/(\w+)\/{id}/)?.[1] ?? ''];
}

/** Sends each read that `ids` can address, with every filter set to the records. */
async function readEverything(callers: Callers, callerName: CallerName, ids: RecordIds) {
  const period = { month: '2027-01', year: 2026 };
  const query = {
    ...period,
    cityId: ids.cities,
    propertyId: ids.properties,
    propertyIds: ids.properties,
    bookingId: ids.bookings ?? '',
    role: callerName === 'unrelated' ? 'owner' : callerName,
  };
  const operations = USER_READS.filter(
    (operation) =>
      operation.returnsJson && (!operation.path.includes('{id}') || getPathId(operation, ids))
  );
  return Promise.all(
    operations.map(async (operation) => {
      const params = { ...period, id: getPathId(operation, ids) };
      const { text } = await sendRequest(callers[callerName], operation, { params, query });
      return { operationId: operation.operationId, text };
    })
  );
}

async function listLeaks(callers: Callers, callerNames: CallerName[], ids: RecordIds) {
  const leaks: string[] = [];
  for (const callerName of callerNames) {
    for (const { operationId, text } of await readEverything(callers, callerName, ids)) {
      const fields = await findLeakedFields(callerName, text);
      leaks.push(...fields.map((field) => `${operationId} gives ${field} to ${callerName}`));
    }
  }
  return leaks;
}

setUpTestServer();

describe('all reads together', () => {
  it.each(STAGES)('leak no private field of %s', async (_stage, createRecords, callerNames) => {
    const callers = await createCallers();
    const ids = await createRecords(callers);

    expect(await listLeaks(callers, callerNames, ids)).toEqual([]);
  });

  it("give the tenant of a confirmed booking the address, the pin and the owner's phone", async () => {
    const callers = await createCallers();
    const ids = getLeaseIds(await createConfirmedBooking(callers));

    const responses = await readEverything(callers, 'tenant', ids);

    expect(findPrivateFields(JSON.stringify(responses))).toEqual([
      'address',
      'pin',
      'tenantPhone',
      'ownerPhone',
    ]);
  });

  it.each([
    ['visit', createVisitIds, ['visits']],
    ['lease', createPayoutIds, ['bookings', 'agreements', 'payments', 'payouts', 'tickets']],
  ])('give an unrelated user no record of a %s', async (_kind, createRecords, segments) => {
    const callers = await createCallers();
    const ids = await createRecords(callers);

    const responses = await readEverything(callers, 'unrelated', ids);

    const idPattern = new RegExp(segments.map((segment) => ids[segment]).join('|'));
    expect(responses.filter(({ text }) => idPattern.test(text))).toEqual([]);
  });
});

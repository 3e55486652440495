import { expect, it } from 'vitest';
import { createProperties } from '../search/support.js';
import { createCollection } from '../support/factories/collections.js';
import { PAINTING } from '../support/factories/settlements.js';
import { createAdmin } from '../support/factories/users.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCallers, type CallerName } from './support/callers.js';
import { getField, getOperation } from './support/operations.js';
import { createValidRequest } from './support/requests/index.js';
import { replaceField, sendRequest } from './support/sendRequest.js';

type Boundary = [atLimit: unknown, pastLimit: unknown];

/** A Devanagari letter is three bytes, so this also shows that a limit counts characters. */
function createTextBoundary(maxLength: number): Boundary {
  return ['क'.repeat(maxLength), 'क'.repeat(maxLength + 1)];
}

function createPaddedBoundary(text: string, maxLength: number, padding: string): Boundary {
  return [text.padEnd(maxLength, padding), text.padEnd(maxLength + 1, padding)];
}

function createArrayBoundary(maxLength: number, createItem: (index: number) => unknown): Boundary {
  const items = Array.from({ length: maxLength + 1 }, (_, index) => createItem(index));
  return [items.slice(0, maxLength), items];
}

/** The documented limits whose two sides are not in their feature's own tests. */
const LIMITS: [operationId: string, fieldPath: string, CallerName, Boundary][] = [
  ['updateProfile', 'name', 'tenant', createTextBoundary(100)],
  ['updateProfile', 'phone', 'tenant', createPaddedBoundary('98765 43210', 40, '-')],
  ['listNotifications', 'limit', 'tenant', [1, 0]],
  ['listNotifications', 'limit', 'tenant', [50, 51]],

  ['searchListings', 'localities.0', 'guest', createTextBoundary(100)],
  ['searchListings', 'bhk', 'guest', createArrayBoundary(50, () => 2)],
  ['searchListings', 'rentMin', 'guest', [2 ** 53 - 1, 2 ** 53]],
  ['searchListings', 'rentMax', 'guest', [2 ** 53 - 1, 2 ** 53]],
  ['searchListings', 'availableFrom', 'guest', ['2000-01-01', '1999-12-31']],
  ['searchListings', 'availableFrom', 'guest', ['2099-12-31', '2100-01-01']],
  ['getRentHistogram', 'stops', 'guest', createArrayBoundary(50, (index) => index * 1_000_00)],
  ['getRentHistogram', 'stops', 'guest', [[2 ** 53 - 1], [2 ** 53]]],
  ['getSearchSuggestions', 'text', 'guest', createTextBoundary(100)],

  ['unpublishListing', 'reason', 'admin', ['a', '']],
  ['unpublishListing', 'reason', 'admin', createTextBoundary(500)],
  ['createCollection', 'title', 'admin', ['a', '']],
  ['createCollection', 'title', 'admin', createTextBoundary(60)],
  ['createCity', 'name', 'admin', ['a', '']],
  ['createCity', 'name', 'admin', createTextBoundary(60)],
  ['createCity', 'formerNames', 'admin', createArrayBoundary(10, (index) => `Name ${index}`)],
  ['createCity', 'formerNames.0', 'admin', createTextBoundary(60)],
  ['createCity', 'lat', 'admin', [6, 5.999]],
  ['createCity', 'lat', 'admin', [38, 38.001]],
  ['createCity', 'lng', 'admin', [68, 67.999]],
  ['createCity', 'lng', 'admin', [98, 98.001]],
  ['createCity', 'radiusKm', 'admin', [1, 0]],
  ['createCity', 'radiusKm', 'admin', [100, 101]],
  ['searchUsers', 'q', 'admin', createTextBoundary(100)],
  ['searchBookings', 'q', 'admin', createTextBoundary(100)],
  ['saveSlotSchedule', 'templates.0.capacity', 'admin', [1, 0]],
  ['saveSlotSchedule', 'templates.0.capacity', 'admin', [200, 201]],
  ['saveSlotSchedule', 'templates.0.weekday', 'admin', [7, 8]],

  ['signAgreement', 'signName', 'owner', createTextBoundary(100)],
  ['confirmPayment', 'razorpay_signature', 'tenant', createPaddedBoundary('', 128, '0')],

  ['savePayoutAccount', 'holderName', 'owner', createTextBoundary(100)],
  ['savePayoutAccount', 'accountNumber', 'owner', createPaddedBoundary('50100123456789', 60, '-')],
  ['savePayoutAccount', 'ifsc', 'owner', createPaddedBoundary('HDFC0001234', 60, '-')],
  ['savePayoutAccount', 'pan', 'owner', createPaddedBoundary('ABCPI1234F', 60, '-')],
  ['completePayout', 'utr', 'admin', ['703412345678', '70341234567']],
  ['completePayout', 'utr', 'admin', createPaddedBoundary('', 22, '7')],
  ['completePayout', 'utr', 'admin', createPaddedBoundary('703412345678', 60, '-')],
  ['reversePayout', 'reason', 'admin', createTextBoundary(200)],
  ['getStatementCsv', 'year', 'owner', [2000, 1999]],
  ['getStatementCsv', 'year', 'owner', [2098, 2099]],
  ['getMonthlyIncome', 'month', 'owner', ['2099-12', '2100-01']],

  ['saveMeterReadings', 'gasReading', 'tenant', createPaddedBoundary('', 9, '9')],
  ['saveMeterReadings', 'gasReading', 'tenant', ['4521.125', '4521.1255']],
  ['saveMeterReadings', 'gasReading', 'tenant', createPaddedBoundary('4521', 30, ' ')],
  ['commentOnMoveInRecord', 'comment', 'owner', createTextBoundary(1000)],
  ['commentOnMoveInRecord', 'rooms.0.comment', 'owner', createTextBoundary(1000)],

  [
    'proposeSettlement',
    'deductions',
    'owner',
    createArrayBoundary(20, () => ({ ...PAINTING, amountPaise: 100_00 })),
  ],
  ['proposeSettlement', 'deductions.0.reason', 'owner', createTextBoundary(200)],
  ['acceptSettlement', 'upiId', 'tenant', createPaddedBoundary('tenant@okbank', 100, 'k')],
  ['disputeSettlement', 'reason', 'tenant', createTextBoundary(1000)],
  ['closeSettlement', 'note', 'admin', createTextBoundary(1000)],
];

setUpTestServer();

it.each(LIMITS)(
  '%s accepts %s up to its limit (row %#)',
  async (operationId, fieldPath, callerName, [atLimit, pastLimit]) => {
    const operation = getOperation(operationId);
    const field = getField(operation, fieldPath);
    const callers = await createCallers();
    const request = await createValidRequest(operationId, callers);
    const sendValue = (value: unknown) =>
      sendRequest(callers[callerName], operation, replaceField(request, field, value));

    const pastLimitResponse = await sendValue(pastLimit);
    const atLimitResponse = await sendValue(atLimit);

    expect(pastLimitResponse.status).toBe(422);
    expect(atLimitResponse.ok, atLimitResponse.text).toBe(true);
  }
);

it('accepts a collection of 100 homes', async () => {
  const admin = await createAdmin();
  const { id, title } = await createCollection();
  const propertyIds = (await createProperties(Array(100).fill({}))).map((home) => home.id);

  const response = await admin.api.put(`/admin/collections/${id}`, {
    title,
    propertyIds,
    active: true,
  });

  expect(response.status).toBe(200);
});

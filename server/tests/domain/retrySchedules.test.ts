import { expect, it } from 'vitest';
import { getNextReconciliationTime } from '../../src/domain/payments.js';
import { getRefundRetryTime } from '../../src/domain/refunds.js';

const START_TIME = new Date('2027-01-08T00:00Z');

it.each([
  [1, new Date('2027-01-08T00:01Z')],
  [2, new Date('2027-01-08T00:10Z')],
  [3, new Date('2027-01-08T01:00Z')],
  [4, new Date('2027-01-08T06:00Z')],
  [5, null],
])('retries a refund after failure %i at %j', (failureCount, expected) => {
  expect(getRefundRetryTime(failureCount, START_TIME)).toEqual(expected);
});

it.each([
  ['2027-01-08T00:00Z', new Date('2027-01-08T00:01Z')],
  ['2027-01-08T00:04Z', new Date('2027-01-08T00:08Z')],
  ['2027-01-11T00:59Z', new Date('2027-01-11T01:00Z')],
  ['2027-01-11T01:00Z', null],
])('follows the reconciliation of an unpaid order at %s with one at %j', (now, expected) => {
  const due = { status: 'due', checkoutAt: START_TIME, processingUntil: null } as const;

  expect(getNextReconciliationTime(due, new Date(now))).toEqual(expected);
});

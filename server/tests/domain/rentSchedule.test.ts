import { expect, it } from 'vitest';
import {
  buildLeaseDues,
  getLeaseEndDate,
  getMoveInRange,
  getRentPeriodEnd,
} from '../../src/domain/rentSchedule.js';

const AMOUNTS = { rentPaise: 20_000_00, depositPaise: 60_000_00, tokenPaise: 5_000_00 };

it('clamps rent dates to short months without shifting the later ones', () => {
  const dues = buildLeaseDues({ ...AMOUNTS, moveIn: '2027-12-31', leaseMonths: 6 }, '2027-12-01');

  expect(dues.filter((due) => due.type === 'rent').map((due) => due.dueDate)).toEqual([
    '2027-12-31',
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
    '2028-05-31',
  ]);
});

it.each([
  ['2027-02-01', 11, '2027-12-31'],
  ['2027-01-15', 6, '2027-07-14'],
  ['2027-04-01', 11, '2028-02-29'],
  ['2027-02-01', 23, '2028-12-31'],
])('ends a lease from %s of %i months on %s', (moveIn, leaseMonths, expected) => {
  expect(getLeaseEndDate(moveIn, leaseMonths)).toBe(expected);
});

it('starts the move-in range today for a home that is already available', () => {
  expect(getMoveInRange('2027-01-08', '2026-12-01')).toEqual({
    earliest: '2027-01-08',
    latest: '2027-03-09',
  });
});

it('starts the move-in range on a later availability date', () => {
  expect(getMoveInRange('2027-01-08', '2027-04-01')).toEqual({
    earliest: '2027-04-01',
    latest: '2027-05-31',
  });
});

it.each([
  ['2027-01-31', '2027-02-27'],
  ['2027-02-28', '2027-03-30'],
])('ends the period from %s on %s for a move-in on 31 January', (periodStart, expected) => {
  expect(getRentPeriodEnd('2027-01-31', periodStart)).toBe(expected);
});

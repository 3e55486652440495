import { expect, it } from 'vitest';
import {
  addMonthsToDate,
  countDaysBetween,
  toBusinessDate,
  toInstant,
} from '../../src/domain/dates.js';

it.each([
  ['2027-01-08T18:29:59.999Z', '2027-01-08'],
  ['2027-01-08T18:30:00.000Z', '2027-01-09'],
])('gives the instant %s the business date %s', (instant, expected) => {
  expect(toBusinessDate(new Date(instant))).toBe(expected);
});

it('reads a date and time as India time', () => {
  expect(toInstant('2027-01-09', '09:00').toISOString()).toBe('2027-01-09T03:30:00.000Z');
});

it.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2027-01-31', 2, '2027-03-31'],
])('adds months to %s: %i gives %s', (date, monthCount, expected) => {
  expect(addMonthsToDate(date, monthCount)).toBe(expected);
});

it('counts the days between two dates across a month end', () => {
  expect(countDaysBetween('2027-02-26', '2027-03-01')).toBe(3);
});

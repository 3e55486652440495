import { expect, it } from 'vitest';
import { formatRupees } from '../../src/domain/money.js';

it.each([
  [0, '₹0'],
  [20_000_00, '₹20,000'],
  [1_14_000_00, '₹1,14,000'],
  [500_50, '₹500.50'],
])('formats %i paise as %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});

import { formatRupees } from '../../utils/money';

it.each([
  [0, '₹0'],
  [999_00, '₹999'],
  [20_000_00, '₹20,000'],
  [1_14_000_00, '₹1,14,000'],
  [1_23_45_678_00, '₹1,23,45,678'],
  [500_05, '₹500.05'],
  [-2_500_00, '−₹2,500'],
])('formats %i paise as %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});

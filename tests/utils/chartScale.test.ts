import { getAxisStepPaise } from '../../utils/chartScale';
import { formatCompactRupees } from '../../utils/money';

it.each([
  [0, '₹5K'],
  [1_00_000_00, '₹50K'],
  [1_14_000_00, '₹60K'],
  [1_90_000_00, '₹1L'],
  [2_50_000_00, '₹1.5L'],
  [2_00_00_000_00, '₹1Cr'],
])('reaches %i paise in two steps of %s', (maxPaise, expected) => {
  expect(formatCompactRupees(getAxisStepPaise(maxPaise, 2))).toBe(expected);
});

import { expect, it } from 'vitest';
import { planInstallments } from '../../src/domain/installments.js';

it.each([
  [1_00_001_00, [50_001_00, 50_000_00]],
  [2_00_000_00, [1_00_000_00, 1_00_000_00]],
  [2_00_001_00, [66_667_00, 66_667_00, 66_667_00]],
  [2_99_999_00, [1_00_000_00, 1_00_000_00, 99_999_00]],
  [60_00_000_00, Array(60).fill(1_00_000_00)],
])('splits %i paise evenly in whole rupees', (amountPaise, expectedAmounts) => {
  const installments = planInstallments({ amountPaise, dueDate: '2027-02-01' }, '2027-01-08');

  expect(installments.map((installment) => installment.amountPaise)).toEqual(expectedAmounts);
});

it('starts the installments of an overdue deposit today', () => {
  const deposit = { amountPaise: 2_00_000_00, dueDate: '2027-02-01' };

  const installments = planInstallments(deposit, '2027-02-08');

  expect(installments.map(({ dueDate }) => dueDate)).toEqual(['2027-02-08', '2027-02-09']);
});

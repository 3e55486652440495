import { expect, it } from 'vitest';
import { formatRupeesInWords } from '../../src/domain/amountWords.js';

it.each([
  [0, 'Rupees Zero Only'],
  [1_000_00, 'Rupees One Thousand Only'],
  [19_020_00, 'Rupees Nineteen Thousand Twenty Only'],
  [99_999_00, 'Rupees Ninety Nine Thousand Nine Hundred Ninety Nine Only'],
  [1_00_001_00, 'Rupees One Lakh One Only'],
  [12_40_500_00, 'Rupees Twelve Lakh Forty Thousand Five Hundred Only'],
  [1_20_00_000_00, 'Rupees One Crore Twenty Lakh Only'],
  [1_500_75, 'Rupees One Thousand Five Hundred and Seventy Five Paise Only'],
])('writes %i paise as "%s"', (amountPaise, expectedWords) => {
  expect(formatRupeesInWords(amountPaise)).toBe(expectedWords);
});

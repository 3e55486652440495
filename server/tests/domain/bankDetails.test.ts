import { expect, it } from 'vitest';
import { normalizeBankCode } from '../../src/domain/bankDetails.js';

it.each([
  'UPI Ref No 703412345678',
  'UPI transaction ID: 703412345678',
  'Ref#703412345678.',
  'RRN703412345678',
  'IMPS-703412345678',
  'A/c No. 7034 1234 5678',
  '7034\u00A01234\u20135678',
  '\u202A７０３４１２３４５６７８\u202C',
])('reads %j as 703412345678', (typedText) => {
  expect(normalizeBankCode(typedText)).toBe('703412345678');
});

it.each([
  ['IFSC Code: idib000h021', 'IDIB000H021'],
  ['UTR NOSCN27034123456', 'NOSCN27034123456'],
  ['PAN panpk1234f', 'PANPK1234F'],
])('keeps the letters of %j that resemble a label', (typedText, expectedCode) => {
  expect(normalizeBankCode(typedText)).toBe(expectedCode);
});

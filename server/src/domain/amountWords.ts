import { PAISE_PER_RUPEE } from './money.js';

const SMALL_NUMBERS = [
  'Zero',
  'One',
  'Two',
  'Three',
  'Four',
  'Five',
  'Six',
  'Seven',
  'Eight',
  'Nine',
  'Ten',
  'Eleven',
  'Twelve',
  'Thirteen',
  'Fourteen',
  'Fifteen',
  'Sixteen',
  'Seventeen',
  'Eighteen',
  'Nineteen',
];
const TENS = ['', '', 'Twenty', 'Thirty', 'Forty', 'Fifty', 'Sixty', 'Seventy', 'Eighty', 'Ninety'];
const SCALES = [
  { size: 1_00_00_000, name: 'Crore' },
  { size: 1_00_000, name: 'Lakh' },
  { size: 1_000, name: 'Thousand' },
  { size: 100, name: 'Hundred' },
];

function spellNumber(value: number): string {
  const smallNumber = SMALL_NUMBERS[value];
  if (smallNumber) return smallNumber;

  const scale = SCALES.find(({ size }) => value >= size);
  const size = scale?.size ?? 10;
  const quotient = Math.floor(value / size);
  const leadingWords = scale ? `${spellNumber(quotient)} ${scale.name}` : `${TENS[quotient]}`;
  return value % size === 0 ? leadingWords : `${leadingWords} ${spellNumber(value % size)}`;
}

/** Writes an amount as on an Indian cheque: 12000000 becomes "Rupees One Lakh Twenty Thousand Only". */
export function formatRupeesInWords(amountPaise: number): string {
  const rupeeWords = spellNumber(Math.floor(amountPaise / PAISE_PER_RUPEE));
  const paise = amountPaise % PAISE_PER_RUPEE;
  const paiseWords = paise === 0 ? '' : ` and ${spellNumber(paise)} Paise`;
  return `Rupees ${rupeeWords}${paiseWords} Only`;
}

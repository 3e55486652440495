import { normalizeNumericText } from './digits';
import { formatRupees } from './money';

/** `message` names the cause in the user's words. */
export type AmountResult = { isValid: true; paise: number } | { isValid: false; message: string };

const PAISE_EXPONENT = 2;
const MAX_PAISE_DIGIT_COUNT = 15;

/** The power of ten that each unit multiplies by. */
const UNIT_EXPONENTS = new Map([
  ['', 0],
  ...['k', 'thousand'].map((unit) => [unit, 3] as const),
  ...['l', 'lac', 'lacs', 'lakh', 'lakhs'].map((unit) => [unit, 5] as const),
  ...['cr', 'crore', 'crores'].map((unit) => [unit, 7] as const),
]);

const CURRENCY_PREFIX_PATTERN = /^(?:₹|rs\.?|inr|rupees?) ?/;
const SUFFIX_PATTERN =
  /(?: ?(?:\/[-=]|₹|(?<![a-z])(?:rs\.?|inr|rupees?|only|pm)|(?:\/|per) ?month))+$/;
const AMOUNT_PATTERN = /^(\d(?:[\d, ]*\d)?)?(?:\.(\d*))? ?([a-z]*)$/;
const RANGE_PATTERN = /\d ?[a-z]* ?(?:-|–|to) ?\D{0,4}\d/;
/** No grouping, Indian grouping (1,50,000) or international grouping (150,000). */
const GROUPING_PATTERN = /^(?:\d*|\d{1,2}(?:,\d{2})*,\d{3}|\d{1,3}(?:,\d{3})+)$/;

function rejectAmount(message: string): AmountResult {
  return { isValid: false, message };
}

/**
 * Reads an amount as people type it: `25000`, `₹ 25,000`, `Rs. 25000/-`, `25k` or `1.5 lakh`.
 * The decimal point is shifted in the digit string, so no floating-point error can occur.
 * Forms need it offline. The server reads search text by the same rules.
 */
export function parseAmount(text: string): AmountResult {
  const amountText = normalizeNumericText(text)
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .replace(SUFFIX_PATTERN, '');
  if (amountText === '') return rejectAmount('Enter an amount.');
  if (/^[-−]/.test(amountText)) return rejectAmount('An amount cannot be negative.');
  if (RANGE_PATTERN.test(amountText)) return rejectAmount('Enter one amount, not a range.');

  const [, integerPart = '', fraction = '', unit = ''] = AMOUNT_PATTERN.exec(amountText) ?? [];
  if (integerPart + fraction === '') return rejectAmount('Enter a number, such as 25,000 or 25k.');

  const unitExponent = UNIT_EXPONENTS.get(unit);
  if (unitExponent === undefined) return rejectAmount('Use k, lakh or crore after the number.');
  if (!GROUPING_PATTERN.test(integerPart.replace(/, ?| /g, ','))) {
    return rejectAmount('Check the commas and spaces. Write 25,000 or 1,50,000.');
  }

  const exponent = unitExponent + PAISE_EXPONENT;
  if (fraction.length > exponent) {
    return rejectAmount('There are too many digits after the point. For thousands, use a comma.');
  }
  const paiseDigits = integerPart.replace(/\D/g, '') + fraction.padEnd(exponent, '0');
  if (paiseDigits.length > MAX_PAISE_DIGIT_COUNT) return rejectAmount('This amount is too large.');
  return { isValid: true, paise: Number(paiseDigits) };
}

/** The text of an `AmountField`, which draws the ₹ itself: 2500000 becomes `25,000`. */
export function formatAmountInput(amountPaise: number): string {
  return formatRupees(amountPaise).replace('₹', '');
}

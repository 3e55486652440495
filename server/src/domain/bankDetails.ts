import { normalizeNumericText } from './digits.js';

const VISIBLE_CHARACTER_COUNT = 4;

/**
 * The label that comes with a code that is copied from a bank's message, such as `UPI Ref No:`.
 * It matches whole words only, because the code of a bank can start like one (`IDIB`, `NOSC`).
 */
const LABEL_PATTERN =
  /^(?:(?:a\/c|account|ifsc|code|pan|utr|upi|imps|neft|rtgs|rrn|ref|reference|txn|transaction|id|no|number)(?![a-z])[ .:#/\p{Pd}]*)+/u;

export interface BankAccount {
  holderName: string;
  accountNumber: string;
  ifsc: string;
}

/** Returns a typed account number, IFSC, PAN or UTR in upper case, without label and separators. */
export function normalizeBankCode(text: string): string {
  return normalizeNumericText(text)
    .replace(LABEL_PATTERN, '')
    .replace(/[\s\p{Pd}]|[.,]$/gu, '')
    .toUpperCase();
}

/** The fifth character of every IFSC is zero, which people read as the letter O. */
export function correctIfscZero(ifsc: string): string {
  return ifsc.replace(/^(.{4})O/, (_match, bankCode: string) => `${bankCode}0`);
}

/** The result does not reveal the length of `code`. */
export function maskBankCode(code: string): string {
  return `•••• ${code.slice(-VISIBLE_CHARACTER_COUNT)}`;
}

import { normalizeNumericText } from './digits.js';

const VISIBLE_CHARACTER_COUNT = 4;

export interface BankAccount {
  holderName: string;
  accountNumber: string;
  ifsc: string;
}

/** Returns a typed account number, IFSC, PAN or UTR in upper case, without spaces and dashes. */
export function normalizeBankCode(text: string): string {
  return normalizeNumericText(text)
    .replace(/[\s\p{Pd}]/gu, '')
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

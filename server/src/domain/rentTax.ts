import { formatRupees, toPaise } from './money.js';

export const PAN_THRESHOLD_PAISE = toPaise(1_00_000);
const TDS_THRESHOLD_PAISE = toPaise(50_000);

/** The deduplication key of the one notification that asks an owner for their PAN. */
export const PAN_REQUEST_KEY = 'pan_requested';

/** @param yearRentPaise The tenant's rent for a financial year, to all owners together. */
export function isPanRequired(yearRentPaise: number): boolean {
  return yearRentPaise > PAN_THRESHOLD_PAISE;
}

export function findTdsNotice(monthlyRentPaise: number): string | null {
  if (monthlyRentPaise <= TDS_THRESHOLD_PAISE) return null;
  return `Rent above ${formatRupees(TDS_THRESHOLD_PAISE)} a month gives you TDS duties: you must deposit tax on it against the owner’s PAN and file the form. Chaabi collects the full rent and deducts no TDS, so agree with the owner how to adjust it.`;
}

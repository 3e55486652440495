import { addHours } from 'date-fns/addHours';
import { addDaysToDate, getLaterDate, type BusinessDate } from './dates.js';
import { PAISE_PER_RUPEE, toPaise } from './money.js';
import type { PaymentType } from './payments.js';

/** UPI's limit for one day. */
export const MAX_INSTALLMENT_PAISE = toPaise(1_00_000);

export interface Installment {
  amountPaise: number;
  dueDate: BusinessDate;
}

export function isSplittable(due: { type: PaymentType; amountPaise: number }): boolean {
  return due.type === 'deposit' && due.amountPaise > MAX_INSTALLMENT_PAISE;
}

/**
 * Returns the fewest installments, one a day. Their amounts differ by at most ₹1, so no remainder
 * can fall below the gateway's minimum.
 * @param deposit Its `amountPaise` is whole rupees, as every listing amount is.
 */
export function planInstallments(deposit: Installment, today: BusinessDate): Installment[] {
  const count = Math.ceil(deposit.amountPaise / MAX_INSTALLMENT_PAISE);
  const rupees = deposit.amountPaise / PAISE_PER_RUPEE;
  const firstDueDate = getLaterDate(deposit.dueDate, today);

  return Array.from({ length: count }, (_, index) => ({
    amountPaise: toPaise(Math.floor(rupees / count) + (index < rupees % count ? 1 : 0)),
    dueDate: addDaysToDate(firstDueDate, index),
  }));
}

export function extendActivationDeadline(deadline: Date, installmentCount: number): Date {
  return addHours(deadline, 24 * installmentCount);
}

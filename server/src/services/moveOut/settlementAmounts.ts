import type { Queryable, Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import {
  computeSettlementAmounts,
  type SettlementAmounts,
} from '../../domain/depositSettlements.js';
import { splitRentAtEnd } from '../../domain/leaseNotice.js';
import { sumAmounts } from '../../domain/money.js';
import type { SettlementWithBooking } from '../../repositories/depositSettlements.js';
import { findBookingDues, voidOpenDues } from '../../repositories/payments.js';
import { createDues } from '../payments/dues.js';

/** @param dues May include the dues of other bookings. */
export function toSettlementAmounts(
  { settlement, booking }: SettlementWithBooking,
  dues: PaymentRow[]
): SettlementAmounts {
  const bookingDues = dues.filter((due) => due.bookingId === booking.id);
  const arrearsPaise =
    settlement.arrearsPaise ?? sumAmounts(splitRentAtEnd(bookingDues, booking.endDate).unpaid);
  return computeSettlementAmounts({ ...settlement, arrearsPaise });
}

export async function loadSettlementAmounts(
  db: Queryable,
  record: SettlementWithBooking
): Promise<SettlementAmounts> {
  return toSettlementAmounts(record, await findBookingDues(db, record.booking.id));
}

/**
 * Voids `coveredPaise` of the locked booking's arrears, oldest first. A due that is covered in part
 * is replaced by a due for the rest, because the amount of its gateway order cannot change.
 */
export async function coverArrears(
  tx: Transaction,
  booking: BookingRow,
  coveredPaise: number,
  now: Date
): Promise<void> {
  const { unpaid } = splitRentAtEnd(await findBookingDues(tx, booking.id), booking.endDate);
  let availablePaise = coveredPaise;

  for (const due of unpaid) {
    if (availablePaise <= 0) return;
    await voidOpenDues(tx, [due], now);
    if (due.amountPaise > availablePaise) {
      const { type, dueDate, periodMonth } = due;
      const amountPaise = due.amountPaise - availablePaise;
      await createDues(tx, booking, [{ type, dueDate, periodMonth, amountPaise }], now);
    }
    availablePaise -= due.amountPaise;
  }
}

import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { SettlementRow } from '../../db/tables/depositSettlements.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import { splitRentAtEnd } from '../../domain/leaseNotice.js';
import { sumAmounts } from '../../domain/money.js';
import { sumExternalRefunds } from '../../domain/refunds.js';
import { findSettlement, updateSettlement } from '../../repositories/depositSettlements.js';
import { findBookingDues } from '../../repositories/payments.js';
import { toSettlementAmounts } from './settlementAmounts.js';

type ReturnableMoney = Pick<SettlementRow, 'depositPaise' | 'prepaidRentPaise'>;

/** The deposit and the rent paid for periods after `endDate`, less what has been refunded of them. */
export function getReturnableMoney(
  { depositPaise, endDate }: Pick<BookingRow, 'depositPaise' | 'endDate'>,
  dues: PaymentRow[]
): ReturnableMoney {
  const depositDues = dues.filter(({ type }) => type !== 'rent');
  const { paidAfterEnd } = splitRentAtEnd(dues, endDate);
  return {
    depositPaise: Math.max(0, depositPaise - sumExternalRefunds(depositDues)),
    prepaidRentPaise: sumAmounts(paidAfterEnd) - sumExternalRefunds(paidAfterEnd),
  };
}

/**
 * Applies an external refund to the locked booking's settlement, unless its amounts are final. A
 * proposal gets a new version, or is withdrawn if its deductions exceed what is left.
 */
export async function refreshSettlementAmounts(
  tx: Transaction,
  booking: BookingRow
): Promise<void> {
  const previous = await findSettlement(tx, booking.id);
  if (!previous || previous.arrearsPaise !== null) return;

  const dues = await findBookingDues(tx, booking.id);
  const { depositPaise, prepaidRentPaise } = getReturnableMoney(booking, dues);
  if (depositPaise === previous.depositPaise && prepaidRentPaise === previous.prepaidRentPaise) {
    return;
  }

  const version = previous.proposedAt === null ? previous.version : previous.version + 1;
  const settlement = await updateSettlement(tx, booking.id, {
    depositPaise,
    prepaidRentPaise,
    version,
  });
  if (toSettlementAmounts({ settlement, booking }, dues).balancePaise >= 0) return;
  await updateSettlement(tx, booking.id, {
    status: 'awaiting_proposal',
    deductions: [],
    proposedAt: null,
  });
}

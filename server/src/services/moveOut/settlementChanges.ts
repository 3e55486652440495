import type { Transaction } from '../../db/client.js';
import type { SettlementRow } from '../../db/tables/depositSettlements.js';
import type { BookingRole } from '../../domain/bookings.js';
import { SETTLEMENT_TRANSITIONS, type SettlementAmounts } from '../../domain/depositSettlements.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../domain/errors.js';
import { canTransition } from '../../domain/transitions.js';
import type { Caller } from '../../domain/users.js';
import { findBooking } from '../../repositories/bookings.js';
import {
  findSettlement,
  updateSettlement,
  type SettlementWithBooking,
} from '../../repositories/depositSettlements.js';
import type { SeenAmounts, Settlement } from '../../schemas/depositSettlements.js';
import { requireBookingRole } from '../bookings/bookingAccess.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import type { ServiceContext } from '../context.js';
import { coverArrears, loadSettlementAmounts } from './settlementAmounts.js';
import { getSettlement } from './settlementViews.js';

const WRONG_ROLE_MESSAGES: Record<BookingRole, string> = {
  tenant: 'Only the tenant can do this.',
  owner: 'Only the owner can do this.',
  admin: 'Ask another admin to close a settlement of your own lease.',
};

interface SettlementRequest {
  caller: Caller;
  bookingId: string;
  requiredRole: BookingRole;
}

type SettlementEdit = (tx: Transaction, record: SettlementWithBooking, now: Date) => Promise<void>;

export function createStaleSettlementError(): ConflictError {
  return new ConflictError(
    'settlement_changed',
    'This settlement has changed since you opened it. Check the latest amounts.'
  );
}

/** Runs `edit` under the booking's lock, which a rent payment takes too, and returns the result. */
export async function editSettlement(
  context: ServiceContext,
  { caller, bookingId, requiredRole }: SettlementRequest,
  edit: SettlementEdit
): Promise<Settlement> {
  const unlockedBooking = await findBooking(context.db, bookingId);
  if (!unlockedBooking) throw new NotFoundError('settlement');
  if (requireBookingRole(unlockedBooking, caller, 'settlement') !== requiredRole) {
    throw new ForbiddenError(WRONG_ROLE_MESSAGES[requiredRole]);
  }

  await context.db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, bookingId);
    const settlement = await findSettlement(tx, bookingId);
    if (!settlement) throw new NotFoundError('settlement');
    await edit(tx, { settlement, booking }, context.clock.now());
  });
  return getSettlement(context, caller, bookingId);
}

export function changeSettlementStatus(
  tx: Transaction,
  settlement: SettlementRow,
  change: Pick<SettlementRow, 'status'> & Partial<SettlementRow>
): Promise<SettlementRow> {
  if (!canTransition(SETTLEMENT_TRANSITIONS, settlement.status, change.status)) {
    throw createStaleSettlementError();
  }
  return updateSettlement(tx, settlement.bookingId, change);
}

/**
 * Checks that the amounts are those that the caller saw, and pays the arrears from the deposit
 * unless that has been done. The caller stores the result's `arrearsPaise` with the new status.
 */
export async function finalizeAmounts(
  tx: Transaction,
  { settlement, booking }: SettlementWithBooking,
  seen: SeenAmounts,
  now: Date
): Promise<SettlementAmounts> {
  const amounts = await loadSettlementAmounts(tx, { settlement, booking });
  if (seen.version !== settlement.version || seen.arrearsPaise !== amounts.arrearsPaise) {
    throw createStaleSettlementError();
  }
  if (settlement.arrearsPaise === null) {
    await coverArrears(tx, booking, amounts.coveredArrearsPaise, now);
  }
  return amounts;
}

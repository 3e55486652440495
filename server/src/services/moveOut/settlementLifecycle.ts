import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { toBusinessDate } from '../../domain/dates.js';
import { getSettlementDueDate } from '../../domain/depositSettlements.js';
import {
  findSettlement,
  findSettlementsToEscalate,
  insertSettlement,
  updateSettlement,
} from '../../repositories/depositSettlements.js';
import { findBookingDues } from '../../repositories/payments.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { sweepRows } from '../sweep.js';
import { buildDelayNotifications, buildOpeningNotifications } from './moveOutNotifications.js';
import { openDelayTicket } from './moveOutTickets.js';
import { getReturnableMoney } from './returnableMoney.js';

/** Opens the settlement of a lease that is ending, unless the owner holds nothing to return. */
export async function openSettlement(
  tx: Transaction,
  booking: BookingRow,
  now: Date
): Promise<void> {
  const { id: bookingId, endDate } = booking;
  const dues = await findBookingDues(tx, bookingId);
  const { depositPaise, prepaidRentPaise } = getReturnableMoney(booking, dues);
  if (depositPaise + prepaidRentPaise === 0) return;

  const dueDate = getSettlementDueDate(endDate);
  const settlement = await insertSettlement(tx, {
    bookingId,
    depositPaise,
    prepaidRentPaise,
    dueDate,
  });
  await sendNotifications(tx, buildOpeningNotifications({ booking, settlement }), now);
}

function escalateSettlement({ db, clock }: ServiceContext, bookingId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, bookingId);
    const settlement = await findSettlement(tx, bookingId);
    if (!settlement || settlement.finishedAt !== null || settlement.escalatedAt !== null) return;

    const now = clock.now();
    await updateSettlement(tx, bookingId, { escalatedAt: now });
    await openDelayTicket(tx, booking, now);
    await sendNotifications(tx, buildDelayNotifications({ booking, settlement }), now);
  });
}

export function escalateLateSettlements(context: ServiceContext): Promise<void> {
  const today = toBusinessDate(context.clock.now());
  return sweepRows(context, {
    name: 'escalateLateSettlements',
    findRows: () => findSettlementsToEscalate(context.db, today),
    processRow: ({ id }) => escalateSettlement(context, id),
  });
}

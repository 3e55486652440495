import type { Caller } from '../../domain/users.js';
import type {
  Settlement,
  SettlementAcceptance,
  SettlementDispute,
} from '../../schemas/depositSettlements.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import {
  buildAcceptanceNotifications,
  buildDisputeNotifications,
  buildReceiptNotifications,
} from './moveOutNotifications.js';
import { openDisputeTicket } from './moveOutTickets.js';
import {
  changeSettlementStatus,
  createStaleSettlementError,
  editSettlement,
  finalizeAmounts,
} from './settlementChanges.js';

export function acceptSettlement(
  context: ServiceContext,
  caller: Caller,
  bookingId: string,
  { upiId, ...seen }: SettlementAcceptance
): Promise<Settlement> {
  const request = { caller, bookingId, requiredRole: 'tenant' } as const;
  return editSettlement(context, request, async (tx, record, now) => {
    const { settlement, booking } = record;
    if (settlement.acceptedAt !== null && settlement.version === seen.version) return;

    const { arrearsPaise, balancePaise } = await finalizeAmounts(tx, record, seen, now);
    const accepted = await changeSettlementStatus(tx, settlement, {
      status: 'accepted',
      arrearsPaise,
      upiId: upiId || null,
      acceptedAt: now,
    });
    if (balancePaise === 0) {
      await changeSettlementStatus(tx, accepted, {
        status: 'settled',
        upiId: null,
        finishedAt: now,
      });
    }
    await sendNotifications(tx, buildAcceptanceNotifications(booking, balancePaise), now);
  });
}

export function disputeSettlement(
  context: ServiceContext,
  caller: Caller,
  bookingId: string,
  { version, reason }: SettlementDispute
): Promise<Settlement> {
  const request = { caller, bookingId, requiredRole: 'tenant' } as const;
  return editSettlement(context, request, async (tx, { settlement, booking }, now) => {
    if (settlement.version !== version) throw createStaleSettlementError();
    if (settlement.status === 'disputed') return;

    await changeSettlementStatus(tx, settlement, { status: 'disputed', disputeReason: reason });
    await openDisputeTicket(tx, { settlement, booking }, now);
    await sendNotifications(tx, buildDisputeNotifications(booking), now);
  });
}

export function confirmDepositReturn(
  context: ServiceContext,
  caller: Caller,
  bookingId: string
): Promise<Settlement> {
  const request = { caller, bookingId, requiredRole: 'tenant' } as const;
  return editSettlement(context, request, async (tx, { settlement, booking }, now) => {
    if (settlement.status === 'settled') return;
    if (settlement.status !== 'returned') throw createStaleSettlementError();

    await changeSettlementStatus(tx, settlement, {
      status: 'settled',
      upiId: null,
      finishedAt: now,
    });
    await sendNotifications(tx, buildReceiptNotifications(booking), now);
  });
}

import type { BookingRole } from '../../domain/bookings.js';
import { toBusinessDate, type BusinessDate } from '../../domain/dates.js';
import {
  getSettlementProgress,
  MAX_DEDUCTION_COUNT,
  SETTLEMENT_TRANSITIONS,
  type SettlementAmounts,
  type SettlementStatus,
} from '../../domain/depositSettlements.js';
import { NotFoundError } from '../../domain/errors.js';
import { mapPage, type Page, type PageRequest } from '../../domain/paging.js';
import { canTransition } from '../../domain/transitions.js';
import type { Caller } from '../../domain/users.js';
import { findBookingRecord } from '../../repositories/bookingRecords.js';
import {
  findOpenSettlementPage,
  findSettlement,
  type SettlementWithBooking,
} from '../../repositories/depositSettlements.js';
import { findDuesOfBookings } from '../../repositories/payments.js';
import { findProperty } from '../../repositories/properties.js';
import { findMoveOutTicketId } from '../../repositories/tickets.js';
import type { Settlement, SettlementSummary } from '../../schemas/depositSettlements.js';
import { requireBookingRole } from '../bookings/bookingAccess.js';
import type { ServiceContext } from '../context.js';
import { toCover } from '../photos/images.js';
import { loadSettlementAmounts, toSettlementAmounts } from './settlementAmounts.js';

type SettlementActions = Pick<
  Settlement,
  'canPropose' | 'canAccept' | 'canDispute' | 'canRecordUtr' | 'canConfirm' | 'canClose'
>;

function getSettlementActions(status: SettlementStatus, role: BookingRole): SettlementActions {
  const canBecome = (nextStatus: SettlementStatus): boolean =>
    canTransition(SETTLEMENT_TRANSITIONS, status, nextStatus);
  return {
    canPropose: role === 'owner' && canBecome('proposed'),
    canAccept: role === 'tenant' && canBecome('accepted'),
    canDispute: role === 'tenant' && canBecome('disputed'),
    canRecordUtr: role === 'owner' && canBecome('returned'),
    canConfirm: role === 'tenant' && status === 'returned',
    canClose: role === 'admin' && canBecome('closed'),
  };
}

function toSettlementSummary(
  { settlement, booking }: SettlementWithBooking,
  amounts: SettlementAmounts,
  today: BusinessDate
): SettlementSummary {
  const { id: bookingId, title, locality, endDate } = booking;
  return {
    ...getSettlementProgress(settlement, today),
    id: bookingId,
    bookingId,
    title,
    locality,
    endDate,
    amounts,
  };
}

export async function getSettlement(
  { db, clock }: ServiceContext,
  caller: Caller,
  bookingId: string
): Promise<Settlement> {
  const [record, settlement] = await Promise.all([
    findBookingRecord(db, bookingId),
    findSettlement(db, bookingId),
  ]);
  if (!record || !settlement) throw new NotFoundError('settlement');
  const { booking } = record;
  const role = requireBookingRole(booking, caller, 'settlement');

  const ticketUserIds = role === 'admin' ? [booking.tenantId, booking.ownerId] : [caller.id];
  const [amounts, ticketId, property] = await Promise.all([
    loadSettlementAmounts(db, { settlement, booking }),
    findMoveOutTicketId(db, bookingId, ticketUserIds),
    findProperty(db, booking.propertyId),
  ]);

  return {
    ...settlement,
    ...toSettlementSummary({ settlement, booking }, amounts, toBusinessDate(clock.now())),
    ...getSettlementActions(settlement.status, role),
    role,
    propertyId: booking.propertyId,
    cover: toCover(record.property),
    tenantName: record.tenant.name,
    ownerName: record.owner.name,
    maxDeductionCount: MAX_DEDUCTION_COUNT,
    ticketId: ticketId ?? null,
    canRelist: role === 'owner' && property?.status === 'draft',
  };
}

export async function listOpenSettlements(
  { db, clock }: ServiceContext,
  pageRequest: PageRequest
): Promise<Page<SettlementSummary>> {
  const page = await findOpenSettlementPage(db, pageRequest);
  const bookingIds = page.items.map(({ booking }) => booking.id);
  const dues = await findDuesOfBookings(db, bookingIds);
  const today = toBusinessDate(clock.now());
  return mapPage(page, (record) =>
    toSettlementSummary(record, toSettlementAmounts(record, dues), today)
  );
}

import type { BookingRow } from '../../db/tables/bookings.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import { getNextSigner, isAgreementWithdrawn } from '../../domain/agreements.js';
import { getBookingStage, isMoveInDue } from '../../domain/bookingTimeline.js';
import {
  getVisibleOwnerName,
  isBeforeActivation,
  type BookingRole,
} from '../../domain/bookings.js';
import { computeBreakdown } from '../../domain/breakdown.js';
import { sumAmounts } from '../../domain/money.js';
import { getPaymentLabel, getUnpaidStatus } from '../../domain/payments.js';
import { sumExternalRefunds } from '../../domain/refunds.js';
import type { BookingRecord } from '../../repositories/bookingRecords.js';
import type { BookingSummary } from '../../schemas/bookings.js';
import { toCover } from '../photos/images.js';

type BookingBalance = Pick<
  BookingSummary,
  'paidPaise' | 'outstandingPaise' | 'overduePaise' | 'paidRentCount' | 'nextDue'
>;

function computeBalance(booking: BookingRow, allDues: PaymentRow[], now: Date): BookingBalance {
  const dues = allDues.filter((due) => due.voidedAt === null);
  const paidDues = dues.filter((due) => due.status === 'paid');
  const openDues = dues.filter((due) => due.status !== 'paid');
  const overdueDues = openDues.filter((due) => getUnpaidStatus(due, now) === 'overdue');
  const paidMoveInDues = paidDues.filter(
    (due) => due.type === 'token' || isMoveInDue(due, booking.moveIn)
  );
  const [nextDue] = openDues;

  return {
    paidPaise: sumAmounts(paidDues) - sumExternalRefunds(paidDues),
    outstandingPaise: isBeforeActivation(booking.status)
      ? computeBreakdown(booking).totalPaise - sumAmounts(paidMoveInDues)
      : sumAmounts(openDues),
    overduePaise: sumAmounts(overdueDues),
    paidRentCount: paidDues.filter((due) => due.type === 'rent').length,
    nextDue: nextDue ? { ...nextDue, label: getPaymentLabel(nextDue) } : null,
  };
}

/** @param dues The booking's dues, in payment order. */
export function toBookingSummary(
  { booking, property, tenant, owner, agreement }: BookingRecord,
  dues: PaymentRow[],
  role: BookingRole,
  now: Date
): BookingSummary {
  const isAgreementVisible =
    agreement !== null && !isAgreementWithdrawn(booking.status, agreement.status);
  return {
    id: booking.id,
    propertyId: booking.propertyId,
    tenantId: booking.tenantId,
    title: booking.title,
    locality: booking.locality,
    cover: toCover(property),
    status: booking.status,
    stage: getBookingStage(booking.status, agreement?.status),
    role,
    tenantName: tenant.name,
    ownerName: getVisibleOwnerName(booking, role, owner.name),
    leaseMonths: booking.leaseMonths,
    moveIn: booking.moveIn,
    endDate: booking.endDate,
    rentPaise: booking.rentPaise,
    depositPaise: booking.depositPaise,
    tokenPaise: booking.tokenPaise,
    ...computeBalance(booking, dues, now),
    expiresAt: booking.expiresAt,
    createdAt: booking.createdAt,
    agreementId: isAgreementVisible ? agreement.id : null,
    tenantSignedAt: agreement?.tenantSignedAt ?? null,
    canSign: agreement !== null && getNextSigner(booking, agreement.status, now) === role,
  };
}

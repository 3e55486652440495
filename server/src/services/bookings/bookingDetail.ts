import type { BookingRow } from '../../db/tables/bookings.js';
import { formatFullAddress } from '../../domain/addresses.js';
import { buildTimeline } from '../../domain/bookingTimeline.js';
import { canCancelBooking, CANCEL_CAUSE_MESSAGES, isContactShared } from '../../domain/bookings.js';
import { computeBreakdown } from '../../domain/breakdown.js';
import { toBusinessDate } from '../../domain/dates.js';
import { NotFoundError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import { findBookingRecord } from '../../repositories/bookingRecords.js';
import { getCity } from '../../repositories/cities.js';
import { findBookingDues } from '../../repositories/payments.js';
import type { Booking } from '../../schemas/bookings.js';
import type { ServiceContext } from '../context.js';
import { getMoveOutState } from '../moveOut/moveOutState.js';
import { listBookingPayments } from '../payments/paymentViews.js';
import { requireBookingRole } from './bookingAccess.js';
import { toBookingSummary } from './bookingSummary.js';

function toCancellation({
  cancelCause,
  cancelReason,
  cancelledAt,
}: BookingRow): Booking['cancellation'] {
  if (cancelCause === null || cancelledAt === null) return null;
  return {
    cause: cancelCause,
    message: CANCEL_CAUSE_MESSAGES[cancelCause],
    reason: cancelReason,
    cancelledAt,
  };
}

export async function getBookingDetail(
  { db, clock }: ServiceContext,
  caller: Caller,
  bookingId: string
): Promise<Booking> {
  const record = await findBookingRecord(db, bookingId);
  if (!record) throw new NotFoundError('booking');
  const { booking, agreement, tenant, owner } = record;
  const role = requireBookingRole(booking, caller, 'booking');

  const now = clock.now();
  const [city, dues, payments] = await Promise.all([
    getCity(db, booking.cityId),
    findBookingDues(db, bookingId),
    listBookingPayments(db, bookingId, caller.id, now),
  ]);
  const summary = toBookingSummary(record, dues, role, now);
  const canSeePhones = role === 'admin' || isContactShared(booking.status);
  const canSeeAddress = role === 'owner' || canSeePhones;

  return {
    ...summary,
    address: canSeeAddress ? formatFullAddress(booking.address, booking.locality, city.name) : null,
    tenantPhone: canSeePhones ? tenant.phone : null,
    ownerPhone: canSeePhones ? owner.phone : null,
    breakdown: computeBreakdown(booking),
    maintenancePaise: booking.maintenancePaise,
    timeline: buildTimeline(booking, agreement, dues, toBusinessDate(now)),
    payments,
    refunds: payments.flatMap((payment) => payment.refunds),
    cancellation: toCancellation(booking),
    ...(await getMoveOutState(db, booking, role, now)),
    canPay: payments.some((payment) => payment.id === summary.nextDue?.id && payment.canPay),
    canCancel: canCancelBooking(role, booking.status, dues),
  };
}

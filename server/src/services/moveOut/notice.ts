import type { Queryable } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { BookingParty } from '../../domain/bookings.js';
import { formatDate, toBusinessDate, type BusinessDate } from '../../domain/dates.js';
import { getSettlementDueDate } from '../../domain/depositSettlements.js';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import { findNoticeEndDate, splitRentAtEnd } from '../../domain/leaseNotice.js';
import { sumAmounts } from '../../domain/money.js';
import type { Caller } from '../../domain/users.js';
import { findBooking, updateBooking } from '../../repositories/bookings.js';
import { findBookingDues, voidOpenDues } from '../../repositories/payments.js';
import type { Booking } from '../../schemas/bookings.js';
import type { NoticePreview } from '../../schemas/leaseNotices.js';
import { requireBookingParty } from '../bookings/bookingAccess.js';
import { getBookingDetail } from '../bookings/bookingDetail.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { buildNoticeNotifications } from './moveOutNotifications.js';
import { getReturnableMoney } from './returnableMoney.js';

async function getOwnLease(
  db: Queryable,
  caller: Caller,
  bookingId: string
): Promise<{ booking: BookingRow; party: BookingParty }> {
  const booking = await findBooking(db, bookingId);
  if (!booking) throw new NotFoundError('booking');
  return { booking, party: requireBookingParty(booking, caller, 'booking') };
}

function describeNoticeRefusal({ status, noticeGivenAt, endDate }: BookingRow): string {
  if (status !== 'active') return 'Notice can be given only on an active lease.';
  return noticeGivenAt === null
    ? `This lease ends on ${formatDate(endDate)}, and notice would not end it sooner.`
    : `Notice has already been given. This lease ends on ${formatDate(endDate)}.`;
}

function getNoticeEndDate(booking: BookingRow, now: Date): BusinessDate {
  const endDate = findNoticeEndDate(booking, toBusinessDate(now));
  if (!endDate) throw new ConflictError('notice_not_allowed', describeNoticeRefusal(booking));
  return endDate;
}

export async function previewNotice(
  { db, clock }: ServiceContext,
  caller: Caller,
  bookingId: string
): Promise<NoticePreview> {
  const { booking } = await getOwnLease(db, caller, bookingId);
  const endDate = getNoticeEndDate(booking, clock.now());
  const dues = await findBookingDues(db, bookingId);
  const rent = splitRentAtEnd(dues, endDate);

  return {
    endDate,
    termEndDate: booking.endDate,
    remainingRentCount: rent.unpaid.length,
    remainingRentPaise: sumAmounts(rent.unpaid),
    voidedRentCount: rent.unpaidAfterEnd.length,
    voidedRentPaise: sumAmounts(rent.unpaidAfterEnd),
    ...getReturnableMoney({ ...booking, endDate }, dues),
    settlementDueDate: getSettlementDueDate(endDate),
  };
}

/** A lease takes one notice. A second one, by either party, has no effect. */
export async function giveNotice(
  context: ServiceContext,
  caller: Caller,
  bookingId: string,
  previewedEndDate: BusinessDate
): Promise<Booking> {
  const { party } = await getOwnLease(context.db, caller, bookingId);

  await context.db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, bookingId);
    if (booking.noticeGivenAt !== null) return;
    const now = context.clock.now();
    const endDate = getNoticeEndDate(booking, now);
    if (endDate !== previewedEndDate) {
      throw new ConflictError(
        'notice_changed',
        `Notice given today ends the lease on ${formatDate(endDate)}. Check it and confirm again.`
      );
    }

    const rent = splitRentAtEnd(await findBookingDues(tx, bookingId), endDate);
    await voidOpenDues(tx, rent.unpaidAfterEnd, now);
    const changes = { endDate, noticeGivenAt: now, noticeGivenBy: party };
    await sendNotifications(
      tx,
      buildNoticeNotifications(await updateBooking(tx, bookingId, changes)),
      now
    );
  });
  return getBookingDetail(context, caller, bookingId);
}

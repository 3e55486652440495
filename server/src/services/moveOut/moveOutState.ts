import type { Queryable } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { BookingRole } from '../../domain/bookings.js';
import { toBusinessDate } from '../../domain/dates.js';
import { getSettlementProgress } from '../../domain/depositSettlements.js';
import { findNoticeEndDate } from '../../domain/leaseNotice.js';
import { findSettlement } from '../../repositories/depositSettlements.js';
import type { Booking } from '../../schemas/bookings.js';

export async function getMoveOutState(
  db: Queryable,
  booking: BookingRow,
  role: BookingRole,
  now: Date
): Promise<Pick<Booking, 'notice' | 'canGiveNotice' | 'settlement'>> {
  const { noticeGivenAt: givenAt, noticeGivenBy: givenBy } = booking;
  const today = toBusinessDate(now);
  const settlement = await findSettlement(db, booking.id);

  return {
    notice: givenAt && givenBy && { givenAt, givenBy },
    canGiveNotice: role !== 'admin' && findNoticeEndDate(booking, today) !== undefined,
    settlement: settlement ? getSettlementProgress(settlement, today) : null,
  };
}

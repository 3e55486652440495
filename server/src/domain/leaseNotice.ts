import type { BookingStatus } from './bookings.js';
import { addMonthsToDate, type BusinessDate } from './dates.js';
import type { PaymentStatus } from './payments.js';
import { getLeaseEndDate } from './rentSchedule.js';

export const LEASE_END_REMINDER_DAYS = 30;
const NOTICE_MONTHS = 1;

interface RunningLease {
  status: BookingStatus;
  moveIn: BusinessDate;
  leaseMonths: number;
  noticeGivenAt: Date | null;
}

/**
 * Returns the last day of the first rent period that finishes at least a month after `today`.
 * Returns undefined if notice cannot be given, or would not shorten the lease.
 */
export function findNoticeEndDate(
  { status, moveIn, leaseMonths, noticeGivenAt }: RunningLease,
  today: BusinessDate
): BusinessDate | undefined {
  if (status !== 'active' || noticeGivenAt !== null) return undefined;

  const earliestEndDate = addMonthsToDate(today, NOTICE_MONTHS);
  const earlyPeriodEnds = Array.from({ length: leaseMonths - 1 }, (_, index) =>
    getLeaseEndDate(moveIn, index + 1)
  );
  return earlyPeriodEnds.find((periodEnd) => periodEnd >= earliestEndDate);
}

interface LeaseDue {
  periodMonth: BusinessDate | null;
  status: PaymentStatus;
  voidedAt: Date | null;
}

/** Groups the rent dues that are not voided. `unpaid` holds those for periods up to `endDate`. */
export function splitRentAtEnd<Due extends LeaseDue>(
  dues: Due[],
  endDate: BusinessDate
): Record<'unpaid' | 'unpaidAfterEnd' | 'paidAfterEnd', Due[]> {
  const validDues = dues.filter((due) => due.voidedAt === null);
  const untilEnd = validDues.filter(({ periodMonth }) => periodMonth && periodMonth <= endDate);
  const afterEnd = validDues.filter(({ periodMonth }) => periodMonth && periodMonth > endDate);
  return {
    unpaid: untilEnd.filter((due) => due.status !== 'paid'),
    unpaidAfterEnd: afterEnd.filter((due) => due.status !== 'paid'),
    paidAfterEnd: afterEnd.filter((due) => due.status === 'paid'),
  };
}

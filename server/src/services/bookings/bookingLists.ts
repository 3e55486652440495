import type { BookingRole } from '../../domain/bookings.js';
import { mapPage, type Page } from '../../domain/paging.js';
import type { Caller } from '../../domain/users.js';
import {
  findBookingRecordPage,
  findBookingSearchPage,
  type BookingRecord,
} from '../../repositories/bookingRecords.js';
import { findDuesOfBookings } from '../../repositories/payments.js';
import type {
  BookingListQuery,
  BookingSearchQuery,
  BookingSummary,
} from '../../schemas/bookings.js';
import { parseUserSearch } from '../admin/managedUsers.js';
import type { ServiceContext } from '../context.js';
import { toBookingSummary } from './bookingSummary.js';

async function summarizeBookingPage(
  { db, clock }: ServiceContext,
  page: Page<BookingRecord>,
  role: BookingRole
): Promise<Page<BookingSummary>> {
  const bookingIds = page.items.map(({ booking }) => booking.id);
  const dues = await findDuesOfBookings(db, bookingIds);

  return mapPage(page, (record) => {
    const bookingDues = dues.filter((due) => due.bookingId === record.booking.id);
    return toBookingSummary(record, bookingDues, role, clock.now());
  });
}

export async function listBookings(
  context: ServiceContext,
  caller: Caller,
  query: BookingListQuery
): Promise<Page<BookingSummary>> {
  const page = await findBookingRecordPage(context.db, caller.id, query);
  return summarizeBookingPage(context, page, query.role);
}

export async function searchBookings(
  context: ServiceContext,
  { q, ...pageRequest }: BookingSearchQuery
): Promise<Page<BookingSummary>> {
  const search = q ? parseUserSearch(q) : undefined;
  const page = await findBookingSearchPage(context.db, search, pageRequest);
  return summarizeBookingPage(context, page, 'admin');
}

import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { bookings, type BookingRow } from '../db/tables/bookings.js';
import { NON_TERMINAL_BOOKING_STATUSES } from '../domain/bookings.js';

export async function findNonTerminalBooking(
  db: Queryable,
  propertyId: string
): Promise<BookingRow | undefined> {
  const [booking] = await db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.propertyId, propertyId),
        inArray(bookings.status, NON_TERMINAL_BOOKING_STATUSES)
      )
    );
  return booking;
}

import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { CompletePropertyRow } from '../../db/tables/properties.js';
import { getTokenDeadline, MAX_UNPAID_BOOKINGS_PER_DAY } from '../../domain/bookings.js';
import { formatDate, toBusinessDate, toInstant, type BusinessDate } from '../../domain/dates.js';
import { ConflictError, ValidationError } from '../../domain/errors.js';
import { getLeaseEndDate, getMoveInRange, isInMoveInRange } from '../../domain/rentSchedule.js';
import type { Caller } from '../../domain/users.js';
import {
  countUnpaidBookings,
  findBooking,
  findPendingBooking,
  insertBooking,
} from '../../repositories/bookings.js';
import { lockProperty } from '../../repositories/properties.js';
import type { Booking, NewBooking } from '../../schemas/bookings.js';
import { lockCaller } from '../accounts/callerLock.js';
import type { ServiceContext } from '../context.js';
import { createDues } from '../payments/dues.js';
import { requireBookableProperty } from './bookableProperty.js';
import { getBookingDetail } from './bookingDetail.js';

/** A request repeats an earlier one if it has the same `id`, or the terms of the tenant's pending booking. */
async function findRepeatedBooking(
  tx: Transaction,
  tenantId: string,
  request: NewBooking
): Promise<BookingRow | undefined> {
  const bookingWithId = request.id === undefined ? undefined : await findBooking(tx, request.id);
  if (bookingWithId?.tenantId === tenantId) return bookingWithId;

  const pendingBooking = await findPendingBooking(tx, tenantId);
  const hasSameTerms =
    pendingBooking?.propertyId === request.propertyId &&
    pendingBooking.leaseMonths === request.leaseMonths &&
    pendingBooking.moveIn === request.moveIn;
  return hasSameTerms ? pendingBooking : undefined;
}

function assertAvailableTerms(
  property: CompletePropertyRow,
  request: NewBooking,
  today: BusinessDate
): void {
  if (property.version !== request.propertyVersion) {
    throw new ConflictError(
      'listing_changed',
      'The owner has changed this listing. Check the new terms before you pay.'
    );
  }
  const range = getMoveInRange(today, property.availableFrom);
  if (!isInMoveInRange(request.moveIn, range)) {
    throw new ValidationError({
      moveIn: `Choose a move-in date from ${formatDate(range.earliest)} to ${formatDate(range.latest)}.`,
    });
  }
}

async function assertWithinTenantLimits(
  tx: Transaction,
  tenantId: string,
  today: BusinessDate
): Promise<void> {
  if (await findPendingBooking(tx, tenantId)) {
    throw new ConflictError('booking_pending', 'Pay for or cancel your other booking first.');
  }
  const unpaidCount = await countUnpaidBookings(tx, tenantId, toInstant(today));
  if (unpaidCount >= MAX_UNPAID_BOOKINGS_PER_DAY) {
    throw new ConflictError(
      'booking_limit_reached',
      `You have started ${MAX_UNPAID_BOOKINGS_PER_DAY} bookings today without paying a token. You can book again tomorrow.`
    );
  }
}

/** `bookings_non_terminal_property_key` refuses the insert while another booking holds the home. */
function insertPendingBooking(
  tx: Transaction,
  tenantId: string,
  property: CompletePropertyRow,
  { id, leaseMonths, moveIn }: NewBooking,
  now: Date
): Promise<BookingRow> {
  return insertBooking(tx, {
    id,
    propertyId: property.id,
    tenantId,
    ownerId: property.ownerId,
    leaseMonths,
    moveIn,
    endDate: getLeaseEndDate(moveIn, leaseMonths),
    status: 'pending_token',
    expiresAt: getTokenDeadline(now),
    createdAt: now,
    cityId: property.cityId,
    title: property.title,
    address: property.address,
    locality: property.locality,
    houseRules: property.houseRules,
    rentPaise: property.rentPaise,
    depositPaise: property.depositPaise,
    tokenPaise: property.tokenPaise,
    maintenancePaise: property.maintenancePaise,
  });
}

export async function createBooking(
  context: ServiceContext,
  caller: Caller,
  request: NewBooking
): Promise<Booking> {
  const bookingId = await context.db.transaction(async (tx) => {
    await lockCaller(tx, caller);

    const repeatedBooking = await findRepeatedBooking(tx, caller.id, request);
    if (repeatedBooking) return repeatedBooking.id;

    const lockedProperty = await lockProperty(tx, request.propertyId);
    const property = await requireBookableProperty(tx, lockedProperty, caller.id);
    const now = context.clock.now();
    const today = toBusinessDate(now);
    assertAvailableTerms(property, request, today);
    await assertWithinTenantLimits(tx, caller.id, today);

    const booking = await insertPendingBooking(tx, caller.id, property, request, now);
    await createDues(
      tx,
      booking,
      [{ type: 'token', amountPaise: booking.tokenPaise, dueDate: today }],
      now
    );
    return booking.id;
  });
  return getBookingDetail(context, caller, bookingId);
}

import { and, count, desc, eq, inArray, isNotNull, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { bookings, type BookingRow } from '../db/tables/bookings.js';
import { payments, type PaymentRow } from '../db/tables/payments.js';
import type { BusinessDate } from '../domain/dates.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { PaymentListQuery, RentProgress } from '../schemas/payments.js';
import { buildKeyset } from './keyset.js';
import { DUE_ORDER, IS_OPEN_DUE } from './payments.js';

export interface DueWithBooking {
  due: PaymentRow;
  booking: BookingRow;
}

export interface PaymentFilter extends Pick<PaymentListQuery, 'bookingId' | 'type' | 'view'> {
  payerId?: string;
  /** Matches the payer or the payee. */
  partyId?: string;
}

const VIEW_CONDITIONS = {
  upcoming: IS_OPEN_DUE,
  history: isNotNull(payments.receivedAt),
};

function matchFilter({ payerId, partyId, bookingId, type, view }: PaymentFilter): SQL | undefined {
  return and(
    payerId ? eq(payments.payerId, payerId) : undefined,
    partyId ? or(eq(payments.payerId, partyId), eq(payments.payeeId, partyId)) : undefined,
    bookingId ? eq(payments.bookingId, bookingId) : undefined,
    type && eq(payments.type, type),
    view && VIEW_CONDITIONS[view]
  );
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- a Drizzle builder
export function selectDuesWithBooking(db: Queryable) {
  return db
    .select({ due: payments, booking: bookings })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId));
}

export async function findDueWithBooking(
  db: Queryable,
  paymentId: string
): Promise<DueWithBooking | undefined> {
  const [row] = await selectDuesWithBooking(db).where(eq(payments.id, paymentId));
  return row;
}

export function findDuesWithBooking(db: Queryable, bookingId: string): Promise<DueWithBooking[]> {
  return selectDuesWithBooking(db)
    .where(eq(payments.bookingId, bookingId))
    .orderBy(...DUE_ORDER);
}

/** Returns the unpaid rent of the user's ended leases, as tenant or as owner. */
export function findUserArrears(db: Queryable, userId: string): Promise<DueWithBooking[]> {
  const isParty = or(eq(payments.payerId, userId), eq(payments.payeeId, userId));
  return selectDuesWithBooking(db).where(and(isParty, IS_OPEN_DUE, eq(bookings.status, 'ended')));
}

/**
 * Returns the first unpaid due of each booking of the tenant, if it is due by `latestDueDate` or the
 * booking expires without it.
 */
export async function findFirstOpenDues(
  db: Queryable,
  tenantId: string,
  latestDueDate: BusinessDate
): Promise<{ booking: BookingRow; due: PaymentRow }[]> {
  return db
    .selectDistinctOn([bookings.id], { booking: bookings, due: payments })
    .from(bookings)
    .innerJoin(payments, eq(payments.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.tenantId, tenantId),
        IS_OPEN_DUE,
        or(
          lte(payments.dueDate, latestDueDate),
          inArray(bookings.status, ['pending_token', 'agreement_signed'])
        )
      )
    )
    .orderBy(bookings.id, ...DUE_ORDER);
}

export async function findPaymentPage(
  db: Queryable,
  filter: PaymentFilter,
  { limit, cursor }: PageRequest
): Promise<Page<DueWithBooking>> {
  const isHistory = filter.view === 'history';
  const keyset = isHistory
    ? buildKeyset([payments.receivedAt, payments.id], 'desc', cursor)
    : buildKeyset([payments.dueDate, payments.id], 'asc', cursor);

  const rows = await selectDuesWithBooking(db)
    .where(and(matchFilter(filter), keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ due }) => [
    isHistory && due.receivedAt ? due.receivedAt : due.dueDate,
    due.id,
  ]);
}

export async function countPayments(db: Queryable, filter: PaymentFilter): Promise<number> {
  return db.$count(payments, matchFilter(filter));
}

/** The tenant's leases that have rent dues, the latest first. */
export function findRentProgress(
  db: Queryable,
  tenantId: string,
  limit: number
): Promise<RentProgress[]> {
  return db
    .select({
      bookingId: bookings.id,
      homeTitle: bookings.title,
      paidCount: count(payments.paidAt),
      rentCount: count(),
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(and(matchFilter({ payerId: tenantId, type: 'rent' }), isNull(payments.voidedAt)))
    .groupBy(bookings.id)
    .orderBy(desc(bookings.moveIn), bookings.id)
    .limit(limit);
}

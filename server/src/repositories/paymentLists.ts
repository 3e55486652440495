import { and, count, desc, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { bookings, type BookingRow } from '../db/tables/bookings.js';
import { payments, type PaymentRow } from '../db/tables/payments.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { PaymentListQuery, RentProgress } from '../schemas/payments.js';
import { buildKeyset } from './keyset.js';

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
  upcoming: sql`${payments.status} <> 'paid' AND ${payments.voidedAt} IS NULL`,
  history: isNotNull(payments.receivedAt),
};

function toCondition({ payerId, partyId, bookingId, type, view }: PaymentFilter): SQL | undefined {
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

/** Returns the token, then the deposit, then the rent dues in date order. */
export function findDuesWithBooking(db: Queryable, bookingId: string): Promise<DueWithBooking[]> {
  return selectDuesWithBooking(db)
    .where(eq(payments.bookingId, bookingId))
    .orderBy(payments.type, payments.dueDate, payments.id);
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
    .where(and(toCondition(filter), keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ due }) => [
    isHistory && due.receivedAt ? due.receivedAt : due.dueDate,
    due.id,
  ]);
}

export async function countPayments(db: Queryable, filter: PaymentFilter): Promise<number> {
  return db.$count(payments, toCondition(filter));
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
    .where(and(toCondition({ payerId: tenantId, type: 'rent' }), isNull(payments.voidedAt)))
    .groupBy(bookings.id)
    .orderBy(desc(bookings.moveIn), bookings.id)
    .limit(limit);
}

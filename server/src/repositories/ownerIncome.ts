import {
  and,
  count,
  eq,
  getTableColumns,
  gt,
  gte,
  isNull,
  lt,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/client.js';
import { bookings } from '../db/tables/bookings.js';
import { payments, type PaymentRow } from '../db/tables/payments.js';
import type { PropertyRow } from '../db/tables/properties.js';
import { users } from '../db/tables/users.js';
import { toInstant, type BusinessDate } from '../domain/dates.js';
import type { BusinessMonth, DateSpan } from '../domain/months.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import { buildKeyset, type Keyset } from './keyset.js';
import { IS_OPEN_DUE } from './payments.js';

export interface IncomingPaymentRow extends PaymentRow {
  tenantName: string;
  homeTitle: string;
}

export interface PaymentTotal {
  paymentCount: number;
  totalPaise: number;
}

export interface MonthlyPaymentTotal extends PaymentTotal {
  month: BusinessMonth;
  isRent: boolean;
}

const unrefundedPaise = sql`${payments.amountPaise} - ${payments.externalRefundPaise}`.mapWith(
  Number
);

const totalColumns = {
  paymentCount: count(),
  totalPaise: sql`coalesce(sum(${unrefundedPaise}), 0)`.mapWith(Number),
};

/** Leaves out payments that were refunded in full, and dues of ₹0, which a credit settled. */
function matchReceived(ownerId: string, span?: DateSpan): SQL | undefined {
  return and(
    eq(payments.payeeId, ownerId),
    eq(payments.status, 'paid'),
    isNull(payments.voidedAt),
    gt(unrefundedPaise, 0),
    span && gte(payments.paidAt, toInstant(span.start)),
    span && lt(payments.paidAt, toInstant(span.end))
  );
}

/** Leaves out unpaid tokens: until a token is paid, the tenant owes nothing. */
function matchUnpaid(ownerId: string, { start, end }: Partial<DateSpan>): SQL | undefined {
  return and(
    eq(payments.payeeId, ownerId),
    IS_OPEN_DUE,
    ne(payments.type, 'token'),
    start ? gte(payments.dueDate, start) : undefined,
    end ? lt(payments.dueDate, end) : undefined
  );
}

function selectIncomingRows(
  db: Queryable,
  condition: SQL | undefined,
  keyset: Keyset,
  limit: number
): Promise<IncomingPaymentRow[]> {
  return db
    .select({
      ...getTableColumns(payments),
      amountPaise: unrefundedPaise,
      tenantName: users.name,
      homeTitle: bookings.title,
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(users, eq(users.id, payments.payerId))
    .where(and(condition, keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
}

function sumByMonth(
  db: Queryable,
  condition: SQL | undefined,
  localTime: SQL
): Promise<MonthlyPaymentTotal[]> {
  const month = sql<string>`to_char(${localTime}, 'YYYY-MM')`;
  const isRent = sql<boolean>`${payments.type} = 'rent'`;
  return db
    .select({ month, isRent, ...totalColumns })
    .from(payments)
    .where(condition)
    .groupBy(month, isRent);
}

export async function findReceivedPaymentPage(
  db: Queryable,
  ownerId: string,
  { span, propertyId }: { span?: DateSpan; propertyId?: string },
  { limit, cursor }: PageRequest
): Promise<Page<IncomingPaymentRow>> {
  const condition = and(
    matchReceived(ownerId, span),
    propertyId ? eq(bookings.propertyId, propertyId) : undefined
  );
  const keyset = buildKeyset([payments.paidAt, payments.id], 'desc', cursor);
  const rows = await selectIncomingRows(db, condition, keyset, limit);
  return toPage(rows, limit, (row) => [row.paidAt ?? row.createdAt, row.id]);
}

export async function findUnpaidDuePage(
  db: Queryable,
  ownerId: string,
  span: Partial<DateSpan>,
  { limit, cursor }: PageRequest
): Promise<Page<IncomingPaymentRow>> {
  const keyset = buildKeyset([payments.dueDate, payments.id], 'asc', cursor);
  const rows = await selectIncomingRows(db, matchUnpaid(ownerId, span), keyset, limit);
  return toPage(rows, limit, (row) => [row.dueDate, row.id]);
}

export function sumReceivedByMonth(
  db: Queryable,
  ownerId: string,
  span: DateSpan
): Promise<MonthlyPaymentTotal[]> {
  return sumByMonth(
    db,
    matchReceived(ownerId, span),
    sql`${payments.paidAt} AT TIME ZONE 'Asia/Kolkata'`
  );
}

export function sumUnpaidByMonth(
  db: Queryable,
  ownerId: string,
  span: DateSpan
): Promise<MonthlyPaymentTotal[]> {
  return sumByMonth(db, matchUnpaid(ownerId, span), sql`${payments.dueDate}::timestamp`);
}

export async function sumOverdueToOwner(
  db: Queryable,
  ownerId: string,
  today: BusinessDate
): Promise<PaymentTotal> {
  return getOnlyRow(
    await db
      .select(totalColumns)
      .from(payments)
      .where(matchUnpaid(ownerId, { end: today }))
  );
}

export async function sumRentOfProperty(
  db: Queryable,
  { id, ownerId }: PropertyRow
): Promise<PaymentTotal> {
  return getOnlyRow(
    await db
      .select(totalColumns)
      .from(payments)
      .innerJoin(bookings, eq(bookings.id, payments.bookingId))
      .where(and(matchReceived(ownerId), eq(payments.type, 'rent'), eq(bookings.propertyId, id)))
  );
}

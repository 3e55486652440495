import { and, desc, eq, gt, gte, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/client.js';
import { agreements, type AgreementRow } from '../db/tables/agreements.js';
import { bookings } from '../db/tables/bookings.js';
import { payments, type PaymentRow } from '../db/tables/payments.js';
import type { BusinessDate } from '../domain/dates.js';
import type { DateSpan } from '../domain/months.js';

export interface PaidPeriod {
  periodStart: BusinessDate;
  /** The payment plus the part of the token that was credited to it, less external refunds. */
  rentPaise: number;
}

export interface PaidRent extends PaidPeriod {
  due: PaymentRow;
  token: PaymentRow;
  moveIn: BusinessDate;
  agreement: Pick<AgreementRow, 'tenantName' | 'ownerName' | 'clauses'>;
}

const tokens = alias(payments, 'tokens');

const PERIOD_COLUMNS = {
  periodStart: sql<BusinessDate>`${payments.periodMonth}`,
  rentPaise:
    sql`${payments.amountPaise} + ${payments.creditPaise} - ${payments.externalRefundPaise}`.mapWith(
      Number
    ),
};

/** Rent that was paid ahead for a period after the lease's end goes back to the tenant. */
function matchPaidRent(tenantId: string): SQL | undefined {
  return and(
    eq(payments.payerId, tenantId),
    eq(payments.type, 'rent'),
    eq(payments.status, 'paid'),
    isNull(payments.voidedAt),
    gt(PERIOD_COLUMNS.rentPaise, 0),
    lte(payments.periodMonth, bookings.endDate)
  );
}

/** Returns the latest period first. */
export function findPaidPeriods(db: Queryable, tenantId: string): Promise<PaidPeriod[]> {
  return db
    .select(PERIOD_COLUMNS)
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(matchPaidRent(tenantId))
    .orderBy(desc(payments.periodMonth));
}

/** Returns the rents whose period starts within `span`, earliest first. */
export function findPaidRents(
  db: Queryable,
  tenantId: string,
  span: DateSpan
): Promise<PaidRent[]> {
  const { tenantName, ownerName, clauses } = agreements;
  return db
    .select({
      ...PERIOD_COLUMNS,
      due: payments,
      token: tokens,
      moveIn: bookings.moveIn,
      agreement: { tenantName, ownerName, clauses },
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(agreements, eq(agreements.bookingId, bookings.id))
    .innerJoin(tokens, and(eq(tokens.bookingId, bookings.id), eq(tokens.type, 'token')))
    .where(
      and(
        matchPaidRent(tenantId),
        gte(payments.periodMonth, span.start),
        lt(payments.periodMonth, span.end)
      )
    )
    .orderBy(payments.periodMonth, payments.receiptNumber);
}

import type { Queryable } from '../../db/client.js';
import { toBusinessDate } from '../../domain/dates.js';
import {
  getMonthSpan,
  shiftMonth,
  toBusinessMonth,
  type BusinessMonth,
  type DateSpan,
} from '../../domain/months.js';
import { mapPage, type Page, type PageRequest } from '../../domain/paging.js';
import { getPaymentLabel, getUnpaidStatus } from '../../domain/payments.js';
import type { Caller } from '../../domain/users.js';
import {
  findReceivedPaymentPage,
  findUnpaidDuePage,
  sumReceivedByMonth,
  sumUnpaidByMonth,
  type IncomingPaymentRow,
  type MonthlyPaymentTotal,
  type PaymentTotal,
} from '../../repositories/ownerIncome.js';
import type {
  IncomingPayment,
  MonthlyIncome,
  ReceivedPaymentQuery,
  UnpaidPaymentQuery,
} from '../../schemas/ownerIncome.js';
import type { ServiceContext } from '../context.js';

const NO_PAYMENTS: PaymentTotal = { paymentCount: 0, totalPaise: 0 };

interface IncomeTotals {
  received: MonthlyPaymentTotal[];
  unpaid: MonthlyPaymentTotal[];
}

async function loadIncomeTotals(
  db: Queryable,
  ownerId: string,
  span: DateSpan
): Promise<IncomeTotals> {
  return {
    received: await sumReceivedByMonth(db, ownerId, span),
    unpaid: await sumUnpaidByMonth(db, ownerId, span),
  };
}

function splitMonthTotals(
  totals: MonthlyPaymentTotal[],
  month: BusinessMonth
): Record<'rent' | 'deposits', PaymentTotal> {
  const monthTotals = totals.filter((total) => total.month === month);
  return {
    rent: monthTotals.find((total) => total.isRent) ?? NO_PAYMENTS,
    deposits: monthTotals.find((total) => !total.isRent) ?? NO_PAYMENTS,
  };
}

function toMonthlyIncome(month: BusinessMonth, totals: IncomeTotals): MonthlyIncome {
  const received = splitMonthTotals(totals.received, month);
  const unpaid = splitMonthTotals(totals.unpaid, month);
  return {
    month,
    rentReceivedPaise: received.rent.totalPaise,
    depositsReceivedPaise: received.deposits.totalPaise,
    unpaidPaise: unpaid.rent.totalPaise + unpaid.deposits.totalPaise,
    paidRentCount: received.rent.paymentCount,
    unpaidRentCount: unpaid.rent.paymentCount,
  };
}

function toIncomingPayment(row: IncomingPaymentRow, now: Date): IncomingPayment {
  return {
    ...row,
    label: getPaymentLabel(row),
    isOverdue: row.status !== 'paid' && getUnpaidStatus(row, now) === 'overdue',
  };
}

export async function getMonthlyIncome(
  { db }: ServiceContext,
  caller: Caller,
  month: BusinessMonth
): Promise<MonthlyIncome> {
  return toMonthlyIncome(month, await loadIncomeTotals(db, caller.id, getMonthSpan(month)));
}

/** Returns `monthCount` consecutive months. The last one is the current month. */
export async function listRecentIncome(
  { db, clock }: ServiceContext,
  caller: Caller,
  monthCount: number
): Promise<MonthlyIncome[]> {
  const lastMonth = toBusinessMonth(toBusinessDate(clock.now()));
  const firstMonth = shiftMonth(lastMonth, 1 - monthCount);
  const totals = await loadIncomeTotals(db, caller.id, getMonthSpan(firstMonth, lastMonth));
  return Array.from({ length: monthCount }, (_, index) =>
    toMonthlyIncome(shiftMonth(firstMonth, index), totals)
  );
}

export async function listReceivedIncome(
  { db, clock }: ServiceContext,
  caller: Caller,
  { month, propertyId, ...pageRequest }: ReceivedPaymentQuery
): Promise<Page<IncomingPayment>> {
  const span = month ? getMonthSpan(month) : undefined;
  const page = await findReceivedPaymentPage(db, caller.id, { span, propertyId }, pageRequest);
  return mapPage(page, (row) => toIncomingPayment(row, clock.now()));
}

export async function listUnpaidIncome(
  { db, clock }: ServiceContext,
  caller: Caller,
  { month, ...pageRequest }: UnpaidPaymentQuery
): Promise<Page<IncomingPayment>> {
  const page = await findUnpaidDuePage(db, caller.id, getMonthSpan(month), pageRequest);
  return mapPage(page, (row) => toIncomingPayment(row, clock.now()));
}

export async function listOverdueIncome(
  { db, clock }: ServiceContext,
  caller: Caller,
  pageRequest: PageRequest
): Promise<Page<IncomingPayment>> {
  const now = clock.now();
  const page = await findUnpaidDuePage(db, caller.id, { end: toBusinessDate(now) }, pageRequest);
  return mapPage(page, (row) => toIncomingPayment(row, now));
}

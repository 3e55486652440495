import type { Page } from '../../domain/paging.js';
import type { PaymentType } from '../../domain/payments.js';
import { hasRole, type Caller } from '../../domain/users.js';
import {
  countPayments,
  findPaymentPage,
  findRentProgress,
  type PaymentFilter,
} from '../../repositories/paymentLists.js';
import type { Payment, PaymentListQuery, PaymentSummary } from '../../schemas/payments.js';
import type { ServiceContext } from '../context.js';
import { listRentReceiptYears } from '../receipts/rentReceipts.js';
import { loadPayments } from './paymentViews.js';

const SUMMARY_PAYMENT_COUNT = 5;
const SUMMARY_LEASE_COUNT = 10;

/** A user's own list holds what they pay. A booking's list is also open to its owner and admins. */
function getAccessFilter(caller: Caller, bookingId: string | undefined): PaymentFilter {
  if (bookingId === undefined) return { payerId: caller.id };
  return hasRole(caller, 'admin') ? { bookingId } : { bookingId, partyId: caller.id };
}

export async function listPayments(
  { db, clock }: ServiceContext,
  caller: Caller,
  { bookingId, type, view, ...pageRequest }: PaymentListQuery
): Promise<Page<Payment>> {
  const filter = { ...getAccessFilter(caller, bookingId), type, view };
  const { items, nextCursor } = await findPaymentPage(db, filter, pageRequest);
  return { items: await loadPayments(db, items, caller.id, clock.now()), nextCursor };
}

export async function getPaymentSummary(
  context: ServiceContext,
  caller: Caller,
  type: PaymentType | undefined
): Promise<PaymentSummary> {
  const { db } = context;
  const [next, upcoming, upcomingCount, history, historyCount, leases] = await Promise.all([
    listPayments(context, caller, { view: 'upcoming', limit: 1 }),
    listPayments(context, caller, { view: 'upcoming', type, limit: SUMMARY_PAYMENT_COUNT }),
    countPayments(db, { view: 'upcoming', type, payerId: caller.id }),
    listPayments(context, caller, { view: 'history', type, limit: SUMMARY_PAYMENT_COUNT }),
    countPayments(db, { view: 'history', type, payerId: caller.id }),
    findRentProgress(db, caller.id, SUMMARY_LEASE_COUNT),
  ]);

  return {
    nextDue: next.items[0] ?? null,
    upcoming: upcoming.items,
    upcomingCount,
    history: history.items,
    historyCount,
    leases,
    receiptYears: await listRentReceiptYears(db, caller.id),
  };
}

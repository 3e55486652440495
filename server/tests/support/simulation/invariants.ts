import type { PaymentEntity } from '../../../dev/standIns/razorpay/entities.js';
import { sumAmounts } from '../../../src/domain/money.js';
import type { State, StateRow } from './state.js';

/** Each invariant returns the rows that violate it. */
type Invariants = Record<string, (state: State) => object[]>;

export function isNonTerminal({ status }: StateRow<'bookings'>) {
  return status !== 'cancelled' && status !== 'ended';
}

export function listNonTerminalBookings(state: State, home: StateRow<'homes'>) {
  return state.bookings.filter(
    (booking) => booking.propertyId === home.id && isNonTerminal(booking)
  );
}

function isCaptureRecorded({ attempts }: State, { id }: PaymentEntity) {
  return attempts.some(
    ({ gatewayPaymentId, status }) => gatewayPaymentId === id && status === 'captured'
  );
}

function getCreditedPaise({ dues }: State, { id }: PaymentEntity) {
  return dues
    .filter((due) => due.gatewayPaymentId === id && !due.voidedAt)
    .reduce((total, due) => total + due.amountPaise - due.externalRefundPaise, 0);
}

function listRefunds({ refunds }: State, { id }: PaymentEntity) {
  return refunds.filter((refund) => refund.gatewayPaymentId === id);
}

function sumProcessedGatewayRefunds({ gatewayRefunds }: State, { id }: PaymentEntity) {
  return gatewayRefunds
    .filter((refund) => refund.payment_id === id && refund.status === 'processed')
    .reduce((total, refund) => total + refund.amount, 0);
}

function sumLedger(state: State, key: 'ownerId' | 'paymentId' | 'payoutId', id: string) {
  return sumAmounts(state.ledgerEntries.filter((entry) => entry[key] === id));
}

/** These hold after every transaction. */
export const INVARIANTS: Invariants = {
  'a home has at most one non-terminal booking': (state) =>
    state.homes.filter((home) => listNonTerminalBookings(state, home).length > 1),

  'a home is rented exactly while a booking with a paid token holds it': (state) =>
    state.homes.filter((home) => {
      const bookings = listNonTerminalBookings(state, home);
      const isHeld = bookings.some(({ status }) => status !== 'pending_token');
      return isHeld !== (home.status === 'rented');
    }),

  'a deleted user has no non-terminal booking': ({ users, bookings }) => {
    const partyIds = bookings.filter(isNonTerminal).flatMap((row) => [row.tenantId, row.ownerId]);
    return users.filter((user) => user.deletedAt && partyIds.includes(user.id));
  },

  'every due of a cancelled booking is voided': ({ bookings, dues }) => {
    const cancelledIds = bookings.filter((row) => row.status === 'cancelled').map(({ id }) => id);
    return dues.filter((due) => !due.voidedAt && cancelledIds.includes(due.bookingId));
  },

  'a paid due has a capture at the gateway': ({ dues, gatewayPayments }) =>
    dues
      .filter((due) => due.status === 'paid' && due.amountPaise > 0)
      .filter(
        (due) => !gatewayPayments.some((row) => row.captured && row.id === due.gatewayPaymentId)
      ),

  'a recorded capture is credited or refunded exactly once': (state) =>
    state.gatewayPayments.filter((payment) => {
      const expectedPaise = isCaptureRecorded(state, payment) ? payment.amount : 0;
      const refundedPaise = sumAmounts(listRefunds(state, payment));
      return getCreditedPaise(state, payment) + refundedPaise !== expectedPaise;
    }),

  'a refund is processed only after the gateway has processed it': (state) =>
    state.gatewayPayments.filter((payment) => {
      const refunds = listRefunds(state, payment).filter(({ status }) => status === 'processed');
      return sumAmounts(refunds) > sumProcessedGatewayRefunds(state, payment);
    }),

  "an owner's balance is the sum of their ledger": (state) =>
    state.balances.filter(
      ({ ownerId, payablePaise }) => sumLedger(state, 'ownerId', ownerId) !== payablePaise
    ),

  'the ledger has each released due once, less its refunds': (state) =>
    state.dues.filter((due) => {
      const expectedPaise = due.releasedAt ? due.amountPaise - due.externalRefundPaise : 0;
      return sumLedger(state, 'paymentId', due.id) !== expectedPaise;
    }),

  'the ledger has each payout once, unless it was reversed': (state) =>
    state.payouts.filter(({ id, status, amountPaise }) => {
      const expectedPaise = status === 'started' || status === 'paid' ? -amountPaise : 0;
      return sumLedger(state, 'payoutId', id) !== expectedPaise;
    }),

  "a slot's count equals its visits": ({ slots, visits }) =>
    slots.filter(({ id, booked }) => {
      const slotVisits = visits.filter((row) => row.slotId === id && row.status !== 'cancelled');
      return slotVisits.length !== booked;
    }),
};

/** These hold once the jobs have caught up with the gateway. */
export const EVENTUAL_INVARIANTS: Invariants = {
  'the gateway keeps exactly the credited part of each capture': (state) =>
    state.gatewayPayments.filter((payment) => {
      const keptPaise = payment.amount - sumProcessedGatewayRefunds(state, payment);
      return payment.captured && keptPaise !== getCreditedPaise(state, payment);
    }),

  'every refund is processed': ({ refunds }) =>
    refunds.filter(({ status }) => status !== 'processed'),
};

export function findViolations(invariants: Invariants, state: State) {
  return Object.entries(invariants).flatMap(([invariant, findRows]) =>
    findRows(state).map((row) => `${invariant}: ${JSON.stringify(row)}`)
  );
}

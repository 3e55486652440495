import type { PaymentEntity } from '../../../../dev/standIns/razorpay/entities.js';
import type { AttemptRequest } from '../../../../dev/standIns/razorpay/operations.js';
import { isSplittable } from '../../../../src/domain/installments.js';
import { attemptPayment } from '../../payments.js';
import { testServer } from '../../testServer.js';
import type { Simulation } from '../simulation.js';
import { findById, type State, type StateRow } from '../state.js';
import { defineOperation } from './operation.js';

type Due = StateRow<'dues'>;

function isUnpaid({ status, voidedAt }: Due) {
  return status !== 'paid' && !voidedAt;
}

function isPayable(due: Due) {
  return isUnpaid(due) && due.status !== 'processing';
}

function isNextDue(due: Due, { dues }: State) {
  return due === dues.find((row) => row.bookingId === due.bookingId && isPayable(row));
}

function isNextDueBeforeActivation(due: Due, state: State) {
  const status = findById(state.bookings, due.bookingId)?.status;
  return (status === 'pending_token' || status === 'agreement_signed') && isNextDue(due, state);
}

async function recordAttempt(
  simulation: Simulation,
  orderId: string,
  outcome: AttemptRequest['outcome'],
  attemptId = `pay_${simulation.createSerialNumber()}`
) {
  const attempt = await attemptPayment(orderId, outcome, attemptId);
  simulation.pendingWebhooks.add(attempt);
  return attempt;
}

async function runCheckout(simulation: Simulation, due: Due, outcome: AttemptRequest['outcome']) {
  const { orderId } = await simulation.sendAsUser(due.payerId, `POST /payments/${due.id}/order`);
  return recordAttempt(simulation, orderId, outcome);
}

async function confirmAttempt(
  simulation: Simulation,
  { id, payerId }: Due,
  attempt: PaymentEntity
) {
  const result = testServer.standIns.razorpay.toCheckoutResult(attempt);
  const { status } = await simulation.sendAsUser(payerId, `POST /payments/${id}/confirm`, result);
  if (status !== 'paid') return;
  simulation.acknowledgeWrite(
    `payment of due ${id}`,
    ({ dues }) => findById(dues, id)?.status === 'paid'
  );
}

function definePayment(isEligible: typeof isNextDue, weight: number) {
  return defineOperation({
    weight,
    listTargets: ({ dues }) => dues,
    isEligible,
    run: async (simulation, due) =>
      confirmAttempt(simulation, due, await runCheckout(simulation, due, 'captured')),
  });
}

export const PAYMENT_OPERATIONS = {
  payBeforeActivation: definePayment(isNextDueBeforeActivation, 30),
  payNextDue: definePayment(isNextDue, 5),

  payWithoutConfirmation: defineOperation({
    weight: 5,
    listTargets: ({ dues }) => dues,
    isEligible: isNextDue,
    run: (simulation, due) =>
      runCheckout(simulation, due, simulation.pickItem(['captured', 'authorized', 'failed'])),
  }),

  confirmBeforeCapture: defineOperation({
    weight: 2,
    listTargets: ({ dues }) => dues,
    isEligible: isNextDue,
    run: async (simulation, due) =>
      confirmAttempt(simulation, due, await runCheckout(simulation, due, 'authorized')),
  }),

  captureLate: defineOperation({
    weight: 2,
    listTargets: ({ gatewayPayments }) => gatewayPayments.filter(({ captured }) => !captured),
    run: (simulation, { id, order_id }) => recordAttempt(simulation, order_id, 'captured', id),
  }),

  payOrderAgain: defineOperation({
    weight: 1,
    listTargets: ({ gatewayPayments }) => gatewayPayments,
    run: (simulation, { order_id }) => recordAttempt(simulation, order_id, 'captured'),
  }),

  reconcileDue: defineOperation({
    weight: 2,
    listTargets: ({ dues }) => dues,
    isEligible: (due) => isUnpaid(due) && due.gatewayOrderId !== null,
    run: (simulation, { id, payerId }) =>
      simulation.sendAsUser(payerId, `POST /payments/${id}/reconcile`),
  }),

  splitDeposit: defineOperation({
    weight: 20,
    listTargets: ({ dues }) => dues.filter(isSplittable),
    isEligible: isUnpaid,
    async run(simulation, { id, payerId }) {
      await simulation.sendAsUser(payerId, `POST /payments/${id}/split`);
      simulation.acknowledgeWrite(`split of due ${id}`, ({ dues }) =>
        Boolean(findById(dues, id)?.isSplit)
      );
    },
  }),
};

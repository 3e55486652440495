import type { RefundEntity } from '../../../../dev/standIns/razorpay/entities.js';
import { failGateway } from '../../payments.js';
import { testServer } from '../../testServer.js';
import type { GatewayEntity, Simulation } from '../simulation.js';
import type { State } from '../state.js';
import { defineOperation } from './operation.js';

/** The first submission of a refund and its automatic retries. */
const REFUND_SUBMISSION_COUNT = 5;

function listPendingWebhooks(_state: State, simulation: Simulation) {
  return [...simulation.pendingWebhooks];
}

export function listPendingRefunds({ gatewayRefunds }: State) {
  return gatewayRefunds.filter(({ status }) => status === 'pending');
}

async function deliverWebhook(simulation: Simulation, entity: GatewayEntity) {
  await simulation.deliverWebhook(entity);
  if (entity.status !== 'captured') return;
  simulation.acknowledgeWrite(`capture ${entity.id}`, ({ attempts }) =>
    attempts.some((row) => row.gatewayPaymentId === entity.id && row.status === 'captured')
  );
}

export const GATEWAY_OPERATIONS = {
  deliverWebhook: defineOperation({
    weight: 8,
    listTargets: listPendingWebhooks,
    async run(simulation, entity) {
      await deliverWebhook(simulation, entity);
      simulation.pendingWebhooks.delete(entity);
    },
  }),

  /** The event stays pending, so a later step delivers it again. */
  duplicateWebhook: defineOperation({
    weight: 5,
    listTargets: listPendingWebhooks,
    run: deliverWebhook,
  }),

  dropWebhook: defineOperation({
    weight: 3,
    listTargets: listPendingWebhooks,
    run: async (simulation, entity) => simulation.pendingWebhooks.delete(entity),
  }),

  failGatewayRequests: defineOperation({
    weight: 1,
    listTargets: () => ['rate_limit' as const, 'server_error' as const],
    run: (simulation, fault) => failGateway(fault, simulation.pickItem([1, 3])),
  }),

  refundFromDashboard: defineOperation({
    weight: 3,
    listTargets: ({ gatewayPayments }) =>
      gatewayPayments.filter((row) => row.status === 'captured'),
    run(simulation, { id, amount, amount_refunded }) {
      const refundPaise = Math.ceil((amount - amount_refunded) / simulation.pickItem([1, 2, 4]));
      return testServer.standIns.razorpay.refundFromDashboard(id, refundPaise);
    },
  }),

  finishRefund: defineOperation({
    weight: 6,
    listTargets: listPendingRefunds,
    async run(simulation, refund) {
      const status = simulation.pickItem(['processed', 'processed', 'failed'] as const);
      simulation.pendingWebhooks.add(
        await testServer.standIns.razorpay.finishRefund(refund, status)
      );
    },
  }),

  failEveryRefundRetry: defineOperation({
    weight: 1,
    listTargets: ({ refunds }) => refunds.filter(({ status }) => status === 'pending'),
    async run(simulation, { gatewayPaymentId }) {
      const isSubmission = (refund: RefundEntity) => refund.payment_id === gatewayPaymentId;
      for (let index = 0; index < REFUND_SUBMISSION_COUNT; index += 1) {
        const refund = listPendingRefunds(await simulation.readState()).find(isSubmission);
        if (!refund) return;
        await simulation.deliverWebhook(
          await testServer.standIns.razorpay.finishRefund(refund, 'failed')
        );
        await simulation.advanceClock({ hours: 6 });
      }
    },
  }),

  retryRefund: defineOperation({
    weight: 2,
    listTargets: ({ refunds }) => refunds,
    isEligible: ({ status }) => status === 'failed',
    run: (simulation, { id }) => simulation.sendAsAdmin(`POST /admin/refunds/${id}/retry`),
  }),
};

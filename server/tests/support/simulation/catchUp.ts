import { differenceInHours, fromUnixTime } from 'date-fns';
import { restoreGateway } from '../payments.js';
import { testClock } from '../testClock.js';
import { runQueuedJobs, testServer } from '../testServer.js';
import { listPendingRefunds } from './operations/gateway.js';
import type { Simulation } from './simulation.js';
import type { State } from './state.js';

const CAPTURE_WINDOW_HOURS = 72;
const REFUND_WINDOW_HOURS = 13 * 24;

/** Enough to find a capture, learn that its refund failed, submit that again and poll it. */
const CLOCK_JUMPS = [{ hours: 0 }, { hours: 73 }, { hours: 6 }, { hours: 6 }, { hours: 6 }];

/** Reconciliation is documented not to find these, so only their webhook can report them. */
function listUnreconcilableEntities({ dues, gatewayPayments, gatewayRefunds }: State) {
  const lateCaptures = gatewayPayments.filter(({ captured, order_id, created_at }) => {
    const checkoutAt = dues.find((due) => due.gatewayOrderId === order_id)?.checkoutAt ?? 0;
    return (
      captured && differenceInHours(fromUnixTime(created_at), checkoutAt) > CAPTURE_WINDOW_HOURS
    );
  });
  const oldRefunds = gatewayRefunds.filter(
    ({ status, created_at }) =>
      status === 'processed' &&
      differenceInHours(testClock.now(), fromUnixTime(created_at)) >= REFUND_WINDOW_HOURS
  );
  return [...lateCaptures.map((row) => ({ ...row, status: 'captured' as const })), ...oldRefunds];
}

/** Ends the gateway's faults and lets the jobs finish their work. Pending webhooks are dropped. */
export async function catchUpWithGateway(simulation: Simulation) {
  await restoreGateway();
  for (const refund of listPendingRefunds(await simulation.readState())) {
    await testServer.standIns.razorpay.finishRefund(refund, 'processed');
  }
  for (const entity of listUnreconcilableEntities(await simulation.readState())) {
    await simulation.deliverWebhook(entity);
  }

  for (const duration of CLOCK_JUMPS) {
    await simulation.advanceClock(duration);
    await runQueuedJobs();
    const { refunds } = await simulation.readState();
    for (const { id } of refunds.filter(({ status }) => status === 'failed')) {
      await simulation.sendAsAdmin(`POST /admin/refunds/${id}/retry`);
    }
  }
}

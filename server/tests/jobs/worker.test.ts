import type { JobHelpers } from 'graphile-worker';
import { expect, it, vi } from 'vitest';
import { createWorkerOptions } from '../../src/jobs/worker.js';
import { createTokenOrder } from '../payments/support.js';
import { advanceClock } from '../support/testClock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

/** The gateway fails, so every run of the task finds the same order to reconcile. */
async function createPeriodicTask() {
  await createTokenOrder();
  advanceClock({ minutes: 1 });
  const fetchOrderPayments = vi
    .spyOn(testServer.context.paymentGateway, 'fetchOrderPayments')
    .mockRejectedValue(new Error('Gateway timeout'));
  const { taskList } = createWorkerOptions(testServer.context);
  const runTask = () => taskList?.reconcileOpenOrders?.({}, {} as JobHelpers);
  return { runTask, fetchOrderPayments };
}

it('skips a periodic task while its previous run is in progress', async () => {
  const { runTask, fetchOrderPayments } = await createPeriodicTask();

  await Promise.all([runTask(), runTask()]);

  expect(fetchOrderPayments).toHaveBeenCalledTimes(1);
});

it('runs a periodic task again after its previous run has ended', async () => {
  const { runTask, fetchOrderPayments } = await createPeriodicTask();

  await runTask();
  await runTask();

  expect(fetchOrderPayments).toHaveBeenCalledTimes(2);
});

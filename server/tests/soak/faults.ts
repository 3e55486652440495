import { setTimeout } from 'node:timers/promises';
import type { Random } from '../../dev/seed/random.js';
import { GATEWAY_FAULTS } from '../../dev/standIns/razorpay/store.js';
import { failGateway } from '../support/payments.js';
import type { Coverage } from '../support/simulation/coverage.js';
import type { ServerInstance } from './instance.js';

interface FaultContext {
  instances: ServerInstance[];
  random: Random;
  coverage: Coverage;
}

async function killAndRestartInstance({ instances, random, coverage }: FaultContext) {
  const instance = random.pickItem(instances);
  if (instance.openRequestCount === 0) return;

  coverage.recordEvent('instances killed during a request');
  await instance.kill();
  await instance.start();
}

async function dropConnections({ instances, random, coverage }: FaultContext) {
  const instance = random.pickItem(instances);
  // An instance that cannot reach PostgreSQL while it starts is meant to exit.
  if (!instance.url) return;

  coverage.recordEvent('database connections dropped', await instance.dropConnections());
}

async function queueGatewayFault({ random, coverage }: FaultContext) {
  const fault = random.pickItem(GATEWAY_FAULTS);
  await failGateway(fault, random.getInteger(1, 6));
  coverage.recordEvent(`gateway faults: ${fault}`);
}

const FAULTS = [
  { injectFault: killAndRestartInstance, maxIntervalMs: 6000 },
  { injectFault: dropConnections, maxIntervalMs: 2000 },
  { injectFault: queueGatewayFault, maxIntervalMs: 2000 },
];

/** Resolves once `isFinished` returns true and both instances are listening again. */
export async function injectFaults(context: FaultContext, isFinished: () => boolean) {
  const loops = FAULTS.map(async ({ injectFault, maxIntervalMs }) => {
    while (!isFinished()) {
      await setTimeout(context.random.getInteger(0, maxIntervalMs));
      await injectFault(context);
    }
  });
  await Promise.all(loops);
}

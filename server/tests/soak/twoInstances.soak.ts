import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it, onTestFailed, onTestFinished } from 'vitest';
import { z } from 'zod';
import { createRandom } from '../../dev/seed/random.js';
import { queuedTasks } from '../../src/jobs/tasks.js';
import {
  expectConsistentState,
  expectSettledState,
  listLoggedErrors,
} from '../support/simulation/assertions.js';
import { catchUpWithGateway } from '../support/simulation/catchUp.js';
import { Coverage, REQUIRED_EVENTS } from '../support/simulation/coverage.js';
import { installStatusTriggers } from '../support/simulation/statusChanges.js';
import { pickStep, runStep, startSimulation } from '../support/simulation/steps.js';
import { runJobs, runQueuedJobs, setUpTestServer, testServer } from '../support/testServer.js';
import { createDriver } from './driver.js';
import { injectFaults } from './faults.js';
import { publishClock, ServerInstance } from './instance.js';

const CLIENT_COUNT = 6;
const OPERATIONS_PER_ROUND = 1000;
const ROUND_TIMEOUT_MS = 5 * 60_000;
const CONNECTION_ERROR_PATTERN = /connection|ECONNRESET|EPIPE/i;
const REQUIRED_FAULTS = ['instances killed during a request', 'database connections dropped'];

const settings = z
  .object({
    SOAK_ROUNDS: z.coerce.number().int().min(1).max(100).default(3),
    SOAK_SEED: z.coerce.number().int().min(1).max(1_000_000_000).default(1),
  })
  .parse(process.env);
const seeds = Array.from(
  { length: settings.SOAK_ROUNDS },
  (_, index) => settings.SOAK_SEED + index
);
const coverage = new Coverage();

setUpTestServer();
beforeAll(installStatusTriggers);
afterAll(() => console.log(coverage.formatHistogram()));

function listUnexpectedErrors(instances: ServerInstance[]) {
  const errors = listLoggedErrors(instances.flatMap(({ logLines }) => logLines));
  return errors.filter((message) => !CONNECTION_ERROR_PATTERN.test(message));
}

async function startInstances() {
  const instances = [new ServerInstance('soak_1'), new ServerInstance('soak_2')];
  for (const instance of instances) onTestFinished(() => instance.kill());
  onTestFailed(() => console.error(listUnexpectedErrors(instances)));
  publishClock();
  await Promise.all(instances.map((instance) => instance.start()));
  return instances;
}

async function runOperationsUnderFaults(instances: ServerInstance[], seed: number) {
  const random = createRandom(seed);
  const simulation = await startSimulation(createDriver(instances, random, coverage));
  let remainingCount = OPERATIONS_PER_ROUND;
  const endRound = () => void (remainingCount = 0);
  onTestFinished(endRound);

  async function runClient() {
    while (remainingCount > 0) {
      remainingCount -= 1;
      const state = await expectConsistentState(simulation, coverage);
      const step = pickStep(simulation, state);
      coverage.recordEvent(`${step.name} ${await runStep(simulation, step, state)}`);
    }
  }

  const tasks = [
    ...Array.from({ length: CLIENT_COUNT }, runClient),
    injectFaults({ instances, random, coverage }, () => remainingCount === 0),
  ];
  // After a failure the other tasks finish first, so that none writes into the next round.
  await Promise.all(tasks.map((task) => task.catch(endRound)));
  await Promise.all(tasks);
  return simulation;
}

/** A killed worker's jobs are unlocked after 10 minutes of real time, which this skips. */
async function recoverAbandonedJobs() {
  await testServer.context.db.execute(
    sql`UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '10 minutes'`
  );
  await runJobs();
  await runQueuedJobs();
}

async function listUnfinishedJobs() {
  const { rows } = await testServer.context.db.execute(sql`
    SELECT task_identifier, last_error FROM graphile_worker.jobs
    WHERE task_identifier IN ${Object.keys(queuedTasks)}
  `);
  return rows;
}

it.for(seeds)(
  'keeps every invariant and acknowledged write under faults, with seed %i',
  { timeout: ROUND_TIMEOUT_MS },
  async (seed) => {
    const instances = await startInstances();

    const simulation = await runOperationsUnderFaults(instances, seed);
    await recoverAbandonedJobs();
    await catchUpWithGateway(simulation);

    await expectSettledState(simulation, coverage);
    expect(await listUnfinishedJobs()).toEqual([]);
    expect(instances.map(({ crashCount }) => crashCount)).toEqual([0, 0]);
    expect(listUnexpectedErrors(instances)).toEqual([]);
    expect(coverage.listMissingEvents([...REQUIRED_EVENTS, ...REQUIRED_FAULTS])).toEqual([]);
  }
);

import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { queuedTasks } from '../../src/jobs/tasks.js';
import {
  expectConsistentState,
  expectSettledState,
  listLoggedErrors,
} from '../support/simulation/assertions.js';
import { catchUpWithGateway } from '../support/simulation/catchUp.js';
import { Coverage, REQUIRED_EVENTS } from '../support/simulation/coverage.js';
import { RAISED_RATE_LIMITS } from '../support/simulation/environment.js';
import type { Driver } from '../support/simulation/simulation.js';
import { installStatusTriggers } from '../support/simulation/statusChanges.js';
import { pickStep, runStep, startSimulation } from '../support/simulation/steps.js';
import { advanceClock } from '../support/testClock.js';
import { resetTestServer, runJobs, setUpTestServer, testServer } from '../support/testServer.js';

const SEQUENCE_LENGTH = 250;
const SEQUENCE_TIMEOUT_MS = 120_000;

const settings = z
  .object({
    MODEL_OPERATIONS: z.coerce.number().int().positive().optional(),
    MODEL_SEED: z.coerce.number().int().default(1),
    MODEL_PATH: z.string().default(''),
  })
  .parse(process.env);
const sequenceCount = Math.ceil((settings.MODEL_OPERATIONS ?? 500) / SEQUENCE_LENGTH);

setUpTestServer(RAISED_RATE_LIMITS);
beforeAll(installStatusTriggers);

function createDriver(generate: fc.GeneratorValue): Driver {
  return {
    pickItem: (items) => items[generate(fc.nat, items.length - 1)],
    dispatchRequest: (send) => send(testServer.url),
    async advanceClock(duration) {
      advanceClock(duration);
      await runJobs();
    },
  };
}

async function runSequence(driver: Driver, trace: fc.ContextValue, coverage: Coverage) {
  await resetTestServer();
  // The deleted rows of earlier sequences would slow down every table scan.
  await testServer.context.db.execute(sql`VACUUM`);
  const simulation = await startSimulation(driver);

  let state = await simulation.readState();
  for (let index = 0; index < SEQUENCE_LENGTH; index += 1) {
    const step = pickStep(simulation, state);
    trace.log(`${step.name} ${JSON.stringify(step.target)}`);
    coverage.recordEvent(`${step.name} ${await runStep(simulation, step, state)}`);
    state = await expectConsistentState(simulation, coverage);
  }

  await catchUpWithGateway(simulation);
  await expectSettledState(simulation, coverage);
  expect(listLoggedErrors(testServer.logLines)).toEqual([]);
}

it(
  'keeps every invariant through random sequences of operations',
  { timeout: sequenceCount * SEQUENCE_TIMEOUT_MS },
  async () => {
    // A PDF is slow to render and affects no invariant. The soak test renders them.
    vi.spyOn(queuedTasks, 'storeAgreementPdf').mockResolvedValue();
    const coverage = new Coverage();
    const property = fc.asyncProperty(fc.gen(), fc.context(), (generate, trace) =>
      runSequence(createDriver(generate), trace, coverage)
    );

    // Each step depends on the state that the earlier steps left, so shrinking is of no use.
    await fc.assert(property, {
      seed: settings.MODEL_SEED,
      path: settings.MODEL_PATH,
      numRuns: sequenceCount,
      unbiased: true,
      endOnFailure: true,
    });

    if (settings.MODEL_OPERATIONS) console.log(coverage.formatHistogram());
    expect(coverage.listMissingEvents(REQUIRED_EVENTS)).toEqual([]);
  }
);

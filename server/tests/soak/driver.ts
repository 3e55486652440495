import { sql } from 'drizzle-orm';
import type { Random } from '../../dev/seed/random.js';
import { periodicTasks } from '../../src/jobs/tasks.js';
import type { Coverage } from '../support/simulation/coverage.js';
import type { Driver, RequestSender } from '../support/simulation/simulation.js';
import { advanceClock } from '../support/testClock.js';
import { testServer } from '../support/testServer.js';
import { publishClock, type ServerInstance } from './instance.js';

const MAX_ATTEMPT_COUNT = 3;

/** The instances schedule these by the real time, which a clock jump does not move. */
async function enqueuePeriodicTasks() {
  for (const { name } of periodicTasks) {
    await testServer.context.db.execute(
      sql`SELECT graphile_worker.add_job(${name}, job_key := ${name}, max_attempts := 1)`
    );
  }
}

/** Plays a load balancer, and a client that repeats a request after a 503. */
export function createDriver(
  instances: ServerInstance[],
  random: Random,
  coverage: Coverage
): Driver {
  async function sendToAnyInstance(send: RequestSender) {
    const instance = random.pickItem(instances.filter(({ url }) => url));
    instance.openRequestCount += 1;
    try {
      return await send(String(instance.url));
    } catch (error) {
      // `fetch` reports a lost connection as a TypeError. Its timeout fails the test.
      if (!(error instanceof TypeError)) throw error;
      coverage.recordEvent('requests with no response');
      return { status: 503, text: error.message };
    } finally {
      instance.openRequestCount -= 1;
    }
  }

  return {
    pickItem: random.pickItem,

    async dispatchRequest(send) {
      for (let attemptCount = 1; ; attemptCount += 1) {
        const response = await sendToAnyInstance(send);
        if (response.status !== 503 || attemptCount === MAX_ATTEMPT_COUNT) return response;
        coverage.recordEvent('requests repeated');
      }
    },

    async advanceClock(duration) {
      advanceClock(duration);
      publishClock();
      await enqueuePeriodicTasks();
    },
  };
}

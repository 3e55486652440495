import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import type { Database } from '../src/db/client.js';
import { periodicTasks } from '../src/jobs/tasks.js';
import { createWorkerOptions } from '../src/jobs/worker.js';
import type { ServiceContext } from '../src/services/context.js';

const POLL_INTERVAL_MS = 20;

/** A lock older than 30 seconds belongs to a worker that was killed. */
async function hasRunningJob(db: Database): Promise<boolean> {
  const { rows } = await db.execute(
    sql`SELECT 1 FROM graphile_worker.jobs WHERE locked_at > now() - interval '30 seconds'`
  );
  return rows.length > 0;
}

/** Runs every job that is ready, and waits for those that a background worker has started. */
export async function drainJobQueue(context: ServiceContext): Promise<void> {
  const options = createWorkerOptions(context);
  await runOnce(options);
  while (await hasRunningJob(context.db)) {
    await setTimeout(POLL_INTERVAL_MS);
    await runOnce(options);
  }
}

/** Calls each periodic task once, then drains the job queue. */
export async function runAllJobs(context: ServiceContext): Promise<void> {
  for (const task of periodicTasks) await task.run(context);
  await drainJobQueue(context);
}

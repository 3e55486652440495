import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, inject, onTestFailed } from 'vitest';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databases.js';
import { deleteAllRows } from '../../dev/deleteAllRows.js';
import { createDevApp } from '../../dev/devApp.js';
import { readDevConfig } from '../../dev/devConfig.js';
import { startDevRuntime, type DevRuntime } from '../../dev/devRuntime.js';
import { drainJobQueue, runAllJobs } from '../../dev/jobRuns.js';
import type { Environment } from '../../src/config.js';
import { startHttpServer, type HttpServer } from '../../src/httpServer.js';
import { createLogger } from '../../src/logger.js';
import { setClock, START_TIME, testClock } from './testClock.js';

/** The server of the running test file. `logLines` holds the running test's log. */
export let testServer: DevRuntime & { url: string; logLines: string[] };

/** Empties the database and the log, and sets the clock to `START_TIME`. */
export async function resetTestServer() {
  setClock(START_TIME);
  testServer.logLines.length = 0;
  await deleteAllRows(testServer.context.db);
}

/** Gives the test file its own server and database. Each test starts with no rows, at `START_TIME`. */
export function setUpTestServer(environment: Environment = {}) {
  let httpServer: HttpServer;
  let storageDirectory: string;

  beforeAll(async () => {
    const templateUrl = inject('templateDatabaseUrl');
    const databaseName = `${getDatabaseName(templateUrl)}_${randomBytes(4).toString('hex')}`;
    storageDirectory = await mkdtemp(join(tmpdir(), 'chaabi-test-'));
    const config = readDevConfig({
      DATABASE_URL: replaceDatabaseName(templateUrl, databaseName),
      STORAGE_DIRECTORY: storageDirectory,
      ...environment,
    });
    await createDatabase(config.databaseUrl, templateUrl);

    const logLines: string[] = [];
    const logger = createLogger('info', { write: (line) => logLines.push(line) });
    const runtime = await startDevRuntime(config, logger, async () => testClock);
    httpServer = await startHttpServer(createDevApp(runtime), 0, '127.0.0.1');
    testServer = { ...runtime, url: `http://127.0.0.1:${httpServer.port}`, logLines };
  });

  beforeEach(async () => {
    await resetTestServer();
    await rm(storageDirectory, { recursive: true, force: true });
    onTestFailed(() => console.error(testServer.logLines.filter((line) => line.includes('"err"'))));
  });

  afterAll(async () => {
    await httpServer.close();
    await testServer.close();
    await dropDatabase(testServer.config.databaseUrl);
    await rm(storageDirectory, { recursive: true, force: true });
  });
}

/** Calls each periodic task once, then runs the queued jobs. No job runs unless a test asks. */
export function runJobs() {
  return runAllJobs(testServer.context);
}

export async function runJobsAt(isoInstant: string) {
  setClock(isoInstant);
  await runJobs();
}

/** Runs the queued jobs only, including failed ones that are waiting for their retry. */
export async function runQueuedJobs() {
  await testServer.context.db.execute(sql`
    SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now())
  `);
  await drainJobQueue(testServer.context);
}

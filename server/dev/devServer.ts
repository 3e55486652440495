import { rm } from 'node:fs/promises';
import createPrettyStream from 'pino-pretty';
import type { Config } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { startHttpServer } from '../src/httpServer.js';
import { startWorker } from '../src/jobs/worker.js';
import { createLogger } from '../src/logger.js';
import { waitForShutdownSignal } from '../src/process.js';
import { createDatabaseIfMissing, dropDatabase } from './databases.js';
import { createDevApp } from './devApp.js';
import { openDevClock } from './devClock.js';
import { getDataDirectory } from './devConfig.js';
import { startDevRuntime, type DevRuntime } from './devRuntime.js';
import { seedDatabaseIfEmpty } from './seed/seedDatabase.js';

/** Creates the database if it is missing, migrates it, and seeds it if it is empty. */
export async function startSeededRuntime(config: Config): Promise<DevRuntime> {
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const logger = createLogger(config.logLevel, createPrettyStream());
  const runtime = await startDevRuntime(config, logger, openDevClock);
  await seedDatabaseIfEmpty(runtime);
  return runtime;
}

/** Serves the API and runs its jobs until the process receives a shutdown signal. */
export async function runDevServer(config: Config): Promise<void> {
  const runtime = await startSeededRuntime(config);
  const worker = await startWorker(runtime.context);
  const server = await startHttpServer(createDevApp(runtime), config.port);
  // The end-to-end tests read the address from this line.
  console.log(`Chaabi API listening on http://127.0.0.1:${server.port}`);

  await waitForShutdownSignal();
  await Promise.all([server.close(), worker.stop()]);
  await runtime.close();
}

export async function deleteDevData(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(getDataDirectory(databaseUrl), { recursive: true, force: true });
}

import createPrettyStream from 'pino-pretty';
import type { Config } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { startHttpServer, type HttpServer } from '../src/httpServer.js';
import { startWorker } from '../src/jobs/worker.js';
import { createLogger } from '../src/logger.js';
import { createDatabaseIfMissing } from './databases.js';
import { createDevApp } from './devApp.js';
import { openDevClock } from './devClock.js';
import { startDevRuntime, type DevRuntime } from './devRuntime.js';
import { seedDatabaseIfEmpty } from './seed/seedDatabase.js';

/** Creates the database if it is missing, migrates it, and seeds it if it is empty. */
export async function startSeededRuntime(config: Config, startTime?: Date): Promise<DevRuntime> {
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const logger = createLogger(config.logLevel, createPrettyStream());
  const runtime = await startDevRuntime(config, logger, (db) => openDevClock(db, startTime));
  await seedDatabaseIfEmpty(runtime);
  return runtime;
}

/** Serves the API and runs its jobs. */
export async function startDevServer(config: Config): Promise<HttpServer> {
  const runtime = await startSeededRuntime(config);
  const worker = await startWorker(runtime.context);
  const server = await startHttpServer(createDevApp(runtime), config.port);
  // The end-to-end tests read the address from this line.
  console.log(`Chaabi API listening on http://127.0.0.1:${server.port}`);

  return {
    port: server.port,
    async close() {
      await Promise.all([server.close(), worker.stop()]);
      await runtime.close();
    },
  };
}

import { createApp } from './app.js';
import type { Config } from './config.js';
import { createContext, type Endpoints } from './createContext.js';
import { openDatabase } from './db/client.js';
import type { Clock } from './domain/clock.js';
import { startHttpServer } from './httpServer.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';
import { handleUnhandledRejection, waitForShutdownSignal } from './process.js';
import { runStartupChecks } from './startupChecks.js';

/** Serves the API and runs its jobs until the process gets a shutdown signal. */
export async function runServer(config: Config, endpoints: Endpoints, clock: Clock): Promise<void> {
  const logger = createLogger(config.logLevel);
  process.on('unhandledRejection', (reason) => handleUnhandledRejection(logger, reason));
  const db = openDatabase(config.databaseUrl, config.databasePoolSize, logger);
  const context = await createContext(config, endpoints, { db, logger, clock });
  await runStartupChecks(context);

  const worker = await startWorker(context);
  const server = await startHttpServer(createApp(context, config), config.port, config.host);
  logger.info({ port: server.port }, 'Server listening');

  // A worker that fails ends the process. Otherwise no booking would expire and no refund be sent.
  await Promise.race([waitForShutdownSignal(), worker.promise]);
  logger.info('Server shutting down');
  await Promise.all([server.close(), worker.stop()]);
  await db.close();
}

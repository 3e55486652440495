import { createApp } from './app.js';
import { readConfig } from './config.js';
import { createContext, type Endpoints } from './createContext.js';
import { openDatabase } from './db/client.js';
import { systemClock } from './domain/clock.js';
import { startHttpServer } from './httpServer.js';
import { GOOGLE_JWKS_URL } from './integrations/googleIdentity.js';
import { RAZORPAY_API_URL } from './integrations/razorpay/client.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';
import { runEntryPoint, waitForShutdownSignal } from './process.js';

const ENDPOINTS: Endpoints = { googleJwksUrl: GOOGLE_JWKS_URL, razorpayUrl: RAZORPAY_API_URL };

await runEntryPoint(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const db = openDatabase(config.databaseUrl, config.databasePoolSize, logger);
  const context = await createContext(config, ENDPOINTS, { db, logger, clock: systemClock });

  const worker = await startWorker(context);
  const server = await startHttpServer(createApp(context, config), config.port, config.host);
  logger.info({ port: server.port }, 'Server listening');

  // A worker that fails ends the process. Otherwise no booking would expire and no refund be sent.
  await Promise.race([waitForShutdownSignal(), worker.promise]);
  logger.info('Server shutting down');
  await Promise.all([server.close(), worker.stop()]);
  await db.close();
});

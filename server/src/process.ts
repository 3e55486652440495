import { once } from 'node:events';
import type { Logger } from 'pino';
import { ConfigError } from './config.js';
import { isConnectionError } from './db/connectionErrors.js';

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}

/**
 * graphile-worker does not await the query that ends a job, so a lost connection can reject it with no
 * handler. `unlockAbandonedJobs` recovers that job. Any other `reason` ends the process.
 */
export function handleUnhandledRejection(logger: Logger, reason: unknown): void {
  if (!isConnectionError(reason)) throw reason;
  logger.warn({ err: reason }, 'A background query lost its connection');
}

/** Runs an entry point. A ConfigError is the operator's to fix, so it prints with no stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}

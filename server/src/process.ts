import { once } from 'node:events';
import { ConfigError } from './config.js';

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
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

import { createInterface } from 'node:readline';
import { runEntryPoint, waitForShutdownSignal } from '../../src/process.js';
import { readDevConfig } from '../devConfig.js';
import { cloneDevData, deleteDevData } from '../devData.js';
import { startDevServer } from '../devServer.js';

// Reads database addresses from stdin. For each, it replaces the running server with one that serves a
// new clone on a free port. One process serves many tests, because loading its modules takes seconds.

/** Returns a function that stops the server and deletes its clone. */
async function serveClone(templateUrl: string): Promise<() => Promise<void>> {
  const cloneUrl = await cloneDevData(templateUrl);
  const config = readDevConfig({ ...process.env, DATABASE_URL: cloneUrl, PORT: '0' });
  const server = await startDevServer(config);
  return async () => {
    await server.close();
    await deleteDevData(cloneUrl);
  };
}

await runEntryPoint(async () => {
  const lines = createInterface(process.stdin);
  void waitForShutdownSignal().then(() => lines.close());

  // DROP DATABASE waits for a checkpoint, so the next server starts without waiting for it.
  const cleanups: Promise<void>[] = [];
  let cleanUp = (): Promise<void> => Promise.resolve();
  for await (const templateUrl of lines) {
    cleanups.push(cleanUp());
    cleanUp = await serveClone(templateUrl);
  }
  await Promise.all([...cleanups, cleanUp()]);
});

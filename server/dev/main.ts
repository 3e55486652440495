import { runEntryPoint, waitForShutdownSignal } from '../src/process.js';
import { readDevConfig } from './devConfig.js';
import { startDevServer } from './devServer.js';

await runEntryPoint(async () => {
  const server = await startDevServer(readDevConfig(process.env));
  await waitForShutdownSignal();
  await server.close();
});

import { runEntryPoint } from '../../src/process.js';
import { readDevConfig } from '../devConfig.js';
import { startSeededRuntime } from '../devServer.js';
import { drainJobQueue } from '../jobRuns.js';

await runEntryPoint(async () => {
  const runtime = await startSeededRuntime(readDevConfig(process.env));
  // Otherwise every clone of this database would run the seed's jobs.
  await drainJobQueue(runtime.context);
  await runtime.close();
});

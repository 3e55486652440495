import { runEntryPoint } from '../../src/process.js';
import { readDevConfig } from '../devConfig.js';
import { startSeededRuntime } from '../devServer.js';
import { drainJobQueue } from '../jobRuns.js';

// Takes an optional ISO 8601 instant, at which the clock of a new database starts.

await runEntryPoint(async () => {
  const startTime = process.argv[2] ? new Date(process.argv[2]) : undefined;
  const runtime = await startSeededRuntime(readDevConfig(process.env), startTime);
  // Otherwise every clone of this database would run the seed's jobs.
  await drainJobQueue(runtime.context);
  await runtime.close();
});

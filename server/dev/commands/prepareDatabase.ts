import { runEntryPoint } from '../../src/process.js';
import { readDevConfig } from '../devConfig.js';
import { startSeededRuntime } from '../devServer.js';

await runEntryPoint(async () => {
  const runtime = await startSeededRuntime(readDevConfig(process.env));
  await runtime.close();
});

import { runEntryPoint } from '../src/process.js';
import { readDevConfig } from './devConfig.js';
import { runDevServer } from './devServer.js';

await runEntryPoint(() => runDevServer(readDevConfig(process.env)));

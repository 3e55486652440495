import { runEntryPoint } from '../../src/process.js';
import { readDevConfig } from '../devConfig.js';
import { deleteDevData } from '../devData.js';

await runEntryPoint(() => deleteDevData(readDevConfig(process.env).databaseUrl));

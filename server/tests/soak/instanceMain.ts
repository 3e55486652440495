import { readFileSync } from 'node:fs';
import { readDevConfig } from '../../dev/devConfig.js';
import { runEntryPoint } from '../../src/process.js';
import { runServer } from '../../src/runServer.js';

const { endpoints, clockPath } = JSON.parse(process.argv[2]);

/** The test writes the time to a file, so both instances see a clock jump at once. */
const clock = { now: () => new Date(readFileSync(clockPath, 'utf8')) };

// The IPC channel closes when the test's process ends, however it ends.
process.once('disconnect', () => process.exit(1));

await runEntryPoint(() => runServer(readDevConfig(process.env), endpoints, clock));

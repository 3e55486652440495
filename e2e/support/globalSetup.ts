import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { runTemplateCommand, SERVER_DIRECTORY } from './apiServer';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

/** The server's time when it seeds, so that no test depends on the date or the hour of its run. */
const START_TIME = '2027-01-08T14:00:00+05:30';

/** Exports the browser preview, serves it until the process exits, and returns its address. */
async function serveBrowserPreview() {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--no-minify',
      `--max-workers=${availableParallelism()}`,
      'dev',
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );

  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Set E2E_APP_URL to the address of a running browser preview to skip the export. */
export default async function prepareTestRun() {
  process.loadEnvFile(path.join(SERVER_DIRECTORY, '.env.development'));
  const templateUrl = new URL(String(process.env.DATABASE_URL));
  templateUrl.pathname = `/chaabi_e2e_${randomBytes(4).toString('hex')}`;
  process.env.E2E_TEMPLATE_DATABASE_URL = templateUrl.href;

  const [appUrl] = await Promise.all([
    process.env.E2E_APP_URL ?? serveBrowserPreview(),
    runTemplateCommand('prepareDatabase', START_TIME),
  ]);
  process.env.E2E_APP_URL = appUrl;

  return () => runTemplateCommand('dropDatabase');
}

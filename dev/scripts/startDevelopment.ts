import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

// `npm run dev`: prepares the database, then runs the API and Expo until either one exits.

const SERVER_DIRECTORY = path.resolve('server');
const TSX_CLI = path.join(SERVER_DIRECTORY, 'node_modules/tsx/dist/cli.mjs');
const EXPO_CLI = require.resolve('expo/bin/cli');

if (!existsSync(TSX_CLI)) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

const preparation = spawnSync(process.execPath, [TSX_CLI, 'dev/commands/prepareDatabase.ts'], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

const { PORT: apiPort, ...expoEnvironment } = process.env;
const children = [
  spawn(process.execPath, [TSX_CLI, 'watch', '--clear-screen=false', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  // Expo has the terminal, so its QR code and key commands work.
  spawn(process.execPath, [EXPO_CLI, 'start', '--go', ...process.argv.slice(2), 'dev'], {
    env: { ...expoEnvironment, API_PORT: apiPort },
    stdio: 'inherit',
  }),
];

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

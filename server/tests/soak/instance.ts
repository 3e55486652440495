import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { RAISED_RATE_LIMITS } from '../support/simulation/environment.js';
import { testClock } from '../support/testClock.js';
import { testServer } from '../support/testServer.js';

const ENTRY_URL = new URL('./instanceMain.ts', import.meta.url);

function getStorageDirectory() {
  return (testServer.config.storage as { directory: string }).directory;
}

function getClockPath() {
  return join(getStorageDirectory(), 'clock');
}

/** Gives the instances the time of `testClock`. The rename keeps them from reading half a file. */
export function publishClock() {
  const temporaryPath = `${getClockPath()}.tmp`;
  mkdirSync(getStorageDirectory(), { recursive: true });
  writeFileSync(temporaryPath, testClock.now().toISOString());
  renameSync(temporaryPath, getClockPath());
}

/** A process of the production server, on the database and the stand-ins of `testServer`. */
export class ServerInstance {
  /** Undefined unless the process is listening. */
  url?: string;
  openRequestCount = 0;
  crashCount = 0;
  readonly logLines: string[] = [];
  private child?: ChildProcess;

  /** @param name Identifies the instance's connections in `pg_stat_activity`. */
  constructor(private readonly name: string) {}

  async start() {
    const options = { endpoints: testServer.standIns.endpoints, clockPath: getClockPath() };
    const child = fork(ENTRY_URL, [JSON.stringify(options)], {
      execArgv: ['--import', 'tsx'],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      env: {
        ...RAISED_RATE_LIMITS,
        DATABASE_URL: testServer.config.databaseUrl,
        PGAPPNAME: this.name,
        STORAGE_DIRECTORY: getStorageDirectory(),
        LISTEN_HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        RAZORPAY_TIMEOUT_MS: '1000',
      },
    });
    this.child = child;

    this.url = await new Promise((resolve, reject) => {
      createInterface({ input: child.stdout as Readable }).on('line', (line) => {
        this.logLines.push(line);
        if (line.includes('Server listening')) resolve(`http://127.0.0.1:${JSON.parse(line).port}`);
      });
      child.once('exit', (exitCode) => {
        this.url = undefined;
        if (!child.killed) this.crashCount += 1;
        reject(new Error(`Instance ${this.name} exited with code ${exitCode} before it listened`));
      });
    });
  }

  async kill() {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  /** Returns the number of connections that PostgreSQL ended. */
  async dropConnections() {
    const { rows } = await testServer.context.db.execute(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = ${this.name}
    `);
    return rows.length;
  }
}

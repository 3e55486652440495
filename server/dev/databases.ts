import pg from 'pg';
import { ConfigError } from '../src/config.js';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Runs a statement in the `postgres` database, since the one in `databaseUrl` may not exist. */
async function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  values: string[] = []
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" ` +
        `(${error.message || error.code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL to its address, for example:\n' +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/chaabi_dev'
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** @param templateUrl A database to clone. It must have no open connection. */
export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template1';
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template}`
  );
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)]
  );
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (!(await hasDatabase(databaseUrl))) await createDatabase(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`
  );
}

import { once } from 'node:events';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** The first parameter of a query function that works inside and outside a transaction. */
export type Queryable = Database | Transaction;

type ClosableDatabase = Database & {
  /** Resolves when every connection has closed. */
  close(): Promise<void>;
};

const COLUMN_CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 15_000;

/**
 * Drizzle's own `transaction` never releases a client whose BEGIN fails, so each connection that is
 * lost at that moment would shrink the pool for good.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (runQueries, config) => {
    const client = await pool.connect();
    const db = databasesByClient.get(client) ?? drizzle({ client, casing: COLUMN_CASING });
    databasesByClient.set(client, db);
    return db.transaction(runQueries, config).finally(() => client.release());
  };
}

export function openDatabase(url: string, poolSize: number, logger: Logger): ClosableDatabase {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  // An `error` event with no listener ends the process. The pool emits it for an idle client, and a
  // checked-out client emits it itself.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'PostgreSQL connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  let connectionCount = 0;
  pool.on('connect', () => (connectionCount += 1));
  pool.on('remove', () => (connectionCount -= 1));

  async function closePool(): Promise<void> {
    // `pool.end` resolves once it has asked each client to disconnect. `remove` follows the disconnect.
    await pool.end();
    while (connectionCount > 0) await once(pool, 'remove');
  }

  return Object.assign(drizzle({ client: pool, casing: COLUMN_CASING }), {
    transaction: createTransactionRunner(pool),
    close: closePool,
  });
}

/** Returns the row of a statement that always yields one, such as `INSERT ... RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

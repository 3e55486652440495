import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import type { Queryable } from './client.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations, the job queue's included. Concurrent callers run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('chaabi_migrations'))");
    await runMigrations({ connectionString: databaseUrl });
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

async function countAppliedMigrations(db: Queryable): Promise<number> {
  const { rowCount: tableCount } = await db.execute(
    sql`SELECT FROM pg_tables WHERE schemaname = 'drizzle' AND tablename = '__drizzle_migrations'`
  );
  return tableCount === 0 ? 0 : db.$count(sql`drizzle.__drizzle_migrations`);
}

/** False for a database that is ahead of this build, as it is during an upgrade. */
export async function hasPendingMigrations(db: Queryable): Promise<boolean> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  return (await countAppliedMigrations(db)) < migrations.length;
}

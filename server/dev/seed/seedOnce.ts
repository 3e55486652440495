import { sql } from 'drizzle-orm';
import type { Database } from '../../src/db/client.js';
import { users } from '../../src/db/tables/users.js';

async function wasSeedInterrupted(db: Database): Promise<boolean> {
  const { rows } = await db.execute(
    sql`SELECT 1 WHERE to_regclass('dev.seed_in_progress') IS NOT NULL`
  );
  return rows.length > 0;
}

async function deleteSeededRows(db: Database): Promise<void> {
  await db.execute(sql`
    TRUNCATE users, cities CASCADE;
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))
  `);
}

/**
 * Calls `runSeed` if the database has no user. The seed spans many transactions, so a marker table
 * exists while it runs, and a start that finds the marker deletes the partial data and seeds again.
 */
export async function seedOnce(db: Database, runSeed: () => Promise<unknown>): Promise<void> {
  if (await wasSeedInterrupted(db)) await deleteSeededRows(db);
  if ((await db.$count(users)) > 0) return;

  await db.execute(
    sql`CREATE SCHEMA IF NOT EXISTS dev; CREATE TABLE IF NOT EXISTS dev.seed_in_progress ()`
  );
  await runSeed();
  await db.execute(sql`DROP TABLE dev.seed_in_progress`);
}

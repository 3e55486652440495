import { sql } from 'drizzle-orm';
import type { Database } from '../../src/db/client.js';
import { users } from '../../src/db/tables/users.js';
import { deleteAllRows } from '../deleteAllRows.js';

async function wasSeedInterrupted(db: Database): Promise<boolean> {
  const { rows } = await db.execute(
    sql`SELECT 1 WHERE to_regclass('dev.seed_in_progress') IS NOT NULL`
  );
  return rows.length > 0;
}

/**
 * Calls `runSeed` if the database has no user. The seed spans many transactions, so a marker table
 * exists while it runs, and a start that finds the marker deletes the partial data and seeds again.
 */
export async function seedOnce(db: Database, runSeed: () => Promise<unknown>): Promise<void> {
  if (await wasSeedInterrupted(db)) await deleteAllRows(db);
  if ((await db.$count(users)) > 0) return;

  await db.execute(
    sql`CREATE SCHEMA IF NOT EXISTS dev; CREATE TABLE IF NOT EXISTS dev.seed_in_progress ()`
  );
  await runSeed();
  await db.execute(sql`DROP TABLE dev.seed_in_progress`);
}

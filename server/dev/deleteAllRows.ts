import { sql } from 'drizzle-orm';
import type { Database } from '../src/db/client.js';

/**
 * Keeps only the development clock's offset. One statement deletes from all tables, so foreign keys
 * are checked only once all are empty.
 */
export async function deleteAllRows(db: Database): Promise<void> {
  const { rows } = await db.execute<{ name: string }>(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE (schemaname IN ('public', 'dev') AND tablename <> 'clock') OR tablename = '_private_jobs'
  `);
  const deletions = rows.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);
  await db.execute(
    sql.raw(`
      ALTER TABLE ledger_entries DISABLE TRIGGER ledger_entries_append_only;
      WITH ${deletions.join(', ')} SELECT;
      ALTER TABLE ledger_entries ENABLE TRIGGER ledger_entries_append_only
    `)
  );
}

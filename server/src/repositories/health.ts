import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';

export async function pingDatabase(db: Queryable): Promise<void> {
  await db.execute(sql`SELECT 1`);
}

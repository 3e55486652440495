import { sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../src/db/client.js';
import type { Clock } from '../src/domain/clock.js';

export interface AdjustableClock extends Clock {
  advanceBy(seconds: number): Promise<void>;
}

/** Real time plus an offset. The offset is stored with the data, so a restart never moves it back. */
export async function openDevClock(db: Database): Promise<AdjustableClock> {
  await db.execute(sql`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.clock AS SELECT 0::float8 AS offset_seconds
  `);

  let offsetSeconds = 0;
  const clock: AdjustableClock = {
    now: () => new Date(Date.now() + offsetSeconds * 1000),
    async advanceBy(seconds) {
      const { rows } = await db.execute<{ offset_seconds: number }>(
        sql`UPDATE dev.clock SET offset_seconds = offset_seconds + ${seconds} RETURNING offset_seconds`
      );
      offsetSeconds = getOnlyRow(rows).offset_seconds;
    },
  };

  // Loads the stored offset.
  await clock.advanceBy(0);
  return clock;
}

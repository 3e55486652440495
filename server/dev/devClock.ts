import { differenceInSeconds } from 'date-fns';
import { sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../src/db/client.js';
import type { Clock } from '../src/domain/clock.js';

export interface AdjustableClock extends Clock {
  advanceBy(seconds: number): Promise<void>;
}

/**
 * Real time plus an offset. The offset is stored with the data, so a restart never moves it back.
 * @param startTime The time of a database that has no stored offset yet. Defaults to real time.
 */
export async function openDevClock(db: Database, startTime?: Date): Promise<AdjustableClock> {
  const initialOffsetSeconds = startTime ? differenceInSeconds(startTime, new Date()) : 0;
  await db.execute(
    sql.raw(`
      CREATE SCHEMA IF NOT EXISTS dev;
      CREATE TABLE IF NOT EXISTS dev.clock AS SELECT ${initialOffsetSeconds}::float8 AS offset_seconds
    `)
  );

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

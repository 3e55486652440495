import type { SweepBatch } from '../domain/sweep.js';
import type { ServiceContext } from './context.js';

const SWEEP_BATCH_SIZE = 200;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

interface Sweep<Row> {
  /** Identifies the sweep in the log. */
  name: string;
  findBatch(batch: SweepBatch): Promise<Row[]>;
  /** Locks the row and checks its state again, because `findBatch` takes no lock. */
  processRow(row: Row): Promise<unknown>;
}

/** Processes each row that needs work once. A row that fails is logged and left for the next run. */
export async function sweepRows<Row extends { id: string }>(
  { logger }: Pick<ServiceContext, 'logger'>,
  { name, findBatch, processRow }: Sweep<Row>
): Promise<void> {
  let afterId = NIL_UUID;
  let rows: Row[];
  do {
    rows = await findBatch({ afterId, limit: SWEEP_BATCH_SIZE });
    for (const row of rows) {
      afterId = row.id;
      try {
        await processRow(row);
      } catch (error) {
        logger.error({ err: error, sweep: name, rowId: row.id }, 'Sweep failed for a row');
      }
    }
  } while (rows.length === SWEEP_BATCH_SIZE);
}

import type { ServiceContext } from './context.js';

interface Sweep<Row> {
  /** Identifies the sweep in the log. */
  name: string;
  /** Not paged: for a page in id order, PostgreSQL scans the primary key, not the deadline's index. */
  findRows(): Promise<Row[]>;
  /** Locks the row and checks its state again, because `findRows` takes no lock. */
  processRow(row: Row): Promise<unknown>;
}

/** Processes each row that needs work once. A row that fails is logged and left for the next run. */
export async function sweepRows<Row extends { id: string }>(
  { logger }: Pick<ServiceContext, 'logger'>,
  { name, findRows, processRow }: Sweep<Row>
): Promise<void> {
  for (const row of await findRows()) {
    try {
      await processRow(row);
    } catch (error) {
      logger.error({ err: error, sweep: name, rowId: row.id }, 'Sweep failed for a row');
    }
  }
}

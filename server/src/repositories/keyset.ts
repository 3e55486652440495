import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Cursor } from '../domain/paging.js';

export interface Keyset {
  /** Selects the rows after the cursor. Undefined on the first page. */
  condition: SQL | undefined;
  order: SQL[];
}

/** Builds the `WHERE` and `ORDER BY` parts of a page that is sorted by `columns`. */
export function buildKeyset(
  columns: [sortColumn: SQLWrapper, idColumn: SQLWrapper],
  direction: 'asc' | 'desc',
  cursor: Cursor | undefined
): Keyset {
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    condition: cursor && sql`${columns} ${operator} ${cursor}`,
    order: columns.map(direction === 'asc' ? asc : desc),
  };
}

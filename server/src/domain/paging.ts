export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 50;

/** The sort value and the id of the last row of the previous page. */
export type Cursor = [sortValue: string | number, id: string];

export interface PageRequest {
  limit: number;
  cursor?: Cursor;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** @param rows Up to `limit + 1` rows. The extra row shows that another page exists. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => [sortValue: string | number | Date, id: string]
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getCursor(lastItem))).toString('base64url'),
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => toItem(row)), nextCursor: page.nextCursor };
}

/** Returns the unvalidated content of `encodedCursor`, or undefined if it is not encoded JSON. */
export function decodeCursor(encodedCursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(encodedCursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

import { and, count, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/client.js';
import { bookings } from '../db/tables/bookings.js';
import { properties, type PropertyRow } from '../db/tables/properties.js';
import type { PropertyStatus } from '../domain/listings.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { ListingCounts } from '../schemas/owners.js';
import { IS_NON_TERMINAL_BOOKING } from './bookings.js';
import { buildKeyset } from './keyset.js';

export interface OwnedPropertyRow {
  property: PropertyRow;
  hasNonTerminalBooking: boolean;
}

export async function findOwnedPropertyPage(
  db: Queryable,
  ownerId: string,
  status: PropertyStatus | undefined,
  { limit, cursor }: PageRequest
): Promise<Page<OwnedPropertyRow>> {
  const keyset = buildKeyset([properties.createdAt, properties.id], 'desc', cursor);
  const rows = await db
    .select({
      property: properties,
      hasNonTerminalBooking: sql<boolean>`${bookings.id} IS NOT NULL`,
    })
    .from(properties)
    .leftJoin(bookings, and(eq(bookings.propertyId, properties.id), IS_NON_TERMINAL_BOOKING))
    .where(
      and(
        eq(properties.ownerId, ownerId),
        status && eq(properties.status, status),
        keyset.condition
      )
    )
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ property }) => [property.createdAt, property.id]);
}

export async function countOwnedProperties(db: Queryable, ownerId: string): Promise<ListingCounts> {
  const rows = await db
    .select({ status: properties.status, rowCount: count() })
    .from(properties)
    .where(eq(properties.ownerId, ownerId))
    .groupBy(properties.status);

  const counts = { draft: 0, pending: 0, verified: 0, rejected: 0, rented: 0, archived: 0 };
  for (const { status, rowCount } of rows) counts[status] = rowCount;
  return counts;
}

export async function countDrafts(db: Queryable, ownerId: string): Promise<number> {
  return db.$count(
    properties,
    and(eq(properties.ownerId, ownerId), eq(properties.status, 'draft'))
  );
}

function matchUnarchived(ownerId: string): SQL | undefined {
  return and(eq(properties.ownerId, ownerId), ne(properties.status, 'archived'));
}

export async function countUnarchivedListings(db: Queryable, ownerId: string): Promise<number> {
  return db.$count(properties, matchUnarchived(ownerId));
}

export async function lockUnarchivedProperties(
  tx: Transaction,
  ownerId: string
): Promise<PropertyRow[]> {
  return tx
    .select()
    .from(properties)
    .where(matchUnarchived(ownerId))
    .orderBy(properties.id)
    .for('no key update');
}

import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { listingApprovals, type ListingApprovalRow } from '../db/tables/listingApprovals.js';
import { properties, type PropertyRow } from '../db/tables/properties.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import { buildKeyset } from './keyset.js';

/** Equals the expression of `properties_queue_idx`. */
const queuedAt = sql`coalesce(${properties.submittedAt}, ${properties.createdAt})`;

export function getQueuedAt(property: PropertyRow): Date {
  return property.submittedAt ?? property.createdAt;
}

/** An undefined `cityId` selects the queue of every city. */
function matchQueue(cityId: string | undefined): SQL | undefined {
  return and(eq(properties.status, 'pending'), cityId ? eq(properties.cityId, cityId) : undefined);
}

export async function findPendingListingPage(
  db: Queryable,
  cityId: string | undefined,
  { limit, cursor }: PageRequest
): Promise<Page<PropertyRow>> {
  const keyset = buildKeyset([queuedAt, properties.id], 'asc', cursor);
  const rows = await db
    .select()
    .from(properties)
    .where(and(matchQueue(cityId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [getQueuedAt(row), row.id]);
}

export async function countPendingListings(
  db: Queryable,
  cityId: string | undefined
): Promise<number> {
  return db.$count(properties, matchQueue(cityId));
}

/** The oldest listing has position 1. */
export async function getQueuePosition(
  db: Queryable,
  cityId: string | undefined,
  property: PropertyRow
): Promise<number> {
  const isNotLater = sql`(${queuedAt}, ${properties.id}) <= (${getQueuedAt(property)}, ${property.id})`;
  return db.$count(properties, and(matchQueue(cityId), isNotLater));
}

/** The oldest pending listing that `adminId` does not own. */
export async function findNextReviewId(
  db: Queryable,
  cityId: string | undefined,
  adminId: string
): Promise<string | undefined> {
  const [property] = await db
    .select({ id: properties.id })
    .from(properties)
    .where(and(matchQueue(cityId), ne(properties.ownerId, adminId)))
    .orderBy(queuedAt, properties.id)
    .limit(1);
  return property?.id;
}

export async function findListingApproval(
  db: Queryable,
  propertyId: string
): Promise<ListingApprovalRow | undefined> {
  const [approval] = await db
    .select()
    .from(listingApprovals)
    .where(eq(listingApprovals.propertyId, propertyId));
  return approval;
}

export async function upsertListingApproval(
  db: Queryable,
  values: ListingApprovalRow
): Promise<void> {
  await db
    .insert(listingApprovals)
    .values(values)
    .onConflictDoUpdate({ target: listingApprovals.propertyId, set: values });
}

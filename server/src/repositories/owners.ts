import { and, count, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { agreements } from '../db/tables/agreements.js';
import { bookings } from '../db/tables/bookings.js';
import { properties, type PropertyRow } from '../db/tables/properties.js';
import { users } from '../db/tables/users.js';
import { NON_TERMINAL_BOOKING_STATUSES } from '../domain/bookings.js';
import type { PropertyStatus } from '../domain/listings.js';
import { MAX_PAGE_SIZE, toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { ListingCounts } from '../schemas/owners.js';
import { buildKeyset } from './keyset.js';

export interface OwnedPropertyRow {
  property: PropertyRow;
  hasNonTerminalBooking: boolean;
}

export interface AgreementToSignRow extends Pick<PropertyRow, 'coverFileKey' | 'coverBlurhash'> {
  agreementId: string;
  tenantName: string;
  tenantSignedAt: Date | null;
  homeTitle: string;
  leaseMonths: number;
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
    .leftJoin(
      bookings,
      and(
        eq(bookings.propertyId, properties.id),
        inArray(bookings.status, NON_TERMINAL_BOOKING_STATUSES)
      )
    )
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

export async function countPropertyBookings(db: Queryable, propertyId: string): Promise<number> {
  return db.$count(bookings, eq(bookings.propertyId, propertyId));
}

export async function findAgreementsToSign(
  db: Queryable,
  { ownerId, propertyId }: { ownerId: string; propertyId?: string },
  now: Date
): Promise<AgreementToSignRow[]> {
  return db
    .select({
      agreementId: agreements.id,
      tenantName: users.name,
      tenantSignedAt: agreements.tenantSignedAt,
      homeTitle: bookings.title,
      leaseMonths: bookings.leaseMonths,
      coverFileKey: properties.coverFileKey,
      coverBlurhash: properties.coverBlurhash,
    })
    .from(bookings)
    .innerJoin(agreements, eq(agreements.bookingId, bookings.id))
    .innerJoin(users, eq(users.id, bookings.tenantId))
    .innerJoin(properties, eq(properties.id, bookings.propertyId))
    .where(
      and(
        eq(bookings.ownerId, ownerId),
        propertyId ? eq(bookings.propertyId, propertyId) : undefined,
        eq(bookings.status, 'confirmed'),
        gt(bookings.expiresAt, now),
        eq(agreements.status, 'tenant_signed')
      )
    )
    .orderBy(bookings.expiresAt, bookings.id)
    .limit(MAX_PAGE_SIZE);
}

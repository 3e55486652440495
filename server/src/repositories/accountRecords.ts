import { and, eq, inArray, ne } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Queryable, Transaction } from '../db/client.js';
import { bookings } from '../db/tables/bookings.js';
import { properties } from '../db/tables/properties.js';
import { visits } from '../db/tables/visits.js';

/** Locks each home that the user owns, has booked or visits. Id order keeps two callers from deadlocking. */
export async function lockUserProperties(tx: Transaction, userId: string): Promise<void> {
  const propertyIds = union(
    tx.select({ id: properties.id }).from(properties).where(eq(properties.ownerId, userId)),
    tx.select({ id: bookings.propertyId }).from(bookings).where(eq(bookings.tenantId, userId)),
    tx.select({ id: visits.propertyId }).from(visits).where(eq(visits.tenantId, userId))
  );
  await tx
    .select({ id: properties.id })
    .from(properties)
    .where(inArray(properties.id, propertyIds))
    .orderBy(properties.id)
    .for('no key update');
}

export async function countUnarchivedListings(db: Queryable, ownerId: string): Promise<number> {
  return db.$count(
    properties,
    and(eq(properties.ownerId, ownerId), ne(properties.status, 'archived'))
  );
}

import { and, eq, exists, inArray, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/client.js';
import { agreements, type AgreementRow } from '../db/tables/agreements.js';
import { bookings, type BookingRow } from '../db/tables/bookings.js';
import { properties, type PropertyRow } from '../db/tables/properties.js';
import { users, type UserRow } from '../db/tables/users.js';
import type { BookingParty, BookingStatus } from '../domain/bookings.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import { buildKeyset } from './keyset.js';
import { matchUserSearch, type UserSearch } from './userSearch.js';

type PartyRecord = Pick<UserRow, 'name' | 'phone'>;

/** A booking with the related rows that its views show. */
export interface BookingRecord {
  booking: BookingRow;
  property: Pick<PropertyRow, 'coverFileKey' | 'coverBlurhash'>;
  tenant: PartyRecord;
  owner: PartyRecord;
  agreement: Pick<AgreementRow, 'id' | 'status' | 'tenantSignedAt' | 'ownerSignedAt'> | null;
}

interface BookingFilter {
  role: BookingParty;
  propertyId?: string;
  status?: BookingStatus[];
}

const MAX_PARTY_LOOKUP_COUNT = 500;

const tenants = alias(users, 'tenants');
const owners = alias(users, 'owners');
const PARTY_COLUMNS = { tenant: bookings.tenantId, owner: bookings.ownerId };

async function selectBookingRecords(
  db: Queryable,
  condition: SQL | undefined,
  order: SQL[],
  limit: number
): Promise<BookingRecord[]> {
  return db
    .select({
      booking: bookings,
      property: { coverFileKey: properties.coverFileKey, coverBlurhash: properties.coverBlurhash },
      tenant: { name: tenants.name, phone: tenants.phone },
      owner: { name: owners.name, phone: owners.phone },
      agreement: {
        id: agreements.id,
        status: agreements.status,
        tenantSignedAt: agreements.tenantSignedAt,
        ownerSignedAt: agreements.ownerSignedAt,
      },
    })
    .from(bookings)
    .innerJoin(properties, eq(properties.id, bookings.propertyId))
    .innerJoin(tenants, eq(tenants.id, bookings.tenantId))
    .innerJoin(owners, eq(owners.id, bookings.ownerId))
    .leftJoin(agreements, eq(agreements.bookingId, bookings.id))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
}

export async function findBookingRecord(
  db: Queryable,
  bookingId: string
): Promise<BookingRecord | undefined> {
  const [record] = await selectBookingRecords(db, eq(bookings.id, bookingId), [], 1);
  return record;
}

async function selectBookingRecordPage(
  db: Queryable,
  filter: SQL | undefined,
  { limit, cursor }: PageRequest
): Promise<Page<BookingRecord>> {
  const keyset = buildKeyset([bookings.createdAt, bookings.id], 'desc', cursor);
  const condition = and(filter, keyset.condition);
  const records = await selectBookingRecords(db, condition, keyset.order, limit + 1);
  return toPage(records, limit, ({ booking }) => [booking.createdAt, booking.id]);
}

/** Few matching users are looked up by id. With more, a scan of the newest bookings soon has a page. */
async function buildPartyCondition(db: Queryable, search: UserSearch): Promise<SQL | undefined> {
  const isMatch = matchUserSearch(search);
  const matches = await db
    .select({ id: users.id })
    .from(users)
    .where(isMatch)
    .limit(MAX_PARTY_LOOKUP_COUNT + 1);
  if (matches.length <= MAX_PARTY_LOOKUP_COUNT) {
    const userIds = matches.map(({ id }) => id);
    return or(inArray(bookings.tenantId, userIds), inArray(bookings.ownerId, userIds));
  }

  const isParty = sql`${users.id} = ANY(ARRAY[${bookings.tenantId}, ${bookings.ownerId}])`;
  return exists(db.select({ id: users.id }).from(users).where(and(isParty, isMatch)));
}

/** Returns the bookings whose tenant or owner matches `search`, or all of them without one. */
export async function findBookingSearchPage(
  db: Queryable,
  search: UserSearch | undefined,
  pageRequest: PageRequest
): Promise<Page<BookingRecord>> {
  const filter = search && (await buildPartyCondition(db, search));
  return selectBookingRecordPage(db, filter, pageRequest);
}

export function findBookingRecordPage(
  db: Queryable,
  userId: string,
  { role, propertyId, status, ...pageRequest }: BookingFilter & PageRequest
): Promise<Page<BookingRecord>> {
  const filter = and(
    eq(PARTY_COLUMNS[role], userId),
    propertyId === undefined ? undefined : eq(bookings.propertyId, propertyId),
    status && inArray(bookings.status, status)
  );
  return selectBookingRecordPage(db, filter, pageRequest);
}

import { and, eq, gt } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/client.js';
import { agreements, type AgreementRow } from '../db/tables/agreements.js';
import { bookings } from '../db/tables/bookings.js';
import { properties, type PropertyRow } from '../db/tables/properties.js';
import { users } from '../db/tables/users.js';
import { MAX_PAGE_SIZE } from '../domain/paging.js';

export interface AgreementToSignRow extends Pick<PropertyRow, 'coverFileKey' | 'coverBlurhash'> {
  agreementId: string;
  tenantName: string;
  tenantSignedAt: Date | null;
  homeTitle: string;
  leaseMonths: number;
}

export async function findAgreement(
  db: Queryable,
  agreementId: string
): Promise<AgreementRow | undefined> {
  const [agreement] = await db.select().from(agreements).where(eq(agreements.id, agreementId));
  return agreement;
}

export async function findBookingAgreement(
  db: Queryable,
  bookingId: string
): Promise<AgreementRow | undefined> {
  const [agreement] = await db.select().from(agreements).where(eq(agreements.bookingId, bookingId));
  return agreement;
}

export async function getAgreement(db: Queryable, agreementId: string): Promise<AgreementRow> {
  return getOnlyRow(await db.select().from(agreements).where(eq(agreements.id, agreementId)));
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

export async function insertAgreement(
  db: Queryable,
  values: typeof agreements.$inferInsert
): Promise<AgreementRow> {
  return getOnlyRow(await db.insert(agreements).values(values).returning());
}

export async function updateAgreement(
  db: Queryable,
  agreementId: string,
  changes: Partial<AgreementRow>
): Promise<AgreementRow> {
  return getOnlyRow(
    await db.update(agreements).set(changes).where(eq(agreements.id, agreementId)).returning()
  );
}

import { eq } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/client.js';
import { agreements, type AgreementRow } from '../db/tables/agreements.js';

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

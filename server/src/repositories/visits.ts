import { and, eq, gt, inArray, lte, or, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { visits, type VisitRow } from '../db/tables/visits.js';
import { getEndedSlotCutoff } from '../domain/slots.js';
import { getAlertCutoff, NON_TERMINAL_VISIT_STATUSES } from '../domain/visits.js';

const IS_NON_TERMINAL = inArray(visits.status, NON_TERMINAL_VISIT_STATUSES);

/** The SQL form of `isVisitActive`. */
export function matchActiveVisits(now: Date): SQL | undefined {
  return and(IS_NON_TERMINAL, gt(visits.startsAt, getEndedSlotCutoff(now)));
}

export function matchUnassignedVisits(now: Date): SQL | undefined {
  return and(eq(visits.status, 'requested'), gt(visits.startsAt, now));
}

export async function findVisit(db: Queryable, visitId: string): Promise<VisitRow | undefined> {
  const [visit] = await db.select().from(visits).where(eq(visits.id, visitId));
  return visit;
}

/** Locks in id order, so transactions that need the same visits cannot deadlock. */
export async function lockVisits(tx: Transaction, visitIds: string[]): Promise<VisitRow[]> {
  return tx
    .select()
    .from(visits)
    .where(inArray(visits.id, visitIds))
    .orderBy(visits.id)
    .for('no key update');
}

export async function lockVisit(tx: Transaction, visitId: string): Promise<VisitRow | undefined> {
  const [visit] = await lockVisits(tx, [visitId]);
  return visit;
}

export async function lockFutureGuideVisits(
  tx: Transaction,
  guideId: string,
  now: Date
): Promise<VisitRow[]> {
  return tx
    .select()
    .from(visits)
    .where(
      and(eq(visits.guideId, guideId), eq(visits.status, 'scheduled'), gt(visits.startsAt, now))
    )
    .orderBy(visits.id)
    .for('no key update');
}

export async function findActiveTenantVisits(
  db: Queryable,
  tenantId: string,
  now: Date
): Promise<VisitRow[]> {
  return db
    .select()
    .from(visits)
    .where(and(eq(visits.tenantId, tenantId), matchActiveVisits(now)));
}

export async function findActivePropertyVisits(
  db: Queryable,
  propertyId: string,
  now: Date
): Promise<VisitRow[]> {
  return db
    .select()
    .from(visits)
    .where(and(eq(visits.propertyId, propertyId), matchActiveVisits(now)));
}

/** The active visits in which the user is the tenant or the owner. */
export async function findActiveUserVisits(
  db: Queryable,
  userId: string,
  now: Date
): Promise<VisitRow[]> {
  const isParty = or(eq(visits.tenantId, userId), eq(visits.ownerId, userId));
  return db
    .select()
    .from(visits)
    .where(and(isParty, matchActiveVisits(now)));
}

export async function hasScheduledGuideVisit(
  db: Queryable,
  guideId: string,
  propertyId: string
): Promise<boolean> {
  const visitCount = await db.$count(
    visits,
    and(
      eq(visits.guideId, guideId),
      eq(visits.propertyId, propertyId),
      eq(visits.status, 'scheduled')
    )
  );
  return visitCount > 0;
}

export async function insertVisit(
  db: Queryable,
  values: typeof visits.$inferInsert
): Promise<VisitRow> {
  return getOnlyRow(await db.insert(visits).values(values).returning());
}

export async function updateVisit(
  db: Queryable,
  visitId: string,
  changes: Partial<VisitRow>
): Promise<VisitRow> {
  return getOnlyRow(await db.update(visits).set(changes).where(eq(visits.id, visitId)).returning());
}

/** Takes the tenant's ended, unmarked visits to a home out of `visits_tenant_property_key`. */
export async function supersedeEndedVisits(
  tx: Transaction,
  { tenantId, propertyId }: Pick<VisitRow, 'tenantId' | 'propertyId'>,
  now: Date
): Promise<void> {
  await tx
    .update(visits)
    .set({ isSuperseded: true })
    .where(
      and(
        eq(visits.tenantId, tenantId),
        eq(visits.propertyId, propertyId),
        IS_NON_TERMINAL,
        lte(visits.startsAt, getEndedSlotCutoff(now))
      )
    );
}

async function selectVisits(db: Queryable, conditions: (SQL | undefined)[]): Promise<VisitRow[]> {
  return db
    .select()
    .from(visits)
    .where(and(...conditions));
}

export function findVisitsToAlert(db: Queryable, now: Date): Promise<VisitRow[]> {
  const isImminent = lte(visits.startsAt, getAlertCutoff(now));
  return selectVisits(db, [matchUnassignedVisits(now), isImminent, eq(visits.isAlertSent, false)]);
}

export function findStartedUnassignedVisits(db: Queryable, now: Date): Promise<VisitRow[]> {
  return selectVisits(db, [eq(visits.status, 'requested'), lte(visits.startsAt, now)]);
}

export function findVisitsToRemind(db: Queryable, now: Date): Promise<VisitRow[]> {
  return selectVisits(db, [lte(visits.remindAt, now)]);
}

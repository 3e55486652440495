import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, ne } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/client.js';
import { properties } from '../../src/db/tables/properties.js';
import type { UserRow } from '../../src/db/tables/users.js';
import { slots } from '../../src/db/tables/visits.js';
import { addDaysToDate, toBusinessDate, toInstant } from '../../src/domain/dates.js';
import { DEFAULT_ROLES } from '../../src/domain/users.js';
import type { VisitStatus } from '../../src/domain/visits.js';
import { assignGuide } from '../../src/services/visits/assignment.js';
import { cancelVisit } from '../../src/services/visits/cancellation.js';
import { markVisitOutcome, setMeetingPoint } from '../../src/services/visits/guideTasks.js';
import { createVisit } from '../../src/services/visits/scheduling.js';
import { seedAccount, toCaller, toExampleEmail } from './accounts.js';
import { getContextAt, type Seed } from './seed.js';

const LAKE_FLAT = 'Airy 1 BHK near the lake';
const GARDEN_HOUSE = 'Garden house with a roof terrace';

interface VisitExample {
  /** Without it, the `activeTenant` account. */
  tenantName?: string;
  /** A listing of the `owner` account. Without it, another owner's listing. */
  title?: string;
  dayOffset: number;
  hour: number;
  /** A visit whose slot has not ended stays scheduled instead of reaching an outcome. */
  status: VisitStatus;
  meetingPoint?: string;
}

const VISIT_EXAMPLES: VisitExample[] = [
  { dayOffset: -5, hour: 10, status: 'no_show' },
  { title: LAKE_FLAT, dayOffset: -3, hour: 16, status: 'cancelled' },
  { title: GARDEN_HOUSE, dayOffset: -2, hour: 17, status: 'completed' },
  { tenantName: 'Neha Joshi', title: LAKE_FLAT, dayOffset: 0, hour: 9, status: 'completed' },
  { tenantName: 'Vikram Shetty', title: GARDEN_HOUSE, dayOffset: 0, hour: 11, status: 'scheduled' },
  { tenantName: 'Fatima Sheikh', title: LAKE_FLAT, dayOffset: 0, hour: 15, status: 'scheduled' },
  { tenantName: 'Joseph Thomas', title: GARDEN_HOUSE, dayOffset: 0, hour: 18, status: 'requested' },
  {
    title: LAKE_FLAT,
    dayOffset: 1,
    hour: 11,
    status: 'scheduled',
    meetingPoint: 'Agara Lake, main gate',
  },
  { dayOffset: 4, hour: 17, status: 'requested' },
];

async function seedTenant(seed: Seed, { tenantName, hour }: VisitExample): Promise<UserRow> {
  if (!tenantName) return seed.accounts.activeTenant;
  return seedAccount(seed.context, {
    name: tenantName,
    email: toExampleEmail(tenantName),
    phone: `+91${9_123_458_000 + hour}`,
    roles: DEFAULT_ROLES,
  });
}

async function getPropertyId({ context, accounts, cities }: Seed, title?: string): Promise<string> {
  const isExample = title ? eq(properties.title, title) : ne(properties.ownerId, accounts.owner.id);
  const rows = await context.db
    .select({ id: properties.id })
    .from(properties)
    .where(
      and(isExample, eq(properties.cityId, cities.Bengaluru.id), eq(properties.status, 'verified'))
    )
    .orderBy(properties.title, properties.createdAt)
    .limit(1);
  return getOnlyRow(rows).id;
}

/** The slot job generates no slot in the past, so a past example needs its own. */
async function seedSlot({ context, cities }: Seed, startsAt: Date): Promise<string> {
  const rows = await context.db
    .insert(slots)
    .values({ cityId: cities.Bengaluru.id, startsAt, capacity: 1, templateCapacity: 1 })
    .onConflictDoUpdate({
      target: [slots.cityId, slots.startsAt],
      set: { capacity: slots.capacity },
    })
    .returning();
  return getOnlyRow(rows).id;
}

async function seedVisit(seed: Seed, example: VisitExample): Promise<void> {
  const { status, meetingPoint } = example;
  const now = seed.context.clock.now();
  const date = addDaysToDate(toBusinessDate(now), example.dayOffset);
  const startsAt = addHours(toInstant(date), example.hour);
  const context = getContextAt(seed, min([subDays(startsAt, 1), subHours(now, 1)]));
  const tenant = toCaller(await seedTenant(seed, example));
  const guide = toCaller(seed.accounts.guide);

  const { id, endsAt } = await createVisit(context, tenant, {
    propertyId: await getPropertyId(seed, example.title),
    slotId: await seedSlot(seed, startsAt),
  });
  if (status === 'cancelled') await cancelVisit(context, tenant, id);
  if (status === 'cancelled' || status === 'requested') return;

  await assignGuide(context, toCaller(seed.accounts.admin), id, guide.id);
  if (meetingPoint) await setMeetingPoint(context, guide, id, meetingPoint);
  if (status !== 'scheduled' && endsAt <= now) {
    await markVisitOutcome(getContextAt(seed, endsAt), guide, id, status);
  }
}

export async function seedVisits(seed: Seed): Promise<void> {
  for (const example of VISIT_EXAMPLES) await seedVisit(seed, example);
}

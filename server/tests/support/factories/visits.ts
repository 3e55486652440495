import { getOnlyRow } from '../../../src/db/client.js';
import type { CompletePropertyRow } from '../../../src/db/tables/properties.js';
import { slots, type SlotRow } from '../../../src/db/tables/visits.js';
import { testServer } from '../testServer.js';
import { createCity } from './cities.js';
import { createProperty } from './properties.js';
import { createAdmin, createGuide, createOwner, createUser, type TestUser } from './users.js';

/** The default slot: Saturday, 9 January 2027, from 11:00 to 12:00 in India. */
export const SLOT_START = '2027-01-09T11:00:00+05:30';
export const SLOT_END = '2027-01-09T12:00:00+05:30';

interface SlotOptions {
  startsAt?: string;
  capacity?: number;
  cityId?: string;
}

/** Returns the existing slot if the city has one at `startsAt`. */
export async function createSlot({
  startsAt = SLOT_START,
  capacity = 5,
  cityId,
}: SlotOptions = {}) {
  const values = {
    cityId: cityId ?? (await createCity()).id,
    startsAt: new Date(startsAt),
    capacity,
    templateCapacity: capacity,
  };
  return getOnlyRow(
    await testServer.context.db
      .insert(slots)
      .values(values)
      .onConflictDoUpdate({
        target: [slots.cityId, slots.startsAt],
        set: { capacity: slots.capacity },
      })
      .returning()
  );
}

interface VisitOptions {
  tenant?: TestUser;
  owner?: TestUser;
  property?: CompletePropertyRow;
  slot?: SlotRow;
  startsAt?: string;
}

export async function createRequestedVisit(options: VisitOptions = {}) {
  const tenant = options.tenant ?? (await createUser());
  const owner = options.owner ?? (await createOwner());
  const property = options.property ?? (await createProperty({ ownerId: owner.id }));
  const slot = options.slot ?? (await createSlot({ startsAt: options.startsAt }));
  const response = await tenant.api
    .post('/visits', { propertyId: property.id, slotId: slot.id })
    .expect(201);
  const visitId: string = response.body.id;
  return { visitId, tenant, owner, property, slot };
}

export async function createScheduledVisit(options: VisitOptions & { guide?: TestUser } = {}) {
  const records = await createRequestedVisit(options);
  const guide = options.guide ?? (await createGuide());
  const admin = await createAdmin();
  await admin.api.put(`/admin/visits/${records.visitId}/guide`, { guideId: guide.id }).expect(200);
  return { ...records, guide, admin };
}

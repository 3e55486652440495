import type { Visit } from '../../src/schemas/visits.js';
import { listItems } from '../support/apiClient.js';
import { createUser, type TestUser } from '../support/factories/users.js';

export async function readVisit(viewer: TestUser, visitId: string) {
  return (await viewer.api.get(`/visits/${visitId}`).expect(200)).body;
}

export async function listVisitIds(viewer: TestUser, query: object, path = '/visits') {
  const items = await listItems(viewer, path, query);
  return items.map((visit: Visit) => visit.id);
}

/** The slots that a tenant with no visits is offered. */
export async function listFreeSlots(
  propertyId: string
): Promise<{ id: string; startsAt: string }[]> {
  const tenant = await createUser();
  const { body } = await tenant.api.get(`/properties/${propertyId}/slots`).expect(200);
  return body.days.flatMap((day: { slots: unknown[] }) => day.slots);
}

export async function listFreeSlotIds(propertyId: string) {
  return (await listFreeSlots(propertyId)).map((slot) => slot.id);
}

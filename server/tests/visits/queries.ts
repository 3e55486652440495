import type { UserNotification } from '../../src/schemas/notifications.js';
import type { Visit } from '../../src/schemas/visits.js';
import { createUser, type TestUser } from '../support/factories/users.js';

export async function getVisit(viewer: TestUser, visitId: string) {
  return (await viewer.api.get(`/visits/${visitId}`).expect(200)).body;
}

export async function listVisitIds(viewer: TestUser, query: object, path = '/visits') {
  const { body } = await viewer.api.get(path, query).expect(200);
  return body.items.map((visit: Visit) => visit.id);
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

/** For each of `users`, how many notifications of `kind` they have. */
export function countNotifications(users: TestUser[], kind: string) {
  return Promise.all(
    users.map(async (user) => {
      const { body } = await user.api.get('/notifications').expect(200);
      return body.items.filter((item: UserNotification) => item.kind === kind).length;
    })
  );
}

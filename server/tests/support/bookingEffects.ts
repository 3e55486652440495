import type { NotificationKind } from '../../src/domain/notifications.js';
import type { TestUser } from './factories/users.js';

export async function listNotificationBodies(user: TestUser, kind: NotificationKind) {
  const response = await user.api.get('/notifications', { limit: 50 }).expect(200);
  const notifications: { kind: string; body: string }[] = response.body.items;
  return notifications.filter((item) => item.kind === kind).map((item) => item.body);
}

export async function getPropertyStatus(owner: TestUser, propertyId: string): Promise<string> {
  return (await owner.api.get(`/properties/${propertyId}`).expect(200)).body.status;
}

import { expect, it } from 'vitest';
import { guest, listItems } from '../support/apiClient.js';
import { createNotification, createNotifications } from '../support/factories/notifications.js';
import { createUser, type TestUser } from '../support/factories/users.js';
import { advanceClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const BOOKING_ID = '0b8f1f0e-6a52-4c0e-9d57-3f4f7c1d2e10';

async function readUnreadCount(user: TestUser) {
  return (await user.api.get('/notifications/unread-count')).body.unreadCount;
}

async function readLatestNotification(user: TestUser) {
  return (await listItems(user, '/notifications'))[0];
}

it('returns a notification with its category and target', async () => {
  const user = await createUser();

  await createNotification(user, { targetId: BOOKING_ID });

  expect(await readLatestNotification(user)).toEqual({
    id: expect.any(String),
    userId: user.id,
    kind: 'booking_confirmed',
    category: 'bookings',
    title: 'Booking confirmed',
    body: 'Sign the agreement next.',
    targetType: 'booking',
    targetId: BOOKING_ID,
    read: false,
    createdAt: '2027-01-08T04:30:00.000Z',
  });
});

it('pages from the newest to the oldest', async () => {
  const user = await createUser();
  await createNotification(user, { title: 'Older' });
  advanceClock({ minutes: 1 });
  await createNotification(user, { title: 'Newer' });

  const firstPage = await user.api.get('/notifications', { limit: 1 });
  const secondPage = await user.api.get('/notifications', { cursor: firstPage.body.nextCursor });

  expect(firstPage.body.items).toMatchObject([{ title: 'Newer' }]);
  expect(secondPage.body).toMatchObject({ items: [{ title: 'Older' }], nextCursor: null });
});

it("omits another user's notifications", async () => {
  const user = await createUser();
  await createNotification(await createUser());

  const response = await user.api.get('/notifications');

  expect(response.body.items).toEqual([]);
});

it('refuses a guest', async () => {
  const response = await guest.api.get('/notifications');

  expect(response.status).toBe(401);
});

it('stores one notification per deduplication key', async () => {
  const user = await createUser();
  await createNotification(user, { deduplicationKey: 'reminder' });

  await createNotification(user, { deduplicationKey: 'reminder' });

  expect(await readUnreadCount(user)).toBe(1);
});

it('stores 5,000 notifications from one call', async () => {
  const user = await createUser();

  await createNotifications(Array.from({ length: 5000 }, () => ({ userId: user.id })));

  expect(await readUnreadCount(user)).toBe(5000);
});

it('marks only the given notification read, also on a repeat', async () => {
  const user = await createUser();
  await createNotifications([{ userId: user.id }, { userId: user.id }]);
  const { id } = await readLatestNotification(user);
  await user.api.post(`/notifications/${id}/read`);

  const response = await user.api.post(`/notifications/${id}/read`);

  expect(response.status).toBe(204);
  expect(await readUnreadCount(user)).toBe(1);
});

it("answers 404 for marking another user's notification", async () => {
  const user = await createUser();
  const otherUser = await createUser();
  await createNotification(user);
  const { id } = await readLatestNotification(user);

  const response = await otherUser.api.post(`/notifications/${id}/read`);

  expect(response.status).toBe(404);
  expect(await readUnreadCount(user)).toBe(1);
});

it('marks all read for the caller only', async () => {
  const user = await createUser();
  const otherUser = await createUser();
  await createNotifications([{ userId: user.id }, { userId: user.id }, { userId: otherUser.id }]);

  await user.api.post('/notifications/read');

  expect(await readUnreadCount(user)).toBe(0);
  expect(await readUnreadCount(otherUser)).toBe(1);
});

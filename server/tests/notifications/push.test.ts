import { beforeEach, describe, expect, it } from 'vitest';
import { createPushGateway } from '../../src/integrations/pushGateway.js';
import { getUser } from '../../src/repositories/users.js';
import { createSession } from '../../src/services/accounts/sessions.js';
import { pushNotifications } from '../../src/services/notifications/pushDelivery.js';
import { createApiClient, listItems, type ApiClient } from '../support/apiClient.js';
import { createNotification, createNotifications } from '../support/factories/notifications.js';
import { createUser, type TestUser } from '../support/factories/users.js';
import { advanceClock } from '../support/testClock.js';
import { runQueuedJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();
beforeEach(() => testServer.standIns.gorush.reset());

function registerDevice(api: ApiClient, pushId = 'token-1', platform = 'android') {
  return api.put('/me/push-device', { pushId, platform });
}

async function createUserWithDevice(pushId?: string, platform?: string) {
  const user = await createUser();
  await registerDevice(user.api, pushId, platform).expect(204);
  return user;
}

/** A session that starts now and expires after 90 days. */
async function createSecondSession(user: TestUser) {
  return createApiClient(
    await createSession(testServer.context.db, user.id, testServer.clock.now())
  );
}

async function createQueuedNotification(user: TestUser) {
  await createNotification(user);
  return (await listItems(user, '/notifications'))[0];
}

async function deliverNotification(user: TestUser) {
  await createNotification(user);
  await runQueuedJobs();
}

function getDeliveredTokens() {
  return testServer.standIns.gorush.deliveries.flatMap(({ tokens }) => tokens);
}

async function getStoredPushId(user: TestUser) {
  return (await getUser(testServer.context.db, user.id)).pushId;
}

describe('delivery', () => {
  it('sends the text and the target to an Android phone', async () => {
    const { id, targetId } = await createQueuedNotification(await createUserWithDevice());

    await runQueuedJobs();

    expect(testServer.standIns.gorush.deliveries).toEqual([
      {
        notif_id: id,
        tokens: ['token-1'],
        platform: 2,
        title: 'Booking confirmed',
        message: 'Sign the agreement next.',
        priority: 'high',
        data: { body: { notificationId: id, targetType: 'booking', targetId } },
      },
    ]);
  });

  it('addresses an iPhone by bundle id on production APNs', async () => {
    await deliverNotification(await createUserWithDevice('token-1', 'ios'));

    expect(testServer.standIns.gorush.deliveries).toMatchObject([
      { platform: 1, topic: 'app.chaabi', production: true },
    ]);
  });

  it('asks for the APNs sandbox when that is configured', async () => {
    const { gorush, pushGatewayUrl } = testServer.standIns;
    const gateway = createPushGateway({ url: pushGatewayUrl, usesApnsSandbox: true });

    await gateway.sendMessages([
      { id: '1', pushId: 'token-1', platform: 'ios', title: 'Title', body: 'Body', data: {} },
    ]);

    expect(gorush.deliveries).toMatchObject([{ development: true }]);
  });

  it('splits 250 messages into requests that the gateway accepts', async () => {
    const user = await createUserWithDevice();
    await createNotifications(Array.from({ length: 250 }, () => ({ userId: user.id })));

    await runQueuedJobs();

    expect(getDeliveredTokens()).toHaveLength(250);
  });

  it('sends once when two instances run the same job', async () => {
    const { id } = await createQueuedNotification(await createUserWithDevice());

    await Promise.all([pushNotifications(testServer.context, [id]), runQueuedJobs()]);

    expect(getDeliveredTokens()).toEqual(['token-1']);
  });

  it('sends nothing without a gateway', async () => {
    const { id } = await createQueuedNotification(await createUserWithDevice());

    await pushNotifications({ ...testServer.context, pushGateway: undefined }, [id]);

    expect(getDeliveredTokens()).toEqual([]);
  });
});

describe('failures', () => {
  it.each([
    [23, ['token-1']],
    [24, []],
  ])('after an outage of %i hours delivers to %j', async (hours, expectedTokens) => {
    testServer.standIns.gorush.isDown = true;
    await deliverNotification(await createUserWithDevice());
    advanceClock({ hours });
    testServer.standIns.gorush.isDown = false;

    await runQueuedJobs();

    expect(getDeliveredTokens()).toEqual(expectedTokens);
  });

  it('retries only the message that failed', async () => {
    const users = [await createUserWithDevice('token-1'), await createUserWithDevice('token-2')];
    testServer.standIns.gorush.errorsByToken.set('token-2', 'ServiceUnavailable');
    await createNotifications(users.map(({ id }) => ({ userId: id })));
    await runQueuedJobs();
    testServer.standIns.gorush.errorsByToken.clear();

    await runQueuedJobs();

    expect(getDeliveredTokens()).toEqual(['token-1', 'token-2']);
  });

  it.each(['Unregistered', 'BadDeviceToken', 'NotRegistered', 'Requested entity was not found.'])(
    'drops a token that fails with "%s"',
    async (error) => {
      const user = await createUserWithDevice();
      testServer.standIns.gorush.errorsByToken.set('token-1', error);

      await deliverNotification(user);

      expect(await getStoredPushId(user)).toBeNull();
    }
  );
});

describe('device token', () => {
  it('is cleared by sign-out, before a queued message goes out', async () => {
    const user = await createUserWithDevice();
    await createNotification(user);

    await user.api.post('/auth/sign-out');
    await runQueuedJobs();

    expect(await getStoredPushId(user)).toBeNull();
    expect(getDeliveredTokens()).toEqual([]);
  });

  it('stays after sign-out on another phone', async () => {
    const user = await createUserWithDevice();
    const otherPhone = await createSecondSession(user);

    await otherPhone.post('/auth/sign-out');

    expect(await getStoredPushId(user)).toBe('token-1');
  });

  it('receives nothing once its session has expired', async () => {
    const user = await createUser();
    await registerDevice(await createSecondSession(user)).expect(204);
    advanceClock({ days: 90 });

    await deliverNotification(user);

    expect(getDeliveredTokens()).toEqual([]);
  });

  it('moves to the user who signs in on that phone', async () => {
    const previousUser = await createUserWithDevice('token-1');

    const currentUser = await createUserWithDevice('token-1');

    expect(await getStoredPushId(previousUser)).toBeNull();
    expect(await getStoredPushId(currentUser)).toBe('token-1');
  });

  it.each([
    [0, 422],
    [1024, 204],
    [1025, 422],
  ])('of %i characters gets status %i', async (length, expectedStatus) => {
    const user = await createUser();

    const response = await registerDevice(user.api, 'a'.repeat(length));

    expect(response.status).toBe(expectedStatus);
  });
});

describe('settings', () => {
  it('change only the given categories', async () => {
    const user = await createUser();

    await Promise.all([
      user.api.patch('/me/notification-settings', { visits: false }),
      user.api.patch('/me/notification-settings', { reminders: false }),
    ]);

    expect((await user.api.get('/me/notification-settings')).body).toMatchObject({
      visits: false,
      reminders: false,
      bookings: true,
    });
  });

  it('keep a muted category in the list and out of push', async () => {
    const user = await createUserWithDevice();
    await user.api.patch('/me/notification-settings', { bookings: false });
    await createNotification(user, { kind: 'booking_confirmed' });
    await createNotification(user, { kind: 'ticket_answered', title: 'Support has replied' });

    await runQueuedJobs();

    expect(testServer.standIns.gorush.deliveries).toMatchObject([{ title: 'Support has replied' }]);
    expect(await listItems(user, '/notifications')).toHaveLength(2);
  });
});

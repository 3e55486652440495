import * as Notifications from 'expo-notifications';
import { pushService } from '../../adapters/pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const MESSAGE = { notificationId: 'notification-1', targetType: 'visit', targetId: 'visit-1' };

function buildNativeNotification(data: object | null) {
  return { request: { content: { data } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.requestPermissionsAsync.mockResolvedValue({ granted: true });
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });
});

describe('register', () => {
  it('returns the device token', async () => {
    expect(await pushService.register()).toBe('device-token');
  });

  it('creates the Android channel before it asks for permission', async () => {
    await pushService.register();

    const [channelCallIndex] = library.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestCallIndex] = library.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(Number(requestCallIndex));
  });

  it('returns null when the user refuses', async () => {
    library.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await pushService.register()).toBeNull();
  });

  it('rejects when the phone cannot get a token', async () => {
    library.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    await expect(pushService.register()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(status);

  expect(await pushService.getPermission()).toBe(expectedPermission);
});

it('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue({
    notification: buildNativeNotification(MESSAGE),
  });

  pushService.onOpen(listener);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it.each([
  ['reports a foreground message that has a target', MESSAGE, [[MESSAGE]]],
  ['ignores a foreground message that has no data', null, []],
])('%s', (_name, data, expectedCalls) => {
  const listener = jest.fn();
  pushService.onMessage(listener);
  const [emitNotification] = library.addNotificationReceivedListener.mock.calls[0];

  emitNotification(buildNativeNotification(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  pushService.onOpen(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.calls[0];

  emitResponse({ notification: buildNativeNotification(MESSAGE) });

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

it('removes the displayed messages and the token when it unregisters', async () => {
  await pushService.unregister();

  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

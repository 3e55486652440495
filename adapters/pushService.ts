import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushListener, PushService } from '../types/adapters';

/** Equals `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'updates';

// Without a handler, a message that arrives in the foreground is not displayed.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function forwardMessage({ request }: Notification, listener: PushListener): void {
  const { notificationId, targetType, targetId } = request.content.data ?? {};
  if (
    typeof notificationId === 'string' &&
    typeof targetType === 'string' &&
    typeof targetId === 'string'
  ) {
    listener({ notificationId, targetType, targetId });
  }
}

export const pushService: PushService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  async getPermission() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async register() {
    // Android 13 shows its permission dialog only once a channel exists.
    await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Visits, bookings and rent',
      importance: AndroidImportance.HIGH,
    });
    const { granted } = await requestPermissionsAsync();
    if (!granted) return null;
    return String((await getDevicePushTokenAsync()).data);
  },

  async unregister() {
    await dismissAllNotificationsAsync();
    await unregisterForNotificationsAsync();
  },

  onMessage(listener) {
    const subscription = addNotificationReceivedListener((notification) =>
      forwardMessage(notification, listener)
    );
    return () => subscription.remove();
  },

  onOpen(listener) {
    function handleResponse({ notification }: NotificationResponse): void {
      clearLastNotificationResponse();
      forwardMessage(notification, listener);
    }

    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PushListener, PushMessage, PushPermission, PushService } from '../types/adapters';

const FAKE_PUSH_ID = 'development-push-token';

/** Stored, so that the answer survives a restart as the phone's own does. */
const PERMISSION_STORAGE_KEY = 'chaabi.dev.pushPermission';

/** Grants permission when asked, unless it is `denied`, and emits the messages that a test scripts. */
interface FakePushService extends PushService {
  setPermission(permission: PushPermission): Promise<void>;
  /** A message arrives while the app is in the foreground. */
  emitMessage(message: PushMessage): void;
  /** The user taps a message. Before the app has started, this is a cold start. */
  emitOpen(message: PushMessage): void;
}

async function getPermission(): Promise<PushPermission> {
  const storedValue = await AsyncStorage.getItem(PERMISSION_STORAGE_KEY);
  return storedValue === 'granted' || storedValue === 'denied' ? storedValue : 'undetermined';
}

function setPermission(permission: PushPermission): Promise<void> {
  return AsyncStorage.setItem(PERMISSION_STORAGE_KEY, permission);
}

export function createFakePushService(): FakePushService {
  const messageListeners = new Set<PushListener>();
  const openListeners = new Set<PushListener>();
  let launchMessage: PushMessage | null = null;

  return {
    platform: 'android',
    getPermission,
    setPermission,
    async register() {
      if ((await getPermission()) === 'denied') return null;
      await setPermission('granted');
      return FAKE_PUSH_ID;
    },
    async unregister() {
      launchMessage = null;
    },
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    onOpen(listener) {
      if (launchMessage) listener(launchMessage);
      launchMessage = null;
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
    emitMessage: (message) => messageListeners.forEach((listener) => listener(message)),
    emitOpen(message) {
      if (openListeners.size === 0) launchMessage = message;
      openListeners.forEach((listener) => listener(message));
    },
  };
}

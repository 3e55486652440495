import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PushService } from '../types/adapters';
import { registerPushDevice } from './notifications';

const PERMISSION_REQUESTED_KEY = 'chaabi.pushPermissionRequested';

/** Stores this phone's current token on the signed-in user. */
export async function syncPushDevice(push: PushService): Promise<void> {
  const pushId = await push.register();
  if (pushId) await registerPushDevice({ pushId, platform: push.platform });
}

/** Android would show its dialog again after one refusal, so the app records that it has asked. */
export async function requestPushPermissionOnce(push: PushService): Promise<void> {
  if (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) return;
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  await push.register();
}

/** Push is optional: the in-app list has every notification, and the next launch registers again. */
export function ignorePushFailure(): void {}

import Constants from 'expo-constants';
import type { DeviceAdapters } from '../types/adapters';

/** Where the development app runs: on a phone, or in the browser preview. */
export interface Host {
  adapters: Pick<DeviceAdapters, 'secureStorage' | 'files' | 'photoFiles' | 'DatePicker'>;
  getApiUrl(): string;
}

/** The development API runs on the machine that serves the app. */
export function toApiUrl(hostname: string): string {
  return `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}

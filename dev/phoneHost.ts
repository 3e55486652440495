import Constants from 'expo-constants';
import { NativeDatePicker } from '../adapters/NativeDatePicker';
import { secureStorage } from '../adapters/secureStorage';
import { toApiUrl, type Host } from './host';

export const phoneHost: Host = {
  adapters: { secureStorage, DatePicker: NativeDatePicker },
  getApiUrl: () => toApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname),
};

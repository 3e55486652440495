import Constants from 'expo-constants';
import { NativeDatePicker } from '../adapters/NativeDatePicker';
import { deviceFiles } from '../adapters/deviceFiles';
import { photoFiles } from '../adapters/photoFiles';
import { secureStorage } from '../adapters/secureStorage';
import { toApiUrl, type Host } from './host';

export const phoneHost: Host = {
  adapters: { secureStorage, files: deviceFiles, photoFiles, DatePicker: NativeDatePicker },
  getApiUrl: () => toApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname),
};

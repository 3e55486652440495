import AsyncStorage from '@react-native-async-storage/async-storage';
import { toApiUrl, type Host } from '../host';
import { CalendarSheet } from './CalendarSheet';
import { fakeFiles } from './files.fake';
import { fakePhotoFiles } from './photoFiles.fake';

export const browserHost: Host = {
  adapters: {
    secureStorage: AsyncStorage,
    files: fakeFiles,
    photoFiles: fakePhotoFiles,
    DatePicker: CalendarSheet,
  },
  // Each end-to-end test has its own server and stores that server's address under this key.
  getApiUrl: () => localStorage.getItem('chaabi.dev.apiUrl') ?? toApiUrl(location.hostname),
};

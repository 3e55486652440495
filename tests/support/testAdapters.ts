import AsyncStorage from '@react-native-async-storage/async-storage';
import { CalendarSheet } from '../../dev/browser/CalendarSheet';
import { fakeGoogleIdentity } from '../../dev/googleIdentity.fake';
import { fakeMaps } from '../../dev/maps.fake';
import { createFakePushService } from '../../dev/push.fake';
import type { DeviceAdapters } from '../../types/adapters';
import { createMemoryPhotoFiles } from './memoryPhotoFiles';
import { CHECKOUT_RESULT } from './records/payments';

/** Adapters that succeed without asking anything. */
export function createTestAdapters(): DeviceAdapters {
  return {
    secureStorage: AsyncStorage,
    googleIdentity: { ...fakeGoogleIdentity, requestIdToken: jest.fn(async () => 'id-token') },
    checkout: {
      openCheckout: jest.fn(async () => ({ type: 'success' as const, result: CHECKOUT_RESULT })),
    },
    maps: fakeMaps,
    push: createFakePushService(),
    files: {
      saveFile: jest.fn(async () => true),
      shareFile: jest.fn(async () => undefined),
      previewPdf: jest.fn(async () => undefined),
    },
    photoFiles: createMemoryPhotoFiles(),
    DatePicker: CalendarSheet,
  };
}

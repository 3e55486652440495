import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { NativeDatePicker } from './adapters/NativeDatePicker';
import { deviceFiles } from './adapters/deviceFiles';
import { googleIdentity } from './adapters/googleIdentity';
import { googleMaps } from './adapters/googleMaps';
import { photoFiles } from './adapters/photoFiles';
import { pushService } from './adapters/pushService';
import { razorpayCheckout } from './adapters/razorpayCheckout';
import { secureStorage } from './adapters/secureStorage';
import { getBuildSetting } from './config/buildSettings';
import { setApiUrl } from './services/httpClient';
import type { DeviceAdapters } from './types/adapters';

const adapters: DeviceAdapters = {
  secureStorage,
  googleIdentity,
  checkout: razorpayCheckout,
  push: pushService,
  maps: googleMaps,
  files: deviceFiles,
  photoFiles,
  DatePicker: NativeDatePicker,
};

setApiUrl(getBuildSetting('API_URL'));
registerRootComponent(() => createElement(App, { adapters }));

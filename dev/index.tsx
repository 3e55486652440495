import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { setApiUrl } from '../services/httpClient';
import type { DeviceAdapters } from '../types/adapters';
import { AccountChooserSheet } from './AccountChooserSheet';
import { TestPaymentSheet } from './TestPaymentSheet';
import { browserHost } from './browser/browserHost';
import { fakeCheckout } from './checkout.fake';
import { fakeGoogleIdentity } from './googleIdentity.fake';
import { fakeMaps } from './maps.fake';
import { phoneHost } from './phoneHost';
import { createFakePushService } from './push.fake';

const host = Platform.select({ native: phoneHost, default: browserHost });

/** Whatever needs a vendor account or key has a stand-in. The host supplies the rest. */
const adapters: DeviceAdapters = {
  ...host.adapters,
  googleIdentity: fakeGoogleIdentity,
  checkout: fakeCheckout,
  push: createFakePushService(),
  maps: fakeMaps,
};

function DevelopmentApp(): ReactNode {
  return (
    <App adapters={adapters}>
      <AccountChooserSheet />
      <TestPaymentSheet />
    </App>
  );
}

setApiUrl(host.getApiUrl());
registerRootComponent(DevelopmentApp);

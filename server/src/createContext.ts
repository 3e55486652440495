import type { Config } from './config.js';
import { createFieldCipher } from './integrations/fieldCipher.js';
import { createFileStorage } from './integrations/fileStorage.js';
import { createIdTokenVerifier } from './integrations/googleIdentity.js';
import { createPushGateway } from './integrations/pushGateway.js';
import { createRazorpayClient } from './integrations/razorpay/client.js';
import type { ServiceContext } from './services/context.js';

/** The addresses of hosted services. The entry point chooses them; no setting does. */
export interface Endpoints {
  googleJwksUrl: string;
  razorpayUrl: string;
}

export async function createContext(
  config: Config,
  endpoints: Endpoints,
  resources: Pick<ServiceContext, 'db' | 'clock' | 'logger'>
): Promise<ServiceContext> {
  return {
    ...resources,
    fieldCipher: createFieldCipher(config.payoutEncryptionKey),
    fileStorage: await createFileStorage(config.storage),
    idTokenVerifier: createIdTokenVerifier(
      endpoints.googleJwksUrl,
      config.googleClientId,
      resources.logger
    ),
    paymentGateway: createRazorpayClient(endpoints.razorpayUrl, config.razorpay, resources.logger),
    pushGateway: config.pushGateway && createPushGateway(config.pushGateway),
  };
}

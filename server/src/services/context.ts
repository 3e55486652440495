import type { Logger } from 'pino';
import type { Database } from '../db/client.js';
import type { Clock } from '../domain/clock.js';
import type { FieldCipher } from '../integrations/fieldCipher.js';
import type { FileStorage } from '../integrations/fileStorage.js';
import type { IdTokenVerifier } from '../integrations/googleIdentity.js';
import type { PushGateway } from '../integrations/pushGateway.js';
import type { PaymentGateway } from '../integrations/razorpay/client.js';

/** The first parameter of every use case. */
export interface ServiceContext {
  db: Database;
  clock: Clock;
  logger: Logger;
  fieldCipher: FieldCipher;
  fileStorage: FileStorage;
  idTokenVerifier: IdTokenVerifier;
  paymentGateway: PaymentGateway;
  /** Undefined if the operator runs no gateway. */
  pushGateway: PushGateway | undefined;
}

import { ConfigError } from './config.js';
import { hasPendingMigrations } from './db/migrate.js';
import { findAnyPayoutAccount } from './repositories/payoutAccounts.js';
import type { ServiceContext } from './services/context.js';

/** A server that ran with a wrong key would store details that the right key cannot decrypt. */
async function checkEncryptionKey({ db, fieldCipher }: ServiceContext): Promise<void> {
  const account = await findAnyPayoutAccount(db);
  if (!account) return;
  try {
    fieldCipher.decryptField(account.encryptedPan, account.ownerId);
  } catch {
    throw new ConfigError('PAYOUT_ENCRYPTION_KEY does not decrypt the stored payout details.');
  }
}

/** Throws a ConfigError unless the database matches this build and its settings. */
export async function runStartupChecks(context: ServiceContext): Promise<void> {
  if (await hasPendingMigrations(context.db)) {
    throw new ConfigError('The database has pending migrations. Run: npm run migrate');
  }
  await checkEncryptionKey(context);
}

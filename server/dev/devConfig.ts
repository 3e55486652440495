import { homedir } from 'node:os';
import { join } from 'node:path';
import {
  ConfigError,
  readConfig,
  readDatabaseUrl,
  type Config,
  type Environment,
} from '../src/config.js';
import { getDatabaseName } from './databases.js';

/** Only the stand-ins accept these keys. */
const DEVELOPMENT_VARIABLES: Environment = {
  LOG_LEVEL: 'warn',
  TRUSTED_PROXY_COUNT: '0',
  STORAGE_DRIVER: 'disk',
  GOOGLE_WEB_CLIENT_ID: 'chaabi-development',
  RAZORPAY_KEY_ID: 'rzp_test_development',
  RAZORPAY_KEY_SECRET: 'development-key-secret',
  RAZORPAY_WEBHOOK_SECRET: 'development-webhook-secret',
  PAYOUT_ENCRYPTION_KEY: 'de'.repeat(32),
};

/** A database's stored files are outside the checkout, because every checkout shares the database. */
export function getDataDirectory(databaseUrl: string): string {
  return join(homedir(), '.chaabi', getDatabaseName(databaseUrl));
}

export function readDevConfig(environment: Environment): Config {
  if (environment.NODE_ENV === 'production') {
    throw new ConfigError(
      'The development server has test logins and does not start with NODE_ENV=production.'
    );
  }
  return readConfig({
    ...DEVELOPMENT_VARIABLES,
    STORAGE_DIRECTORY: getDataDirectory(readDatabaseUrl(environment)),
    ...environment,
  });
}

import { fileURLToPath } from 'node:url';
import {
  ConfigError,
  readConfig,
  readDatabaseUrl,
  type Config,
  type Environment,
} from '../src/config.js';
import { getDatabaseName } from './databases.js';

const DATA_DIRECTORY_URL = new URL('../.data/', import.meta.url);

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

/** Each development database has its own directory of stored files. */
export function getDataDirectory(databaseUrl: string): string {
  return fileURLToPath(new URL(getDatabaseName(databaseUrl), DATA_DIRECTORY_URL));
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

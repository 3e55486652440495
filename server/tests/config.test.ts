import { expect, it } from 'vitest';
import { readDevConfig } from '../dev/devConfig.js';
import { readConfig } from '../src/config.js';

it.each(['DATABASE_URL', 'TRUSTED_PROXY_COUNT', 'GOOGLE_WEB_CLIENT_ID'])(
  'names %s when it is missing',
  (variableName) => {
    expect(() => readConfig({})).toThrow(`${variableName}: missing`);
  }
);

it('treats an empty variable as missing', () => {
  expect(() => readConfig({ GOOGLE_WEB_CLIENT_ID: '' })).toThrow('GOOGLE_WEB_CLIENT_ID: missing');
});

it('names the variables that the chosen storage driver needs', () => {
  expect(() => readConfig({ STORAGE_DRIVER: 's3' })).toThrow('S3_BUCKET: missing');
});

it('refuses the development settings with NODE_ENV=production', () => {
  expect(() => readDevConfig({ NODE_ENV: 'production' })).toThrow('NODE_ENV=production');
});

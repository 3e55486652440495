import { createSecretKey, randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { readConfig } from '../../src/config.js';
import { createFieldCipher } from '../../src/integrations/fieldCipher.js';

const createCipher = () => createFieldCipher(createSecretKey(randomBytes(32)));
const cipher = createCipher();
const storedValue = cipher.encryptField('मीरा', 'owner-1');

it('decrypts what it encrypted', () => {
  expect(cipher.decryptField(storedValue, 'owner-1')).toBe('मीरा');
});

it('encrypts the same text differently each time', () => {
  expect(cipher.encryptField('मीरा', 'owner-1')).not.toBe(storedValue);
});

it("rejects a value from another owner's row", () => {
  expect(() => cipher.decryptField(storedValue, 'owner-2')).toThrow('unable to authenticate');
});

it('rejects a value that was encrypted with another key', () => {
  expect(() => createCipher().decryptField(storedValue, 'owner-1')).toThrow(
    'unable to authenticate'
  );
});

it('rejects an unknown format version', () => {
  expect(() => cipher.decryptField(storedValue.replace('v1', 'v2'), 'owner-1')).toThrow(
    'format v1'
  );
});

it.each([
  ['', 'missing'],
  ['ab'.repeat(16), 'expected 64 hexadecimal digits'],
])('refuses to start with PAYOUT_ENCRYPTION_KEY "%s"', (key, expectedMessage) => {
  expect(() => readConfig({ PAYOUT_ENCRYPTION_KEY: key })).toThrow(
    `PAYOUT_ENCRYPTION_KEY: ${expectedMessage}`
  );
});

import { createCipheriv, createDecipheriv, randomBytes, type KeyObject } from 'node:crypto';

const FORMAT_VERSION = 'v1';
const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

/**
 * Encrypts column values as `v1.<nonce>.<tag>.<ciphertext>`, each part in base64url. `ownerId` is
 * authenticated with the value, so a value that is copied to another user's row does not decrypt.
 */
export interface FieldCipher {
  encryptField(plaintext: string, ownerId: string): string;
  decryptField(storedValue: string, ownerId: string): string;
}

export function createFieldCipher(key: KeyObject): FieldCipher {
  return {
    encryptField(plaintext, ownerId) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
      cipher.setAAD(Buffer.from(ownerId));
      const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
      const parts = [nonce, cipher.getAuthTag(), ciphertext];
      return [FORMAT_VERSION, ...parts.map((part) => part.toString('base64url'))].join('.');
    },

    decryptField(storedValue, ownerId) {
      const [version, ...parts] = storedValue.split('.');
      const [nonce, tag, ciphertext] = parts.map((part) => Buffer.from(part, 'base64url'));
      if (version !== FORMAT_VERSION || !nonce || !tag || !ciphertext) {
        throw new Error(`storedValue is not in format ${FORMAT_VERSION}`);
      }
      const decipher = createDecipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
      decipher.setAAD(Buffer.from(ownerId));
      decipher.setAuthTag(tag);
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
    },
  };
}

import { createHmac, timingSafeEqual } from 'node:crypto';

export const WEBHOOK_SIGNATURE_HEADER = 'X-Razorpay-Signature';

/** Compares `signature` in constant time with the lowercase hex HMAC-SHA256 of `message`. */
export function verifySignature(
  message: string | Buffer,
  signature: string,
  secret: string
): boolean {
  if (secret === '') throw new Error('secret must not be empty');
  const expected = Buffer.from(createHmac('sha256', secret).update(message).digest('hex'));
  const received = Buffer.from(signature);
  return received.length === expected.length && timingSafeEqual(received, expected);
}

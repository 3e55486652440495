import { normalizeBankCode } from '../domain/bankDetails.js';
import { createLineSchema } from './text.js';

const MAX_UTR_INPUT_LENGTH = 60;

/** A bank transfer's reference: 12 characters for IMPS and UPI, 16 for NEFT, 22 for RTGS. */
export const utrSchema = createLineSchema(MAX_UTR_INPUT_LENGTH)
  .overwrite(normalizeBankCode)
  .refine(
    (code) => /^[A-Z\d]{12,22}$/.test(code) && /\d{6}/.test(code),
    'Copy the UTR from the bank. It has 12 to 22 letters and digits.'
  );

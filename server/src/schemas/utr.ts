import { normalizeBankCode } from '../domain/bankDetails.js';
import { createLineSchema } from './text.js';

const MAX_UTR_INPUT_LENGTH = 60;

/** The label that comes with a UTR that is copied from a bank's message. */
const UTR_LABEL_PATTERN = /^UTR(NO|NUMBER)?[.:]*/;

/** A bank transfer's reference: 12 characters for IMPS and UPI, 16 for NEFT, 22 for RTGS. */
export const utrSchema = createLineSchema(MAX_UTR_INPUT_LENGTH)
  .overwrite((text) => normalizeBankCode(text).replace(UTR_LABEL_PATTERN, ''))
  .refine(
    (code) => /^[A-Z\d]{12,22}$/.test(code) && /\d{6}/.test(code),
    'Copy the UTR from the bank. It has 12 to 22 letters and digits.'
  );

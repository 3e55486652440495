import { z } from 'zod';
import { correctIfscZero, normalizeBankCode } from '../domain/bankDetails.js';
import { MAX_NAME_LENGTH } from '../domain/users.js';
import { instantSchema } from './common.js';
import { createLineSchema } from './text.js';

const MAX_CODE_INPUT_LENGTH = 60;

/** The fourth letter of a PAN is the kind of holder, such as P for a person. */
const PAN_PATTERN = /^[A-Z]{3}[ABCFGHJLPT][A-Z]\d{4}[A-Z]$/;

const bankCodeSchema = createLineSchema(MAX_CODE_INPUT_LENGTH).overwrite(normalizeBankCode);

export const payoutAccountInputSchema = z
  .object({
    holderName: createLineSchema(MAX_NAME_LENGTH).refine(
      (name) => /\p{L}/u.test(name),
      'Enter the name on the bank account.'
    ),
    accountNumber: bankCodeSchema.refine(
      (code) => /^\d{9,18}$/.test(code),
      'An account number has 9 to 18 digits.'
    ),
    accountNumberConfirmation: bankCodeSchema,
    ifsc: bankCodeSchema
      .overwrite(correctIfscZero)
      .refine(
        (code) => /^[A-Z]{4}0[A-Z\d]{6}$/.test(code),
        'An IFSC has 4 letters, a zero and 6 more characters, like HDFC0001234.'
      ),
    pan: bankCodeSchema.refine(
      (code) => PAN_PATTERN.test(code),
      'This is not a valid PAN. Copy its 10 characters from your card, like ABCPE1234F.'
    ),
  })
  .refine((input) => input.accountNumber === input.accountNumberConfirmation, {
    path: ['accountNumberConfirmation'],
    message: 'The two account numbers do not match.',
  })
  .meta({ id: 'PayoutAccountInput' });
export type PayoutAccountInput = z.infer<typeof payoutAccountInputSchema>;

export const maskedPayoutAccountSchema = z
  .object({
    holderName: z.string(),
    maskedAccountNumber: z.string(),
    ifsc: z.string(),
    maskedPan: z.string(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'MaskedPayoutAccount' });
export type MaskedPayoutAccount = z.infer<typeof maskedPayoutAccountSchema>;

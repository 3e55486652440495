import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { normalizeNumericText } from '../domain/digits.js';
import { MAX_NAME_LENGTH, ROLES } from '../domain/users.js';
import { idSchema, instantSchema } from './common.js';
import { createLineSchema } from './text.js';

const MAX_PHONE_INPUT_LENGTH = 40;
const MAX_ID_TOKEN_LENGTH = 8192;

export const personNameSchema = createLineSchema(MAX_NAME_LENGTH).refine(
  (name) => /\p{L}/u.test(name),
  'Enter your name.'
);

/** Reads an Indian mobile number as people type it, and gives E.164. */
export const phoneSchema = createLineSchema(MAX_PHONE_INPUT_LENGTH).transform((text, context) => {
  const phone = parsePhoneNumberFromString(normalizeNumericText(text), 'IN');
  if (phone?.isValid() && phone.country === 'IN') return String(phone.number);
  context.addIssue('Enter a 10-digit Indian mobile number.');
  return z.NEVER;
});

const roleSchema = z.enum(ROLES).meta({ id: 'Role' });

export const userSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string(),
    roles: z.array(roleSchema),
    cityId: idSchema.nullable(),
    isProfileComplete: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const profileChangesSchema = z
  .object({ name: personNameSchema, phone: phoneSchema, cityId: idSchema.nullable() })
  .partial()
  .meta({ id: 'ProfileChanges' });
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const signInRequestSchema = z.object({
  idToken: z
    .string("Pass Google's ID token as idToken.")
    .max(MAX_ID_TOKEN_LENGTH)
    .regex(/^[\w.-]+$/),
});

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

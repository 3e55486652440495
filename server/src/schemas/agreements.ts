import { z } from 'zod';
import { AGREEMENT_STATUSES } from '../domain/agreements.js';
import { bookingRoleSchema, bookingStatusSchema, clauseSchema } from './bookings.js';
import { idSchema, instantSchema, paiseSchema } from './common.js';
import { personNameSchema } from './users.js';

export const signatureSchema = z
  .object({
    signName: personNameSchema,
    consent: z.literal(true, 'Tick the box to agree to the terms.'),
  })
  .meta({ id: 'Signature' });
export type Signature = z.infer<typeof signatureSchema>;

export const agreementSchema = z
  .object({
    id: idSchema,
    bookingId: idSchema,
    bookingStatus: bookingStatusSchema,
    status: z.enum(AGREEMENT_STATUSES).meta({ id: 'AgreementStatus' }),
    role: bookingRoleSchema,
    title: z.string(),
    tenantName: z.string(),
    ownerName: z.string(),
    rentPaise: paiseSchema,
    depositPaise: paiseSchema,
    leaseMonths: z.int(),
    keyClauses: z.array(clauseSchema),
    clauses: z.array(clauseSchema),
    termsText: z.string(),
    termsSha256: z.string(),
    tenantSignName: z.string().nullable(),
    tenantSignedAt: instantSchema.nullable(),
    ownerSignName: z.string().nullable(),
    ownerSignedAt: instantSchema.nullable(),
    signBy: instantSchema.nullable().describe('The deadline of the next signature'),
    pdfUrl: z.string().nullable().describe('Path of the PDF, once both parties have signed'),
    pdfFileName: z.string(),
    canSign: z.boolean(),
  })
  .meta({ id: 'Agreement' });
export type Agreement = z.infer<typeof agreementSchema>;

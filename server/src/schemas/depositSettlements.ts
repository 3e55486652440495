import { z } from 'zod';
import {
  MAX_DEDUCTION_COUNT,
  MAX_DEDUCTION_REASON_LENGTH,
  MAX_SETTLEMENT_NOTE_LENGTH,
} from '../domain/depositSettlements.js';
import { toPaise } from '../domain/money.js';
import { bookingRoleSchema, settlementProgressSchema } from './bookings.js';
import { businessDateSchema, idSchema, instantSchema, paiseSchema } from './common.js';
import { imageSetSchema } from './photos.js';
import { createLineSchema, createParagraphSchema } from './text.js';
import { utrSchema } from './utr.js';

/** Above the largest deposit plus a whole lease's rent. */
const MAX_REQUEST_PAISE = toPaise(2_00_00_000);
const MAX_UPI_ID_LENGTH = 100;
const UPI_ID_PATTERN = /^[a-z\d._-]{2,}@[a-z][a-z\d]+$/;

const versionSchema = z.int32().nonnegative().describe('The version that the caller saw');
const noteSchema = createParagraphSchema(MAX_SETTLEMENT_NOTE_LENGTH);

const deductionSchema = z
  .object({ roomId: idSchema.nullable(), reason: z.string(), amountPaise: paiseSchema })
  .meta({ id: 'Deduction' });

const settlementAmountsSchema = z
  .object({
    depositPaise: paiseSchema,
    prepaidRentPaise: paiseSchema.describe('Rent paid for periods after the end of the lease'),
    arrearsPaise: paiseSchema,
    coveredArrearsPaise: paiseSchema.describe('The arrears that the deposit pays'),
    uncoveredArrearsPaise: paiseSchema.describe('The arrears that stay payable'),
    maxDeductionPaise: paiseSchema,
    deductionPaise: paiseSchema,
    balancePaise: paiseSchema.describe('What the owner returns'),
  })
  .meta({ id: 'SettlementAmounts' });

export const settlementSummarySchema = z
  .object({
    ...settlementProgressSchema.shape,
    id: idSchema.describe('Equals bookingId, because a booking has one settlement'),
    bookingId: idSchema,
    title: z.string(),
    locality: z.string(),
    endDate: businessDateSchema,
    amounts: settlementAmountsSchema,
  })
  .meta({ id: 'SettlementSummary' });
export type SettlementSummary = z.infer<typeof settlementSummarySchema>;

export const settlementSchema = z
  .object({
    ...settlementSummarySchema.shape,
    propertyId: idSchema,
    cover: imageSetSchema.nullable(),
    role: bookingRoleSchema,
    tenantName: z.string(),
    ownerName: z.string(),
    version: z.int().describe('The number of proposals so far'),
    deductions: z.array(deductionSchema),
    maxDeductionCount: z.int(),
    disputeReason: z.string().nullable(),
    upiId: z.string().nullable(),
    utr: z.string().nullable(),
    closingNote: z.string().nullable(),
    ticketId: idSchema.nullable().describe('An unclosed ticket about it that the caller can read'),
    proposedAt: instantSchema.nullable(),
    acceptedAt: instantSchema.nullable(),
    returnedAt: instantSchema.nullable(),
    finishedAt: instantSchema.nullable(),
    canPropose: z.boolean(),
    canAccept: z.boolean(),
    canDispute: z.boolean(),
    canRecordUtr: z.boolean(),
    canConfirm: z.boolean(),
    canClose: z.boolean(),
    canRelist: z.boolean(),
  })
  .meta({ id: 'Settlement' });
export type Settlement = z.infer<typeof settlementSchema>;

export const settlementProposalSchema = z
  .object({
    version: versionSchema,
    deductions: z
      .array(
        z.object({
          roomId: idSchema.nullable(),
          reason: createLineSchema(MAX_DEDUCTION_REASON_LENGTH).min(1, 'Say what this is for.'),
          amountPaise: z
            .int()
            .positive('Enter an amount above ₹0.')
            .max(MAX_REQUEST_PAISE, 'This amount is too large.'),
        })
      )
      .max(MAX_DEDUCTION_COUNT, `List at most ${MAX_DEDUCTION_COUNT} deductions.`),
  })
  .meta({ id: 'SettlementProposal' });
export type SettlementProposal = z.infer<typeof settlementProposalSchema>;

/** Together these two determine every amount of a settlement. */
const seenAmountsSchema = z.object({
  version: versionSchema,
  arrearsPaise: paiseSchema.max(MAX_REQUEST_PAISE).describe('The arrears that the caller saw'),
});
export type SeenAmounts = z.infer<typeof seenAmountsSchema>;

export const settlementAcceptanceSchema = seenAmountsSchema
  .extend({
    upiId: createLineSchema(MAX_UPI_ID_LENGTH)
      .overwrite((text) => text.replaceAll(' ', '').toLowerCase())
      .refine(
        (upiId) => upiId === '' || UPI_ID_PATTERN.test(upiId),
        'Enter a UPI ID such as name@okbank, or leave this empty.'
      )
      .optional(),
  })
  .meta({ id: 'SettlementAcceptance' });
export type SettlementAcceptance = z.infer<typeof settlementAcceptanceSchema>;

export const settlementDisputeSchema = z
  .object({ version: versionSchema, reason: noteSchema.min(1, 'Say what you disagree with.') })
  .meta({ id: 'SettlementDispute' });
export type SettlementDispute = z.infer<typeof settlementDisputeSchema>;

export const depositReturnSchema = z.object({ utr: utrSchema }).meta({ id: 'DepositReturn' });

export const settlementClosureSchema = seenAmountsSchema
  .extend({ note: noteSchema.min(1, 'Tell both parties how this was resolved.') })
  .meta({ id: 'SettlementClosure' });
export type SettlementClosure = z.infer<typeof settlementClosureSchema>;

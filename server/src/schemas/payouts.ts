import { z } from 'zod';
import {
  MAX_REVERSAL_REASON_LENGTH,
  PAYOUT_STATUSES,
  REVERSED_PAYOUT_STATUSES,
} from '../domain/payouts.js';
import { idSchema, instantSchema, paiseSchema } from './common.js';
import { instantPageQuerySchema } from './paging.js';
import { maskedPayoutAccountSchema } from './payoutAccounts.js';
import { createQueryListSchema, createQueryNumberSchema } from './query.js';
import { createLineSchema } from './text.js';
import { utrSchema } from './utr.js';

const payoutStatusSchema = z.enum(PAYOUT_STATUSES).meta({ id: 'PayoutStatus' });

export const payoutSummarySchema = z
  .object({
    heldPaise: paiseSchema.describe('Captured, and still refundable to the tenant'),
    payablePaise: paiseSchema.describe('Credited, and in no payout yet'),
    paidOutPaise: paiseSchema.describe('In payouts that are started or paid'),
    inTransitPaise: paiseSchema.describe('The part of paidOutPaise that has no UTR yet'),
    overpaidPaise: paiseSchema.describe(
      'Paid out and then refunded. The next credits make up for it'
    ),
    holdDays: z.int().describe('Days from move-in to the end of the hold'),
    account: maskedPayoutAccountSchema.nullable(),
    statementYears: z
      .array(z.object({ year: z.int(), label: z.string() }))
      .describe('The financial years that have a statement, latest first'),
  })
  .meta({ id: 'PayoutSummary' });
export type PayoutSummary = z.infer<typeof payoutSummarySchema>;

export const payoutSchema = z
  .object({
    id: idSchema,
    ownerName: z.string(),
    amountPaise: paiseSchema,
    status: payoutStatusSchema,
    maskedAccountNumber: z.string().nullable(),
    utr: z.string().nullable(),
    reversalReason: z.string().nullable(),
    startedAt: instantSchema,
    paidAt: instantSchema.nullable(),
    reversedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Payout' });
export type Payout = z.infer<typeof payoutSchema>;

export const payoutDetailSchema = z
  .object({
    ...payoutSchema.shape,
    role: z.enum(['owner', 'admin']),
    adminName: z.string().nullable().describe('Who started the payout. Null for the owner'),
    bankAccount: z
      .object({ holderName: z.string(), accountNumber: z.string(), ifsc: z.string() })
      .nullable()
      .describe('Only for the admin who started the payout, and only while it is started'),
    canRecordUtr: z.boolean(),
    canMarkFailed: z.boolean(),
    canCancel: z.boolean(),
  })
  .meta({ id: 'PayoutDetail' });
export type PayoutDetail = z.infer<typeof payoutDetailSchema>;

export const payoutListQuerySchema = instantPageQuerySchema.extend({
  status: createQueryListSchema(payoutStatusSchema).optional(),
});
export type PayoutListQuery = z.infer<typeof payoutListQuerySchema>;

export const payableOwnerSchema = z
  .object({
    id: idSchema.describe("The owner's id"),
    ownerName: z.string(),
    payablePaise: paiseSchema,
    payableSince: instantSchema,
    accountUpdatedAt: instantSchema.nullable(),
    latestBookingId: idSchema.nullable(),
    isDeleted: z.boolean().describe('If true, an admin can enter the payout details'),
    blockedReason: z.string().nullable().describe('Null if the caller can start a payout'),
  })
  .meta({ id: 'PayableOwner' });
export type PayableOwner = z.infer<typeof payableOwnerSchema>;

export const newPayoutSchema = z
  .object({
    id: idSchema.optional(),
    ownerId: idSchema,
    amountPaise: z.int().positive().describe("At most the owner's payable balance"),
  })
  .meta({ id: 'NewPayout' });
export type NewPayout = z.infer<typeof newPayoutSchema>;

export const payoutCompletionSchema = z.object({ utr: utrSchema });

export const payoutReversalSchema = z
  .object({
    status: z.enum(REVERSED_PAYOUT_STATUSES),
    reason: createLineSchema(MAX_REVERSAL_REASON_LENGTH).min(1, 'Tell the owner what happened.'),
  })
  .meta({ id: 'PayoutReversal' });
export type PayoutReversal = z.infer<typeof payoutReversalSchema>;

export const statementQuerySchema = z.object({
  year: createQueryNumberSchema(z.int().min(2000).max(2098)).describe(
    'The year in whose April the financial year starts'
  ),
});

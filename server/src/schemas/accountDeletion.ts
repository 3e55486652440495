import { z } from 'zod';
import { paiseSchema } from './common.js';

export const deletionPreviewSchema = z
  .object({
    blockedReason: z.string().nullable().describe('Null if the account can be deleted'),
    bookingCount: z.int().describe('The bookings that deletion cancels'),
    visitCount: z.int().describe('The visits that deletion cancels'),
    listingCount: z.int().describe('The listings that deletion archives'),
    unsettledDepositPaise: paiseSchema.describe('In open settlements, as tenant or as owner'),
    unpaidRentPaise: paiseSchema.describe('The arrears of ended leases, as tenant or as owner'),
    payoutDuePaise: z.int().describe('Captured money that has not reached the user as an owner'),
    hasPayoutAccount: z.boolean(),
  })
  .meta({ id: 'DeletionPreview' });
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

import { z } from 'zod';
import { businessDateSchema, paiseSchema } from './common.js';

export const noticePreviewSchema = z
  .object({
    endDate: businessDateSchema.describe('The last day of the lease if notice is given today'),
    termEndDate: businessDateSchema.describe('The last day of the lease without notice'),
    remainingRentCount: z.int(),
    remainingRentPaise: paiseSchema.describe('Unpaid rent up to endDate, which stays payable'),
    voidedRentCount: z.int(),
    voidedRentPaise: paiseSchema.describe('Unpaid rent after endDate, which the notice voids'),
    prepaidRentPaise: paiseSchema.describe('Paid rent after endDate, which the settlement returns'),
    depositPaise: paiseSchema,
    settlementDueDate: businessDateSchema,
  })
  .meta({ id: 'NoticePreview' });
export type NoticePreview = z.infer<typeof noticePreviewSchema>;

export const newNoticeSchema = z.object({
  endDate: businessDateSchema.describe('From the preview that the caller confirmed'),
});

import { z } from 'zod';
import { paiseSchema } from './common.js';
import { createQueryNumberSchema } from './query.js';

export const rentReceiptParamsSchema = z.object({
  year: createQueryNumberSchema(z.int().min(2000).max(2099)).describe('2026 means 2026-27'),
});

export const rentReceiptYearSchema = z
  .object({
    year: z.int().describe('The calendar year in which the financial year starts'),
    label: z.string().describe('Such as "2026-27"'),
    receiptCount: z.int(),
    totalPaise: paiseSchema,
  })
  .meta({ id: 'RentReceiptYear' });
export type RentReceiptYear = z.infer<typeof rentReceiptYearSchema>;

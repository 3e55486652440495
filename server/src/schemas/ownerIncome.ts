import { z } from 'zod';
import { businessDateSchema, idSchema, instantSchema, paiseSchema } from './common.js';
import { datePageQuerySchema, instantPageQuerySchema } from './paging.js';

const MONTH_FORMAT = 'YYYY-MM';

const monthSchema = z
  .string(`Enter a month as ${MONTH_FORMAT}.`)
  .max(MONTH_FORMAT.length)
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const monthParamsSchema = z.object({ month: monthSchema });

export const monthlyIncomeSchema = z
  .object({
    month: monthSchema,
    rentReceivedPaise: paiseSchema,
    depositsReceivedPaise: paiseSchema.describe('Tokens and deposits'),
    unpaidPaise: paiseSchema.describe(
      'Rent and deposits that are due in the month and not yet paid'
    ),
    paidRentCount: z.int(),
    unpaidRentCount: z.int(),
  })
  .meta({ id: 'MonthlyIncome' });
export type MonthlyIncome = z.infer<typeof monthlyIncomeSchema>;

export const incomingPaymentSchema = z
  .object({
    id: idSchema,
    bookingId: idSchema,
    tenantName: z.string(),
    homeTitle: z.string(),
    label: z.string(),
    amountPaise: paiseSchema,
    dueDate: businessDateSchema,
    paidAt: instantSchema.nullable(),
    isOverdue: z.boolean(),
  })
  .meta({ id: 'IncomingPayment' });
export type IncomingPayment = z.infer<typeof incomingPaymentSchema>;

export const receivedPaymentQuerySchema = instantPageQuerySchema.extend({
  month: monthSchema.optional().describe('The month of payment'),
  propertyId: idSchema.optional(),
});
export type ReceivedPaymentQuery = z.infer<typeof receivedPaymentQuerySchema>;

export const unpaidPaymentQuerySchema = datePageQuerySchema.extend({
  month: monthSchema.describe('The month of the due date'),
});
export type UnpaidPaymentQuery = z.infer<typeof unpaidPaymentQuerySchema>;

import { z } from 'zod';
import { NOTIFICATION_TARGET_TYPES } from '../domain/notifications.js';
import { bookingPartySchema } from './bookings.js';
import { idSchema, instantSchema } from './common.js';

export const nextStepQuerySchema = z.object({
  role: bookingPartySchema.optional().describe('Both roles if absent'),
});

export const nextStepSchema = z
  .object({
    kind: z.string().describe('What is pending, such as pay_token or sign_agreement'),
    category: z.enum(['payment', 'document', 'visit']),
    title: z.string(),
    subtitle: z.string(),
    actionLabel: z.string(),
    dueAt: instantSchema,
    isOverdue: z.boolean(),
    targetType: z.enum(NOTIFICATION_TARGET_TYPES),
    targetId: idSchema,
    paymentId: idSchema
      .nullable()
      .describe('The due that the action pays. If null, the action opens the target'),
  })
  .meta({ id: 'NextStep' });
export type NextStep = z.infer<typeof nextStepSchema>;

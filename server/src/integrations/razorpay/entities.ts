import { z } from 'zod';

export const gatewayOrderSchema = z.object({ id: z.string().min(1) });

export const gatewayPaymentSchema = z.object({
  id: z.string().min(1),
  order_id: z.string().nullable(),
  amount: z.int().positive(),
  currency: z.string(),
  status: z.enum(['created', 'authorized', 'captured', 'refunded', 'failed']),
  /** Tells a refunded capture from an authorization that Razorpay returned without capturing it. */
  captured: z.boolean().optional(),
  method: z.string().nullish(),
  error_description: z.string().nullish(),
});
export type GatewayPayment = z.infer<typeof gatewayPaymentSchema>;

export const gatewayPaymentListSchema = z.object({ items: z.array(gatewayPaymentSchema) });

export const gatewayRefundSchema = z.object({
  id: z.string().min(1),
  payment_id: z.string(),
  amount: z.int().positive(),
  status: z.enum(['pending', 'processed', 'failed']),
});
export type GatewayRefund = z.infer<typeof gatewayRefundSchema>;

export const gatewayRefundListSchema = z.object({ items: z.array(gatewayRefundSchema) });

export const gatewayErrorSchema = z.object({ error: z.object({ description: z.string() }) });

export const webhookEventSchema = z.object({
  event: z.string(),
  payload: z.object({
    payment: z.object({ entity: gatewayPaymentSchema }).optional(),
    refund: z.object({ entity: gatewayRefundSchema }).optional(),
  }),
});

/** Returns undefined unless `text` is JSON that matches `schema`. */
export function parseEntity<Entity>(schema: z.ZodType<Entity>, text: string): Entity | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

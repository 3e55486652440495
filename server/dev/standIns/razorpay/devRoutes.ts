import { Router } from 'express';
import { z } from 'zod';
import { NotFoundError } from '../../../src/domain/errors.js';
import { parseInput } from '../../../src/routes/framework/createRouter.js';
import { RazorpayApiError, type PaymentEntity } from './entities.js';
import type { RazorpayStandIn } from './standIn.js';
import { GATEWAY_FAULTS } from './store.js';

const gatewayIdSchema = z.string().regex(/^[\w-]{1,128}$/);

const attemptRequestSchema = z.object({
  orderId: gatewayIdSchema,
  outcome: z.enum(['authorized', 'captured', 'failed']),
  paymentId: gatewayIdSchema.optional(),
  deliversWebhook: z.boolean().default(true),
});

const faultsRequestSchema = z.object({ faults: z.array(z.enum(GATEWAY_FAULTS)) });

/** The rejection that Checkout gives the app on Android. */
function toCheckoutError({ id, order_id, error_code, error_description }: PaymentEntity): object {
  return {
    code: 1,
    description: error_description,
    error: { code: error_code, reason: 'payment_failed', metadata: { payment_id: id, order_id } },
  };
}

/** The `/dev` routes that play Razorpay Checkout and control the stand-in. */
export function createRazorpayDevRouter(razorpay: RazorpayStandIn): Router {
  const router = Router();

  router.post('/payments', async (request, response) => {
    const { deliversWebhook, ...attemptRequest } = parseInput(attemptRequestSchema, request.body);
    const attempt = await razorpay.recordAttempt(attemptRequest).catch((error: unknown) => {
      throw error instanceof RazorpayApiError ? new NotFoundError('order') : error;
    });
    if (deliversWebhook) {
      await razorpay.deliverWebhook(`http://127.0.0.1:${request.socket.localPort}`, attempt);
    }
    response.json(
      attempt.status === 'failed' ? toCheckoutError(attempt) : razorpay.toCheckoutResult(attempt)
    );
  });

  router.post('/gateway-faults', async (request, response) => {
    await razorpay.setFaults(parseInput(faultsRequestSchema, request.body).faults);
    response.status(204).end();
  });

  return router;
}

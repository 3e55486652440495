import { getUnixTime } from 'date-fns/getUnixTime';
import { json, Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import type { Database } from '../../../src/db/client.js';
import type { Clock } from '../../../src/domain/clock.js';
import type { RazorpayConfig } from '../../../src/integrations/razorpay/transport.js';
import { RazorpayApiError, type RefundEntity } from './entities.js';
import { createOrder, createRefund, finishRefund } from './operations.js';
import { dequeueFault, findEntities, getEntity } from './store.js';

/** A real refund takes 5 to 7 working days. */
const REFUND_DURATION_SECONDS = 3600;

const notesSchema = z
  .record(z.string(), z.string().max(256))
  .refine((notes) => Object.keys(notes).length <= 15);

const orderRequestSchema = z.strictObject({
  amount: z.int().min(100),
  currency: z.literal('INR'),
  receipt: z.string().max(40).optional(),
  notes: notesSchema.optional(),
});

const refundRequestSchema = z.strictObject({
  amount: z.int().min(100).optional(),
  speed: z.enum(['normal', 'optimum']).optional(),
  receipt: z.string().optional(),
  notes: notesSchema.optional(),
});

const listQuerySchema = z.strictObject({
  from: z.coerce.number().default(0),
  count: z.coerce.number().max(100).default(10),
  skip: z.coerce.number().default(0),
});

const idempotencyKeySchema = z
  .string()
  .regex(/^[\w-]{10,}$/)
  .optional();

function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new RazorpayApiError(z.prettifyError(result.error));
  return result.data;
}

function toErrorBody({ status, message }: RazorpayApiError): object {
  const code = status >= 500 ? 'SERVER_ERROR' : 'BAD_REQUEST_ERROR';
  return {
    error: { code, description: message, source: 'NA', step: 'NA', reason: 'NA', metadata: {} },
  };
}

/** Serves the part of Razorpay's HTTP API that Chaabi calls. */
export function createApiRouter(config: RazorpayConfig, db: Database, clock: Clock): Router {
  const credentials = Buffer.from(`${config.keyId}:${config.keySecret}`).toString('base64');

  function createHandler(
    runOperation: (request: Request<{ id: string }>) => Promise<object>
  ): RequestHandler<{ id: string }> {
    return async (request, response) => {
      try {
        const fault = await dequeueFault(db);
        if (fault === 'rate_limit') throw new RazorpayApiError('Too many requests', 429);
        if (fault === 'server_error') throw new RazorpayApiError('The server had an error', 500);
        if (request.get('Authorization') !== `Basic ${credentials}`) {
          throw new RazorpayApiError('Authentication failed', 401);
        }
        const body = await runOperation(request);
        if (fault !== 'timeout') response.json(body);
      } catch (error) {
        if (!(error instanceof RazorpayApiError)) throw error;
        response.status(error.status).json(toErrorBody(error));
      }
    };
  }

  const postOrder = createHandler(({ body }) =>
    db.transaction((tx) => createOrder(tx, parseRequest(orderRequestSchema, body), clock.now()))
  );

  const getOrderPayments = createHandler(async ({ params }) => {
    const order = await getEntity(db, 'order', params.id);
    const items = await findEntities(db, 'payment', order.id);
    return { entity: 'collection', count: items.length, items };
  });

  const getPayment = createHandler(({ params }) => getEntity(db, 'payment', params.id));

  const getPaymentRefunds = createHandler(async ({ params, query }) => {
    const { count, skip } = parseRequest(listQuerySchema, query);
    const payment = await getEntity(db, 'payment', params.id);
    const refunds = await findEntities(db, 'refund');
    const items = refunds
      .filter((refund) => refund.payment_id === payment.id)
      .slice(skip, skip + count);
    return { entity: 'collection', count: items.length, items };
  });

  const getRefunds = createHandler(async ({ query }) => {
    const { from, count, skip } = parseRequest(listQuerySchema, query);
    const refunds = await findEntities(db, 'refund');
    const items = refunds.filter((refund) => refund.created_at >= from).slice(skip, skip + count);
    return { entity: 'collection', count: items.length, items };
  });

  const postRefund = createHandler((request) => {
    const { amount } = parseRequest(refundRequestSchema, request.body);
    const idempotencyKey = parseRequest(idempotencyKeySchema, request.get('X-Refund-Idempotency'));
    const refundRequest = { paymentId: request.params.id, amount, idempotencyKey };
    return db.transaction((tx) => createRefund(tx, refundRequest, clock.now()));
  });

  const getRefund = createHandler(async ({ params }): Promise<RefundEntity> => {
    const refund = await getEntity(db, 'refund', params.id);
    const isFinished = getUnixTime(clock.now()) >= refund.created_at + REFUND_DURATION_SECONDS;
    return isFinished ? db.transaction((tx) => finishRefund(tx, refund, 'processed')) : refund;
  });

  return Router()
    .use(json())
    .post('/v1/orders', postOrder)
    .get('/v1/orders/:id/payments', getOrderPayments)
    .get('/v1/payments/:id', getPayment)
    .post('/v1/payments/:id/refund', postRefund)
    .get('/v1/payments/:id/refunds', getPaymentRefunds)
    .get('/v1/refunds', getRefunds)
    .get('/v1/refunds/:id', getRefund);
}

import { getPayment } from '../../src/repositories/payments.js';
import type { ServiceContext } from '../../src/services/context.js';
import { settleAttempt } from '../../src/services/payments/attempts.js';
import { createPaymentOrder } from '../../src/services/payments/checkout.js';
import type { DevRuntime } from '../devRuntime.js';

/** @param context Its clock, which may be in the past, gives the time of payment. */
export async function payDueInSeed(
  { standIns }: Pick<DevRuntime, 'standIns'>,
  context: ServiceContext,
  paymentId: string
): Promise<void> {
  const { payerId } = await getPayment(context.db, paymentId);
  const { orderId } = await createPaymentOrder(context, { id: payerId, roles: [] }, paymentId);
  const capture = await standIns.razorpay.recordAttempt({ orderId, outcome: 'captured' });
  await settleAttempt(context, capture);
}

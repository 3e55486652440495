import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import { ConflictError } from '../../domain/errors.js';
import {
  CURRENCY,
  getPaymentLabel,
  PAYMENT_TRANSITIONS,
  PROCESSING_TIMEOUT_MINUTES,
} from '../../domain/payments.js';
import { canTransition } from '../../domain/transitions.js';
import { GatewayError } from '../../integrations/razorpay/transport.js';
import { lockPayment, updatePayment } from '../../repositories/payments.js';
import type { CheckoutResult, PaymentDetail, PaymentOrder } from '../../schemas/payments.js';
import type { ServiceContext } from '../context.js';
import { settleAttempt } from './attempts.js';
import { assertPayable, getOwnDue, type PaymentViewer } from './paymentAccess.js';
import { getPaymentDetail } from './paymentDetail.js';
import { reconcileDue } from './reconciliation.js';

const MAX_CHECKOUT_SECONDS = 30 * 60;

/** The changes that start the reconciliation schedule of an order from its shortest interval. */
function getCheckoutChanges(now: Date): Pick<PaymentRow, 'checkoutAt' | 'reconcileAt'> {
  return { checkoutAt: now, reconcileAt: addMinutes(now, 1) };
}

function getCheckoutSeconds({ expiresAt }: BookingRow, now: Date): number {
  if (expiresAt === null) return MAX_CHECKOUT_SECONDS;
  const remainingSeconds = differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' });
  return Math.min(MAX_CHECKOUT_SECONDS, remainingSeconds);
}

export async function createPaymentOrder(
  { db, clock, paymentGateway }: ServiceContext,
  payer: PaymentViewer,
  paymentId: string
): Promise<PaymentOrder> {
  const now = clock.now();
  const { due, booking } = await getOwnDue(db, payer, paymentId);
  assertPayable(due, booking, now);
  const candidateOrderId = due.gatewayOrderId ?? (await paymentGateway.createOrder(due));

  const orderId = await db.transaction(async (tx) => {
    const lockedDue = await lockPayment(tx, due.id);
    assertPayable(lockedDue, booking, now);
    // A concurrent request may have stored its order first.
    const gatewayOrderId = lockedDue.gatewayOrderId ?? candidateOrderId;
    await updatePayment(tx, due.id, { gatewayOrderId, ...getCheckoutChanges(now) });
    return gatewayOrderId;
  });

  return {
    orderId,
    keyId: paymentGateway.keyId,
    amountPaise: due.amountPaise,
    currency: CURRENCY,
    description: getPaymentLabel(due),
    timeoutSeconds: getCheckoutSeconds(booking, now),
  };
}

function markProcessing({ db, clock }: ServiceContext, paymentId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const due = await lockPayment(tx, paymentId);
    if (due.voidedAt || !canTransition(PAYMENT_TRANSITIONS, due.status, 'processing')) return;

    const now = clock.now();
    await updatePayment(tx, due.id, {
      status: 'processing',
      processingUntil: addMinutes(now, PROCESSING_TIMEOUT_MINUTES),
      failureReason: null,
      ...getCheckoutChanges(now),
    });
  });
}

/** Leaves the due to reconciliation if the signature is wrong or the gateway does not answer. */
async function settleCheckoutResult(
  context: ServiceContext,
  storedOrderId: string,
  { razorpay_payment_id: gatewayPaymentId, razorpay_signature: signature }: CheckoutResult
): Promise<void> {
  const { paymentGateway, logger } = context;
  if (!paymentGateway.verifyCheckoutSignature(storedOrderId, gatewayPaymentId, signature)) {
    logger.warn({ orderId: storedOrderId }, 'Checkout signature mismatch');
    return;
  }
  try {
    await settleAttempt(context, await paymentGateway.fetchPayment(gatewayPaymentId));
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
  }
}

export async function confirmPayment(
  context: ServiceContext,
  payer: PaymentViewer,
  paymentId: string,
  result: CheckoutResult
): Promise<PaymentDetail> {
  const { due } = await getOwnDue(context.db, payer, paymentId);
  if (due.gatewayOrderId === null) {
    throw new ConflictError('payment_not_started', 'This payment has not been started.');
  }

  await markProcessing(context, due.id);
  await settleCheckoutResult(context, due.gatewayOrderId, result);
  return getPaymentDetail(context, payer, due.id);
}

/** A checkout can report a failure or a cancellation although the bank has taken the money. */
export async function reconcilePayment(
  context: ServiceContext,
  payer: PaymentViewer,
  paymentId: string
): Promise<PaymentDetail> {
  const { due } = await getOwnDue(context.db, payer, paymentId);
  const attempts = await reconcileDue(context, due);
  // The money of an authorized attempt has left the account, and Razorpay accepts no other attempt.
  if (attempts.some(({ status }) => status === 'authorized')) await markProcessing(context, due.id);
  return getPaymentDetail(context, payer, due.id);
}

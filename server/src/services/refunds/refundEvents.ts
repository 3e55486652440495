import { subDays } from 'date-fns/subDays';
import type { Transaction } from '../../db/client.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import type { RefundRow } from '../../db/tables/refunds.js';
import type { GatewayRefund } from '../../integrations/razorpay/entities.js';
import { GatewayError } from '../../integrations/razorpay/transport.js';
import { findPaymentByAttempt, lockPayment } from '../../repositories/payments.js';
import { isGatewayRefundProcessed, lockRefund } from '../../repositories/refunds.js';
import { lockUser } from '../../repositories/users.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import type { ServiceContext } from '../context.js';
import { deductFromOwner, deductFromRefund } from './externalRefunds.js';
import { applyGatewayRefund } from './refunds.js';

/** Longer than the 7 working days for which a refund can stay pending. */
const RECONCILIATION_WINDOW_DAYS = 14;

/** @param refund The locked refund that Chaabi started for the capture of `gatewayRefund`. */
function applyToStartedRefund(
  tx: Transaction,
  { due, refund }: { due: PaymentRow; refund: RefundRow },
  gatewayRefund: GatewayRefund,
  now: Date
): Promise<void> {
  const isPartial =
    gatewayRefund.status === 'processed' && gatewayRefund.amount < refund.amountPaise;
  return isPartial && refund.status !== 'processed'
    ? deductFromRefund(tx, { due, refund }, gatewayRefund, now)
    : applyGatewayRefund(tx, refund, gatewayRefund, now);
}

/** Applies a refund that the gateway has vouched for, whoever started it. A repeat has no effect. */
export async function applyRefundEvent(
  { db, clock }: ServiceContext,
  gatewayRefund: GatewayRefund
): Promise<void> {
  const { id: gatewayRefundId, payment_id: gatewayPaymentId } = gatewayRefund;
  const snapshot = await findPaymentByAttempt(db, gatewayPaymentId);
  if (!snapshot) return;

  await db.transaction(async (tx) => {
    // Starting a payout takes this lock before it reads the balance.
    await lockUser(tx, snapshot.payeeId);
    const booking = await lockBookingAndProperty(tx, snapshot.bookingId);
    const due = await lockPayment(tx, snapshot.id);
    const refund = await lockRefund(tx, gatewayPaymentId);
    if (await isGatewayRefundProcessed(tx, gatewayRefundId)) return;

    const now = clock.now();
    if (refund) {
      await applyToStartedRefund(tx, { due, refund }, gatewayRefund, now);
    } else if (gatewayRefund.status === 'processed' && due.gatewayPaymentId === gatewayPaymentId) {
      await deductFromOwner(tx, { due, booking }, gatewayRefund, now);
    }
  });
}

/** Finds the refunds whose webhook was lost, or arrived before that of their capture. */
export async function reconcileRefunds(context: ServiceContext): Promise<void> {
  const { db, clock, logger, paymentGateway } = context;
  const windowStart = subDays(clock.now(), RECONCILIATION_WINDOW_DAYS);
  const gatewayRefunds = await paymentGateway
    .fetchRefundsSince(windowStart)
    .catch((error: unknown) => {
      // The client has logged the failure, and the next run covers the same refunds.
      if (error instanceof GatewayError) return [];
      throw error;
    });

  for (const gatewayRefund of gatewayRefunds.filter(({ status }) => status === 'processed')) {
    if (await isGatewayRefundProcessed(db, gatewayRefund.id)) continue;
    await applyRefundEvent(context, gatewayRefund).catch((error: unknown) =>
      logger.error({ err: error, gatewayRefundId: gatewayRefund.id }, 'applyRefundEvent failed')
    );
  }
}

import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/client.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import type { RefundRow } from '../../db/tables/refunds.js';
import type { GatewayRefund } from '../../integrations/razorpay/entities.js';
import type { DueWithBooking } from '../../repositories/paymentLists.js';
import { updatePayment } from '../../repositories/payments.js';
import { insertRefund, updateRefund } from '../../repositories/refunds.js';
import { findOtherAdminIds } from '../../repositories/users.js';
import { refreshSettlementAmounts } from '../moveOut/returnableMoney.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { debitExternalRefund } from '../payouts/credits.js';
import {
  buildRefundDeductedNotifications,
  buildRefundProcessedNotification,
} from './refundNotifications.js';

async function recordExternalRefund(
  tx: Transaction,
  due: PaymentRow,
  gatewayRefund: GatewayRefund,
  now: Date
): Promise<void> {
  const refund = await insertRefund(tx, {
    paymentId: due.id,
    gatewayPaymentId: gatewayRefund.payment_id,
    gatewayRefundId: gatewayRefund.id,
    amountPaise: gatewayRefund.amount,
    reason: 'external',
    status: 'processed',
    processedAt: now,
    createdAt: now,
  });
  await sendNotifications(tx, [buildRefundProcessedNotification(due, refund)], now);
}

/** Takes an external refund of a credited capture out of the owner's money. The due stays paid. */
export async function deductFromOwner(
  tx: Transaction,
  { due, booking }: DueWithBooking,
  gatewayRefund: GatewayRefund,
  now: Date
): Promise<void> {
  const refundPaise = gatewayRefund.amount;
  await recordExternalRefund(tx, due, gatewayRefund, now);
  await updatePayment(tx, due.id, { externalRefundPaise: due.externalRefundPaise + refundPaise });
  // A held payment gets its ledger entries when the hold ends.
  if (due.releasedAt !== null) await debitExternalRefund(tx, due, refundPaise, now);
  await refreshSettlementAmounts(tx, booking);

  const adminIds = await findOtherAdminIds(tx, due.payeeId);
  await sendNotifications(tx, buildRefundDeductedNotifications(due, refundPaise, adminIds), now);
}

/** Lowers the locked `refund` by a smaller external one, since the gateway refuses the full amount. */
export async function deductFromRefund(
  tx: Transaction,
  { due, refund }: { due: PaymentRow; refund: RefundRow },
  gatewayRefund: GatewayRefund,
  now: Date
): Promise<void> {
  await recordExternalRefund(tx, due, gatewayRefund, now);
  await updateRefund(tx, refund.id, {
    amountPaise: refund.amountPaise - gatewayRefund.amount,
    status: 'pending',
    gatewayRefundId: null,
    idempotencyKey: randomUUID(),
    syncAt: now,
  });
}

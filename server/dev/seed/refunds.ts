import { addHours } from 'date-fns/addHours';
import { getOnlyRow } from '../../src/db/client.js';
import type { RefundRow } from '../../src/db/tables/refunds.js';
import { findPaymentPage } from '../../src/repositories/paymentLists.js';
import { findPaymentRefunds } from '../../src/repositories/refunds.js';
import { settleAttempt } from '../../src/services/payments/attempts.js';
import { syncRefund } from '../../src/services/refunds/refundSync.js';
import { getContextAt, type Seed } from './seed.js';

/** Runs the refund's retries at their scheduled times, while the bank rejects each submission. */
async function exhaustRefundRetries(seed: Seed, paymentId: string): Promise<void> {
  const { razorpay } = seed.standIns;
  const getRefund = async (): Promise<RefundRow> =>
    getOnlyRow(await findPaymentRefunds(seed.context.db, [paymentId]));

  for (let refund = await getRefund(); refund.syncAt !== null; refund = await getRefund()) {
    const submission = (await razorpay.listEntities('refund')).find(
      ({ id }) => id === refund.gatewayRefundId
    );
    if (submission) await razorpay.finishRefund(submission, 'failed');
    await syncRefund(getContextAt(seed, refund.syncAt), refund.id);
  }
}

/** The former tenant paid the last rent twice, and the refund is waiting for an admin. */
export async function seedFailedRefund(seed: Seed): Promise<void> {
  const filter = { payerId: seed.accounts.formerTenant.id, type: 'rent', view: 'history' } as const;
  const { due } = getOnlyRow((await findPaymentPage(seed.context.db, filter, { limit: 1 })).items);
  const { gatewayOrderId: orderId, paidAt } = due;
  if (orderId === null || paidAt === null) throw new Error(`Payment ${due.id} is not paid`);

  const capture = await seed.standIns.razorpay.recordAttempt({ orderId, outcome: 'captured' });
  await settleAttempt(getContextAt(seed, addHours(paidAt, 1)), capture);
  await exhaustRefundRetries(seed, due.id);
}

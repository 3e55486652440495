import { enqueueJob } from '../../db/jobQueue.js';
import { NotFoundError } from '../../domain/errors.js';
import { formatRupees } from '../../domain/money.js';
import type { Page, PageRequest } from '../../domain/paging.js';
import { REFUND_TRANSITIONS } from '../../domain/refunds.js';
import { canTransition } from '../../domain/transitions.js';
import type { Caller } from '../../domain/users.js';
import {
  findFailedRefundPage,
  findRefund,
  lockRefund,
  updateRefund,
} from '../../repositories/refunds.js';
import type { FailedRefund, Refund } from '../../schemas/payments.js';
import { recordAdminAction } from '../admin/adminActions.js';
import type { ServiceContext } from '../context.js';
import { toRefund } from '../payments/paymentViews.js';

export function listFailedRefunds(
  { db }: ServiceContext,
  pageRequest: PageRequest
): Promise<Page<FailedRefund>> {
  return findFailedRefundPage(db, pageRequest);
}

/** Gives a failed refund one more submission. If that fails too, the refund is listed again. */
export function retryRefund(
  { db, clock }: ServiceContext,
  admin: Caller,
  refundId: string
): Promise<Refund> {
  return db.transaction(async (tx) => {
    const snapshot = await findRefund(tx, refundId);
    const refund = snapshot && (await lockRefund(tx, snapshot.gatewayPaymentId));
    // `refundId` can name an external refund of the same capture.
    if (refund?.id !== refundId) throw new NotFoundError('refund');
    if (!canTransition(REFUND_TRANSITIONS, refund.status, 'pending')) return toRefund(refund);

    const now = clock.now();
    const detail = formatRupees(refund.amountPaise);
    await recordAdminAction(
      tx,
      { adminId: admin.id, kind: 'refund_retried', targetId: refundId, detail },
      now
    );
    await enqueueJob(tx, 'syncRefund', { refundId });
    return toRefund(await updateRefund(tx, refundId, { status: 'pending', syncAt: now }));
  });
}

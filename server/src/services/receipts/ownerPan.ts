import type { OwnerPan } from '../../documents/rentReceiptsDocument.js';
import { formatRupees } from '../../domain/money.js';
import { PAN_REQUEST_KEY, PAN_THRESHOLD_PAISE } from '../../domain/rentTax.js';
import { lockUser } from '../../repositories/users.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications, type NewNotification } from '../notifications/sendNotifications.js';
import { findOwnerPan } from '../payouts/payoutAccounts.js';

function buildPanRequest(ownerId: string): NewNotification {
  return {
    userId: ownerId,
    kind: 'pan_requested',
    title: 'Your tenant needs your PAN',
    body: `Rent receipts above ${formatRupees(PAN_THRESHOLD_PAISE)} a year must show it. Add it with your payout details.`,
    targetId: ownerId,
    deduplicationKey: PAN_REQUEST_KEY,
  };
}

/** An owner with no PAN is asked once, however many receipts need it. */
export async function findOrRequestOwnerPan(
  context: ServiceContext,
  ownerId: string
): Promise<OwnerPan> {
  const pan = await findOwnerPan(context, ownerId);
  if (pan !== null) return { status: 'provided', pan };

  return context.db.transaction(async (tx) => {
    const owner = await lockUser(tx, ownerId);
    if (owner?.deletedAt) return { status: 'owner_deleted' };
    await sendNotifications(tx, [buildPanRequest(ownerId)], context.clock.now());
    return { status: 'requested' };
  });
}

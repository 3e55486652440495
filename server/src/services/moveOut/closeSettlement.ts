import { formatRupees } from '../../domain/money.js';
import type { Caller } from '../../domain/users.js';
import type { Settlement, SettlementClosure } from '../../schemas/depositSettlements.js';
import { recordAdminAction } from '../admin/adminActions.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { buildClosureNotifications } from './moveOutNotifications.js';
import { changeSettlementStatus, editSettlement, finalizeAmounts } from './settlementChanges.js';

/** Ends a settlement at any step. It moves no money, and the deposit still covers the arrears. */
export function closeSettlement(
  context: ServiceContext,
  admin: Caller,
  bookingId: string,
  { note, ...seen }: SettlementClosure
): Promise<Settlement> {
  const request = { caller: admin, bookingId, requiredRole: 'admin' } as const;
  return editSettlement(context, request, async (tx, record, now) => {
    if (record.settlement.status === 'closed') return;

    const { arrearsPaise, depositPaise } = await finalizeAmounts(tx, record, seen, now);
    await changeSettlementStatus(tx, record.settlement, {
      status: 'closed',
      arrearsPaise,
      closingNote: note,
      upiId: null,
      finishedAt: now,
    });
    const detail = `Deposit of ${formatRupees(depositPaise)}`;
    await recordAdminAction(
      tx,
      { adminId: admin.id, kind: 'settlement_closed', targetId: bookingId, detail },
      now
    );
    await sendNotifications(tx, buildClosureNotifications(record.booking), now);
  });
}

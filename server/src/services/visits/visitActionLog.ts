import type { Transaction } from '../../db/client.js';
import type { VisitRow } from '../../db/tables/visits.js';
import { formatVisitStart } from '../../domain/visits.js';
import { recordAdminAction, type NewAdminAction } from '../admin/adminActions.js';

export function recordVisitAction(
  tx: Transaction,
  visit: VisitRow,
  action: Omit<NewAdminAction, 'targetId' | 'detail'>,
  now: Date
): Promise<void> {
  const detail = `Visit on ${formatVisitStart(visit)}`;
  return recordAdminAction(tx, { ...action, targetId: visit.id, detail }, now);
}

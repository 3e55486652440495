import type { Transaction } from '../../db/client.js';
import { ADMIN_ACTION_TITLES, type AdminActionKind } from '../../domain/adminActions.js';
import { mapPage, type Page, type PageRequest } from '../../domain/paging.js';
import { findAdminActionPage, insertAdminAction } from '../../repositories/adminActions.js';
import type { AdminAction } from '../../schemas/admin.js';
import type { ServiceContext } from '../context.js';

export interface NewAdminAction {
  /** Null for an action of a server command. */
  adminId: string | null;
  kind: AdminActionKind;
  /** The id of the changed record. */
  targetId: string;
  /** Outlives account deletion, so it holds no name, phone, email or address. */
  detail?: string;
  /** The user whom the action concerns, such as an assigned guide. The log shows their current name. */
  subjectUserId?: string;
}

/** Call it in the transaction of the write, so that both are stored or neither is. */
export async function recordAdminAction(
  tx: Transaction,
  action: NewAdminAction,
  now: Date
): Promise<void> {
  await insertAdminAction(tx, { ...action, createdAt: now });
}

export async function listAdminActions(
  { db }: ServiceContext,
  pageRequest: PageRequest
): Promise<Page<AdminAction>> {
  const page = await findAdminActionPage(db, pageRequest);
  return mapPage(page, (action) => ({ ...action, title: ADMIN_ACTION_TITLES[action.kind] }));
}

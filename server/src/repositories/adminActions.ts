import { eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/client.js';
import { adminActions, type AdminActionRow } from '../db/tables/adminActions.js';
import { users } from '../db/tables/users.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import { buildKeyset } from './keyset.js';

export interface NamedAdminActionRow extends AdminActionRow {
  adminName: string | null;
  subjectName: string | null;
}

export async function insertAdminAction(
  db: Queryable,
  values: typeof adminActions.$inferInsert
): Promise<void> {
  await db.insert(adminActions).values(values);
}

export async function findAdminActionPage(
  db: Queryable,
  { limit, cursor }: PageRequest
): Promise<Page<NamedAdminActionRow>> {
  const subjects = alias(users, 'subjects');
  const keyset = buildKeyset([adminActions.createdAt, adminActions.id], 'desc', cursor);
  const rows = await db
    .select({ ...getTableColumns(adminActions), adminName: users.name, subjectName: subjects.name })
    .from(adminActions)
    .leftJoin(users, eq(users.id, adminActions.adminId))
    .leftJoin(subjects, eq(subjects.id, adminActions.subjectUserId))
    .where(keyset.condition)
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

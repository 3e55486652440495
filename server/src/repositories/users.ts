import { and, arrayContains, eq, isNull } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { users, type UserRow } from '../db/tables/users.js';

/** Inserts the user, or updates only `email` if `values.authId` exists. */
export async function upsertUser(
  db: Queryable,
  values: typeof users.$inferInsert
): Promise<UserRow> {
  return getOnlyRow(
    await db
      .insert(users)
      .values(values)
      .onConflictDoUpdate({ target: users.authId, set: { email: values.email } })
      .returning()
  );
}

export async function getUser(db: Queryable, userId: string): Promise<UserRow> {
  return getOnlyRow(await db.select().from(users).where(eq(users.id, userId)));
}

/** `NO KEY UPDATE` lets other transactions insert rows that reference the user meanwhile. */
export async function lockUser(tx: Transaction, userId: string): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return user;
}

export async function updateUser(
  db: Queryable,
  userId: string,
  changes: Partial<UserRow>
): Promise<UserRow> {
  return getOnlyRow(await db.update(users).set(changes).where(eq(users.id, userId)).returning());
}

export async function findAdminIds(db: Queryable): Promise<string[]> {
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(and(arrayContains(users.roles, ['admin']), isNull(users.deletedAt)));
  return admins.map(({ id }) => id);
}

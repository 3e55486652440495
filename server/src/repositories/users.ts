import { and, arrayContains, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { users, type UserRow } from '../db/tables/users.js';
import type { Role } from '../domain/users.js';

export function matchRole(role: Role): SQL | undefined {
  return and(arrayContains(users.roles, [role]), isNull(users.deletedAt));
}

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

/** One statement locks the rows in id order, so concurrent callers cannot deadlock. */
export async function lockUserAndAdmins(tx: Transaction, userId: string): Promise<UserRow[]> {
  return tx
    .select()
    .from(users)
    .where(or(eq(users.id, userId), matchRole('admin')))
    .orderBy(users.id)
    .for('no key update');
}

export async function updateUser(
  db: Queryable,
  userId: string,
  changes: Partial<UserRow>
): Promise<UserRow> {
  return getOnlyRow(await db.update(users).set(changes).where(eq(users.id, userId)).returning());
}

export async function findAdminIds(db: Queryable): Promise<string[]> {
  const admins = await db.select({ id: users.id }).from(users).where(matchRole('admin'));
  return admins.map(({ id }) => id);
}

export async function findOtherAdminIds(db: Queryable, excludedUserId: string): Promise<string[]> {
  return (await findAdminIds(db)).filter((adminId) => adminId !== excludedUserId);
}

/** Users are keyed by Google's `sub`, so an email that has changed hands can match several. */
export async function findUsersByEmail(db: Queryable, email: string): Promise<UserRow[]> {
  return db
    .select()
    .from(users)
    .where(and(sql`lower(${users.email}) = lower(${email})`, isNull(users.deletedAt)));
}

export async function countUsersWithRole(db: Queryable, role: Role): Promise<number> {
  return db.$count(users, matchRole(role));
}

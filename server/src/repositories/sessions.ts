import { and, eq, gt, lte } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { sessions, users } from '../db/tables/users.js';
import type { Caller } from '../domain/users.js';

export async function insertSession(
  db: Queryable,
  values: typeof sessions.$inferInsert
): Promise<void> {
  await db.insert(sessions).values(values);
}

export async function findCaller(
  db: Queryable,
  tokenHash: string,
  now: Date
): Promise<Caller | undefined> {
  const [caller] = await db
    .select({
      id: users.id,
      name: users.name,
      phone: users.phone,
      roles: users.roles,
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)));
  return caller;
}

export async function deleteSession(db: Queryable, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteUserSessions(db: Queryable, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}

export async function deleteExpiredSessions(db: Queryable, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}

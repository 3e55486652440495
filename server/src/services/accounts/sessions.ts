import { createHash, randomBytes } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type { Queryable } from '../../db/client.js';
import { UnauthorizedError } from '../../domain/errors.js';
import { DEFAULT_ROLES, SESSION_LIFETIME_DAYS, type Caller } from '../../domain/users.js';
import { clearSessionPushDevice } from '../../repositories/push.js';
import {
  deleteExpiredSessions,
  deleteSession,
  findCaller,
  insertSession,
} from '../../repositories/sessions.js';
import { upsertUser } from '../../repositories/users.js';
import { personNameSchema, type Session } from '../../schemas/users.js';
import type { ServiceContext } from '../context.js';
import { toUser } from './profile.js';

const TOKEN_BYTE_COUNT = 32;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the session token. Only its hash is stored. */
export async function createSession(db: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(db, {
    userId,
    tokenHash: hashToken(token),
    createdAt: now,
    expiresAt: addHours(now, SESSION_LIFETIME_DAYS * 24),
  });
  return token;
}

export async function signInWithGoogle(
  { db, clock, idTokenVerifier }: ServiceContext,
  idToken: string
): Promise<Session> {
  const claims = await idTokenVerifier.verifyIdToken(idToken);
  const now = clock.now();

  return db.transaction(async (tx) => {
    const user = await upsertUser(tx, {
      authId: claims.sub,
      email: claims.email,
      name: personNameSchema.catch('').parse(claims.name),
      roles: DEFAULT_ROLES,
      createdAt: now,
    });
    return { token: await createSession(tx, user.id, now), user: toUser(user) };
  });
}

export async function authenticateToken(
  { db, clock }: ServiceContext,
  token: string
): Promise<Caller> {
  const caller = await findCaller(db, hashToken(token), clock.now());
  if (!caller) throw new UnauthorizedError('Your session has ended. Sign in again.');
  return caller;
}

export async function signOut({ db }: ServiceContext, caller: Caller): Promise<void> {
  await db.transaction(async (tx) => {
    await clearSessionPushDevice(tx, caller.id, caller.sessionId);
    await deleteSession(tx, caller.sessionId);
  });
}

export async function purgeExpiredSessions({ db, clock }: ServiceContext): Promise<void> {
  await deleteExpiredSessions(db, clock.now());
}

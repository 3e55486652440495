import { randomUUID } from 'node:crypto';
import type { UserRow } from '../../../src/db/tables/users.js';
import { DEFAULT_ROLES } from '../../../src/domain/users.js';
import { upsertUser } from '../../../src/repositories/users.js';
import { createSession } from '../../../src/services/accounts/sessions.js';
import { createApiClient, type ApiClient } from '../apiClient.js';
import { testServer } from '../testServer.js';

/** `api` sends requests as this user. */
export type TestUser = UserRow & { api: ApiClient };

/** A session that starts here does not expire when a test advances the clock by a whole lease. */
export const DISTANT_FUTURE = new Date('2090-01-01');

export async function createUser(fields: Partial<UserRow> = {}): Promise<TestUser> {
  const { db, clock } = testServer.context;
  const authId = randomUUID();
  const user = await upsertUser(db, {
    authId,
    name: 'Ananya Rao',
    phone: '+919123456780',
    email: `${authId}@example.com`,
    roles: DEFAULT_ROLES,
    createdAt: clock.now(),
    ...fields,
  });
  return { ...user, api: createApiClient(await createSession(db, user.id, DISTANT_FUTURE)) };
}

export function createOwner(fields: Partial<UserRow> = {}) {
  return createUser({ name: 'Meera Iyer', phone: '+919876543210', ...fields });
}

export function createGuide(fields: Partial<UserRow> = {}) {
  return createUser({
    name: 'Suresh Gowda',
    phone: '+919123456790',
    roles: [...DEFAULT_ROLES, 'guide'],
    ...fields,
  });
}

export function createAdmin(fields: Partial<UserRow> = {}) {
  return createUser({ name: 'Priya Menon', roles: [...DEFAULT_ROLES, 'admin'], ...fields });
}

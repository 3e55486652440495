import type { Transaction } from '../../db/client.js';
import type { UserRow } from '../../db/tables/users.js';
import { UnauthorizedError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import { lockUser } from '../../repositories/users.js';

/** Serializes the caller's writes, and refuses one that waited for the account's deletion. */
export async function lockCaller(tx: Transaction, caller: Caller): Promise<UserRow> {
  const user = await lockUser(tx, caller.id);
  if (!user || user.deletedAt) throw new UnauthorizedError();
  return user;
}

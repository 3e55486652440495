import type { UserRow } from '../../db/tables/users.js';
import { ValidationError } from '../../domain/errors.js';
import { isProfileComplete, type Caller } from '../../domain/users.js';
import { isCityActive } from '../../repositories/cities.js';
import { getUser, updateUser } from '../../repositories/users.js';
import type { ProfileChanges, User } from '../../schemas/users.js';
import type { ServiceContext } from '../context.js';
import { lockCaller } from './callerLock.js';

export function toUser(user: UserRow): User {
  return { ...user, isProfileComplete: isProfileComplete(user) };
}

export async function getProfile({ db }: ServiceContext, caller: Caller): Promise<User> {
  return toUser(await getUser(db, caller.id));
}

export async function updateProfile(
  { db, clock }: ServiceContext,
  caller: Caller,
  changes: ProfileChanges
): Promise<User> {
  if (changes.cityId && !(await isCityActive(db, changes.cityId))) {
    throw new ValidationError({ cityId: 'Chaabi is not available in this city.' });
  }

  return db.transaction(async (tx) => {
    const user = await lockCaller(tx, caller);
    const isRenamed = changes.name !== undefined && changes.name !== user.name;
    const nameChangedAt = isRenamed ? clock.now() : user.nameChangedAt;
    return toUser(await updateUser(tx, caller.id, { ...changes, nameChangedAt }));
  });
}

import type { UserRow } from '../../db/tables/users.js';
import { mapPage, type Page } from '../../domain/paging.js';
import { findUserPage, type UserSearch } from '../../repositories/userSearch.js';
import type { ManagedUser, UserSearchQuery } from '../../schemas/adminUsers.js';
import { phoneSchema } from '../../schemas/users.js';
import { toUser } from '../accounts/profile.js';
import type { ServiceContext } from '../context.js';

const PHONE_SEARCH_PATTERN = /^[\s+(]*\d[\d\s()-]*$/;

export function parseUserSearch(text = ''): UserSearch {
  if (!PHONE_SEARCH_PATTERN.test(text)) return { text };
  return { phoneDigits: phoneSchema.safeParse(text).data ?? text.replace(/\D/g, '') };
}

export function toManagedUser(user: UserRow): ManagedUser {
  return { ...toUser(user), guideCityId: user.guideCityId };
}

export async function searchUsers(
  { db }: ServiceContext,
  { q, role, ...pageRequest }: UserSearchQuery
): Promise<Page<ManagedUser>> {
  return mapPage(
    await findUserPage(db, { role, ...parseUserSearch(q) }, pageRequest),
    toManagedUser
  );
}

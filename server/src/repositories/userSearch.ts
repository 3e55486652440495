import { and, ilike, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { users, type UserRow } from '../db/tables/users.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { Role } from '../domain/users.js';
import { buildKeyset } from './keyset.js';
import { hasTrigram, toContainsPattern } from './likePatterns.js';
import { matchRole } from './users.js';

export interface UserSearch {
  role?: Role;
  /** Part of a name or an email. */
  text?: string;
  /** Part of an E.164 number. */
  phoneDigits?: string;
}

function matchText(text: string): SQL | undefined {
  const pattern = toContainsPattern(text);
  return or(ilike(users.name, pattern), ilike(users.email, pattern));
}

export function matchUserSearch({ role, text, phoneDigits }: UserSearch): SQL | undefined {
  return and(
    role ? matchRole(role) : isNull(users.deletedAt),
    text ? matchText(text) : undefined,
    phoneDigits ? ilike(users.phone, toContainsPattern(phoneDigits)) : undefined
  );
}

export async function findUserPage(
  db: Queryable,
  search: UserSearch,
  { limit, cursor }: PageRequest
): Promise<Page<UserRow>> {
  // Equal names are adjacent in the name index, so its scan can pass most users before the first
  // match. `|| ''` rules that index out, and the matches of the trigram index are sorted instead.
  const sortName = hasTrigram(search.text ?? '') ? sql`(${users.name} || '')` : users.name;
  const keyset = buildKeyset([sortName, users.id], 'asc', cursor);
  const rows = await db
    .select()
    .from(users)
    .where(and(matchUserSearch(search), keyset.condition))
    .orderBy(...keyset.order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.name, row.id]);
}

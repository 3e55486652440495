import { and, arrayContains, eq, ilike, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/client.js';
import { users, type UserRow } from '../db/tables/users.js';
import { toPage, type Page, type PageRequest } from '../domain/paging.js';
import type { Role } from '../domain/users.js';
import { buildKeyset } from './keyset.js';
import { hasTrigram, toContainsPattern } from './likePatterns.js';

export interface UserSearch {
  role?: Role;
  /** Part of a name or an email. */
  text?: string;
  /** Part of an E.164 number. */
  phoneDigits?: string;
}

export function matchRole(role: Role): SQL | undefined {
  return and(arrayContains(users.roles, [role]), isNull(users.deletedAt));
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

export async function countUsersWithRole(db: Queryable, role: Role): Promise<number> {
  return db.$count(users, matchRole(role));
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

/** Users are keyed by Google's `sub`, so an email that has changed hands can match several. */
export async function findUsersByEmail(db: Queryable, email: string): Promise<UserRow[]> {
  return db
    .select()
    .from(users)
    .where(and(sql`lower(${users.email}) = lower(${email})`, isNull(users.deletedAt)));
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

export const ROLES = ['tenant', 'owner', 'guide', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** Every account can rent and list. An admin grants the other roles. */
export const DEFAULT_ROLES: Role[] = ['tenant', 'owner'];

export const MAX_NAME_LENGTH = 100;
export const SESSION_LIFETIME_DAYS = 90;

/** What the other party's records show in place of a deleted account's name. */
export const DELETED_USER_NAME = 'Deleted user';

/** The signed-in user of a request, read from the database for that request. */
export interface Caller {
  id: string;
  name: string;
  phone: string | null;
  roles: Role[];
  sessionId: string;
}

export function hasRole(user: { roles: Role[] } | null, role: Role): boolean {
  return user !== null && user.roles.includes(role);
}

export function isProfileComplete(user: { name: string; phone: string | null }): boolean {
  return user.name !== '' && user.phone !== null;
}

const INITIALS_PATTERN = /^(?:(?:\p{L}\p{M}*\.)+\p{Lu}?|\p{Lu})$/u;

/** Skips leading initials, which are common in South India: "K. S. Meera" gives "Meera". */
export function getFirstName(fullName: string): string {
  if (fullName === DELETED_USER_NAME) return fullName;
  return fullName.split(' ').find((word) => !INITIALS_PATTERN.test(word)) ?? fullName;
}

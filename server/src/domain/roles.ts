import { ConflictError } from './errors.js';
import { hasRole, type Role } from './users.js';

export const GRANTABLE_ROLES = ['guide', 'admin'] as const satisfies Role[];
export type GrantableRole = (typeof GRANTABLE_ROLES)[number];

export const LAST_ADMIN_MESSAGE = 'Chaabi needs an admin. Make someone else an admin first.';

/** @param lockedUsers Includes every admin, locked, so that two removals cannot both pass. */
export function assertNotLastAdmin(
  lockedUsers: { id: string; roles: Role[] }[],
  removedUserId: string
): void {
  const adminIds = lockedUsers.filter((user) => hasRole(user, 'admin')).map(({ id }) => id);
  if (adminIds.length === 1 && adminIds[0] === removedUserId) {
    throw new ConflictError('last_admin', LAST_ADMIN_MESSAGE);
  }
}

import type { Request } from 'express';
import { ForbiddenError, UnauthorizedError } from '../domain/errors.js';
import { hasRole, isProfileComplete, type Caller } from '../domain/users.js';
import { authenticateToken } from '../services/accounts/sessions.js';
import type { ServiceContext } from '../services/context.js';

/** Who may call a route, and the `caller` that its handler receives. */
export interface CallerByAccess {
  /** Anyone. The Authorization header is not read. */
  public: null;
  /** Anyone. The response depends on who is signed in. */
  optional: Caller | null;
  user: Caller;
  /** A user who has entered a name and a phone number. */
  completeProfile: Caller;
  guide: Caller;
  admin: Caller;
}

export type Access = keyof CallerByAccess;

export async function authorizeRequest(
  context: ServiceContext,
  request: Request,
  access: Access
): Promise<Caller | null> {
  if (access === 'public') return null;

  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    if (access === 'optional') return null;
    throw new UnauthorizedError();
  }

  const caller = await authenticateToken(context, token);
  if (access === 'completeProfile' && !isProfileComplete(caller)) {
    throw new ForbiddenError('Add your name and phone number first.', 'profile_incomplete');
  }
  if ((access === 'guide' || access === 'admin') && !hasRole(caller, access)) {
    throw new ForbiddenError(`Only a Chaabi ${access} can do this.`);
  }
  return caller;
}

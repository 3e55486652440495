import { guest } from '../../support/apiClient.js';
import {
  createAdmin,
  createGuide,
  createOwner,
  createUser,
} from '../../support/factories/users.js';

export const CALLER_NAMES = ['guest', 'unrelated', 'tenant', 'owner', 'guide', 'admin'] as const;

export type CallerName = (typeof CALLER_NAMES)[number];
export type Callers = Awaited<ReturnType<typeof createCallers>>;

/** Each user has a different phone number, so a leaked one can be attributed. */
export async function createCallers() {
  return {
    guest,
    unrelated: await createUser({ name: 'Rohan Das', phone: '+919845011111' }),
    tenant: await createUser({ phone: '+919845022222' }),
    owner: await createOwner({ phone: '+919845033333' }),
    guide: await createGuide({ phone: '+919845044444' }),
    admin: await createAdmin({ phone: '+919845055555' }),
  };
}

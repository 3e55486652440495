import { listCurrentUsers } from './accounts.js';
import { defineOperation } from './operation.js';

const USER_PATHS = [
  '/me/deletion',
  '/me/next-steps',
  '/notifications',
  '/owner/overview',
  '/owner/payments/overdue',
  '/owner/payments/received',
  '/owner/properties',
  '/payments/summary',
  '/payouts/summary',
];

const ADMIN_PATHS = [
  '/admin/bookings',
  '/admin/payable-owners',
  '/admin/payouts',
  '/admin/refunds',
  '/admin/settlements',
  '/admin/summary',
];

/** A read shows that no reachable state makes a screen's request fail. */
export const READ_OPERATIONS = {
  readAsUser: defineOperation({
    weight: 2,
    listTargets: listCurrentUsers,
    run: (simulation, { id }) =>
      simulation.sendAsUser(id, `GET ${simulation.pickItem(USER_PATHS)}`),
  }),

  readAsAdmin: defineOperation({
    weight: 1,
    listTargets: () => ADMIN_PATHS,
    run: (simulation, path) => simulation.sendAsAdmin(`GET ${path}`),
  }),

  readBooking: defineOperation({
    weight: 1,
    listTargets: ({ bookings }) => bookings,
    run: (simulation, { id, tenantId, ownerId }) =>
      simulation.sendAsUser(simulation.pickItem([tenantId, ownerId]), `GET /bookings/${id}`),
  }),
};

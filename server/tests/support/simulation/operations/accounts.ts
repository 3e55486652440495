import { createProperty } from '../../factories/properties.js';
import { createGuide, createUser } from '../../factories/users.js';
import { listNonTerminalBookings } from '../invariants.js';
import { findById, type State, type StateRow } from '../state.js';
import { defineOperation } from './operation.js';

/** Few homes are free, so tenants compete for them. */
const MAX_FREE_HOME_COUNT = 3;

const HOME_AMOUNTS = [
  { depositPaise: 60_000_00, tokenPaise: 5_000_00 },
  // The token exceeds the deposit.
  { depositPaise: 2_000_00, tokenPaise: 5_000_00 },
  // The token covers everything, so the owner's signature activates the lease.
  { depositPaise: 0, tokenPaise: 20_000_00 },
  // The deposit can be split into installments.
  { depositPaise: 1_50_001_00, tokenPaise: 5_000_00 },
];

export function isHomeFree(home: StateRow<'homes'>, state: State) {
  return home.status === 'verified' && listNonTerminalBookings(state, home).length === 0;
}

export function listCurrentUsers({ users }: State) {
  return users.filter(({ deletedAt }) => !deletedAt);
}

function listNonAdmins(state: State) {
  return listCurrentUsers(state).filter(({ roles }) => !roles.includes('admin'));
}

export const ACCOUNT_OPERATIONS = {
  addUserWithHome: defineOperation({
    weight: 6,
    listTargets: () => HOME_AMOUNTS,
    isEligible: (_amounts, state) =>
      state.homes.filter((home) => isHomeFree(home, state)).length < MAX_FREE_HOME_COUNT,
    async run(simulation, amounts) {
      const createAccount = simulation.pickItem([createUser, createGuide]);
      const user = await createAccount({ id: simulation.createId() });
      await createProperty({ id: simulation.createId(), ownerId: user.id, ...amounts });
      await simulation.signIn(user.id);
    },
  }),

  deleteAccount: defineOperation({
    weight: 2,
    listTargets: listNonAdmins,
    async run(simulation, { id }) {
      await simulation.sendAsUser(id, 'DELETE /me');
      simulation.acknowledgeWrite(`deletion of user ${id}`, ({ users }) =>
        Boolean(findById(users, id)?.deletedAt)
      );
    },
  }),

  toggleGuideRole: defineOperation({
    weight: 1,
    listTargets: listNonAdmins,
    run(simulation, { id, roles }) {
      const method = roles.includes('guide') ? 'DELETE' : 'PUT';
      return simulation.sendAsAdmin(`${method} /admin/users/${id}/roles/guide`);
    },
  }),
};

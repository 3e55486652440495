import { buildPayoutAccountInput } from '../../factories/payouts.js';
import { findById, type State } from '../state.js';
import { defineOperation } from './operation.js';

function hasPayoutAccount({ payoutAccounts }: State, ownerId: string) {
  return payoutAccounts.some((account) => account.ownerId === ownerId);
}

export const PAYOUT_OPERATIONS = {
  savePayoutAccount: defineOperation({
    weight: 4,
    listTargets: ({ balances }) => balances,
    isEligible: ({ ownerId, payablePaise }, state) =>
      payablePaise > 0 && !hasPayoutAccount(state, ownerId),
    run(simulation, { ownerId }, { users }) {
      const account = buildPayoutAccountInput();
      return findById(users, ownerId)?.deletedAt
        ? simulation.sendAsAdmin(`PUT /admin/payable-owners/${ownerId}/payout-account`, account)
        : simulation.sendAsUser(ownerId, 'PUT /me/payout-account', account);
    },
  }),

  startPayout: defineOperation({
    weight: 4,
    listTargets: ({ balances }) => balances,
    isEligible: ({ ownerId, payablePaise }, state) =>
      payablePaise > 0 && hasPayoutAccount(state, ownerId),
    async run(simulation, { ownerId, payablePaise }) {
      const id = simulation.createId();
      const amountPaise = simulation.pickItem([
        payablePaise,
        payablePaise,
        payablePaise + 1,
        1_000_00,
      ]);
      await simulation.sendAsAdmin('POST /admin/payouts', { id, ownerId, amountPaise });
      simulation.acknowledgeWrite(
        `payout ${id}`,
        ({ payouts }) => findById(payouts, id)?.amountPaise === amountPaise
      );
    },
  }),

  completePayout: defineOperation({
    weight: 3,
    listTargets: ({ payouts }) => payouts,
    isEligible: ({ status }) => status === 'started',
    async run(simulation, { id }) {
      const utr = simulation.createSerialNumber();
      await simulation.sendAsAdmin(`POST /admin/payouts/${id}/complete`, { utr });
      simulation.acknowledgeWrite(
        `UTR of payout ${id}`,
        ({ payouts }) => findById(payouts, id)?.utr === utr
      );
    },
  }),

  reversePayout: defineOperation({
    weight: 2,
    listTargets: ({ payouts }) => payouts,
    isEligible: ({ status }) => status === 'started' || status === 'paid',
    async run(simulation, { id }) {
      const status = simulation.pickItem(['failed', 'cancelled']);
      const reason = 'The account is closed.';
      await simulation.sendAsAdmin(`POST /admin/payouts/${id}/reverse`, { status, reason });
      simulation.acknowledgeWrite(
        `reversal of payout ${id}`,
        ({ payouts }) => findById(payouts, id)?.status === status
      );
    },
  }),
};

import type { PropertyStatus } from '../../../../src/domain/listings.js';
import { defineOperation } from './operation.js';

function defineOwnerAction(action: string, statuses: PropertyStatus[], weight: number) {
  return defineOperation({
    weight,
    listTargets: ({ homes }) => homes,
    isEligible: ({ status, ownerId }, { users }) =>
      statuses.includes(status) && users.some((user) => user.id === ownerId && !user.deletedAt),
    run: (simulation, { id, ownerId }) =>
      simulation.sendAsUser(ownerId, `POST /properties/${id}/${action}`, {}),
  });
}

function defineAdminAction(action: string, status: PropertyStatus, weight: number, fields = {}) {
  return defineOperation({
    weight,
    listTargets: ({ homes }) => homes,
    isEligible: (home) => home.status === status,
    run: (simulation, { id, version }) =>
      simulation.sendAsAdmin(`POST /admin/properties/${id}/${action}`, { version, ...fields }),
  });
}

const REJECTION = { reason: 'The photos show another home.' };

export const LISTING_OPERATIONS = {
  editListing: defineOperation({
    weight: 1,
    listTargets: ({ homes }) => homes,
    isEligible: ({ status }) => status === 'verified',
    run(simulation, { id, ownerId, version }) {
      const changes = simulation.pickItem([
        { rentPaise: 20_000_00 + version * 500_00 },
        { address: `${version}, Kaveri Residency, 24th Main` },
      ]);
      return simulation.sendAsUser(ownerId, `PATCH /properties/${id}`, { version, ...changes });
    },
  }),
  archiveListing: defineOwnerAction('archive', ['draft', 'pending', 'verified', 'rejected'], 1),
  relistListing: defineOwnerAction('relist', ['archived'], 1),
  submitListing: defineOwnerAction('submit', ['draft', 'rejected'], 2),
  approveListing: defineAdminAction('approve', 'pending', 4),
  rejectListing: defineAdminAction('reject', 'pending', 1, REJECTION),
  unpublishListing: defineAdminAction('unpublish', 'verified', 1, REJECTION),
};

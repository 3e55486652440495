import { addDaysToDate, toBusinessDate } from '../../../../src/domain/dates.js';
import { testClock } from '../../testClock.js';
import { isNonTerminal } from '../invariants.js';
import { findById, type State } from '../state.js';
import { isHomeFree, listCurrentUsers } from './accounts.js';
import { defineOperation } from './operation.js';

function listAgreements({ agreements, bookings }: State) {
  return agreements.flatMap((agreement) => {
    const booking = findById(bookings, agreement.bookingId);
    return booking ? [{ ...agreement, booking }] : [];
  });
}

function defineSignature(signerKey: 'tenantId' | 'ownerId', unsignedStatuses: string[]) {
  return defineOperation({
    weight: 25,
    listTargets: listAgreements,
    isEligible: ({ status, booking }) =>
      booking.status === 'confirmed' && status === unsignedStatuses.at(-1),
    async run(simulation, { id, booking }) {
      const signature = { signName: 'Ananya Rao', consent: true };
      await simulation.sendAsUser(booking[signerKey], `POST /agreements/${id}/sign`, signature);
      simulation.acknowledgeWrite(`signature of ${signerKey} on agreement ${id}`, (state) => {
        const agreement = findById(state.agreements, id);
        // Account deletion cancels the booking and erases an agreement that is not fully signed.
        return agreement
          ? !unsignedStatuses.includes(agreement.status)
          : findById(state.bookings, booking.id)?.status === 'cancelled';
      });
    },
  });
}

export const BOOKING_OPERATIONS = {
  createBooking: defineOperation({
    weight: 7,
    listTargets: ({ homes }) => homes,
    isEligible: isHomeFree,
    async run(simulation, home, state) {
      const tenant = simulation.pickItem(listCurrentUsers(state));
      const { id } = await simulation.sendAsUser(tenant.id, 'POST /bookings', {
        id: simulation.createId(),
        propertyId: home.id,
        propertyVersion: home.version,
        leaseMonths: simulation.pickItem([6, 6, 6, 11]),
        moveIn: addDaysToDate(toBusinessDate(testClock.now()), simulation.pickItem([0, 1, 5, 23])),
      });
      simulation.acknowledgeWrite(`booking ${id}`, ({ bookings }) =>
        Boolean(findById(bookings, id))
      );
    },
  }),

  signAsTenant: defineSignature('tenantId', ['draft']),
  signAsOwner: defineSignature('ownerId', ['draft', 'tenant_signed']),

  cancelBooking: defineOperation({
    weight: 3,
    listTargets: ({ bookings }) => bookings,
    isEligible: isNonTerminal,
    async run(simulation, { id, tenantId, ownerId }, { users }) {
      const admin = simulation.pickItem(users.filter(({ roles }) => roles.includes('admin')));
      const userId = simulation.pickItem([tenantId, ownerId, admin.id]);
      await simulation.sendAsUser(userId, `POST /bookings/${id}/cancel`, {
        reason: 'Plans changed.',
      });
      simulation.acknowledgeWrite(
        `cancellation of booking ${id}`,
        ({ bookings }) => findById(bookings, id)?.status === 'cancelled'
      );
    },
  }),
};

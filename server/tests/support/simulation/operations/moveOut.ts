import type { SettlementStatus } from '../../../../src/domain/depositSettlements.js';
import type { Settlement } from '../../../../src/schemas/depositSettlements.js';
import { PAINTING } from '../../factories/settlements.js';
import type { Simulation } from '../simulation.js';
import { findById, type State, type StateRow } from '../state.js';
import { defineOperation } from './operation.js';

type Booking = StateRow<'bookings'>;

interface SettlementStep {
  weight: number;
  statuses: SettlementStatus[];
  /** @param seen The settlement as the user's screen shows it. */
  send(simulation: Simulation, booking: Booking, seen: Settlement): Promise<Settlement>;
  /** Absent if a later step can undo the write. */
  isStored?(stored: StateRow<'settlements'>, response: Settlement): boolean;
}

function findSettlement({ settlements }: State, { id }: Booking) {
  return settlements.find(({ bookingId }) => bookingId === id);
}

function defineSettlementStep({ weight, statuses, send, isStored }: SettlementStep) {
  return defineOperation({
    weight,
    listTargets: ({ bookings }) => bookings.filter(({ status }) => status === 'ended'),
    isEligible: (booking, state) =>
      statuses.some((status) => status === findSettlement(state, booking)?.status),
    async run(simulation, booking) {
      const seen = await simulation.sendAsAdmin(`GET /bookings/${booking.id}/settlement`);
      const response = await send(simulation, booking, seen);
      if (!isStored) return;
      simulation.acknowledgeWrite(`${response.status} settlement ${booking.id}`, (state) => {
        const stored = findSettlement(state, booking);
        return stored !== undefined && isStored(stored, response);
      });
    },
  });
}

function getSeenAmounts({ version, amounts }: Settlement) {
  return { version, arrearsPaise: amounts.arrearsPaise };
}

export const MOVE_OUT_OPERATIONS = {
  giveNotice: defineOperation({
    weight: 8,
    listTargets: ({ bookings }) => bookings,
    isEligible: ({ status, noticeGivenBy }) => status === 'active' && !noticeGivenBy,
    async run(simulation, { id, tenantId, ownerId }) {
      const userId = simulation.pickItem([tenantId, ownerId]);
      const { endDate } = await simulation.sendAsUser(userId, `GET /bookings/${id}/notice-preview`);
      await simulation.sendAsUser(userId, `POST /bookings/${id}/notice`, { endDate });
      simulation.acknowledgeWrite(`notice on booking ${id}`, ({ bookings }) =>
        Boolean(findById(bookings, id)?.noticeGivenBy)
      );
    },
  }),

  proposeSettlement: defineSettlementStep({
    weight: 8,
    statuses: ['awaiting_proposal', 'disputed'],
    send(simulation, { id, ownerId }, { version, amounts }) {
      const fullDeduction = { ...PAINTING, amountPaise: amounts.maxDeductionPaise };
      const deductions = simulation.pickItem([[], [PAINTING], [fullDeduction]]);
      const route = `POST /bookings/${id}/settlement/propose`;
      return simulation.sendAsUser(ownerId, route, { version, deductions });
    },
    isStored: (stored, response) => stored.version >= response.version,
  }),

  disputeSettlement: defineSettlementStep({
    weight: 3,
    statuses: ['proposed'],
    send: (simulation, { id, tenantId }, { version }) =>
      simulation.sendAsUser(tenantId, `POST /bookings/${id}/settlement/dispute`, {
        version,
        reason: 'The walls were marked at move-in.',
      }),
  }),

  acceptSettlement: defineSettlementStep({
    weight: 6,
    statuses: ['proposed', 'disputed'],
    send: (simulation, { id, tenantId }, seen) =>
      simulation.sendAsUser(
        tenantId,
        `POST /bookings/${id}/settlement/accept`,
        getSeenAmounts(seen)
      ),
    isStored: ({ acceptedAt }) => acceptedAt !== null,
  }),

  recordDepositReturn: defineSettlementStep({
    weight: 6,
    statuses: ['accepted'],
    send: (simulation, { id, ownerId }) =>
      simulation.sendAsUser(ownerId, `POST /bookings/${id}/settlement/return`, {
        utr: simulation.createSerialNumber(),
      }),
    isStored: ({ utr }) => utr !== null,
  }),

  confirmDepositReturn: defineSettlementStep({
    weight: 6,
    statuses: ['returned'],
    send: (simulation, { id, tenantId }) =>
      simulation.sendAsUser(tenantId, `POST /bookings/${id}/settlement/confirm`),
    isStored: ({ status }) => status === 'settled',
  }),

  closeSettlement: defineSettlementStep({
    weight: 1,
    statuses: ['awaiting_proposal', 'proposed', 'disputed', 'accepted', 'returned'],
    send: (simulation, { id }, seen) =>
      simulation.sendAsAdmin(`POST /admin/settlements/${id}/close`, {
        ...getSeenAmounts(seen),
        note: 'Settled in cash.',
      }),
    isStored: ({ status }) => status === 'closed',
  }),
};

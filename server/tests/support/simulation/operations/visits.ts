import { addDaysToDate, toBusinessDate } from '../../../../src/domain/dates.js';
import { createSlot } from '../../factories/visits.js';
import { testClock } from '../../testClock.js';
import type { Simulation } from '../simulation.js';
import { findById, type StateRow } from '../state.js';
import { listCurrentUsers } from './accounts.js';
import { defineOperation } from './operation.js';

type Visit = StateRow<'visits'>;

/** There are few slots, with little capacity, so that they fill up. */
async function pickSlotId(simulation: Simulation) {
  const tomorrow = addDaysToDate(toBusinessDate(testClock.now()), 1);
  const { time, capacity } = simulation.pickItem([
    { time: '11:00', capacity: 1 },
    { time: '17:00', capacity: 3 },
  ]);
  return (await createSlot({ startsAt: `${tomorrow}T${time}+05:30`, capacity })).id;
}

function hasStarted({ startsAt }: Visit) {
  return new Date(startsAt) <= testClock.now();
}

function isUpcoming(visit: Visit) {
  return visit.status !== 'cancelled' && !hasStarted(visit);
}

function acknowledgeStatus(simulation: Simulation, id: string, status: string) {
  simulation.acknowledgeWrite(
    `${status} visit ${id}`,
    ({ visits }) => findById(visits, id)?.status === status
  );
}

export const VISIT_OPERATIONS = {
  requestVisit: defineOperation({
    weight: 6,
    listTargets: ({ homes }) => homes,
    isEligible: ({ status }) => status === 'verified',
    async run(simulation, home, state) {
      const id = simulation.createId();
      const tenant = simulation.pickItem(listCurrentUsers(state));
      const slotId = await pickSlotId(simulation);
      await simulation.sendAsUser(tenant.id, 'POST /visits', { id, propertyId: home.id, slotId });
      simulation.acknowledgeWrite(`visit ${id}`, ({ visits }) => Boolean(findById(visits, id)));
    },
  }),

  assignGuide: defineOperation({
    weight: 12,
    listTargets: ({ visits, users }) =>
      users
        .filter(({ roles }) => roles.includes('guide'))
        .flatMap((guide) => visits.map((visit) => ({ visit, guideId: guide.id }))),
    isEligible: ({ visit }) => visit.status === 'requested',
    run: (simulation, { visit, guideId }) =>
      simulation.sendAsAdmin(`PUT /admin/visits/${visit.id}/guide`, { guideId }),
  }),

  rescheduleVisit: defineOperation({
    weight: 3,
    listTargets: ({ visits }) => visits,
    isEligible: isUpcoming,
    async run(simulation, { id, tenantId }) {
      const slotId = await pickSlotId(simulation);
      await simulation.sendAsUser(tenantId, `POST /visits/${id}/reschedule`, { slotId });
    },
  }),

  cancelVisit: defineOperation({
    weight: 2,
    listTargets: ({ visits }) => visits,
    isEligible: isUpcoming,
    async run(simulation, { id, tenantId }) {
      await simulation.sendAsUser(tenantId, `POST /visits/${id}/cancel`);
      acknowledgeStatus(simulation, id, 'cancelled');
    },
  }),

  markVisitOutcome: defineOperation({
    weight: 3,
    listTargets: ({ visits }) => visits,
    isEligible: (visit) => visit.status === 'scheduled' && hasStarted(visit),
    async run(simulation, { id }) {
      const outcome = simulation.pickItem(['completed', 'no_show']);
      await simulation.sendAsAdmin(`POST /visits/${id}/outcome`, { outcome });
      acknowledgeStatus(simulation, id, outcome);
    },
  }),
};

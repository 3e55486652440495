import { differenceInHours } from 'date-fns';
import { addDaysToDate, toInstant } from '../../../../src/domain/dates.js';
import { testClock } from '../../testClock.js';
import { defineOperation } from './operation.js';

/** Each jump passes another kind of deadline. */
const CLOCK_JUMPS = [
  { minutes: 2 },
  { minutes: 16 },
  { minutes: 31 },
  { hours: 25 },
  { hours: 73 },
  { days: 31 },
];

export const CLOCK_OPERATIONS = {
  advanceClock: defineOperation({
    weight: 3,
    listTargets: () => CLOCK_JUMPS,
    run: (simulation, duration) => simulation.advanceClock(duration),
  }),

  advancePastLeaseEnd: defineOperation({
    weight: 3,
    listTargets: ({ bookings }) => bookings.filter(({ status }) => status === 'active'),
    isEligible: ({ noticeGivenBy }) => noticeGivenBy !== null,
    run(simulation, { endDate }) {
      const remainingHours = differenceInHours(
        toInstant(addDaysToDate(endDate, 1)),
        testClock.now()
      );
      return simulation.advanceClock({ hours: Math.max(0, remainingHours) + 1 });
    },
  }),
};

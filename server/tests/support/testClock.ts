import { milliseconds, type Duration } from 'date-fns';
import type { AdjustableClock } from '../../dev/devClock.js';

/** Every test starts here: Friday, 8 January 2027, 10:00 in India. */
export const START_TIME = '2027-01-08T10:00:00+05:30';

let currentTime = Date.parse(START_TIME);

/** Stands still until a test moves it. */
export const testClock: AdjustableClock = {
  now: () => new Date(currentTime),
  advanceBy: async (seconds) => advanceClock({ seconds }),
};

export function setClock(isoInstant: string) {
  currentTime = Date.parse(isoInstant);
}

export function advanceClock(duration: Pick<Duration, 'days' | 'hours' | 'minutes' | 'seconds'>) {
  currentTime += milliseconds(duration);
}

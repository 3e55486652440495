import { OPERATIONS } from './operations/index.js';
import { ALLOWED_STATUS_CHANGES } from './statusChanges.js';

/** A server that refuses every request keeps each invariant, so a run must also reach these. */
export const REQUIRED_EVENTS = [
  'bookings: agreement_signed -> active',
  'refunds: pending -> processed',
  'visits: requested -> scheduled',
  'acknowledged writes',
];

/** Counts events by name, to show which states a run has reached. */
export class Coverage {
  private readonly countsByEvent = new Map<string, number>();

  recordEvent(event: string, count = 1) {
    this.countsByEvent.set(event, this.getCount(event) + count);
  }

  getCount(event: string) {
    return this.countsByEvent.get(event) ?? 0;
  }

  listMissingEvents(events: string[]) {
    return events.filter((event) => this.getCount(event) === 0);
  }

  /** Also lists each operation and status change that never happened. */
  formatHistogram() {
    const events = new Set([
      ...Object.keys(OPERATIONS).flatMap((name) => [`${name} accepted`, `${name} refused`]),
      ...ALLOWED_STATUS_CHANGES,
      ...this.countsByEvent.keys(),
    ]);
    return [...events]
      .map((event) => `${String(this.getCount(event)).padStart(7)}  ${event}`)
      .join('\n');
  }
}

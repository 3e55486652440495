import { expect } from 'vitest';
import { expectMoneyConserved } from '../moneyConservation.js';
import type { Coverage } from './coverage.js';
import { EVENTUAL_INVARIANTS, findViolations, INVARIANTS } from './invariants.js';
import type { Simulation } from './simulation.js';
import { ALLOWED_STATUS_CHANGES, dequeueStatusChanges } from './statusChanges.js';

/** Asserts what holds at any moment, and returns the state that it checked. */
export async function expectConsistentState(simulation: Simulation, coverage: Coverage) {
  // A write that a concurrent client acknowledges during the read may be absent from `state`.
  const writes = [...simulation.acknowledgedWrites];
  const [state, statusChanges] = await Promise.all([
    simulation.readState(),
    dequeueStatusChanges(),
  ]);
  for (const change of statusChanges) coverage.recordEvent(change);

  const violations = [
    ...findViolations(INVARIANTS, state),
    ...statusChanges
      .filter((change) => !ALLOWED_STATUS_CHANGES.includes(change))
      .map((change) => `a status change is in its transition table: ${change}`),
    ...writes
      .filter(({ isStored }) => !isStored(state))
      .map(({ description }) => `an acknowledged write exists: ${description}`),
  ];
  expect(violations, violations.join('\n')).toEqual([]);
  return state;
}

/** Asserts what holds after `catchUpWithGateway`. */
export async function expectSettledState(simulation: Simulation, coverage: Coverage) {
  const state = await expectConsistentState(simulation, coverage);
  const violations = findViolations(EVENTUAL_INVARIANTS, state);
  expect(violations, violations.join('\n')).toEqual([]);
  await expectMoneyConserved();
  coverage.recordEvent('acknowledged writes', simulation.acknowledgedWrites.length);
}

/** A sweep or a job only logs its error. A failed gateway request is expected, and is omitted. */
export function listLoggedErrors(logLines: string[]) {
  // A killed instance can leave half a line.
  return logLines
    .filter((line) => line.startsWith('{"level":50') && line.trimEnd().endsWith('}'))
    .map((line) => JSON.parse(line))
    .filter(({ err }) => err?.type !== 'GatewayError')
    .map(({ msg, sweep, req, err }) => [msg, sweep, req?.path, err?.message].join(' '));
}

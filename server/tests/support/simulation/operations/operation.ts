import type { Simulation } from '../simulation.js';
import type { State } from '../state.js';

export interface Operation<Target = unknown> {
  /** The relative frequency among the operations that have a target. */
  weight: number;
  listTargets(state: State, simulation: Simulation): Target[];
  /** True if the server is likely to accept `target`. Most steps choose among these targets only. */
  isEligible?(target: Target, state: State): boolean;
  run(simulation: Simulation, target: Target, state: State): Promise<unknown>;
}

/** Infers the type of the target. */
export function defineOperation<Target>(operation: Operation<Target>): Operation {
  return operation;
}

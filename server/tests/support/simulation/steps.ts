import { RazorpayApiError } from '../../../dev/standIns/razorpay/entities.js';
import { OPERATIONS } from './operations/index.js';
import { RefusalError, Simulation, type Driver } from './simulation.js';
import type { State } from './state.js';

/** One step in 8 ignores `isEligible`, to try requests that the server has to refuse. */
const ELIGIBILITY_CHOICES = [false, ...Array<boolean>(7).fill(true)];

export interface Step {
  name: string;
  target: unknown;
}

/** Some payouts need a second admin. */
export async function startSimulation(driver: Driver) {
  const simulation = new Simulation(driver);
  await simulation.addAdmin();
  await simulation.addAdmin();
  return simulation;
}

export function pickStep(simulation: Simulation, state: State): Step {
  const requiresEligibility = simulation.pickItem(ELIGIBILITY_CHOICES);
  const weightedChoices = Object.entries(OPERATIONS).flatMap(([name, operation]) => {
    const { weight, listTargets, isEligible = () => true } = operation;
    const targets = listTargets(state, simulation).filter(
      (target) => !requiresEligibility || isEligible(target, state)
    );
    return targets.length > 0 ? Array.from({ length: weight }, () => ({ name, targets })) : [];
  });

  const { name, targets } = simulation.pickItem(weightedChoices);
  return { name, target: simulation.pickItem(targets) };
}

export async function runStep(simulation: Simulation, { name, target }: Step, state: State) {
  try {
    await OPERATIONS[name].run(simulation, target, state);
    return 'accepted';
  } catch (error) {
    if (error instanceof RefusalError || error instanceof RazorpayApiError) return 'refused';
    throw error;
  }
}

const ROUND_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const MIN_STEP_PAISE = 5_000_00;

/** The smallest round step for which `stepCount` steps reach `maxPaise`. */
export function getAxisStepPaise(maxPaise: number, stepCount: number): number {
  const exactStep = Math.max(maxPaise / stepCount, MIN_STEP_PAISE);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  return magnitude * (ROUND_MULTIPLIERS.find((value) => value * magnitude >= exactStep) ?? 10);
}

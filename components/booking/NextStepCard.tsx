import type { ReactNode } from 'react';
import { useNextSteps } from '../../hooks/useBookings';
import { NextStepList } from './NextStepList';

const VISIBLE_STEP_COUNT = 3;

/** The user's most urgent steps, as tenant and as owner. Renders nothing if there are none. */
export function NextStepCard(): ReactNode {
  const steps = useNextSteps().slice(0, VISIBLE_STEP_COUNT);
  return steps.length > 0 && <NextStepList steps={steps} />;
}

import type { ReactNode } from 'react';
import { useNextSteps } from '../../hooks/useBookings';
import { NextStepList } from '../booking/NextStepList';
import { Section } from '../common';

/** Leaves out agreements to sign, which have a section of their own. */
export function OwnerStepsSection(): ReactNode {
  const steps = useNextSteps('owner').filter(({ kind }) => kind !== 'sign_agreement');
  if (steps.length === 0) return null;

  return (
    <Section title="To do" count={steps.length}>
      <NextStepList steps={steps} />
    </Section>
  );
}

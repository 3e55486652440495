import type { ReactNode } from 'react';
import { LISTING_LIMITS } from '../../../constants/listingWizard';
import type { WizardForm } from '../../../hooks/useWizardForm';
import { formatRupees } from '../../../utils/money';
import { AmountField, Notice } from '../../common';
import { StepHeading } from './StepHeading';

interface RentStepProps {
  form: WizardForm;
}

export function RentStep({ form }: RentStepProps): ReactNode {
  const { maxDepositMonths, minTokenPaise } = LISTING_LIMITS;

  return (
    <>
      <StepHeading title="Set your price" subtitle="Type it your way: 25000, 25k or 1.5 lakh." />
      <AmountField {...form.getInputProps('rentPaise')} hint="Without maintenance." />
      <AmountField
        {...form.getInputProps('depositPaise')}
        hint={`Refundable, and at most ${maxDepositMonths} months’ rent.`}
      />
      <AmountField
        {...form.getInputProps('tokenPaise')}
        hint={`From ${formatRupees(minTokenPaise)}. It counts towards the deposit.`}
      />
      <AmountField
        {...form.getInputProps('maintenancePaise')}
        hint="Per month, if any. Paid to you or your society."
      />
      <Notice tone="success" icon="shield-checkmark" message="Chaabi adds no brokerage or fees." />
    </>
  );
}

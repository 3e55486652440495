import type { ReactNode } from 'react';
import { LISTING_LIMITS } from '../../../constants/listingWizard';
import type { WizardForm } from '../../../hooks/useWizardForm';
import { toCityOptions } from '../../../utils/options';
import { Notice, SelectField, TextField } from '../../common';
import { PinField } from '../PinField';
import { StepHeading } from './StepHeading';

interface AddressStepProps {
  form: WizardForm;
}

export function AddressStep({ form }: AddressStepProps): ReactNode {
  return (
    <>
      <StepHeading
        title="Where is your home?"
        subtitle="We check that the address and pin match."
      />
      <SelectField
        {...form.getFrameProps('cityId')}
        options={toCityOptions(form.cities)}
        value={form.values.cityId}
        onChange={(cityId) => form.setValues({ cityId })}
      />
      <PinField form={form} />
      <TextField
        {...form.getInputProps('locality')}
        placeholder="Area, sector or block"
        autoCapitalize="words"
        maxLength={LISTING_LIMITS.maxLocalityLength}
      />
      <TextField
        {...form.getInputProps('address')}
        multiline
        placeholder="Door number, building, street, PIN code"
        autoCapitalize="words"
        autoComplete="street-address"
        maxLength={LISTING_LIMITS.maxAddressLength}
      />
      <Notice
        icon="lock-closed-outline"
        message="Tenants see only the locality and an approximate area until they book."
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { PayoutAccountUpdate } from '../../hooks/usePayouts';
import { showFieldErrors } from '../../services/formErrors';
import type { PayoutAccountInput } from '../../types/api';
import { FormTextField, Notice, ScrollContent, SubmitBar } from '../common';

/** Keeps the keyboard from correcting, suggesting or learning a code. */
const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface PayoutAccountFormProps {
  introduction: string;
  initialHolderName: string;
  accountUpdate: PayoutAccountUpdate;
  onSaved: () => void;
}

/** The server validates and normalizes every field, so their rules are written once. */
export function PayoutAccountForm({
  introduction,
  initialHolderName,
  accountUpdate,
  onSaved,
}: PayoutAccountFormProps): ReactNode {
  const form = useForm<PayoutAccountInput>({
    defaultValues: {
      holderName: initialHolderName,
      accountNumber: '',
      accountNumberConfirmation: '',
      ifsc: '',
      pan: '',
    },
  });

  const submitForm = form.handleSubmit((values) =>
    accountUpdate.mutate(values, {
      onSuccess: onSaved,
      onError: (error) => showFieldErrors(form, error),
    })
  );

  return (
    <>
      <ScrollContent>
        <Notice tone="info" icon="lock-closed-outline" message={introduction} />
        <FormTextField
          control={form.control}
          name="holderName"
          label="Account holder"
          hint="As in the passbook or on a cheque."
          autoCapitalize="words"
          autoComplete="name"
          onNextField={() => form.setFocus('accountNumber')}
        />
        <FormTextField
          control={form.control}
          name="accountNumber"
          label="Account number"
          inputMode="numeric"
          {...CODE_INPUT_PROPS}
          onNextField={() => form.setFocus('accountNumberConfirmation')}
        />
        <FormTextField
          control={form.control}
          name="accountNumberConfirmation"
          label="Confirm account number"
          inputMode="numeric"
          {...CODE_INPUT_PROPS}
          onNextField={() => form.setFocus('ifsc')}
        />
        <FormTextField
          control={form.control}
          name="ifsc"
          label="IFSC"
          hint="The 11-character branch code on a cheque."
          {...CODE_INPUT_PROPS}
          onNextField={() => form.setFocus('pan')}
        />
        <FormTextField
          control={form.control}
          name="pan"
          label="PAN"
          hint="Printed on a tenant’s HRA receipts when the year’s rent is above ₹1,00,000."
          {...CODE_INPUT_PROPS}
        />
      </ScrollContent>
      <SubmitBar
        label="Save details"
        isLoading={accountUpdate.isPending}
        onPress={submitForm}
        offlineMessage="Reconnect to save your details."
        hasUnsavedInput={form.formState.isDirty}
      />
    </>
  );
}

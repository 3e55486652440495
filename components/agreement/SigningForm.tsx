import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSignAgreement } from '../../hooks/useAgreement';
import { getAgreementDownload } from '../../services/agreements';
import { showFieldErrors } from '../../services/formErrors';
import type { Agreement } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import {
  ActionBar,
  AppText,
  Button,
  Checkbox,
  DownloadButton,
  FormTextField,
  Notice,
  ScrollContent,
  Section,
  UnsavedInputGuard,
} from '../common';
import { AgreementSummaryCard } from './AgreementSummaryCard';

interface SigningFormProps {
  agreement: Agreement;
}

export function SigningForm({ agreement }: SigningFormProps): ReactNode {
  const signing = useSignAgreement(agreement.id);
  const form = useForm({ defaultValues: { signName: '', consent: false } });
  const isTenant = agreement.role === 'tenant';

  /** The checkbox starts below the fold on a small phone, and is behind the keyboard after typing. */
  function revealConsentError(): void {
    if (form.getValues('signName') === '') form.setFocus('signName');
    else Keyboard.dismiss();
  }

  const submitForm = form.handleSubmit(
    ({ signName }) =>
      signing.mutate(
        { signName, consent: true },
        { onError: (error) => showFieldErrors(form, error) }
      ),
    revealConsentError
  );

  return (
    <>
      <ScrollContent>
        <AgreementSummaryCard agreement={agreement} />
        <Section
          title="Your signature"
          trailing={
            agreement.signBy !== null && (
              <AppText
                variant="caption"
                color="textSecondary">{`By ${formatDateTime(agreement.signBy)}`}</AppText>
            )
          }>
          <FormTextField
            control={form.control}
            name="signName"
            label="Type your full name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <Controller
            control={form.control}
            name="consent"
            rules={{ required: 'Tick the box to agree to the terms.' }}
            render={({ field, fieldState }) => (
              <Checkbox
                label="I have read the terms and agree that my typed name is my signature."
                isChecked={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <Notice
            message={`You can download the PDF after ${isTenant ? 'the owner signs' : 'you sign'}.`}
          />
        </Section>
      </ScrollContent>
      <ActionBar offlineMessage="Reconnect to sign.">
        <DownloadButton
          label="Download PDF"
          request={getAgreementDownload(agreement)}
          className="flex-1"
        />
        <Button
          requiresConnection
          icon="create-outline"
          label="Sign"
          isLoading={signing.isPending}
          onPress={submitForm}
          className="flex-1"
        />
      </ActionBar>
      <UnsavedInputGuard hasUnsavedInput={form.formState.isDirty} />
    </>
  );
}

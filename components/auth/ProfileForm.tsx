import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useUpdateProfile } from '../../hooks/useAccount';
import { showFieldErrors } from '../../services/formErrors';
import { formatPhone } from '../../utils/text';
import { FormTextField, Notice, ScrollContent, SubmitBar } from '../common';

interface ProfileFormProps {
  hero?: ReactNode;
  submitLabel: string;
  onSaved: () => void;
}

/** The server validates and normalizes both fields, so their rules are written once. */
export function ProfileForm({ hero, submitLabel, onSaved }: ProfileFormProps): ReactNode {
  const user = useCurrentUser();
  const profileUpdate = useUpdateProfile();
  const form = useForm({
    defaultValues: { name: user.name, phone: formatPhone(user.phone ?? '') },
  });

  const submitForm = form.handleSubmit((values) =>
    profileUpdate.mutate(values, {
      onSuccess: onSaved,
      onError: (error) => showFieldErrors(form, error),
    })
  );

  return (
    <>
      <ScrollContent hero={hero}>
        <FormTextField
          control={form.control}
          name="name"
          label="Full name"
          hint="As it should appear on a rental agreement."
          autoCapitalize="words"
          autoComplete="name"
          onNextField={() => form.setFocus('phone')}
        />
        <FormTextField
          control={form.control}
          name="phone"
          label="Mobile number"
          placeholder="98765 43210"
          inputMode="tel"
          autoComplete="tel"
        />
        <Notice icon="lock-closed-outline" message="Your number is never shown publicly." />
      </ScrollContent>
      <SubmitBar
        label={submitLabel}
        isLoading={profileUpdate.isPending}
        onPress={submitForm}
        offlineMessage="Reconnect to save your details."
        hasUnsavedInput={form.formState.isDirty}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { METERS } from '../../constants/moveIn';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSaveMeterReadings } from '../../hooks/useMoveInRecord';
import { showFieldErrors } from '../../services/formErrors';
import type { MoveInRecord } from '../../types/api';
import { getKeys } from '../../utils/arrays';
import { AppText, FormTextField, ScrollContent, SubmitBar } from '../common';

interface MeterReadingsFormProps {
  record: MoveInRecord;
}

export function MeterReadingsForm({ record }: MeterReadingsFormProps): ReactNode {
  const { bookingId } = record;
  const navigation = useAppNavigation();
  const form = useForm({ defaultValues: record.meterReadings });
  const saving = useSaveMeterReadings(bookingId);

  const submitForm = form.handleSubmit((readings) =>
    saving.mutate(readings, {
      onSuccess: () => navigation.popTo('MoveInRecord', { bookingId }),
      onError: (error) => showFieldErrors(form, error),
    })
  );

  return (
    <>
      <ScrollContent>
        <AppText color="textSecondary">
          Note what each meter shows today, so that you pay only for what you use.
        </AppText>
        {getKeys(METERS).map((meter) => (
          <FormTextField
            key={meter}
            control={form.control}
            name={meter}
            inputMode="decimal"
            {...METERS[meter]}
          />
        ))}
      </ScrollContent>
      <SubmitBar
        label="Save readings"
        isLoading={saving.isPending}
        onPress={submitForm}
        offlineMessage="Reconnect to save the readings."
        hasUnsavedInput={form.formState.isDirty}
      />
    </>
  );
}

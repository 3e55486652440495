import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { METERS } from '../../constants/moveIn';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecordWrite } from '../../hooks/useMoveInRecord';
import { FORM_MUTATION_META, showFieldErrors } from '../../services/formErrors';
import { saveMeterReadings } from '../../services/moveIn';
import type { MeterReadings, MoveInRecord } from '../../types/api';
import { getKeys } from '../../utils/arrays';
import {
  ActionBar,
  AppText,
  Button,
  FormTextField,
  ScrollContent,
  UnsavedInputGuard,
} from '../common';

interface MeterReadingsFormProps {
  record: MoveInRecord;
}

export function MeterReadingsForm({ record }: MeterReadingsFormProps): ReactNode {
  const { bookingId } = record;
  const navigation = useAppNavigation();
  const form = useForm({ defaultValues: record.meterReadings });
  const write = useRecordWrite(
    bookingId,
    (readings: MeterReadings) => saveMeterReadings(bookingId, readings),
    FORM_MUTATION_META
  );

  const submitForm = form.handleSubmit((readings) =>
    write.mutate(readings, {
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
      <ActionBar offlineMessage="Reconnect to save the readings.">
        <Button
          requiresConnection
          label="Save readings"
          isLoading={write.isPending}
          onPress={submitForm}
          className="flex-1"
        />
      </ActionBar>
      <UnsavedInputGuard hasUnsavedInput={form.formState.isDirty} />
    </>
  );
}

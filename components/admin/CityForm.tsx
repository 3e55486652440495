import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useIdempotentId } from '../../hooks/useIdempotentId';
import { useSaveCity } from '../../hooks/useManagedCities';
import { showFieldErrors } from '../../services/formErrors';
import type { City } from '../../types/api';
import { toCityFormValues, toCityInput } from '../../utils/cityForm';
import {
  FormTextField,
  RowGroup,
  ScrollContent,
  SelectField,
  SubmitBar,
  SwitchRow,
} from '../common';

interface CityFormProps {
  /** Undefined for a new city. */
  city: City | undefined;
  states: string[];
  onSaved: (city: City) => void;
}

export function CityForm({ city, states, onSaved }: CityFormProps): ReactNode {
  const getNewId = useIdempotentId();
  const saving = useSaveCity(city === undefined);
  const form = useForm({ defaultValues: toCityFormValues(city) });
  const { control } = form;

  const submitForm = form.handleSubmit((values) =>
    saving.mutate(
      { id: city?.id ?? getNewId(values), ...toCityInput(values) },
      { onSuccess: onSaved, onError: (error) => showFieldErrors(form, error) }
    )
  );

  return (
    <>
      <ScrollContent>
        <FormTextField control={control} name="name" label="City name" autoCapitalize="words" />
        <Controller
          control={control}
          name="state"
          render={({ field, fieldState }) => (
            <SelectField
              label="State"
              options={states.map((state) => ({ value: state, label: state }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <FormTextField
          control={control}
          name="formerNames"
          label="Former names (optional)"
          hint="Separate them with commas. Tenants can search by them."
          autoCapitalize="words"
        />
        <View className="flex-row gap-3">
          <FormTextField
            control={control}
            name="lat"
            label="Centre latitude"
            placeholder="e.g. 12.97"
            inputMode="decimal"
            className="flex-1"
          />
          <FormTextField
            control={control}
            name="lng"
            label="Centre longitude"
            placeholder="e.g. 77.59"
            inputMode="decimal"
            className="flex-1"
          />
        </View>
        <FormTextField
          control={control}
          name="radiusKm"
          label="Radius in km"
          hint="Homes and tenants within it belong to this city."
          inputMode="numeric"
        />
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <RowGroup>
              <SwitchRow
                label="Active"
                description="People can search and list homes here."
                value={field.value}
                onChange={field.onChange}
              />
            </RowGroup>
          )}
        />
      </ScrollContent>
      <SubmitBar
        label="Save city"
        isLoading={saving.isPending}
        onPress={submitForm}
        offlineMessage="Reconnect to save this city."
        hasUnsavedInput={form.formState.isDirty}
      />
    </>
  );
}

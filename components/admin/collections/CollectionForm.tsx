import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useIdempotentId } from '../../../hooks/useIdempotentId';
import { useSaveCollection } from '../../../hooks/useManagedCollections';
import { showFieldErrors } from '../../../services/formErrors';
import type { ManagedCollection } from '../../../types/api';
import { FormTextField, RowGroup, ScrollContent, SubmitBar, SwitchRow } from '../../common';
import { ChosenHomes } from './ChosenHomes';
import { HomePicker } from './HomePicker';

interface CollectionFormProps {
  cityId: string;
  /** Undefined for a new collection. */
  collection: ManagedCollection | undefined;
  isPickingHomes: boolean;
  onPickingChange: (isPickingHomes: boolean) => void;
  onSaved: () => void;
}

export function CollectionForm({
  cityId,
  collection,
  isPickingHomes,
  onPickingChange,
  onSaved,
}: CollectionFormProps): ReactNode {
  const getNewId = useIdempotentId();
  const saving = useSaveCollection(collection === undefined);
  const form = useForm({
    defaultValues: {
      title: collection?.title ?? '',
      active: collection?.active ?? true,
      homes: collection?.homes ?? [],
    },
  });
  const activeField = useController({ control: form.control, name: 'active' }).field;
  const homesField = useController({ control: form.control, name: 'homes' }).field;

  const submitForm = form.handleSubmit(({ homes, ...values }) => {
    const input = { ...values, cityId, propertyIds: homes.map((home) => home.id) };
    saving.mutate(
      { ...input, id: collection?.id ?? getNewId(input) },
      { onSuccess: onSaved, onError: (error) => showFieldErrors(form, error) }
    );
  });

  if (isPickingHomes) {
    return (
      <HomePicker
        cityId={cityId}
        homes={homesField.value}
        onChange={homesField.onChange}
        onDone={() => onPickingChange(false)}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="e.g. Near the metro"
        />
        <RowGroup>
          <SwitchRow
            label="Active"
            description="Tenants in this city see it on Home."
            value={activeField.value}
            onChange={activeField.onChange}
          />
        </RowGroup>
        <ChosenHomes
          homes={homesField.value}
          onChange={homesField.onChange}
          onAdd={() => onPickingChange(true)}
        />
      </ScrollContent>
      <SubmitBar
        label="Save collection"
        isLoading={saving.isPending}
        onPress={submitForm}
        offlineMessage="Reconnect to save this collection."
        hasUnsavedInput={form.formState.isDirty}
      />
    </>
  );
}

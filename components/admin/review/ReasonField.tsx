import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { Option } from '../../../types/display';
import { ChipTabs, FieldFrame, FormTextField } from '../../common';

const PRESET_REASONS: Option<string>[] = [
  { label: 'Wrong pin', value: 'The address and map pin don’t match.' },
  { label: 'Unclear photos', value: 'Add clear photos of every room of this home.' },
  { label: 'Incomplete address', value: 'Add the door number, building and street.' },
  { label: 'Wrong price', value: 'Check the rent and deposit. They look mistyped.' },
  { label: 'Duplicate', value: 'This home is already listed on Chaabi.' },
  { label: 'Broker', value: 'Only the owner of a home can list it on Chaabi.' },
];

interface ReasonFieldProps {
  control: Control<{ reason: string }>;
  label: string;
}

export function ReasonField({ control, label }: ReasonFieldProps): ReactNode {
  const { field } = useController({ control, name: 'reason' });

  return (
    <View className="gap-3">
      <FieldFrame label="Common problems">
        <ChipTabs options={PRESET_REASONS} value={field.value} onChange={field.onChange} />
      </FieldFrame>
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={label}
        placeholder="Tell the owner what to fix"
      />
    </View>
  );
}

import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormTextField } from '../common';

interface UtrFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function UtrField<Values extends FieldValues>(props: UtrFieldProps<Values>): ReactNode {
  return (
    <FormTextField
      {...props}
      label="UTR"
      hint="The reference number on the bank’s or UPI app’s confirmation."
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

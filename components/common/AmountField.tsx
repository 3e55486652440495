import type { ReactNode } from 'react';
import { formatAmountInput, parseAmount } from '../../utils/amounts';
import { formatRupees } from '../../utils/money';
import { TextField, type TextFieldProps } from './TextField';

const UNIT_PATTERN = /[a-z]/i;

interface AmountFieldProps extends TextFieldProps {
  /** The text as typed. Read it with `parseAmount`. */
  value: string;
  onChangeText: (text: string) => void;
}

/** A field for rupees that accepts `25k` and `1.5 lakh`, and formats the amount when it loses focus. */
export function AmountField({ hint, onBlur, ...fieldProps }: AmountFieldProps): ReactNode {
  const amount = parseAmount(fieldProps.value);
  const hasUnit = UNIT_PATTERN.test(fieldProps.value);

  return (
    <TextField
      // Digits come first on iOS, and letters stay reachable for "k" and "lakh".
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={30}
      prefix="₹"
      hint={amount.isValid && hasUnit ? formatRupees(amount.paise) : hint}
      onBlur={(event) => {
        if (amount.isValid) fieldProps.onChangeText(formatAmountInput(amount.paise));
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}

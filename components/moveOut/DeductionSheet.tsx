import { useEffect, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { Deduction, MoveInRoom } from '../../types/api';
import { formatAmountInput, parseAmount, type AmountResult } from '../../utils/amounts';
import { formatRupees } from '../../utils/money';
import { AmountField, Button, FormTextField, Sheet } from '../common';
import { RoomField } from './RoomField';

const MAX_REASON_LENGTH = 200;

interface DeductionValues {
  reason: string;
  amount: string;
  roomId: string | null;
}

function toFormValues(deduction: Deduction | undefined): DeductionValues {
  if (!deduction) return { reason: '', amount: '', roomId: null };
  const { reason, amountPaise, roomId } = deduction;
  return { reason, amount: formatAmountInput(amountPaise), roomId };
}

function parseDeductionAmount(text: string, maxPaise: number): AmountResult {
  const amount = parseAmount(text);
  if (!amount.isValid) return amount;
  if (amount.paise === 0) return { isValid: false, message: 'Enter an amount above ₹0.' };
  if (amount.paise > maxPaise) {
    return { isValid: false, message: `Only ${formatRupees(maxPaise)} is left to deduct from.` };
  }
  return amount;
}

interface DeductionSheetProps {
  rooms: MoveInRoom[];
  isOpen: boolean;
  /** Undefined for a new deduction. */
  deduction: Deduction | undefined;
  maxPaise: number;
  onSave: (deduction: Deduction) => void;
  onClose: () => void;
}

/** Unsaved input stays when the sheet is dismissed, until it opens for another deduction. */
export function DeductionSheet({
  rooms,
  isOpen,
  deduction,
  maxPaise,
  onSave,
  onClose,
}: DeductionSheetProps): ReactNode {
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    defaultValues: toFormValues(deduction),
  });
  useEffect(() => reset(toFormValues(deduction)), [deduction, reset]);

  const submitForm = handleSubmit((values) => {
    const reason = values.reason.trim();
    const amount = parseDeductionAmount(values.amount, maxPaise);
    if (reason === '') setError('reason', { message: 'Say what this is for.' });
    if (!amount.isValid) setError('amount', { message: amount.message });
    if (reason === '' || !amount.isValid) return;

    onSave({ reason, amountPaise: amount.paise, roomId: values.roomId });
    if (!deduction) reset();
  });

  return (
    <Sheet
      isOpen={isOpen}
      title={deduction ? 'Edit deduction' : 'New deduction'}
      onClose={onClose}
      footer={<Button label="Save deduction" onPress={submitForm} className="flex-1" />}>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Such as a broken tap or an unpaid bill"
        maxLength={MAX_REASON_LENGTH}
        onNextField={() => setFocus('amount')}
      />
      <Controller
        control={control}
        name="amount"
        render={({ field, fieldState }) => (
          <AmountField
            ref={field.ref}
            label="Amount"
            hint={`Up to ${formatRupees(maxPaise)}.`}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="roomId"
        render={({ field }) => (
          <RoomField rooms={rooms} value={field.value} onChange={field.onChange} />
        )}
      />
    </Sheet>
  );
}

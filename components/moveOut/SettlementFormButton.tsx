import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useSettlementMutation } from '../../hooks/useMoveOut';
import { showFieldErrors } from '../../services/formErrors';
import type { Settlement } from '../../types/api';
import { AppText, Button, OfflineNotice, Sheet } from '../common';
import type { ButtonProps } from '../common/Button';

interface SettlementFormButtonProps<Values extends FieldValues> extends Pick<
  ButtonProps,
  'label' | 'variant'
> {
  bookingId: string;
  title: string;
  message: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  sendValues: (values: Values) => Promise<Settlement>;
  /** The fields of `form`. */
  children: ReactNode;
}

/** A button that opens a sheet with the form for one step of a settlement. */
export function SettlementFormButton<Values extends FieldValues>({
  bookingId,
  title,
  message,
  submitLabel,
  form,
  sendValues,
  children,
  ...buttonProps
}: SettlementFormButtonProps<Values>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const submission = useSettlementMutation(sendValues);
  const closeSheet = (): void => setIsOpen(false);

  const submitForm = form.handleSubmit((values) =>
    submission.mutate(values, {
      onSuccess: closeSheet,
      onError: (error) => showFieldErrors(form, error),
    })
  );

  return (
    <>
      <Button
        {...buttonProps}
        requiresConnection
        onPress={() => setIsOpen(true)}
        className="flex-1"
      />
      <Sheet
        isOpen={isOpen}
        title={title}
        onClose={closeSheet}
        footer={
          <Button
            requiresConnection
            label={submitLabel}
            isLoading={submission.isPending}
            onPress={submitForm}
            className="flex-1"
          />
        }>
        <AppText color="textSecondary">{message}</AppText>
        {children}
        <OfflineNotice message="Reconnect to continue." />
      </Sheet>
    </>
  );
}

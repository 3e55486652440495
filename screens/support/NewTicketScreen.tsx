import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import {
  FormTextField,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
  SubmitBar,
} from '../../components/common';
import { BookingSelectField } from '../../components/support/BookingSelectField';
import { useIdempotentId } from '../../hooks/useIdempotentId';
import { useCreateTicket } from '../../hooks/useTickets';
import { showFieldErrors } from '../../services/formErrors';
import type { AppScreenProps } from '../../types/navigation';

export function NewTicketScreen({ navigation, route }: AppScreenProps<'NewTicket'>): ReactNode {
  const getTicketId = useIdempotentId();
  const createTicket = useCreateTicket();
  const form = useForm({
    defaultValues: { subject: '', message: '', bookingId: route.params?.bookingId ?? null },
  });

  const submitForm = form.handleSubmit((values) =>
    createTicket.mutate(
      { ...values, id: getTicketId(values) },
      {
        onSuccess: (ticket) => navigation.replace('TicketThread', { ticketId: ticket.id }),
        onError: (error) => showFieldErrors(form, error),
      }
    )
  );

  return (
    <Screen>
      <ScreenHeader title="New ticket" />
      <ScrollContent>
        <FormTextField
          control={form.control}
          name="subject"
          label="Subject"
          placeholder="What do you need help with?"
          onNextField={() => form.setFocus('message')}
        />
        <FormTextField
          multiline
          control={form.control}
          name="message"
          label="Message"
          placeholder="Tell us what happened, with dates and amounts if you have them"
        />
        <Controller
          control={form.control}
          name="bookingId"
          render={({ field, fieldState }) => (
            <BookingSelectField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Notice
          icon="lock-closed-outline"
          message="Only you and the Chaabi team can read this. We never ask for your UPI PIN, OTP or card number."
        />
      </ScrollContent>
      <SubmitBar
        label="Send ticket"
        isLoading={createTicket.isPending}
        onPress={submitForm}
        offlineMessage="Reconnect to send your ticket."
        hasUnsavedInput={form.formState.isDirty}
      />
    </Screen>
  );
}

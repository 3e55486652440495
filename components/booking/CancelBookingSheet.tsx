import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCancelBooking } from '../../hooks/useBookings';
import { showFieldErrors } from '../../services/formErrors';
import type { Booking, BookingRole } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { AppText, Button, FormTextField, Notice, OfflineNotice, Sheet } from '../common';

const REASON_HINTS: Record<BookingRole, string> = {
  tenant: 'The owner will see this.',
  owner: 'The tenant will see this.',
  admin: 'The tenant and the owner will see this.',
};

interface CancelBookingSheetProps {
  booking: Booking;
  isOpen: boolean;
  onClose: () => void;
}

function describeRefund({ paidPaise, payments, role }: Booking): string {
  if (payments.some(({ status }) => status === 'processing')) {
    return 'Everything paid is refunded in full, including the payment that we are still confirming.';
  }
  if (paidPaise === 0) return 'Nothing has been paid yet, and cancelling is free.';
  const amount = formatRupees(paidPaise);
  return role === 'tenant'
    ? `Your ${amount} is refunded in full to the account you paid from.`
    : `The tenant’s ${amount} is refunded in full.`;
}

export function CancelBookingSheet({
  booking,
  isOpen,
  onClose,
}: CancelBookingSheetProps): ReactNode {
  const cancellation = useCancelBooking(booking.id);
  const form = useForm({ defaultValues: { reason: '' } });

  const submitForm = form.handleSubmit(({ reason }) =>
    cancellation.mutate(reason, {
      onSuccess: onClose,
      onError: (error) => showFieldErrors(form, error),
    })
  );

  return (
    <Sheet
      isOpen={isOpen}
      title="Cancel this booking?"
      onClose={onClose}
      footer={
        <>
          <Button variant="neutral" label="Keep it" onPress={onClose} className="flex-1" />
          <Button
            requiresConnection
            variant="destructive"
            label="Yes, cancel"
            isLoading={cancellation.isPending}
            onPress={submitForm}
            className="flex-1"
          />
        </>
      }>
      <AppText color="textSecondary">
        Anyone can book the home again after you cancel. This cannot be undone.
      </AppText>
      <Notice tone="success" icon="arrow-undo-outline" message={describeRefund(booking)} />
      <FormTextField
        control={form.control}
        name="reason"
        label={booking.role === 'admin' ? 'Reason' : 'Reason (optional)'}
        hint={REASON_HINTS[booking.role]}
      />
      <OfflineNotice message="Reconnect to cancel." />
    </Sheet>
  );
}

import { keepPreviousData, useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createBooking, previewBooking, type LeaseChoice } from '../services/bookings';
import type { BookingPreview } from '../types/api';
import { useAppNavigation } from './useAppNavigation';
import { useIdempotentId } from './useIdempotentId';
import { usePayDue } from './usePayDue';
import { useScreenQuery } from './useScreenQuery';

export interface NewBookingFlow {
  previewQuery: UseQueryResult<BookingPreview>;
  choice: LeaseChoice;
  changeChoice: (changes: LeaseChoice) => void;
  /** Books on the terms of `preview`, opens the payment sheet, then opens the booking. */
  bookAndPay: (preview: BookingPreview) => void;
  isSubmitting: boolean;
}

export function useNewBooking(propertyId: string): NewBookingFlow {
  const navigation = useAppNavigation();
  const { payDue } = usePayDue();
  const [choice, setChoice] = useState<LeaseChoice>({});
  const getBookingId = useIdempotentId();

  const previewQuery = useScreenQuery({
    queryKey: ['bookingPreview', propertyId, choice],
    queryFn: () => previewBooking(propertyId, choice),
    placeholderData: keepPreviousData,
    // A cached preview could show terms that the owner has since changed.
    gcTime: 0,
  });

  const submission = useMutation({
    meta: { handledErrorCodes: ['listing_changed'] },
    mutationFn: createBooking,
    async onSuccess(booking) {
      if (booking.canPay && booking.nextDue) await payDue(booking.nextDue.id);
      if (navigation.isFocused()) navigation.replace('BookingProgress', { bookingId: booking.id });
    },
  });

  return {
    previewQuery,
    choice,
    changeChoice: (changes) => setChoice({ ...choice, ...changes }),
    bookAndPay({ propertyVersion, leaseMonths, moveIn }) {
      const terms = { propertyId, propertyVersion, leaseMonths, moveIn };
      submission.mutate({ ...terms, id: getBookingId(terms) });
    },
    isSubmitting: submission.isPending || submission.isSuccess,
  };
}

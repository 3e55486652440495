import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import {
  cancelBooking,
  getBooking,
  listBookings,
  listNextSteps,
  searchBookings,
  type BookingListQuery,
} from '../services/bookings';
import { FORM_MUTATION_META } from '../services/formErrors';
import type { Booking, BookingParty, BookingSummary, NextStep } from '../types/api';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

const BOOKING_POLL_INTERVAL_MS = 10_000;
const NEXT_STEPS_POLL_INTERVAL_MS = 60_000;

export function getBookingKey(bookingId: string): string[] {
  return ['bookings', bookingId];
}

export function useBookingList(
  filter: Omit<BookingListQuery, 'cursor'>
): PagedQuery<BookingSummary> {
  return usePagedQuery({
    queryKey: ['bookings', 'list', filter],
    fetchPage: (cursor, signal) => listBookings({ ...filter, cursor }, signal),
  });
}

export function useBookingSearch(searchText: string): PagedQuery<BookingSummary> {
  const q = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    queryKey: ['admin', 'bookings', q],
    fetchPage: (cursor, signal) => searchBookings({ q, cursor }, signal),
    keepsPreviousItems: true,
  });
}

/** Polls while a deadline runs, because the other party, a webhook or the deadline can change the booking. */
export function useBooking(bookingId: string): UseQueryResult<Booking> {
  return useScreenQuery({
    queryKey: getBookingKey(bookingId),
    queryFn: () => getBooking(bookingId),
    refetchInterval: ({ state }) => (state.data?.expiresAt ? BOOKING_POLL_INTERVAL_MS : false),
  });
}

export function useCancelBooking(bookingId: string): UseMutationResult<Booking, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn: (reason) => cancelBooking(bookingId, reason),
    onSuccess: (booking) => queryClient.setQueryData(getBookingKey(bookingId), booking),
  });
}

/** Empty for a guest, and until the steps have loaded. */
export function useNextSteps(party?: BookingParty): NextStep[] {
  const { user } = useSession();
  const { data = [] } = useScreenQuery({
    queryKey: ['nextSteps', user?.id, party],
    queryFn: () => listNextSteps(party),
    enabled: user !== null,
    refetchInterval: NEXT_STEPS_POLL_INTERVAL_MS,
  });
  return data;
}

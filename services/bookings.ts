import type {
  ApiQuery,
  Booking,
  BookingParty,
  BookingPreview,
  BookingSummary,
  NewBooking,
  NextStep,
  Page,
} from '../types/api';
import { callApi } from './httpClient';

export type LeaseChoice = ApiQuery<'get', '/properties/{id}/booking-preview'>;
export type BookingListQuery = ApiQuery<'get', '/bookings'>;

export function previewBooking(propertyId: string, choice: LeaseChoice): Promise<BookingPreview> {
  return callApi('get', '/properties/{id}/booking-preview', {
    params: { id: propertyId },
    query: choice,
  });
}

export function createBooking(newBooking: NewBooking): Promise<Booking> {
  return callApi('post', '/bookings', { body: newBooking });
}

export function listBookings(
  query: BookingListQuery,
  signal: AbortSignal
): Promise<Page<BookingSummary>> {
  return callApi('get', '/bookings', { query, signal });
}

export function searchBookings(
  query: ApiQuery<'get', '/admin/bookings'>,
  signal: AbortSignal
): Promise<Page<BookingSummary>> {
  return callApi('get', '/admin/bookings', { query, signal });
}

export function getBooking(bookingId: string): Promise<Booking> {
  return callApi('get', '/bookings/{id}', { params: { id: bookingId } });
}

export function cancelBooking(bookingId: string, reason: string): Promise<Booking> {
  return callApi('post', '/bookings/{id}/cancel', { params: { id: bookingId }, body: { reason } });
}

export async function listNextSteps(role?: BookingParty): Promise<NextStep[]> {
  const { items } = await callApi('get', '/me/next-steps', { query: { role } });
  return items;
}

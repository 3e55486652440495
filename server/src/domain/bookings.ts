import type { TransitionTable } from './transitions.js';

export const LEASE_MONTHS = [6, 11, 23] as const;
export type LeaseMonths = (typeof LEASE_MONTHS)[number];

export const BOOKING_STATUSES = [
  'pending_token',
  'confirmed',
  'agreement_signed',
  'active',
  'cancelled',
  'ended',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const BOOKING_TRANSITIONS: TransitionTable<BookingStatus> = {
  pending_token: ['confirmed', 'cancelled'],
  confirmed: ['agreement_signed', 'cancelled'],
  agreement_signed: ['active', 'cancelled'],
  active: ['ended'],
  cancelled: [],
  ended: [],
};

export const NON_TERMINAL_BOOKING_STATUSES = BOOKING_STATUSES.filter(
  (status) => BOOKING_TRANSITIONS[status].length > 0
);

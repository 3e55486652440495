import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addDaysToDate, toEndOfDay, type BusinessDate } from './dates.js';
import type { TransitionTable } from './transitions.js';
import { getFirstName, hasRole, type Caller } from './users.js';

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
  active: ['ended', 'cancelled'],
  cancelled: [],
  ended: [],
};

export const NON_TERMINAL_BOOKING_STATUSES = BOOKING_STATUSES.filter(
  (status) => BOOKING_TRANSITIONS[status].length > 0
);

export const TOKEN_WINDOW_MINUTES = 30;
export const SIGNING_WINDOW_HOURS = 72;
export const ACTIVATION_WINDOW_DAYS = 7;
export const MAX_UNPAID_BOOKINGS_PER_DAY = 5;
export const MAX_CANCEL_REASON_LENGTH = 300;

export const BOOKING_PARTIES = ['tenant', 'owner'] as const;
export type BookingParty = (typeof BOOKING_PARTIES)[number];

export const BOOKING_ROLES = [...BOOKING_PARTIES, 'admin'] as const;
export type BookingRole = (typeof BOOKING_ROLES)[number];

/** Why a booking was cancelled, with the sentence that both parties read. */
export const CANCEL_CAUSE_MESSAGES = {
  tenant_request: 'The tenant cancelled the booking.',
  owner_request: 'The owner cancelled the booking.',
  admin_request: 'Chaabi support cancelled the booking.',
  token_timeout: `The token was not paid within ${TOKEN_WINDOW_MINUTES} minutes.`,
  signing_timeout: `The agreement was not signed within ${SIGNING_WINDOW_HOURS} hours.`,
  activation_timeout: `The deposit and first rent were not paid within ${ACTIVATION_WINDOW_DAYS} days of their due date.`,
  listing_unpublished: 'The home is no longer listed on Chaabi.',
  account_deleted: 'The other party closed their Chaabi account.',
} as const;
export type CancelCause = keyof typeof CANCEL_CAUSE_MESSAGES;

export function getPartyId(
  booking: { tenantId: string; ownerId: string },
  party: BookingParty
): string {
  return party === 'tenant' ? booking.tenantId : booking.ownerId;
}

/** Returns undefined if `user` may not see the booking. */
export function findBookingRole(
  booking: { tenantId: string; ownerId: string },
  user: Pick<Caller, 'id' | 'roles'>
): BookingRole | undefined {
  if (user.id === booking.tenantId) return 'tenant';
  if (user.id === booking.ownerId) return 'owner';
  return hasRole(user, 'admin') ? 'admin' : undefined;
}

/** True while a party can still cancel, and a deadline applies. */
export function isBeforeActivation(status: BookingStatus): boolean {
  return status === 'pending_token' || status === 'confirmed' || status === 'agreement_signed';
}

/** A party can cancel until activation, and an admin until money has been credited to the owner. */
export function canCancelBooking(
  role: BookingRole,
  status: BookingStatus,
  dues: { releasedAt: Date | null }[]
): boolean {
  if (isBeforeActivation(status)) return true;
  return role === 'admin' && status === 'active' && dues.every((due) => due.releasedAt === null);
}

/** True while the parties see each other's phone number, and the tenant sees the exact address. */
export function isContactShared(status: BookingStatus): boolean {
  return status === 'confirmed' || status === 'agreement_signed' || status === 'active';
}

/** The tenant sees only the owner's first name until the token is paid. */
export function getVisibleOwnerName(
  booking: { confirmedAt: Date | null },
  role: BookingRole,
  ownerName: string
): string {
  return role === 'tenant' && booking.confirmedAt === null ? getFirstName(ownerName) : ownerName;
}

export function getTokenDeadline(createdAt: Date): Date {
  return addMinutes(createdAt, TOKEN_WINDOW_MINUTES);
}

export function getSigningDeadline(turnStartedAt: Date): Date {
  return addHours(turnStartedAt, SIGNING_WINDOW_HOURS);
}

/** Returns the end of the last day on which the deposit and the first rent are accepted. */
export function getActivationDeadline(dueDate: BusinessDate): Date {
  return toEndOfDay(addDaysToDate(dueDate, ACTIVATION_WINDOW_DAYS));
}

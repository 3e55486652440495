import type { BookingParty, BookingRole, BookingStage, BookingSummary } from '../types/api';
import type { StatusAppearance } from '../types/display';
import { formatDate, formatDateTime, formatTime } from './dates';
import { formatRupees } from './money';

const STAGE_APPEARANCES: Record<BookingStage, StatusAppearance> = {
  token_due: { label: 'Awaiting token', tone: 'warning', icon: 'time' },
  tenant_to_sign: { label: 'Confirmed', tone: 'info', icon: 'checkmark-circle' },
  owner_to_sign: { label: 'Confirmed', tone: 'info', icon: 'checkmark-circle' },
  payment_due: { label: 'Signed', tone: 'success', icon: 'document-text' },
  active: { label: 'Active', tone: 'success', icon: 'key' },
  cancelled: { label: 'Cancelled', tone: 'muted', icon: 'close-circle' },
  ended: { label: 'Ended', tone: 'muted', icon: 'flag' },
};

export const STAGE_TITLES: Record<BookingStage, string> = {
  token_due: 'Awaiting token',
  tenant_to_sign: 'Booking confirmed',
  owner_to_sign: 'Booking confirmed',
  payment_due: 'Agreement signed',
  active: 'Lease active',
  cancelled: 'Booking cancelled',
  ended: 'Lease ended',
};

export const PARTY_LABELS: Record<BookingParty, string> = { tenant: 'Tenant', owner: 'Owner' };

export function getBookingAppearance({
  stage,
  canSign,
  overduePaise,
}: BookingSummary): StatusAppearance {
  if (overduePaise > 0) return { label: 'Overdue', tone: 'danger', icon: 'alert-circle' };
  if (canSign) return { label: 'To sign', tone: 'warning', icon: 'create' };
  return STAGE_APPEARANCES[stage];
}

/** The parties other than the viewer. An admin sees both. */
export function getOtherParties(role: BookingRole): BookingParty[] {
  return (['tenant', 'owner'] as const).filter((party) => party !== role);
}

export function formatLeaseTerm({ leaseMonths, moveIn }: BookingSummary): string {
  return `${leaseMonths} months from ${formatDate(moveIn)}`;
}

/** `1799` becomes `29:59`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Says in one line what the booking is waiting for. Null if nothing is pending. */
export function describePendingStep({
  stage,
  canSign,
  expiresAt,
  nextDue,
  overduePaise,
  tokenPaise,
}: BookingSummary): string | null {
  if (overduePaise > 0) return `${formatRupees(overduePaise)} is overdue`;
  if (stage === 'token_due' && expiresAt)
    return `Token of ${formatRupees(tokenPaise)} due by ${formatTime(expiresAt)}`;
  if (nextDue) {
    return `${nextDue.label} of ${formatRupees(nextDue.amountPaise)} due on ${formatDate(nextDue.dueDate, 'd MMM')}`;
  }
  if (!expiresAt) return null;
  if (canSign) return `Sign by ${formatDateTime(expiresAt)}`;
  return `${stage === 'tenant_to_sign' ? 'Tenant' : 'Owner'} signs by ${formatDateTime(expiresAt)}`;
}

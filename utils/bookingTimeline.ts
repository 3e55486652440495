import type { Booking, BookingParty, TimelineStep } from '../types/api';
import { PARTY_LABELS } from './bookings';
import { formatDate, formatDateTime } from './dates';
import { formatRupees } from './money';

interface StepText {
  title: string;
  subtitle: string;
}

function describeToken({ completedAt }: TimelineStep, { expiresAt }: Booking): StepText {
  if (completedAt) return { title: 'Token paid', subtitle: formatDateTime(completedAt) };
  return { title: 'Token', subtitle: expiresAt ? 'Confirms the booking' : 'Not paid' };
}

function describeSignature(
  party: BookingParty,
  { completedAt, state }: TimelineStep,
  { role, expiresAt }: Booking
): StepText {
  const title = role === party ? 'Your signature' : `${PARTY_LABELS[party]}’s signature`;
  if (completedAt) return { title, subtitle: `Signed ${formatDateTime(completedAt)}` };
  if (state === 'current' && expiresAt)
    return { title, subtitle: `By ${formatDateTime(expiresAt)}` };
  if (party === 'tenant') return { title, subtitle: 'After the token is paid' };
  return {
    title,
    subtitle: role === 'tenant' ? 'The owner signs after you' : 'After the tenant signs',
  };
}

function describeDue(
  { amountPaise, completedAt, dueDate }: TimelineStep,
  { moveIn }: Booking
): string {
  if (amountPaise === 0) return 'Covered by the token';
  if (completedAt) return `Paid ${formatDateTime(completedAt)}`;
  return `Due by ${formatDate(dueDate ?? moveIn, 'd MMM')}`;
}

function describeDeposit(step: TimelineStep, booking: Booking): string {
  if (booking.depositPaise === 0) return 'This home has no deposit';
  const installments = booking.payments.filter((due) => due.installmentNumber !== null);
  if (installments.length > 0 && step.completedAt === null) {
    const paidCount = installments.filter((due) => due.status === 'paid').length;
    const nextDate = formatDate(step.dueDate ?? booking.moveIn, 'd MMM');
    return `${paidCount} of ${installments.length} installments paid\nNext due by ${nextDate}`;
  }
  if (step.dueDate !== null || step.amountPaise === 0) return describeDue(step, booking);
  return `${formatRupees(booking.depositPaise)} less the token`;
}

export function describeTimelineStep(step: TimelineStep, booking: Booking): StepText {
  switch (step.kind) {
    case 'token':
      return describeToken(step, booking);
    case 'tenant_signature':
      return describeSignature('tenant', step, booking);
    case 'owner_signature':
      return describeSignature('owner', step, booking);
    case 'deposit':
      return { title: 'Deposit', subtitle: describeDeposit(step, booking) };
    case 'first_rent':
      return { title: 'First month’s rent', subtitle: describeDue(step, booking) };
    case 'move_in':
      return { title: 'Move in', subtitle: formatDate(booking.moveIn, 'EEEE, d MMM yyyy') };
  }
}

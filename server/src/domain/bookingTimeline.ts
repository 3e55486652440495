import type { AgreementStatus } from './agreements.js';
import type { BookingStatus } from './bookings.js';
import { computeBreakdown } from './breakdown.js';
import type { BusinessDate } from './dates.js';
import { isFirstRent } from './payments.js';
import type { Lease, ScheduledDue } from './rentSchedule.js';

/** A booking's status, with `confirmed` divided by whose signature is next. */
export const BOOKING_STAGES = [
  'token_due',
  'tenant_to_sign',
  'owner_to_sign',
  'payment_due',
  'active',
  'cancelled',
  'ended',
] as const;
export type BookingStage = (typeof BOOKING_STAGES)[number];

export const TIMELINE_STEP_KINDS = [
  'token',
  'tenant_signature',
  'owner_signature',
  'deposit',
  'first_rent',
  'move_in',
] as const;
type TimelineStepKind = (typeof TIMELINE_STEP_KINDS)[number];

export const TIMELINE_STEP_STATES = ['done', 'current', 'upcoming'] as const;

export interface TimelineStep {
  kind: TimelineStepKind;
  state: (typeof TIMELINE_STEP_STATES)[number];
  completedAt: Date | null;
  amountPaise: number | null;
  dueDate: BusinessDate | null;
}

interface Signatures {
  tenantSignedAt: Date | null;
  ownerSignedAt: Date | null;
}

type Due = ScheduledDue & { paidAt: Date | null; isSplit: boolean };

export function getBookingStage(
  status: BookingStatus,
  agreementStatus?: AgreementStatus
): BookingStage {
  if (status === 'pending_token') return 'token_due';
  if (status === 'agreement_signed') return 'payment_due';
  if (status !== 'confirmed') return status;
  return agreementStatus === 'tenant_signed' ? 'owner_to_sign' : 'tenant_to_sign';
}

/** True for the dues that activation waits for. */
export function isMoveInDue(due: ScheduledDue, moveIn: BusinessDate): boolean {
  return due.type === 'deposit' || isFirstRent(due, { moveIn });
}

function buildStep(kind: TimelineStepKind, completedAt: Date | null = null): TimelineStep {
  return {
    kind,
    state: completedAt ? 'done' : 'upcoming',
    completedAt,
    amountPaise: null,
    dueDate: null,
  };
}

/** @param dues Empty until the step's dues are created. */
function buildPaymentStep(kind: TimelineStepKind, amountPaise: number, dues: Due[]): TimelineStep {
  const paidTimes = dues.flatMap((due) => due.paidAt?.getTime() ?? []);
  const isPaid = dues.length > 0 && paidTimes.length === dues.length;
  const completedAt = isPaid ? new Date(Math.max(...paidTimes)) : null;
  const nextDue = dues.find((due) => due.paidAt === null) ?? dues[0];
  return { ...buildStep(kind, completedAt), amountPaise, dueDate: nextDue?.dueDate ?? null };
}

export function buildTimeline(
  booking: Lease & { status: BookingStatus },
  signatures: Signatures | null,
  dues: Due[],
  today: BusinessDate
): TimelineStep[] {
  const { status, moveIn } = booking;
  const { tokenPaise, depositDuePaise, firstRentDuePaise } = computeBreakdown(booking);
  const hasMovedIn = (status === 'active' || status === 'ended') && moveIn <= today;
  const tokenDues = dues.filter((due) => due.type === 'token');
  const depositDues = dues.filter((due) => due.type === 'deposit' && !due.isSplit);
  const firstRentDues = dues.filter((due) => isFirstRent(due, { moveIn }));

  const steps: TimelineStep[] = [
    buildPaymentStep('token', tokenPaise, tokenDues),
    buildStep('tenant_signature', signatures?.tenantSignedAt),
    buildStep('owner_signature', signatures?.ownerSignedAt),
    buildPaymentStep('deposit', depositDuePaise, depositDues),
    buildPaymentStep('first_rent', firstRentDuePaise, firstRentDues),
    { ...buildStep('move_in'), state: hasMovedIn ? 'done' : 'upcoming', dueDate: moveIn },
  ];
  if (status === 'cancelled') return steps;

  const currentStep = steps.find((step) => step.state === 'upcoming');
  return steps.map((step) => (step === currentStep ? { ...step, state: 'current' } : step));
}

import { min } from 'date-fns';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { formatInstant, toBusinessDate, toInstant } from './dates.js';
import { getSlotEnd } from './slots.js';
import { canTransition, type TransitionTable } from './transitions.js';
import { hasRole, type Caller, type Role } from './users.js';

export const VISIT_STATUSES = [
  'requested',
  'scheduled',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export const VISIT_TRANSITIONS: TransitionTable<VisitStatus> = {
  requested: ['scheduled', 'cancelled'],
  scheduled: ['requested', 'completed', 'no_show', 'cancelled'],
  completed: [],
  cancelled: [],
  no_show: [],
};

export const NON_TERMINAL_VISIT_STATUSES = VISIT_STATUSES.filter(
  (status) => VISIT_TRANSITIONS[status].length > 0
);

export const VISIT_OUTCOMES = ['completed', 'no_show'] as const;
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number];

export const VISIT_CANCEL_REASONS = {
  tenant_cancelled: 'The tenant cancelled this visit.',
  tenant_deleted: 'The tenant has left Chaabi.',
  property_rented: 'This home has been rented out.',
  property_unlisted: 'This home is no longer listed.',
  no_guide: 'We could not find a guide in time.',
} as const;
export type VisitCancelCause = keyof typeof VISIT_CANCEL_REASONS;

/** The subsets of visits that a list can show. */
export const VISIT_VIEWS = [
  'all',
  'upcoming',
  'past',
  'today',
  'unassigned',
  'assigned',
  'assigned_until_today',
  'assigned_after_today',
  'marked_today',
] as const;
export type VisitView = (typeof VISIT_VIEWS)[number];

export const MAX_ACTIVE_VISIT_COUNT = 5;

/** A visit is booked, moved or cancelled at least this long before it starts. */
export const NOTICE_HOURS = 2;
const ALERT_LEAD_HOURS = 1;
const MIN_REMINDER_LEAD_HOURS = 1;
const REMINDER_TIME = '08:00';

interface VisitState {
  status: VisitStatus;
  startsAt: Date;
}

interface VisitParties {
  tenantId: string;
  ownerId: string;
  guideId: string | null;
}

/** `Sat 9 Jan at 11:00 AM`. */
export function formatVisitStart({ startsAt }: VisitState): string {
  return formatInstant(startsAt, "EEE d MMM 'at' h:mm a");
}

export function getEarliestStart(now: Date): Date {
  return addHours(now, NOTICE_HOURS);
}

/** Admins are alerted to a visit with no guide that starts at or before the result. */
export function getAlertCutoff(now: Date): Date {
  return addHours(now, ALERT_LEAD_HOURS);
}

/** Null if the time has passed, because a visit booked that late needs no reminder. */
export function getReminderTime(startsAt: Date, now: Date): Date | null {
  const morning = toInstant(toBusinessDate(startsAt), REMINDER_TIME);
  const remindAt = min([morning, subHours(startsAt, MIN_REMINDER_LEAD_HOURS)]);
  return remindAt > now ? remindAt : null;
}

/** An active visit has a non-terminal status and a slot that has not ended. */
export function isVisitActive({ status, startsAt }: VisitState, now: Date): boolean {
  return NON_TERMINAL_VISIT_STATUSES.includes(status) && getSlotEnd(startsAt) > now;
}

export function canTenantChangeVisit({ status, startsAt }: VisitState, now: Date): boolean {
  return canTransition(VISIT_TRANSITIONS, status, 'cancelled') && startsAt >= getEarliestStart(now);
}

/** The first guide is assigned before the start. A replacement is possible until the end. */
export function canAssignGuide(visit: VisitState, now: Date): boolean {
  return visit.status === 'requested' ? visit.startsAt > now : isVisitActive(visit, now);
}

export function canSetMeetingPoint(visit: VisitState, now: Date): boolean {
  return visit.status === 'scheduled' && isVisitActive(visit, now);
}

export function isAwaitingOutcome(visit: VisitState, now: Date): boolean {
  return canTransition(VISIT_TRANSITIONS, visit.status, 'completed') && !isVisitActive(visit, now);
}

export function isGuideOverdue({ status, startsAt }: VisitState, now: Date): boolean {
  return status === 'requested' && startsAt > now && startsAt <= getAlertCutoff(now);
}

/** The role in which `viewer` sees the visit, or undefined if they may not see it. */
export function findVisitRole(visit: VisitParties, viewer: Caller): Role | undefined {
  if (visit.tenantId === viewer.id) return 'tenant';
  if (visit.guideId === viewer.id && hasRole(viewer, 'guide')) return 'guide';
  if (visit.ownerId === viewer.id) return 'owner';
  return hasRole(viewer, 'admin') ? 'admin' : undefined;
}

/** The visit's guide and admins set its meeting point and its outcome. */
export function isVisitStaff(visit: VisitParties, viewer: Caller): boolean {
  return findVisitRole(visit, viewer) === 'guide' || hasRole(viewer, 'admin');
}

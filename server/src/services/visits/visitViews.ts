import type { VisitRow } from '../../db/tables/visits.js';
import { NotFoundError } from '../../domain/errors.js';
import { getSlotEnd } from '../../domain/slots.js';
import { getFirstName, hasRole, type Caller, type Role } from '../../domain/users.js';
import {
  canAssignGuide,
  canSetMeetingPoint,
  canTenantChangeVisit,
  findVisitRole,
  isAwaitingOutcome,
  isGuideOverdue,
  isVisitActive,
  isVisitStaff,
  VISIT_CANCEL_REASONS,
} from '../../domain/visits.js';
import type { VisitRecord } from '../../repositories/visitRecords.js';
import type { Visit, VisitProperty } from '../../schemas/visits.js';
import { toCover } from '../photos/images.js';

type VisitActions = Pick<Visit, keyof Visit & `can${Capitalize<string>}`>;

type VisitedHome = Pick<VisitRecord, 'property' | 'isCityActive'>;

function isHomeAvailable({ property, isCityActive }: VisitedHome): boolean {
  return property.status === 'verified' && isCityActive === true;
}

export function toVisitProperty(home: VisitedHome): VisitProperty {
  const { property } = home;
  return {
    id: property.id,
    title: property.title,
    locality: property.locality,
    rentPaise: property.rentPaise,
    cover: toCover(property),
    isAvailable: isHomeAvailable(home),
  };
}

function toGuide({ visit, guide }: VisitRecord, role: Role): Visit['guide'] {
  if (visit.guideId === null || guide === null) return null;
  const canSeePhone = role === 'tenant' && visit.status === 'scheduled';
  return {
    id: visit.guideId,
    firstName: getFirstName(guide.name),
    phone: canSeePhone ? guide.phone : null,
  };
}

function toLocation({ visit, property }: VisitRecord, role: Role): Visit['location'] {
  const { address, lat, lng } = property;
  const isHidden = role === 'tenant' || (role === 'guide' && visit.status !== 'scheduled');
  if (isHidden || address === null || lat === null || lng === null) return null;
  return { address, lat, lng };
}

function toCancelReason({ cancelCause }: VisitRow, role: Role): string | null {
  if (cancelCause === 'tenant_cancelled' && role === 'tenant') return 'You cancelled this visit.';
  return cancelCause && VISIT_CANCEL_REASONS[cancelCause];
}

function getVisitActions(record: VisitRecord, viewer: Caller, now: Date): VisitActions {
  const { visit } = record;
  const isTenant = visit.tenantId === viewer.id;
  const isStaff = isVisitStaff(visit, viewer);
  const canFollowUp = isTenant && isHomeAvailable(record) && !isVisitActive(visit, now);
  // A tenant can book straight after the visit, before the guide has marked it.
  const isAttended = visit.status === 'completed' || isAwaitingOutcome(visit, now);

  return {
    canChange: isTenant && canTenantChangeVisit(visit, now),
    canBookProperty: canFollowUp && isAttended,
    canVisitAgain: canFollowUp,
    canAssignGuide: hasRole(viewer, 'admin') && canAssignGuide(visit, now),
    canSetMeetingPoint: isStaff && canSetMeetingPoint(visit, now),
    canMarkOutcome: isStaff && isAwaitingOutcome(visit, now),
  };
}

/** The visit as `viewer` may see it. Throws NotFoundError if they have no role in it. */
export function toVisit(record: VisitRecord, viewer: Caller, now: Date): Visit {
  const { visit, tenantName } = record;
  const role = findVisitRole(visit, viewer);
  if (!role) throw new NotFoundError('visit');

  return {
    id: visit.id,
    status: visit.status,
    role,
    propertyId: visit.propertyId,
    tenantId: visit.tenantId,
    guideId: visit.guideId,
    slotId: visit.slotId,
    startsAt: visit.startsAt,
    endsAt: getSlotEnd(visit.startsAt),
    property: toVisitProperty(record),
    tenantName: role === 'owner' ? getFirstName(tenantName) : tenantName,
    guide: toGuide(record, role),
    location: toLocation(record, role),
    meetingPoint: visit.status === 'scheduled' ? visit.meetingPoint : null,
    cancelReason: toCancelReason(visit, role),
    isActive: isVisitActive(visit, now),
    isGuideOverdue: isGuideOverdue(visit, now),
    ...getVisitActions(record, viewer, now),
    createdAt: visit.createdAt,
  };
}

import type { Queryable } from '../../db/client.js';
import type { PropertyRow } from '../../db/tables/properties.js';
import type { VisitRow } from '../../db/tables/visits.js';
import { formatInstant, toBusinessDate } from '../../domain/dates.js';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  type DomainError,
} from '../../domain/errors.js';
import { getBookableDates } from '../../domain/slots.js';
import type { Caller } from '../../domain/users.js';
import { getEarliestStart, MAX_ACTIVE_VISIT_COUNT } from '../../domain/visits.js';
import { isCityActive } from '../../repositories/cities.js';
import { findProperty } from '../../repositories/properties.js';
import { findFreeSlots } from '../../repositories/slots.js';
import { getVisitRecord } from '../../repositories/visitRecords.js';
import { findActiveTenantVisits } from '../../repositories/visits.js';
import type { VisitAvailability } from '../../schemas/visits.js';
import type { ServiceContext } from '../context.js';
import { getListingAccess } from '../listings/listingAccess.js';
import { toVisit, toVisitProperty } from './visitViews.js';

/** Why the tenant cannot book a new visit to `property` in any slot, if they cannot. */
export async function findVisitRefusal(
  db: Queryable,
  tenantId: string,
  property: PropertyRow,
  activeVisits: VisitRow[]
): Promise<DomainError | undefined> {
  if (property.ownerId === tenantId) {
    return new ForbiddenError('You cannot book a visit to your own home.', 'own_listing');
  }
  if (property.status !== 'verified') {
    return new ConflictError('property_unavailable', 'This home is no longer available.');
  }
  if (!(await isCityActive(db, property.cityId))) {
    return new ConflictError('city_inactive', 'Chaabi does not offer visits in this city now.');
  }
  if (activeVisits.some((visit) => visit.propertyId === property.id)) {
    return new ConflictError('visit_exists', 'You already have a visit to this home.');
  }
  if (activeVisits.length >= MAX_ACTIVE_VISIT_COUNT) {
    return new ConflictError(
      'visit_limit_reached',
      `You have ${MAX_ACTIVE_VISIT_COUNT} upcoming visits. Finish or cancel one to book another.`
    );
  }
  return undefined;
}

/** The free slots for a visit to the home, without the times at which the caller has a visit. */
export async function getVisitAvailability(
  { db, clock }: ServiceContext,
  caller: Caller,
  propertyId: string
): Promise<VisitAvailability> {
  const now = clock.now();
  const property = await findProperty(db, propertyId);
  if (!property?.cityId) throw new NotFoundError('home');

  const [access, activeVisits, freeSlots] = await Promise.all([
    getListingAccess(db, caller, property),
    findActiveTenantVisits(db, caller.id, now),
    findFreeSlots(db, property.cityId, getEarliestStart(now)),
  ]);
  const activeVisit = activeVisits.find((visit) => visit.propertyId === propertyId);
  if (!access.canView && !activeVisit) throw new NotFoundError('home');

  const busyTimes = new Set(activeVisits.map((visit) => visit.startsAt.getTime()));
  const offeredSlots = freeSlots
    .filter((slot) => !busyTimes.has(slot.startsAt.getTime()))
    .map((slot) => ({
      ...slot,
      date: toBusinessDate(slot.startsAt),
      startTime: formatInstant(slot.startsAt, 'HH:mm'),
    }));
  const refusal = await findVisitRefusal(db, caller.id, property, activeVisits);

  return {
    property: toVisitProperty({ property, isCityActive: await isCityActive(db, property.cityId) }),
    activeVisit: activeVisit
      ? toVisit(await getVisitRecord(db, activeVisit.id), caller, now)
      : null,
    refusal: refusal ? { code: refusal.code, message: refusal.message } : null,
    days: getBookableDates(now).map((date) => ({
      date,
      slots: offeredSlots.filter((slot) => slot.date === date),
    })),
  };
}

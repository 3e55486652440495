import {
  buildClauses,
  buildLegalNotice,
  isRegistrationCompulsory,
} from '../../domain/agreementTerms.js';
import { LEASE_MONTHS, TOKEN_WINDOW_MINUTES } from '../../domain/bookings.js';
import { computeBreakdown } from '../../domain/breakdown.js';
import { toBusinessDate } from '../../domain/dates.js';
import { REFUND_POLICY } from '../../domain/refundPolicy.js';
import { getLeaseEndDate, getMoveInRange, isInMoveInRange } from '../../domain/rentSchedule.js';
import { findTdsNotice } from '../../domain/rentTax.js';
import { getFirstName, type Caller } from '../../domain/users.js';
import { findPendingBooking } from '../../repositories/bookings.js';
import { getCity } from '../../repositories/cities.js';
import { findProperty } from '../../repositories/properties.js';
import { getUser } from '../../repositories/users.js';
import type { BookingPreview, BookingPreviewQuery } from '../../schemas/bookingPreviews.js';
import type { ServiceContext } from '../context.js';
import { toCover } from '../photos/images.js';
import { requireBookableProperty } from './bookableProperty.js';

/** Returns what the caller would agree to. It has neither the address nor the owner's full name. */
export async function previewBooking(
  { db, clock }: ServiceContext,
  caller: Caller,
  propertyId: string,
  query: BookingPreviewQuery
): Promise<BookingPreview> {
  const property = await requireBookableProperty(db, await findProperty(db, propertyId), caller.id);
  const [city, owner, pendingBooking] = await Promise.all([
    getCity(db, property.cityId),
    getUser(db, property.ownerId),
    findPendingBooking(db, caller.id),
  ]);

  const { leaseMonths } = query;
  const moveInRange = getMoveInRange(toBusinessDate(clock.now()), property.availableFrom);
  const moveIn =
    query.moveIn && isInMoveInRange(query.moveIn, moveInRange)
      ? query.moveIn
      : moveInRange.earliest;

  return {
    propertyId,
    propertyVersion: property.version,
    title: property.title,
    locality: property.locality,
    cover: toCover(property),
    leaseMonths,
    leaseMonthOptions: [...LEASE_MONTHS],
    moveIn,
    moveInRange,
    endDate: getLeaseEndDate(moveIn, leaseMonths),
    breakdown: computeBreakdown(property),
    maintenancePaise: property.maintenancePaise,
    tokenWindowMinutes: TOKEN_WINDOW_MINUTES,
    clauses: buildClauses({
      ...property,
      leaseMonths,
      moveIn,
      tenantName: caller.name,
      ownerName: getFirstName(owner.name),
      premises: `${property.title}, ${property.locality}, ${city.name}`,
      state: city.state,
    }),
    refundPolicy: REFUND_POLICY,
    legalNotice: buildLegalNotice(leaseMonths, city.state),
    isRegistrationCompulsory: isRegistrationCompulsory(leaseMonths, city.state),
    tdsNotice: findTdsNotice(property.rentPaise),
    pendingBookingId: pendingBooking?.id ?? null,
  };
}

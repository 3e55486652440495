import type { Queryable } from '../../db/client.js';
import type { CompletePropertyRow, PropertyRow } from '../../db/tables/properties.js';
import { isContactShared } from '../../domain/bookings.js';
import { hasRole, type Caller } from '../../domain/users.js';
import { findNonTerminalBooking } from '../../repositories/bookings.js';
import { isCityActive } from '../../repositories/cities.js';
import { hasScheduledGuideVisit } from '../../repositories/visits.js';

export interface ListingAccess {
  canView: boolean;
  canSeeExactLocation: boolean;
  canSeeOwnerPhone: boolean;
  canBook: boolean;
  isOwner: boolean;
  /** The viewer's non-terminal booking of the listing. */
  bookingId: string | null;
}

/** A rented listing cannot be edited, so its content is still what an admin approved. */
export function isPublicListing(
  property: PropertyRow
): property is CompletePropertyRow & { status: 'verified' | 'rented' } {
  return property.status === 'verified' || property.status === 'rented';
}

/** Decides what `viewer` may see of a listing and do with it. A null `viewer` is a guest. */
export async function getListingAccess(
  db: Queryable,
  viewer: Caller | null,
  property: PropertyRow
): Promise<ListingAccess> {
  const booking = await findNonTerminalBooking(db, property.id);
  const isInActiveCity = await isCityActive(db, property.cityId);
  const viewerBooking = booking?.tenantId === viewer?.id ? booking : undefined;

  const isListed = isPublicListing(property) && isInActiveCity;
  const isOwner = viewer?.id === property.ownerId;
  const isAdmin = hasRole(viewer, 'admin');
  const isConfirmedTenant = viewerBooking !== undefined && isContactShared(viewerBooking.status);
  const isVisitGuide =
    viewer !== null &&
    hasRole(viewer, 'guide') &&
    (await hasScheduledGuideVisit(db, viewer.id, property.id));

  return {
    canView: isListed || isOwner || isAdmin || viewerBooking !== undefined,
    canSeeExactLocation: isOwner || isAdmin || isConfirmedTenant || isVisitGuide,
    canSeeOwnerPhone: isAdmin || isConfirmedTenant,
    canBook: isListed && property.status === 'verified' && !isOwner && booking === undefined,
    isOwner,
    bookingId: viewerBooking?.id ?? null,
  };
}

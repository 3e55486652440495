import { PROPERTY_TRANSITIONS, type PropertyStatus } from './listings.js';
import { canTransition } from './transitions.js';

export interface ListingActions {
  canEdit: boolean;
  canSubmit: boolean;
  canArchive: boolean;
  canRelist: boolean;
  canDiscard: boolean;
}

/** What the owner can do with a listing now. */
export function getListingActions(
  { status, submittedAt }: { status: PropertyStatus; submittedAt: Date | null },
  hasNonTerminalBooking: boolean
): ListingActions {
  const canEdit = !hasNonTerminalBooking && status !== 'rented' && status !== 'archived';
  return {
    canEdit,
    canSubmit: canEdit && (status === 'draft' || status === 'rejected'),
    canArchive: !hasNonTerminalBooking && canTransition(PROPERTY_TRANSITIONS, status, 'archived'),
    canRelist: status === 'archived',
    // Visits, bookings and admin decisions can refer to a listing that has been submitted.
    canDiscard: status === 'draft' && submittedAt === null,
  };
}

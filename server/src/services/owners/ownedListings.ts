import { getListingActions } from '../../domain/listingActions.js';
import { getNextIncompleteStep } from '../../domain/listingSteps.js';
import { mapPage } from '../../domain/paging.js';
import type { Caller } from '../../domain/users.js';
import {
  countOwnedProperties,
  findOwnedPropertyPage,
  type OwnedPropertyRow,
} from '../../repositories/ownedProperties.js';
import type { OwnedListing, OwnedListingPage, OwnedListingQuery } from '../../schemas/owners.js';
import type { ServiceContext } from '../context.js';
import { toListingEntry } from '../listings/listingEntry.js';

export function toOwnedListing({
  property,
  hasNonTerminalBooking,
}: OwnedPropertyRow): OwnedListing {
  return {
    ...toListingEntry(property),
    ...getListingActions(property, hasNonTerminalBooking),
    rejectReason: property.status === 'rejected' ? property.rejectReason : null,
    nextStep: getNextIncompleteStep(property),
  };
}

export async function listOwnedListings(
  { db }: ServiceContext,
  caller: Caller,
  { status, ...pageRequest }: OwnedListingQuery
): Promise<OwnedListingPage> {
  const [page, listingCounts] = await Promise.all([
    findOwnedPropertyPage(db, caller.id, status, pageRequest),
    countOwnedProperties(db, caller.id),
  ]);
  return { ...mapPage(page, toOwnedListing), listingCounts };
}
